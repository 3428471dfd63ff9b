import { sql } from 'drizzle-orm';
import type { Queryable } from '../database/database.ts';
import { definePreparedQuery, matchAny } from '../database/preparedQuery.ts';
import { runTransaction } from '../database/transaction.ts';
import type { Dependencies, UserContext } from '../dependencies.ts';
import { loadAccess, requireVisibleRecord, type Access } from './access.ts';
import type { Collection, Row, SyncedFields, SyncedTable } from './collection.ts';
import { findReplayedRow, saveIdempotencyKey } from './idempotency.ts';
import { scopes } from './tables.ts';
import { Write } from './write.ts';

const getLockQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(scopes)
    .where(matchAny(scopes.id, 'scopeIds'))
    .orderBy(scopes.id)
    .for('no key update')
    .prepare('lock_scopes'),
);

const getIncrementQuery = definePreparedQuery((db) =>
  db
    .update(scopes)
    .set({ revision: sql`${scopes.revision} + 1` })
    .where(matchAny(scopes.id, 'scopeIds'))
    .prepare('increment_revisions'),
);

/** Locks in id order, so that concurrent writes cannot deadlock and each scope's revisions commit in order. */
async function lockScopes(tx: Queryable, scopeIds: string[]): Promise<Map<string, number>> {
  const rows = await getLockQuery(tx).execute({ scopeIds });
  return new Map(rows.map(({ id, revision }) => [id, revision]));
}

async function incrementRevisions({ tx, changes }: Write): Promise<void> {
  await getIncrementQuery(tx).execute({ scopeIds: [...new Set(changes.map(({ row }) => row.scopeId))] });
}

/**
 * Runs every write to a synced table: locks `scopeIds`, runs `work`, commits and broadcasts.
 * `scopeIds` must name each scope that `work` writes to, and each class whose roles it checks.
 * `work` must query through `write.tx` only: waiting for a second pool connection can deadlock.
 */
export async function runWrite<Result>(
  dependencies: Dependencies,
  scopeIds: string[],
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  const { changes, result } = await runTransaction(dependencies.db, async (tx) => {
    const write = new Write(dependencies, tx, await lockScopes(tx, scopeIds));
    const result = await work(write);
    await incrementRevisions(write);
    return { changes: write.changes, result };
  });
  dependencies.changeBus.publishChanges(changes);
  return result;
}

/** Runs a user's write of one record at most once per idempotency key, and returns the record as that user sees it. */
export function writeRecord<Table extends SyncedTable, ApiRecord extends SyncedFields>(
  context: UserContext,
  collection: Collection<Table, ApiRecord>,
  scopeIds: string[],
  work: (write: Write, access: Access) => Promise<Row<Table>>,
): Promise<ApiRecord> {
  return runWrite(context, scopeIds, async (write) => {
    const access = await loadAccess(write.tx, context.userId);
    const replayedRow = await findReplayedRow(write.tx, context, collection);
    if (replayedRow) {
      return requireVisibleRecord(access, collection, replayedRow);
    }
    const row = await work(write, access);
    await saveIdempotencyKey(write.tx, context, collection, row);
    const hasCreatedScope = !scopeIds.includes(row.scopeId);
    return requireVisibleRecord(hasCreatedScope ? await loadAccess(write.tx, context.userId) : access, collection, row);
  });
}
