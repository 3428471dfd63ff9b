import { and, eq, getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { cacheByArgument } from '../database/cacheByArgument.ts';
import type { Queryable } from '../database/database.ts';
import { definePreparedQuery, matchAny, type PreparedQuery } from '../database/preparedQuery.ts';
import { defineRowsQuery } from '../database/rowsQuery.ts';
import { NotFoundError } from '../http/errors.ts';
import type { Viewer } from './access.ts';

export type ScopeType = 'user' | 'class' | 'school';

export const syncedRecordSchema = z.object({
  id: z.uuid(),
  scopeId: z.uuid(),
  revision: z.int(),
  deleted: z.boolean(),
});

export type SyncedFields = z.infer<typeof syncedRecordSchema>;

export interface SyncedTable extends PgTable {
  id: PgColumn;
  scopeId: PgColumn;
  revision: PgColumn;
  deleted: PgColumn;
  $inferSelect: SyncedFields & { version?: number };
}

export type Row<Table extends SyncedTable = SyncedTable> = Table['$inferSelect'];

/** A table that clients mirror through the pull and the socket. */
export interface Collection<Table extends SyncedTable = SyncedTable, ApiRecord extends SyncedFields = SyncedFields> {
  /** The key in a pull response, such as `tasks`. */
  name: string;
  /** The socket message type, such as `task.changed`. */
  eventType: string;
  scopeTypes: ScopeType[];
  table: Table;
  schema: z.ZodType<ApiRecord>;
  /** Leaves existing rows out of a client's first pull, because the client pages them through a route. */
  omitsHistory?: boolean;
  /** The visibility function of pull, socket and responses: what `viewer` may see of `row`, or null for nothing. */
  toRecord(row: Row<Table>, viewer: Viewer): NoInfer<ApiRecord> | null;
}

export function defineCollection<Table extends SyncedTable, ApiRecord extends SyncedFields>(
  collection: Collection<Table, ApiRecord>,
): Collection<Table, ApiRecord> {
  return collection;
}

export function pickSyncedFields({ id, scopeId, revision, deleted }: SyncedFields): SyncedFields {
  return { id, scopeId, revision, deleted };
}

/** Restores the row type, which Drizzle cannot infer for a table that is a type parameter. */
export function castRow<Table extends SyncedTable>(row: object): Row<Table> {
  return row as Row<Table>;
}

export function castRows<Table extends SyncedTable>(rows: object[]): Row<Table>[] {
  return rows.map(castRow<Table>);
}

export function selectRows<Table extends SyncedTable>(
  db: Queryable,
  collection: Collection<Table>,
  condition: SQL | undefined,
): Promise<Row<Table>[]> {
  const runQuery = defineRowsQuery(collection.table, condition);
  return runQuery(db, {}, castRow<Table>);
}

const defineLookupQueries = cacheByArgument((table: SyncedTable) => {
  function defineLookupQuery(name: string, condition: SQL | undefined): (db: Queryable) => PreparedQuery<object[]> {
    const statementName = `select_${getTableName(table)}_by_${name}`;
    return definePreparedQuery((db) => db.select().from(table).where(condition).prepare(statementName));
  }
  const matchId = eq(table.id, sql.placeholder('id'));
  const matchScope = eq(table.scopeId, sql.placeholder('scopeId'));
  return {
    getIdQuery: defineLookupQuery('id', matchId),
    getScopedIdQuery: defineLookupQuery('scoped_id', and(matchScope, matchId)),
    getScopedIdsQuery: defineLookupQuery('scoped_ids', and(matchScope, matchAny(table.id, 'ids'))),
  };
});

export async function selectRowsById<Table extends SyncedTable>(
  db: Queryable,
  collection: Collection<Table>,
  scopeId: string,
  ids: string[],
): Promise<Row<Table>[]> {
  const { getScopedIdQuery, getScopedIdsQuery } = defineLookupQueries(collection.table);
  const rows =
    ids.length === 1
      ? await getScopedIdQuery(db).execute({ scopeId, id: ids[0] })
      : await getScopedIdsQuery(db).execute({ scopeId, ids });
  return castRows<Table>(rows);
}

/** Loads a row or its tombstone, without an access check. */
export async function findRow<Table extends SyncedTable>(
  db: Queryable,
  collection: Collection<Table>,
  scopeId: string,
  id: string,
): Promise<Row<Table> | undefined> {
  const [row] = await selectRowsById(db, collection, scopeId, [id]);
  return row;
}

/** Loads a row or its tombstone from a table with `syncedColumns`, without an access check. */
export async function getRow<Table extends SyncedTable>(
  db: Queryable,
  collection: Collection<Table>,
  id: string,
): Promise<Row<Table>> {
  const query = defineLookupQueries(collection.table).getIdQuery(db);
  const [row] = castRows<Table>(await query.execute({ id }));
  if (!row) {
    throw new NotFoundError('Record');
  }
  return row;
}

export async function selectScopeIds(db: Queryable, table: SyncedTable, condition: SQL | undefined): Promise<string[]> {
  const rows = await db.selectDistinct({ scopeId: table.scopeId }).from(table).where(condition);
  return rows.map(({ scopeId }) => String(scopeId));
}
