import { index, integer, jsonb, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import type { AttachmentSummary } from '../attachments/schemas.ts';
import { users } from '../auth/tables.ts';
import { defineKeyedIndexes, defineSyncedIndexes, INSTANT, keyedColumns, syncedColumns } from '../sync/columns.ts';

export const REPORT_REASONS = ['bullying', 'inappropriate', 'spam', 'other'] as const;

/** In the class's scope. A tombstone keeps only its position. */
export const chatMessages = pgTable(
  'chat_messages',
  {
    ...syncedColumns,
    /** Counts a class's messages from 1 without gaps. It orders them, because `sentAt` can be equal or run backwards. */
    sequence: integer().notNull(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    text: text().notNull(),
    attachment: jsonb().$type<AttachmentSummary>(),
    sentAt: timestamp(INSTANT).notNull(),
  },
  (table) => [...defineSyncedIndexes(table), unique().on(table.scopeId, table.sequence), index().on(table.authorId)],
);

/** In the user's scope, keyed by class id. */
export const chatReadStates = pgTable(
  'chat_read_states',
  { ...keyedColumns, lastReadSequence: integer().notNull() },
  defineKeyedIndexes,
);

/** In the user's scope, keyed by the id of the user whose messages they hide. A tombstone shows them again. */
export const chatHiddenUsers = pgTable('chat_hidden_users', keyedColumns, defineKeyedIndexes);

/** In the class's scope, keyed by user id, so that a mute outlasts leaving and rejoining. A tombstone ends it. */
export const chatMutes = pgTable('chat_mutes', keyedColumns, defineKeyedIndexes);

/** Copies the message and has no foreign key to it or its class, because the reported author may delete both. */
export const chatReports = pgTable(
  'chat_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    reportedAt: timestamp(INSTANT).notNull(),
    classId: uuid().notNull(),
    messageId: uuid().notNull(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    text: text().notNull(),
    attachment: jsonb().$type<AttachmentSummary>(),
    sentAt: timestamp(INSTANT).notNull(),
  },
  (table) => [unique().on(table.reporterId, table.messageId), index().on(table.authorId)],
);

export type ChatMessageRow = typeof chatMessages.$inferSelect;
export type ChatReportRow = typeof chatReports.$inferSelect;
