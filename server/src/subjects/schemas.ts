import { z } from 'zod';
import { idSchema, textSchema } from '../http/schemas.ts';
import { syncedRecordSchema } from '../sync/collection.ts';
import { SUBJECT_ICONS } from './tables.ts';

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

export const newSubjectSchema = z.strictObject({
  id: idSchema,
  classId: idSchema,
  name: textSchema.trim().min(1).max(40),
});

export const subjectSelectionSchema = syncedRecordSchema
  .extend({ hiddenSubjectIds: z.array(z.uuid()) })
  .meta({ id: 'SubjectSelection' });

export const subjectSelectionInputSchema = z.strictObject({
  hiddenSubjectIds: z.array(idSchema).max(MAX_SUBJECTS_PER_CLASS),
});

export type Subject = z.infer<typeof subjectSchema>;
export type NewSubject = z.infer<typeof newSubjectSchema>;
export type SubjectSelection = z.infer<typeof subjectSelectionSchema>;
