import { index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.ts';
import type { NextcloudFileReference } from '../nextcloud/fileReference.ts';
import { defineSyncedIndexes, INSTANT, syncedColumns } from '../sync/columns.ts';
import { scopes } from '../sync/tables.ts';
import { ATTACHMENT_STORAGES, type AttachmentSummary } from './schemas.ts';

const TARGET_TYPES = ['task', 'chatMessage', 'letter'] as const;

/** An upload is unattached until `targetId` is set. Deleting a row ends all access to the file. */
export const attachments = pgTable(
  'attachments',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    classId: uuid().notNull(),
    /** The scope that the file is deleted with: the class, or the owner's for a private task. */
    scopeId: uuid()
      .notNull()
      .references(() => scopes.id, { onDelete: 'cascade' }),
    targetType: text({ enum: TARGET_TYPES }),
    targetId: uuid(),
    storage: text({ enum: ATTACHMENT_STORAGES }).notNull(),
    nextcloudFile: jsonb().$type<NextcloudFileReference>(),
    name: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    image: jsonb().$type<AttachmentSummary['image']>(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.scopeId), index().on(table.targetId)],
);

/**
 * The attachment ids that have bytes in the file storage. A row is written before the bytes and has no foreign key,
 * so the cleanup job finds what a crash or a cascading delete leaves behind.
 */
export const storedFiles = pgTable('stored_files', {
  id: uuid().primaryKey(),
  /** Until then the bytes stay even without an attachment row: during the upload, and after a chat report. */
  retainedUntil: timestamp(INSTANT),
});

/** In the task's scope, under the attachment's id. A tombstone has neither owner nor summary. */
export const taskAttachments = pgTable(
  'task_attachments',
  {
    ...syncedColumns,
    taskId: uuid().notNull(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    attachment: jsonb().$type<AttachmentSummary>(),
  },
  (table) => [...defineSyncedIndexes(table), index().on(table.taskId), index().on(table.ownerId)],
);

export type AttachmentRow = typeof attachments.$inferSelect;
export type TargetType = (typeof TARGET_TYPES)[number];
