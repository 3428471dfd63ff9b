import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** Builds the text of a query without a connection. */
export const queryBuilder: NodePgDatabase = drizzle.mock(DRIZZLE_OPTIONS);

/** The keep-alive probes detect a host that became unreachable without closing its connections. */
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or an open transaction. */
export type Queryable = Pick<
  NodePgDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | 'execute' | '$count'
> & { $client: Pick<pg.Pool, 'query'> };

export function connectDatabase(connectionString: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString,
    ...CONNECTION_OPTIONS,
    // Keeps idle connections open, because a new one has to prepare and plan every statement again.
    idleTimeoutMillis: 5 * 60_000,
    // Sends a connection's statements without waiting for the results of earlier ones.
    pipeline: true,
  });
  const logConnectionError = (error: unknown): void => logger.warn({ error }, 'Database connection lost');
  // Without the error listeners a dropped connection, idle or checked out, terminates the process.
  pool.on('error', (error) => logger.debug({ error }, 'Idle database connection removed from the pool'));
  pool.on('connect', (client) => {
    client.on('error', logConnectionError);
    // Without this timeout, a machine that loses power during a write keeps its scope locked for hours.
    client.query("set idle_in_transaction_session_timeout = '30s'").catch(logConnectionError);
  });
  return drizzle(pool, DRIZZLE_OPTIONS);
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
