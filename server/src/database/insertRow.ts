import { getTableName, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { getFirstRow, type Queryable } from './database.ts';
import { definePreparedQuery, type PlaceholderValues, type PreparedQuery } from './preparedQuery.ts';

type InsertQueryGetter = (db: Queryable) => PreparedQuery<object[]>;

const queryGettersByShape = new Map<string, InsertQueryGetter>();

function defineInsertQuery(table: PgTable, entries: [string, unknown][]): InsertQueryGetter {
  // Drizzle's column encoders fail on a placeholder whose value is null, so null is part of the statement.
  const placeholders = Object.fromEntries(
    entries.map(([name, value]) => [name, value === null ? null : sql.placeholder(name)]),
  );
  const statementName = `insert_${queryGettersByShape.size}`;
  return definePreparedQuery((db) => db.insert(table).values(placeholders).returning().prepare(statementName));
}

/** Inserts one row of plain values through a statement that is prepared once per table and set of columns. */
export async function insertRow(db: Queryable, table: PgTable, values: PlaceholderValues): Promise<object> {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined);
  const shape = [
    getTableName(table),
    ...entries.map(([name, value]) => (value === null ? `${name}=null` : name)),
  ].join();
  const getQuery = queryGettersByShape.get(shape) ?? defineInsertQuery(table, entries);
  queryGettersByShape.set(shape, getQuery);
  return getFirstRow(await getQuery(db).execute(values));
}
