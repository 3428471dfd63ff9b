import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Queryable } from '../database/database.ts';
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
export function castRows<Table extends SyncedTable>(rows: object[]): Row<Table>[] {
  return rows as Row<Table>[];
}

export async function selectRows<Table extends SyncedTable>(
  db: Queryable,
  collection: Collection<Table>,
  condition: SQL | undefined,
): Promise<Row<Table>[]> {
  const table: SyncedTable = collection.table;
  return castRows<Table>(await db.select().from(table).where(condition));
}

export function selectRowsById<Table extends SyncedTable>(
  db: Queryable,
  collection: Collection<Table>,
  scopeId: string,
  ids: string[],
): Promise<Row<Table>[]> {
  return selectRows(db, collection, and(eq(collection.table.scopeId, scopeId), inArray(collection.table.id, ids)));
}

/** Loads a row or its tombstone from a table with `syncedColumns`, without an access check. */
export async function getRow<Table extends SyncedTable>(
  db: Queryable,
  collection: Collection<Table>,
  id: string,
): Promise<Row<Table>> {
  const [row] = await selectRows(db, collection, eq(collection.table.id, id));
  if (!row) {
    throw new NotFoundError('Record');
  }
  return row;
}

export async function selectScopeIds(db: Queryable, table: SyncedTable, condition: SQL | undefined): Promise<string[]> {
  const rows = await db.selectDistinct({ scopeId: table.scopeId }).from(table).where(condition);
  return rows.map(({ scopeId }) => String(scopeId));
}
