import { shallow } from 'zustand/vanilla/shallow';
import type { ChangesPage, SyncedRecord } from '@/services/api/types';
import type { KeyValueStorage } from '@/services/storage';
import { EMPTY_SCOPE, getShardName, readScopes } from './cacheStorage';
import { CacheWriter } from './cacheWriter';
import type { ScopeData, ScopesById } from './types';

/** The records that the server has confirmed, by scope. */
export class RecordCache {
  scopes: ScopesById = {};
  /** Increments whenever a scope is cleared. A response requested in an earlier epoch must be discarded. */
  epoch = 0;
  readonly writer: CacheWriter;

  constructor(
    private readonly storage: KeyValueStorage,
    listScopesInUse: () => (string | null)[],
    private readonly onChange: () => void,
  ) {
    this.writer = new CacheWriter(storage, listScopesInUse, () => this.scopes);
  }

  async load({ isLeader }: { isLeader: boolean }): Promise<void> {
    const storedScopes = await readScopes(this.storage);
    // A tab that becomes the leader keeps the scopes that storage lacks, or its open screens would close.
    const unstoredScopes = Object.fromEntries(
      Object.entries(this.scopes).filter(([id, { isComplete }]) => isComplete && !storedScopes[id]?.isComplete),
    );
    this.scopes = { ...storedScopes, ...unstoredScopes };
    this.epoch += 1;
    if (isLeader) {
      this.writer.enable(Object.keys(unstoredScopes));
    }
    this.onChange();
  }

  getScope(scopeId: string): ScopeData {
    return this.scopes[scopeId] ?? EMPTY_SCOPE;
  }

  /** Only a pull advances the cursor. */
  applyPages(scopeId: string, pages: ChangesPage[]): void {
    for (const { cursor, revision, hasMore, reset, ...recordsByCollection } of pages) {
      if (reset) {
        this.dropScope(scopeId);
      }
      const scope = this.getScope(scopeId);
      this.mergeRecords(
        scopeId,
        { ...scope, cursor, revision, isComplete: scope.isComplete || !hasMore },
        recordsByCollection,
      );
    }
    this.onChange();
  }

  applyRecords(scopeId: string, collection: string, records: SyncedRecord[]): void {
    const scope = this.getScope(scopeId);
    // The device's own write arrives twice, in the response and on the socket.
    const changedRecords = records.filter((record) => !shallow(record, scope.collections[collection]?.[record.id]));
    if (changedRecords.length > 0) {
      this.mergeRecords(scopeId, scope, { [collection]: changedRecords });
      this.onChange();
    }
  }

  evictRecords(scopeId: string, collection: string, ids: string[]): void {
    const scope = this.scopes[scopeId];
    if (!scope || ids.length === 0) {
      return;
    }
    const evictedIds = new Set(ids);
    const keptEntries = Object.entries(scope.collections[collection] ?? {}).filter(([id]) => !evictedIds.has(id));
    const collections = { ...scope.collections, [collection]: Object.fromEntries(keptEntries) };
    this.setScope(
      scopeId,
      { ...scope, collections },
      ids.map((id) => getShardName(collection, id)),
    );
    this.onChange();
  }

  clearScope(scopeId: string): void {
    this.dropScope(scopeId);
    this.onChange();
  }

  private dropScope(scopeId: string): void {
    this.scopes = Object.fromEntries(Object.entries(this.scopes).filter(([id]) => id !== scopeId));
    this.epoch += 1;
    this.writer.markCleared(scopeId);
  }

  private mergeRecords(scopeId: string, scope: ScopeData, recordsByCollection: Record<string, SyncedRecord[]>): void {
    const collections = { ...scope.collections };
    const changedShardNames = new Set<string>();
    for (const [collection, records] of Object.entries(recordsByCollection)) {
      const cachedRecords = collections[collection];
      const currentRecords = records.filter(({ id, revision }) => revision >= (cachedRecords?.[id]?.revision ?? 0));
      if (currentRecords.length > 0) {
        collections[collection] = {
          ...cachedRecords,
          ...Object.fromEntries(currentRecords.map((record) => [record.id, record])),
        };
        currentRecords.forEach(({ id }) => changedShardNames.add(getShardName(collection, id)));
      }
    }
    this.setScope(scopeId, { ...scope, collections }, changedShardNames);
  }

  private setScope(scopeId: string, scope: ScopeData, changedShardNames: Iterable<string>): void {
    this.scopes = { ...this.scopes, [scopeId]: scope };
    this.writer.markChanged(scopeId, changedShardNames);
  }
}
