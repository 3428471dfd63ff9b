import { z } from 'zod';
import { idSchema, plainDateSchema, textSchema } from '../http/schemas.ts';
import { syncedRecordSchema } from '../sync/collection.ts';
import { editableRecordSchema, editShape } from '../sync/editable.ts';
import { TASK_TYPES, TASK_VISIBILITIES } from './tables.ts';

const visibilitySchema = z.enum(TASK_VISIBILITIES);
const detailsSchema = textSchema.max(10_000);

const taskContentSchema = z.strictObject({
  type: z.enum(TASK_TYPES),
  subjectId: idSchema,
  title: textSchema.trim().min(1).max(120),
  details: detailsSchema,
  dueDate: plainDateSchema,
});

export const taskSchema = editableRecordSchema
  .extend({ ...taskContentSchema.shape, classId: z.uuid(), visibility: visibilitySchema })
  .meta({ id: 'Task' });

export const newTaskSchema = taskContentSchema
  .extend({
    id: idSchema,
    classId: idSchema,
    details: detailsSchema.default(''),
    visibility: visibilitySchema.default('class'),
  })
  .meta({ id: 'NewTask' });

export const taskPatchSchema = taskContentSchema.partial().extend(editShape).meta({ id: 'TaskPatch' });

export const taskStatusSchema = syncedRecordSchema
  .extend({ taskId: z.uuid(), userId: z.uuid(), done: z.boolean() })
  .meta({ id: 'TaskStatus' });

export type Task = z.infer<typeof taskSchema>;
export type NewTask = z.infer<typeof newTaskSchema>;
export type TaskPatch = z.infer<typeof taskPatchSchema>;
export type TaskStatus = z.infer<typeof taskStatusSchema>;
