import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineEditableIndexes, editableColumns } from '../sync/editableColumns.ts';

export const EVENT_VISIBILITIES = ['class', 'school', 'private'] as const;

/**
 * `visibility` decides the scope: the class, its school or the author. `classId` is the posting class; it has no
 * foreign key, because a private event outlives it.
 */
export const events = pgTable(
  'events',
  {
    ...editableColumns,
    classId: uuid().notNull(),
    visibility: text({ enum: EVENT_VISIBILITIES }).notNull(),
    title: text().notNull(),
    description: text().notNull(),
    location: text().notNull(),
    allDay: boolean().notNull(),
    /** A plain date if `allDay`, otherwise a UTC instant from `Date.toISOString`. Both sort as text. */
    start: text().notNull(),
    /** Exclusive, in the format of `start`. */
    end: text().notNull(),
    icsUid: text(),
    /** The original start of an imported occurrence, in the format of `start`. Null outside a series. */
    icsRecurrenceId: text(),
    importId: uuid(),
  },
  (table) => [...defineEditableIndexes(table), index().on(table.scopeId, table.icsUid), index().on(table.importId)],
);

export type EventRow = typeof events.$inferSelect;
export type EventVisibility = EventRow['visibility'];
