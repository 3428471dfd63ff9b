import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Database, Queryable } from './database.ts';
import type { PlaceholderValues, PreparedQuery } from './preparedQuery.ts';

export interface Transaction {
  tx: Queryable;
  /** Runs `query` last, in the round trip of COMMIT. If it fails, the transaction rolls back. */
  deferQuery(query: PreparedQuery, values: PlaceholderValues): void;
}

interface TransactionSteps<State, Result> {
  /** The statements that it starts before its first `await` share the round trip of BEGIN. It must not write. */
  readState: (tx: Queryable) => Promise<State>;
  work: (transaction: Transaction, state: State) => Promise<Result>;
}

// One Drizzle instance per connection, so that prepared queries are built once and outlive a transaction.
const instancesByClient = new WeakMap<pg.PoolClient, Queryable>();

/** Sends the statements that `startQueries` starts in one packet. PostgreSQL runs them in the order of the calls. */
function sendBatch<Result>(client: pg.PoolClient, startQueries: () => Promise<Result>): Promise<Result> {
  client.connection.stream.cork();
  try {
    return startQueries();
  } finally {
    client.connection.stream.uncork();
  }
}

export async function runTransaction<State, Result>(
  db: Database,
  { readState, work }: TransactionSteps<State, Result>,
  beginStatement = 'begin',
): Promise<Result> {
  const client = await db.$client.connect();
  const tx = instancesByClient.get(client) ?? drizzle(client, { casing: 'snake_case' });
  instancesByClient.set(client, tx);
  const deferredQueries: { query: PreparedQuery; values: PlaceholderValues }[] = [];
  try {
    const [, state] = await sendBatch(client, () => Promise.all([client.query(beginStatement), readState(tx)]));
    const result = await work({ tx, deferQuery: (query, values) => deferredQueries.push({ query, values }) }, state);
    await sendBatch(client, () =>
      Promise.all([...deferredQueries.map(({ query, values }) => query.execute(values)), client.query('commit')]),
    );
    client.release();
    return result;
  } catch (error) {
    // `release(true)` closes a connection whose state is unknown.
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

/** Runs reads that all see the same snapshot. */
export function readSnapshot<Result>(db: Database, readState: (tx: Queryable) => Promise<Result>): Promise<Result> {
  return runTransaction(
    db,
    { readState, work: (_transaction, result) => Promise.resolve(result) },
    'begin isolation level repeatable read read only',
  );
}
