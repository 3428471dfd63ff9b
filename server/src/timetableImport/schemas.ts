import { z } from 'zod';
import { idSchema, textSchema } from '../http/schemas.ts';
import { MAX_SUBJECTS_PER_CLASS, roomSchema, subjectFieldsSchema, teacherSchema } from '../subjects/schemas.ts';
import { planClassNameSchema } from '../substitutions/schemas.ts';
import { MAX_SLOTS_PER_CLASS, periodScheduleInputSchema, slotFieldsSchema } from '../timetable/schemas.ts';
import { SLOT_WEEK_TYPES } from '../timetable/tables.ts';

const importedSlotSchema = slotFieldsSchema
  .pick({ weekday: true, period: true })
  .extend({ weekType: z.enum(SLOT_WEEK_TYPES), room: roomSchema, teacher: teacherSchema });

const importedCourseSchema = z
  .strictObject({
    planName: textSchema.trim().min(1).max(40).describe("The subject's name in the file"),
    subjectId: idSchema.nullable().describe('Null creates a subject with `name`'),
    name: subjectFieldsSchema.shape.name,
    slots: z.array(importedSlotSchema).min(1).max(MAX_SLOTS_PER_CLASS),
  })
  .meta({ id: 'ImportedCourse' });

const periodTimesSchema = periodScheduleInputSchema.shape.periods.nullable().describe('Null if the file has no times');

export const timetableImportSchema = z.strictObject({
  courses: z.array(importedCourseSchema).min(1).max(MAX_SUBJECTS_PER_CLASS),
  periodTimes: periodTimesSchema,
});

export const timetablePreviewQuerySchema = z.strictObject({ className: planClassNameSchema.optional() });

export const timetablePreviewSchema = z
  .object({
    format: z.enum(['untis-gpu001', 'csv-grid']),
    className: z.string(),
    classNames: z.array(z.string()).describe('The classes in the file; empty for a grid'),
    courses: z.array(importedCourseSchema),
    periodTimes: periodTimesSchema,
    skippedLessonCount: z.int().describe('Lessons on a Saturday or outside periods 1 to 12'),
  })
  .meta({ id: 'TimetablePreview' });

export type ImportedSlot = z.infer<typeof importedSlotSchema>;
export type ImportedCourse = z.infer<typeof importedCourseSchema>;
export type TimetableImport = z.infer<typeof timetableImportSchema>;
export type TimetablePreview = z.infer<typeof timetablePreviewSchema>;

export interface ParsedLesson extends ImportedSlot {
  subject: string;
}

export interface ParsedTimetable extends Omit<TimetablePreview, 'className' | 'courses'> {
  lessons: ParsedLesson[];
}
