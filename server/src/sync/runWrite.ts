import type { Queryable } from '../database/database.ts';
import { runTransaction } from '../database/transaction.ts';
import type { Dependencies, UserContext } from '../dependencies.ts';
import { loadAccess, requireVisibleRecord, type Access } from './access.ts';
import type { Collection, Row, SyncedFields, SyncedTable } from './collection.ts';
import { loadReplayedRow, saveOutcome } from './idempotency.ts';
import { lockScopes, revertUnusedRevisions } from './scopeLocks.ts';
import { Write } from './write.ts';
import { readDefaultChecks, type WriteCheckReader } from './writeChecks.ts';

/** The statements of `readUnderLock` are sent behind the locks, so PostgreSQL starts them once it holds every lock. */
async function runLockedWrite<State, Result>(
  dependencies: Dependencies,
  scopeIds: string[],
  readUnderLock: (tx: Queryable) => Promise<State>,
  work: (write: Write, state: State) => Promise<Result>,
): Promise<Result> {
  const { changes, result } = await runTransaction(dependencies.db, {
    readState: (tx) => Promise.all([lockScopes(tx, scopeIds), readUnderLock(tx)]),
    work: async (transaction, [nextRevisions, state]) => {
      const write = new Write(dependencies, transaction, nextRevisions);
      const result = await work(write, state);
      const changedScopeIds = new Set(write.changes.map(({ row }) => row.scopeId));
      revertUnusedRevisions(transaction, [...nextRevisions.keys()], changedScopeIds);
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

/** `writeRecord` for the most frequent writes: `work` gets the result of a condition that needs no query of its own. */
export function checkAndWriteRecord<Table extends SyncedTable, ApiRecord extends SyncedFields>(
  context: UserContext,
  collection: Collection<Table, ApiRecord>,
  scopeIds: string[],
  readChecks: WriteCheckReader,
  work: (write: Write, access: Access, isConditionMet: boolean) => Promise<Row<Table>>,
): Promise<ApiRecord> {
  return runLockedWrite(
    context,
    scopeIds,
    (tx) => readChecks(tx, context),
    async (write, { classes, isReplay, isConditionMet }) => {
      const access = { userId: context.userId, classes };
      if (isReplay) {
        return requireVisibleRecord(access, collection, await loadReplayedRow(write.tx, collection, context));
      }
      const row = await work(write, access, isConditionMet);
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
  return checkAndWriteRecord(context, collection, scopeIds, readDefaultChecks, work);
}
