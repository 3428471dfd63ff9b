import { defineCollection } from '../sync/collection.ts';
import { taskAttachmentSchema } from './schemas.ts';
import { taskAttachments } from './tables.ts';

export const taskAttachmentCollection = defineCollection({
  name: 'taskAttachments',
  eventType: 'taskAttachment.changed',
  scopeTypes: ['class', 'user'],
  table: taskAttachments,
  schema: taskAttachmentSchema,
  toRecord: (row) => row,
});
