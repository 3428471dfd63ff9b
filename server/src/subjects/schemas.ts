import { z } from 'zod';
import { idSchema, textSchema, versionSchema } from '../http/schemas.ts';
import { syncedRecordSchema } from '../sync/collection.ts';
import { SUBJECT_COLOR_COUNT, SUBJECT_ICONS } from './tables.ts';

export const MAX_SUBJECTS_PER_CLASS = 200;

export const subjectSchema = syncedRecordSchema
  .extend({
    version: z.int(),
    classId: z.uuid(),
    name: z.string(),
    shortName: z.string(),
    colorIndex: z.int(),
    icon: z.enum(SUBJECT_ICONS),
    teacher: z.string(),
    room: z.string(),
    feedNames: z.array(z.string()),
    archived: z.boolean(),
    sortIndex: z.int(),
  })
  .meta({ id: 'Subject' });

export const teacherSchema = textSchema.trim().max(60);
export const roomSchema = textSchema.trim().max(40);

export const subjectFieldsSchema = z.strictObject({
  name: textSchema.trim().min(1).max(40),
  shortName: textSchema.trim().min(1).max(10).optional(),
  colorIndex: z.int().min(0).lt(SUBJECT_COLOR_COUNT).optional(),
  icon: z.enum(SUBJECT_ICONS).optional(),
  teacher: teacherSchema.optional(),
  room: roomSchema.optional(),
  feedNames: z.array(textSchema.trim().min(1).max(40)).max(20).optional(),
});

export const newSubjectSchema = subjectFieldsSchema.extend({ id: idSchema, classId: idSchema });

export const subjectPatchSchema = subjectFieldsSchema
  .partial()
  .extend({ version: versionSchema, archived: z.boolean().optional() });

export const subjectSelectionSchema = syncedRecordSchema
  .extend({ hiddenSubjectIds: z.array(z.uuid()) })
  .meta({ id: 'SubjectSelection' });

export const subjectSelectionInputSchema = z.strictObject({
  hiddenSubjectIds: z.array(idSchema).max(MAX_SUBJECTS_PER_CLASS),
});

export type Subject = z.infer<typeof subjectSchema>;
export type SubjectFields = z.infer<typeof subjectFieldsSchema>;
export type SubjectPatch = z.infer<typeof subjectPatchSchema>;
export type NewSubject = z.infer<typeof newSubjectSchema>;
export type SubjectSelection = z.infer<typeof subjectSelectionSchema>;
