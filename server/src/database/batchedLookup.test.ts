import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { defineBatchedLookup } from './batchedLookup.ts';

const db = {};

/** Each key's row is the list of keys in its batch. */
const findBatchKeys = defineBatchedLookup(async (_db, keys) => {
  const rowsByKey = new Map(keys.map((key) => [key, [...keys]]));
  await setImmediate();
  return rowsByKey;
});

it('gives each simultaneous lookup the row of its own key', async () => {
  const findUpperCase = defineBatchedLookup(async () => new Map(Object.entries({ b: 'B', a: 'A' })));

  expect(await Promise.all(['a', 'b', 'c'].map((key) => findUpperCase(db, key)))).toEqual(['A', 'B', undefined]);
});

it('combines simultaneous lookups into one query', async () => {
  const [batchKeys] = await Promise.all([findBatchKeys(db, 'a'), findBatchKeys(db, 'b')]);

  expect(batchKeys).toEqual(['a', 'b']);
});

it('never answers a lookup from a query that started before it', async () => {
  const firstLookup = findBatchKeys(db, 'a');
  await setImmediate();

  expect(await Promise.all([firstLookup, findBatchKeys(db, 'b')])).toEqual([['a'], ['b']]);
});
