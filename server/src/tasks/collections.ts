import { defineCollection } from '../sync/collection.ts';
import { formatTimestamps } from '../sync/editable.ts';
import { taskSchema, taskStatusSchema } from './schemas.ts';
import { tasks, taskStatuses } from './tables.ts';

export const taskCollection = defineCollection({
  name: 'tasks',
  eventType: 'task.changed',
  scopeTypes: ['class', 'user'],
  table: tasks,
  schema: taskSchema,
  toRecord: (row) => ({ ...row, ...formatTimestamps(row) }),
});

export const taskStatusCollection = defineCollection({
  name: 'taskStatuses',
  eventType: 'taskStatus.changed',
  scopeTypes: ['user'],
  table: taskStatuses,
  schema: taskStatusSchema,
  toRecord: (row) => ({ ...row, taskId: row.id, userId: row.scopeId }),
});
