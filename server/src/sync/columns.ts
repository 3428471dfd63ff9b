import {
  bigint,
  boolean,
  index,
  primaryKey,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { scopes } from './tables.ts';

/** Options of every timestamp column. Millisecond precision matches JavaScript dates. */
export const INSTANT = { withTimezone: true, precision: 3 } as const;

/** Columns of a synced table whose ids are unique across scopes. Pair with `defineSyncedIndexes`. */
export const syncedColumns = {
  id: uuid().primaryKey(),
  scopeId: uuid()
    .notNull()
    .references(() => scopes.id, { onDelete: 'cascade' }),
  revision: bigint({ mode: 'number' }).notNull(),
  deleted: boolean().notNull().default(false),
};

/**
 * Columns of a synced table that holds one row per scope about another record, under that record's id:
 * a user's done status has the id of its task. Pair with `defineKeyedIndexes`.
 */
export const keyedColumns = { ...syncedColumns, id: uuid().notNull() };

type IndexedColumns = Record<'id' | 'scopeId' | 'revision', ExtraConfigColumn>;

export function defineSyncedIndexes(table: IndexedColumns): PgTableExtraConfigValue[] {
  return [index().on(table.scopeId, table.revision)];
}

export function defineKeyedIndexes(table: IndexedColumns): PgTableExtraConfigValue[] {
  return [primaryKey({ columns: [table.id, table.scopeId] }), ...defineSyncedIndexes(table)];
}
