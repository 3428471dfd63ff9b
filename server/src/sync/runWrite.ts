import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../database/database.ts';
import { definePreparedQuery } from '../database/preparedQuery.ts';
import { runTransaction } from '../database/transaction.ts';
import type { Dependencies, UserContext } from '../dependencies.ts';
import { loadAccess, requireVisibleRecord, type Access } from './access.ts';
import type { Collection, Row, SyncedFields, SyncedTable } from './collection.ts';
import { findOutcome, loadReplayedRow, saveOutcome } from './idempotency.ts';
import { scopes } from './tables.ts';
import { Write } from './write.ts';

const matchScope = eq(scopes.id, sql.placeholder('scopeId'));

const getLockQuery = definePreparedQuery((db) =>
  db.select().from(scopes).where(matchScope).for('no key update').prepare('lock_scope'),
);

const getIncrementQuery = definePreparedQuery((db) =>
  db
    .update(scopes)
    .set({ revision: sql`${scopes.revision} + 1` })
    .where(matchScope)
    .prepare('increment_revision'),
);

/** Locks in id order, so that concurrent writes cannot deadlock and each scope's revisions commit in order. */
async function lockScopes(tx: Queryable, scopeIds: string[]): Promise<Map<string, number>> {
  const sortedIds = [...new Set(scopeIds)].sort();
  const results = await Promise.all(sortedIds.map((scopeId) => getLockQuery(tx).execute({ scopeId })));
  return new Map(results.flat().map(({ id, revision }) => [id, revision]));
}

function incrementRevisions(write: Write): void {
  for (const scopeId of new Set(write.changes.map(({ row }) => row.scopeId))) {
    write.deferQuery(getIncrementQuery(write.tx), { scopeId });
  }
}

/** The statements of `readUnderLock` are sent behind the locks, so PostgreSQL starts them once it holds every lock. */
async function runLockedWrite<State, Result>(
  dependencies: Dependencies,
  scopeIds: string[],
  readUnderLock: (tx: Queryable) => Promise<State>,
  work: (write: Write, state: State) => Promise<Result>,
): Promise<Result> {
  const { changes, result } = await runTransaction(dependencies.db, {
    readState: (tx) => Promise.all([lockScopes(tx, scopeIds), readUnderLock(tx)]),
    work: async (transaction, [lockedRevisions, state]) => {
      const write = new Write(dependencies, transaction, lockedRevisions);
      const result = await work(write, state);
      incrementRevisions(write);
      return { changes: write.changes, result };
    },
  });
  dependencies.changeBus.publishChanges(changes);
  return result;
}

/**
 * Runs every write to a synced table: locks `scopeIds`, runs `work`, commits and broadcasts.
 * `scopeIds` must name each scope that `work` writes to, and each class whose roles it checks.
 * `work` must query through `write.tx` only: waiting for a second pool connection can deadlock.
 */
export function runWrite<Result>(
  dependencies: Dependencies,
  scopeIds: string[],
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  return runLockedWrite(dependencies, scopeIds, () => Promise.resolve(), work);
}

/** `writeRecord` for the most frequent writes: the query of `readUnderLock` costs no round trip of its own. */
export function readAndWriteRecord<Table extends SyncedTable, ApiRecord extends SyncedFields, State>(
  context: UserContext,
  collection: Collection<Table, ApiRecord>,
  scopeIds: string[],
  readUnderLock: (tx: Queryable) => Promise<State>,
  work: (write: Write, access: Access, state: State) => Promise<Row<Table>>,
): Promise<ApiRecord> {
  return runLockedWrite(
    context,
    scopeIds,
    (tx) => Promise.all([loadAccess(tx, context.userId), findOutcome(tx, context), readUnderLock(tx)]),
    async (write, [access, outcome, state]) => {
      if (outcome) {
        return requireVisibleRecord(access, collection, await loadReplayedRow(write.tx, collection, outcome));
      }
      const row = await work(write, access, state);
      saveOutcome(write, context, collection, row);
      const hasCreatedScope = !scopeIds.includes(row.scopeId);
      const currentAccess = hasCreatedScope ? await loadAccess(write.tx, context.userId) : access;
      return requireVisibleRecord(currentAccess, collection, row);
    },
  );
}

/** Runs a user's write of one record at most once per idempotency key, and returns the record as that user sees it. */
export function writeRecord<Table extends SyncedTable, ApiRecord extends SyncedFields>(
  context: UserContext,
  collection: Collection<Table, ApiRecord>,
  scopeIds: string[],
  work: (write: Write, access: Access) => Promise<Row<Table>>,
): Promise<ApiRecord> {
  return readAndWriteRecord(context, collection, scopeIds, () => Promise.resolve(), work);
}
