import { defineCollection } from '../sync/collection.ts';
import { formatTimestamps } from '../sync/editable.ts';
import { noteSchema } from './schemas.ts';
import { notes } from './tables.ts';

export const noteCollection = defineCollection({
  name: 'notes',
  eventType: 'note.changed',
  scopeTypes: ['user'],
  table: notes,
  schema: noteSchema,
  toRecord: (row) => ({ ...row, ...formatTimestamps(row), userId: row.scopeId }),
});
