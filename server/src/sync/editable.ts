import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { ApiError, VersionConflictError } from '../http/errors.ts';
import { versionSchema } from '../http/schemas.ts';
import { requireVisibleRecord, type Access } from './access.ts';
import { syncedRecordSchema, type Collection, type Row, type SyncedTable } from './collection.ts';
import type { RowPatch, Write } from './write.ts';

export const editableRecordSchema = syncedRecordSchema.extend({
  version: z.int(),
  purged: z.boolean(),
  createdBy: z.uuid().nullable(),
  createdAt: z.iso.datetime(),
  updatedBy: z.uuid().nullable(),
  updatedAt: z.iso.datetime(),
});

/** The fields that every PATCH body has. `deleted: false` restores a tombstone. */
export const editShape = { version: versionSchema, deleted: z.literal(false).optional() };

type EditableRecord = z.infer<typeof editableRecordSchema>;

export interface Deletion {
  version: number;
  deleted: true;
}

export interface Authorship {
  createdBy: string | null;
  createdAt: Date;
  updatedBy: string | null;
  updatedAt: Date;
}

export interface EditableTable extends SyncedTable {
  purged: PgColumn;
  createdBy: PgColumn;
  updatedBy: PgColumn;
  updatedAt: PgColumn;
  $inferSelect: Omit<EditableRecord, keyof Authorship> & Pick<Authorship, keyof Authorship>;
}

export function buildAuthorship(userId: string | null, now: Date): Authorship {
  return { createdBy: userId, createdAt: now, updatedBy: userId, updatedAt: now };
}

/** The values of `editableColumns` in a new record, apart from its id, scope and revision. */
export function buildFirstVersion(
  userId: string,
  now: Date,
): Authorship & Pick<EditableRecord, 'version' | 'deleted' | 'purged'> {
  return { version: 1, deleted: false, purged: false, ...buildAuthorship(userId, now) };
}

export function formatTimestamps(row: Authorship): Pick<EditableRecord, 'createdAt' | 'updatedAt'> {
  const createdAt = row.createdAt.toISOString();
  // Most records are never edited, and formatting is a large part of a first load.
  const isEdited = row.updatedAt.getTime() !== row.createdAt.getTime();
  return { createdAt, updatedAt: isEdited ? row.updatedAt.toISOString() : createdAt };
}

/** Applies an update, deletion or restore to `row`, which the caller has loaded under the lock. */
export async function applyEdit<Table extends EditableTable>(
  write: Write,
  access: Access,
  collection: Collection<Table>,
  row: Row<Table>,
  edit: RowPatch<Table> & { version: number; deleted?: boolean },
): Promise<Row<Table>> {
  const currentRecord = requireVisibleRecord(access, collection, row);
  if (row.purged) {
    throw new ApiError(410, 'purged', `Record ${row.id} was purged and cannot be edited or restored`);
  }
  const isRestore = edit.deleted === false;
  if (edit.version !== row.version || (row.deleted && !isRestore)) {
    throw new VersionConflictError(currentRecord);
  }
  return write.update(collection, row, {
    ...edit,
    version: row.version + 1,
    updatedBy: access.userId,
    updatedAt: write.now,
  });
}
