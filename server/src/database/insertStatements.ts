import { getTableName, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from './database.ts';
import { defineDeferredStatement, type DeferredStatement } from './deferredStatement.ts';
import { definePreparedQuery, type PlaceholderValues, type PreparedQuery } from './preparedQuery.ts';

interface InsertStatements {
  deferredStatement: DeferredStatement;
  getReturningQuery: (db: Queryable) => PreparedQuery<object[]>;
}

const statementsByShape = new Map<string, InsertStatements>();

function defineInsertStatements(table: PgTable, entries: [string, unknown][]): InsertStatements {
  // Drizzle's column encoders fail on a placeholder whose value is null, so null is part of the statement.
  const placeholders = Object.fromEntries(
    entries.map(([name, value]) => [name, value === null ? null : sql.placeholder(name)]),
  );
  const queryName = `insert_${statementsByShape.size}`;
  return {
    deferredStatement: defineDeferredStatement((db) => db.insert(table).values(placeholders)),
    getReturningQuery: definePreparedQuery((db) =>
      db.insert(table).values(placeholders).returning().prepare(queryName),
    ),
  };
}

/** Returns the statements that insert one row of plain `values`. They are built once per table and set of columns. */
export function getInsertStatements(table: PgTable, values: PlaceholderValues): InsertStatements {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined);
  const shape = [
    getTableName(table),
    ...entries.map(([name, value]) => (value === null ? `${name}=null` : name)),
  ].join();
  const statements = statementsByShape.get(shape) ?? defineInsertStatements(table, entries);
  statementsByShape.set(shape, statements);
  return statements;
}
