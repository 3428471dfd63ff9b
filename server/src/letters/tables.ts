import { boolean, index, jsonb, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import type { AttachmentSummary } from '../attachments/schemas.ts';
import { users } from '../auth/tables.ts';
import { defineKeyedIndexes, defineSyncedIndexes, INSTANT, keyedColumns, syncedColumns } from '../sync/columns.ts';

/** In the class's scope. A withdrawn letter is a tombstone without content. */
export const letters = pgTable(
  'letters',
  {
    ...syncedColumns,
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    title: text().notNull(),
    body: text().notNull(),
    attachment: jsonb().$type<AttachmentSummary>(),
    needsConfirm: boolean().notNull(),
    sentAt: timestamp(INSTANT).notNull(),
    /** When an admin last reminded the waiting parents. A change of this column triggers their notifications. */
    remindedAt: timestamp(INSTANT),
  },
  (table) => [...defineSyncedIndexes(table), index().on(table.authorId)],
);

/** In the class's scope. A parent who has not opened the letter has no row. */
export const letterReceipts = pgTable(
  'letter_receipts',
  {
    ...syncedColumns,
    letterId: uuid()
      .notNull()
      .references(() => letters.id, { onDelete: 'cascade' }),
    parentUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    readAt: timestamp(INSTANT),
    confirmedAt: timestamp(INSTANT),
  },
  (table) => [
    ...defineSyncedIndexes(table),
    unique().on(table.letterId, table.parentUserId),
    index().on(table.parentUserId),
  ],
);

/** In the class's scope, keyed by the parent's user id. */
export const parentProfiles = pgTable(
  'parent_profiles',
  { ...keyedColumns, childNames: text().array().notNull() },
  defineKeyedIndexes,
);

export type LetterRow = typeof letters.$inferSelect;
export type LetterReceiptRow = typeof letterReceipts.$inferSelect;
export type ReceiptTimes = Pick<LetterReceiptRow, 'readAt' | 'confirmedAt'>;
