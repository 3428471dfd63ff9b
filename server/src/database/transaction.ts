import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { DRIZZLE_OPTIONS, type Database, type Queryable } from './database.ts';
import { combineCalls, type DeferredCall, type DeferredStatement } from './deferredStatement.ts';
import type { PlaceholderValues } from './preparedQuery.ts';

export interface Transaction {
  tx: Queryable;
  /**
   * Runs `statement` last, in the round trip of COMMIT. Deferred statements share one query, so they do not see each
   * other's effects and no two may change the same row. If one fails, the transaction rolls back.
   */
  deferStatement(statement: DeferredStatement, values: PlaceholderValues): void;
}

interface TransactionSteps<State, Result> {
  /** The statements that it starts before its first `await` share the round trip of BEGIN. */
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
  const tx = instancesByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
  instancesByClient.set(client, tx);
  const deferredCalls: DeferredCall[] = [];
  try {
    const [, state] = await sendBatch(client, () => Promise.all([client.query(beginStatement), readState(tx)]));
    const transaction: Transaction = {
      tx,
      deferStatement: (statement, values) => deferredCalls.push({ statement, values }),
    };
    const result = await work(transaction, state);
    const finalQueries = [...combineCalls(deferredCalls), 'commit'];
    await sendBatch(client, () => Promise.all(finalQueries.map((query) => client.query(query))));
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
