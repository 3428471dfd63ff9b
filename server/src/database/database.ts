import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or an open transaction. */
export type Queryable = Pick<
  NodePgDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | 'execute' | '$count'
>;

export function connectDatabase(connectionString: string, logger: Logger): Database {
  // `pipeline` sends a connection's statements without waiting for the results of earlier ones.
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000, pipeline: true });
  // Without these listeners a dropped connection, idle or checked out, terminates the process.
  pool.on('error', (error) => logger.debug({ error }, 'Idle database connection removed from the pool'));
  pool.on('connect', (client) => client.on('error', (error) => logger.warn({ error }, 'Database connection lost')));
  return drizzle(pool, { casing: 'snake_case' });
}

export function findSqlState(error: unknown): string | undefined {
  if (error instanceof pg.DatabaseError) {
    return error.code;
  }
  return error instanceof Error ? findSqlState(error.cause) : undefined;
}

/** Unwraps the result of a statement that always returns a row. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new Error('Statement returned 0 rows, expected at least 1');
  }
  return row;
}
