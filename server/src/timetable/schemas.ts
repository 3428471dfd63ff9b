import { z } from 'zod';
import { idSchema, versionSchema } from '../http/schemas.ts';
import { roomSchema, teacherSchema } from '../subjects/schemas.ts';
import { syncedRecordSchema } from '../sync/collection.ts';
import { MAX_PERIOD } from '../time/periods.ts';
import { SLOT_WEEK_TYPES, type PeriodTime } from './tables.ts';

export const MAX_SLOTS_PER_CLASS = 1000;

const timeSchema = z.iso.time({ precision: -1 }).describe('HH:mm');
const weekdaySchema = z.int().min(1).max(5).describe('1 is Monday');
const periodSchema = z.int().min(1).max(MAX_PERIOD);

export const timetableSlotSchema = syncedRecordSchema
  .extend({
    version: z.int(),
    classId: z.uuid(),
    weekday: weekdaySchema,
    period: periodSchema,
    weekType: z.enum(SLOT_WEEK_TYPES),
    subjectId: z.uuid(),
    room: z.string().describe("Empty for the subject's room"),
    teacher: z.string().describe("Empty for the subject's teacher"),
    startTime: timeSchema.nullable().describe("HH:mm, or null for the period's time"),
    endTime: timeSchema.nullable().describe("HH:mm, or null for the period's time"),
  })
  .meta({ id: 'TimetableSlot' });

export const slotFieldsSchema = z.strictObject({
  weekday: weekdaySchema,
  period: periodSchema,
  subjectId: idSchema,
  weekType: z.enum(SLOT_WEEK_TYPES).optional(),
  room: roomSchema.optional(),
  teacher: teacherSchema.optional(),
  startTime: timeSchema.nullable().optional(),
  endTime: timeSchema.nullable().optional(),
});

const slotEditSchema = slotFieldsSchema
  .extend({
    id: idSchema,
    version: versionSchema.optional().describe('The version that the edit is based on; absent for a new slot'),
    deleted: z.boolean().optional(),
  })
  .meta({ id: 'SlotEdit' });

export const slotEditsSchema = z.strictObject({
  edits: z
    .array(slotEditSchema)
    .max(MAX_SLOTS_PER_CLASS)
    .refine((edits) => new Set(edits.map(({ id }) => id)).size === edits.length, 'each id must occur once'),
});

const periodTimeSchema = z.strictObject({ startTime: timeSchema, endTime: timeSchema });

function isChronological(periods: PeriodTime[]): boolean {
  return periods.every(
    ({ startTime, endTime }, index) => startTime < endTime && startTime >= (periods[index - 1]?.endTime ?? ''),
  );
}

export const periodScheduleInputSchema = z.strictObject({
  periods: z
    .array(periodTimeSchema)
    .min(1)
    .max(MAX_PERIOD)
    .refine(isChronological, 'each period must end after it starts, and start no earlier than the previous one ends'),
});

export const periodScheduleSchema = syncedRecordSchema
  .extend({
    periods: z.array(z.object(periodTimeSchema.shape).meta({ id: 'PeriodTime' })).describe('Starts with period 1'),
  })
  .meta({ id: 'PeriodSchedule' });

export type TimetableSlot = z.infer<typeof timetableSlotSchema>;
export type SlotFields = z.infer<typeof slotFieldsSchema>;
export type SlotEdit = z.infer<typeof slotEditSchema>;
export type PeriodSchedule = z.infer<typeof periodScheduleSchema>;
