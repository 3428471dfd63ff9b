import { defineCollection } from '../sync/collection.ts';
import { formatTimestamps } from '../sync/editable.ts';
import { eventSchema } from './schemas.ts';
import { events } from './tables.ts';

/** What a purge overwrites. */
export const ERASED_EVENT_FIELDS = { title: '', description: '', location: '', icsUid: null, icsRecurrenceId: null };

export const eventCollection = defineCollection({
  name: 'events',
  eventType: 'event.changed',
  scopeTypes: ['class', 'school', 'user'],
  table: events,
  schema: eventSchema,
  toRecord: (row) => ({ ...row, ...formatTimestamps(row), schoolId: row.visibility === 'school' ? row.scopeId : null }),
});
