import { z } from 'zod';
import { idSchema, plainDateSchema, textSchema } from '../http/schemas.ts';
import { federalStateSchema } from '../schools/federalStates.ts';
import { syncedRecordSchema } from '../sync/collection.ts';
import { ROTATION_MODES, WEEK_TYPES } from './tables.ts';

const weekTypeSchema = z.enum(WEEK_TYPES);

export const holidaySchema = z
  .object({
    id: z.string(),
    federalState: federalStateSchema,
    kind: z.enum(['public', 'school']),
    name: z.string().describe('In German'),
    englishName: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date().describe('Inclusive'),
  })
  .meta({ id: 'Holiday' });

const schoolDaySchema = z
  .object({ date: z.iso.date(), weekType: weekTypeSchema.nullable().describe('Null in a class without A/B weeks') })
  .meta({ id: 'SchoolDay' });

export const schoolCalendarSchema = z
  .object({
    startDate: z.iso.date(),
    endDate: z.iso.date().describe('Inclusive. Nothing is known about later dates'),
    schoolDays: z.array(schoolDaySchema),
    holidays: z.array(holidaySchema),
  })
  .meta({ id: 'SchoolCalendar' });

export const schoolFreeDaySchema = syncedRecordSchema
  .extend({ classId: z.uuid(), name: z.string(), startDate: z.iso.date(), endDate: z.iso.date() })
  .meta({ id: 'SchoolFreeDay' });

export const newSchoolFreeDaySchema = z
  .strictObject({
    id: idSchema,
    classId: idSchema,
    name: textSchema.trim().min(1).max(60),
    startDate: plainDateSchema,
    endDate: plainDateSchema,
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, { path: ['endDate'], error: 'must not precede startDate' })
  .meta({ id: 'NewSchoolFreeDay' });

export const weekRotationInputSchema = z.strictObject({
  mode: z.enum(ROTATION_MODES),
  anchorDate: plainDateSchema,
  anchorWeekType: weekTypeSchema,
});

export const weekRotationSchema = syncedRecordSchema.extend(weekRotationInputSchema.shape).meta({ id: 'WeekRotation' });

export type WeekType = z.infer<typeof weekTypeSchema>;
export type Holiday = z.infer<typeof holidaySchema>;
export type SchoolCalendar = z.infer<typeof schoolCalendarSchema>;
export type SchoolFreeDay = z.infer<typeof schoolFreeDaySchema>;
export type NewSchoolFreeDay = z.infer<typeof newSchoolFreeDaySchema>;
export type WeekRotation = z.infer<typeof weekRotationSchema>;
export type WeekRotationInput = z.infer<typeof weekRotationInputSchema>;
