import { z } from 'zod';
import { idSchema, plainDateSchema, textSchema } from '../http/schemas.ts';
import { syncedRecordSchema } from '../sync/collection.ts';
import { editableRecordSchema, editShape } from '../sync/editable.ts';
import { GRADE_SCALES } from './tables.ts';

export const gradeScaleSchema = z.enum(GRADE_SCALES).meta({ id: 'GradeScale' });

const labelSchema = textSchema.trim().max(120);

const gradeContentSchema = z.strictObject({
  subject: textSchema.trim().min(1).max(40),
  value: z.number().min(0).max(15),
  weight: z.number().min(0.1).max(10),
  date: plainDateSchema,
  label: labelSchema,
});

export const gradeSchema = editableRecordSchema
  .extend({ ...gradeContentSchema.shape, userId: z.uuid(), classId: z.uuid(), scale: gradeScaleSchema })
  .meta({ id: 'Grade' });

export const newGradeSchema = gradeContentSchema
  .extend({ id: idSchema, classId: idSchema, label: labelSchema.default(''), scale: gradeScaleSchema.optional() })
  .meta({ id: 'NewGrade' });

export const gradePatchSchema = gradeContentSchema.partial().extend(editShape).meta({ id: 'GradePatch' });

export const gradeSettingsSchema = syncedRecordSchema.extend({ scale: gradeScaleSchema }).meta({ id: 'GradeSettings' });

export type Grade = z.infer<typeof gradeSchema>;
export type NewGrade = z.infer<typeof newGradeSchema>;
export type GradePatch = z.infer<typeof gradePatchSchema>;
export type GradeSettings = z.infer<typeof gradeSettingsSchema>;
