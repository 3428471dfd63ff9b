import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from '../sync/columns.ts';
import { defineEditableIndexes, editableColumns } from '../sync/editableColumns.ts';

export const REMINDER_TARGET_TYPES = ['task', 'event', 'free'] as const;
export const REMINDER_REPEATS = ['none', 'daily', 'weekly'] as const;
export const REMINDER_STATES = ['scheduled', 'sent', 'cancelled'] as const;
export const CANCEL_REASONS = ['targetDone', 'targetDeleted', 'leftClass', 'expired'] as const;

export interface Occurrence {
  fireAt: string;
  notificationText: string;
}

/** In the user's scope. It outlives its class and target, so `classId` and `targetId` have no foreign key. */
export const reminders = pgTable(
  'reminders',
  {
    ...editableColumns,
    classId: uuid(),
    targetType: text({ enum: REMINDER_TARGET_TYPES }).notNull(),
    targetId: uuid(),
    /** The target's due date or start that `firstFireAt` was set for: a plain date or an instant. */
    targetStart: text(),
    text: text().notNull(),
    /** Repeats count from here, so that a time which does not exist on one day does not shift the following ones. */
    firstFireAt: timestamp(INSTANT).notNull(),
    fireAt: timestamp(INSTANT).notNull(),
    repeat: text({ enum: REMINDER_REPEATS }).notNull(),
    state: text({ enum: REMINDER_STATES }).notNull(),
    cancelReason: text({ enum: CANCEL_REASONS }),
    lastSentAt: timestamp(INSTANT),
    notificationText: text().notNull(),
    laterOccurrences: jsonb().$type<Occurrence[]>().notNull(),
    /** Until then, one process's sweep has reserved the row. */
    claimedUntil: timestamp(INSTANT),
  },
  (table) => [
    ...defineEditableIndexes(table),
    index().on(table.targetId),
    index().on(table.classId),
    index()
      .on(table.fireAt)
      .where(sql`state = 'scheduled' and not deleted`),
  ],
);

export type ReminderRow = typeof reminders.$inferSelect;
export type CancelReason = (typeof CANCEL_REASONS)[number];
