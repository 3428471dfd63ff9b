import type { Collection, Row, SyncedTable } from './collection.ts';
import type { Write } from './write.ts';

export interface Change<Table extends SyncedTable = SyncedTable> {
  collection: Collection<Table>;
  row: Row<Table>;
  /** Set by `Write.update`; absent for inserts, upserts and bulk updates. */
  previousRow?: Row<Table>;
}

/** Lets one feature react to another's writes inside the same transaction, usually by enqueuing a job. */
export interface Trigger<Table extends SyncedTable = SyncedTable> {
  collection: Collection<Table>;
  /** Receives the changes of one statement. */
  run(write: Write, changes: Change<Table>[]): Promise<void>;
}

export function defineTrigger<Table extends SyncedTable>(
  collection: Collection<Table>,
  run: Trigger<Table>['run'],
): Trigger<Table> {
  return { collection, run };
}

export function isChangeOf<Table extends SyncedTable>(
  change: Change,
  collection: Collection<Table>,
): change is Change<Table> {
  return change.collection === collection;
}
