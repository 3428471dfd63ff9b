import { defineCollection } from '../sync/collection.ts';
import { formatTimestamps } from '../sync/editable.ts';
import { reminderSchema } from './schemas.ts';
import { reminders } from './tables.ts';

export const reminderCollection = defineCollection({
  name: 'reminders',
  eventType: 'reminder.changed',
  scopeTypes: ['user'],
  table: reminders,
  schema: reminderSchema,
  toRecord: ({ targetStart, firstFireAt, claimedUntil, ...row }) => ({
    ...row,
    ...formatTimestamps(row),
    userId: row.scopeId,
    fireAt: row.fireAt.toISOString(),
    lastSentAt: row.lastSentAt?.toISOString() ?? null,
  }),
});
