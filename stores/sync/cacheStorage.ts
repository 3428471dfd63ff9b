import { groupItems } from '@/domain/grouping';
import type { SyncedRecord } from '@/services/api/types';
import { CACHE_PREFIX, listKeys, readJson, readJsonValues, removeKeys, type KeyValueStorage } from '@/services/storage';
import { packRecords, unpackRecords, type PackedRecords } from './recordPacking';
import { memoizePerCollection } from './selectors';
import type { RecordsById, ScopeData, ScopesById } from './types';

/** Increment when a release adds a collection or a record field: devices then pull everything again. */
const CACHE_FORMAT_VERSION = 2;
const SCOPES_PREFIX = `${CACHE_PREFIX}scopes/`;

interface StoredCursor extends Omit<ScopeData, 'collections'> {
  formatVersion: number;
  /** The cursor is valid only while all of these shards exist. */
  shardNames: string[];
}

interface Shard {
  name: string;
  collection: string;
  records: SyncedRecord[];
}

interface StoredShard extends PackedRecords {
  collection: string;
}

/** Splits a collection into 16 storage rows, which keeps each far below Android's limit of 2 MB. */
function getShardKey(recordId: string): string {
  return recordId.slice(-1);
}

export function getShardName(collection: string, recordId: string): string {
  return `${collection}/${getShardKey(recordId)}`;
}

function getKey(scopeId: string, name: string): string {
  return `${SCOPES_PREFIX}${scopeId}/${name}`;
}

const groupByShardKey = memoizePerCollection((recordsById: RecordsById) => [
  ...groupItems(Object.values(recordsById), ({ id }) => getShardKey(id)),
]);

function splitIntoShards({ collections }: ScopeData): Shard[] {
  return Object.entries(collections).flatMap(([collection, recordsById]) =>
    groupByShardKey(recordsById).map(([key, records]) => ({
      name: getShardName(collection, key),
      collection,
      records,
    })),
  );
}

/** Writes the cursor after its rows, so that an interrupted write repeats a pull instead of skipping one. */
export async function writeScope(
  storage: KeyValueStorage,
  scopeId: string,
  scope: ScopeData,
  changedShardNames: Set<string>,
): Promise<void> {
  const shards = splitIntoShards(scope);
  for (const { name, collection, records } of shards) {
    if (changedShardNames.has(name)) {
      const storedShard: StoredShard = { collection, ...packRecords(records) };
      await storage.setItem(getKey(scopeId, name), JSON.stringify(storedShard));
    }
  }
  const { cursor, revision, isComplete } = scope;
  const storedCursor: StoredCursor = {
    formatVersion: CACHE_FORMAT_VERSION,
    cursor,
    revision,
    isComplete,
    shardNames: shards.map(({ name }) => name),
  };
  await storage.setItem(getKey(scopeId, 'cursor'), JSON.stringify(storedCursor));
}

/** Removes the cursor first, so that an interrupted removal never leaves a cursor without its rows. */
export async function removeScope(storage: KeyValueStorage, scopeId: string): Promise<void> {
  await storage.removeItem(getKey(scopeId, 'cursor'));
  await removeKeys(storage, getKey(scopeId, ''));
}

export async function listStoredScopeIds(storage: KeyValueStorage): Promise<string[]> {
  const keys = await listKeys(storage, SCOPES_PREFIX);
  return [...new Set(keys.map((key) => key.slice(SCOPES_PREFIX.length, key.indexOf('/', SCOPES_PREFIX.length))))];
}

async function readScope(storage: KeyValueStorage, scopeId: string): Promise<ScopeData | undefined> {
  const storedCursor = await readJson<StoredCursor>(storage, getKey(scopeId, 'cursor'));
  if (storedCursor?.formatVersion !== CACHE_FORMAT_VERSION) {
    return undefined;
  }
  const { cursor, revision, isComplete, shardNames } = storedCursor;
  const shards = await readJsonValues<StoredShard>(
    storage,
    shardNames.map((shardName) => getKey(scopeId, shardName)),
  );
  if (shards.length < shardNames.length) {
    return undefined;
  }
  const collections: Record<string, Record<string, SyncedRecord>> = {};
  for (const { collection, ...packedRecords } of shards) {
    const recordsById = (collections[collection] ??= {});
    for (const record of unpackRecords(packedRecords)) {
      recordsById[record.id] = record;
    }
  }
  return { cursor, revision, isComplete, collections };
}

export const EMPTY_SCOPE: ScopeData = { cursor: '0', revision: 0, isComplete: false, collections: {} };

/** An incomplete, outdated or unreadable scope comes back empty, and the next pull refills it. */
export async function readScopes(storage: KeyValueStorage): Promise<ScopesById> {
  const scopes: Record<string, ScopeData> = {};
  for (const scopeId of await listStoredScopeIds(storage)) {
    scopes[scopeId] = (await readScope(storage, scopeId).catch(() => undefined)) ?? EMPTY_SCOPE;
  }
  return scopes;
}
