import {
  boolean,
  index,
  integer,
  timestamp,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.ts';
import { defineSyncedIndexes, INSTANT, syncedColumns } from './columns.ts';

/** Columns of a versioned record. On a tombstone, `updatedBy` and `updatedAt` describe the deletion. */
export const editableColumns = {
  ...syncedColumns,
  version: integer().notNull().default(1),
  purged: boolean().notNull().default(false),
  createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
  createdAt: timestamp(INSTANT).notNull(),
  updatedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
  updatedAt: timestamp(INSTANT).notNull(),
};

export function defineEditableIndexes(
  table: Record<keyof typeof editableColumns, ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [...defineSyncedIndexes(table), index().on(table.createdBy), index().on(table.updatedBy)];
}
