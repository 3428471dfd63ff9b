import { setImmediate } from 'node:timers/promises';
import type { Database } from './database.ts';

interface Batch<Row> {
  keys: string[];
  rowsByKey: Promise<Map<string, Row>>;
}

/**
 * Combines the lookups of one event loop iteration into one call of `selectRowsByKey`. Nothing is cached:
 * the query starts after each lookup that it answers, so it sees every earlier commit.
 */
export function defineBatchedLookup<Row>(
  selectRowsByKey: (db: Database, keys: string[]) => Promise<Map<string, Row>>,
): (db: Database, key: string) => Promise<Row | undefined> {
  const openBatches = new WeakMap<Database, Batch<Row>>();

  function openBatch(db: Database): Batch<Row> {
    const keys: string[] = [];
    const rowsByKey = setImmediate().then(() => {
      openBatches.delete(db);
      return selectRowsByKey(db, keys);
    });
    const batch = { keys, rowsByKey };
    openBatches.set(db, batch);
    return batch;
  }

  return async (db, key) => {
    const batch = openBatches.get(db) ?? openBatch(db);
    batch.keys.push(key);
    return (await batch.rowsByKey).get(key);
  };
}
