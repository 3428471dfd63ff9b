import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Database, Queryable } from './database.ts';

// One Drizzle instance per connection, so that prepared queries are built once and outlive a transaction.
const instancesByClient = new WeakMap<pg.PoolClient, Queryable>();

async function runInTransaction<Result>(
  db: Database,
  beginStatement: string,
  work: (tx: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const tx = instancesByClient.get(client) ?? drizzle(client, { casing: 'snake_case' });
  instancesByClient.set(client, tx);
  try {
    await client.query(beginStatement);
    const result = await work(tx);
    await client.query('commit');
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

export function runTransaction<Result>(db: Database, work: (tx: Queryable) => Promise<Result>): Promise<Result> {
  return runInTransaction(db, 'begin', work);
}

/** Runs reads that all see the same snapshot. */
export function readSnapshot<Result>(db: Database, work: (tx: Queryable) => Promise<Result>): Promise<Result> {
  return runInTransaction(db, 'begin isolation level repeatable read read only', work);
}
