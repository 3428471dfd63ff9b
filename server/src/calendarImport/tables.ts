import { index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.ts';
import { classes } from '../classes/tables.ts';
import { EVENT_VISIBILITIES } from '../events/tables.ts';
import { INSTANT } from '../sync/columns.ts';
import { scopes } from '../sync/tables.ts';
import type { EventContent } from './parser/types.ts';

export type EventState = EventContent & { deleted: boolean };

export interface UndoEntry {
  eventId: string;
  /** The hash of the state that the import wrote. It reveals a later edit. */
  importedHash: string;
  /** Null for an event that did not exist. */
  previousState: EventState | null;
}

/** The imports that can still be undone. `scopeId` is the scope of their events. */
export const calendarImports = pgTable(
  'calendar_imports',
  {
    id: uuid().primaryKey(),
    classId: uuid()
      .notNull()
      .references(() => classes.id, { onDelete: 'cascade' }),
    scopeId: uuid()
      .notNull()
      .references(() => scopes.id, { onDelete: 'cascade' }),
    visibility: text({ enum: EVENT_VISIBILITIES }).notNull(),
    calendarName: text().notNull(),
    eventCount: integer().notNull(),
    undoEntries: jsonb().$type<UndoEntry[]>().notNull(),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.classId), index().on(table.scopeId), index().on(table.createdBy)],
);
