import type { KeyValueStorage } from '@/services/storage';
import { listStoredScopeIds, removeScope, writeScope } from './cacheStorage';
import { coalesceCalls } from './concurrency';
import type { ScopesById } from './types';

export class StorageFullError extends Error {
  constructor(cause: unknown) {
    super('Storage write failed after every cached scope was evicted', { cause });
  }
}

/** Mirrors the in-memory cache to storage, and evicts whole scopes when storage is full. */
export class CacheWriter {
  private readonly changedShardsByScope = new Map<string, Set<string>>();
  private readonly clearedScopeIds = new Set<string>();
  /** Scopes that stay in memory only until the next start. */
  private readonly evictedScopeIds = new Set<string>();
  private isEnabled = false;

  constructor(
    private readonly storage: KeyValueStorage,
    /** The ids of the scopes to evict last, the most needed one at the end. */
    private readonly listScopesInUse: () => (string | null)[],
    private readonly getScopes: () => ScopesById,
  ) {}

  /** Resolves once every change marked so far is stored. */
  readonly flush = coalesceCalls(async () => {
    for (const [scopeId, changedShardNames] of this.changedShardsByScope) {
      if (!this.isEnabled) {
        return;
      }
      this.changedShardsByScope.delete(scopeId);
      await this.storeScope(scopeId, changedShardNames);
    }
  });

  /** Call when memory equals storage, except for `unstoredScopeIds`. Only the leader tab enables its writer. */
  enable(unstoredScopeIds: string[]): void {
    unstoredScopeIds.forEach((scopeId) => this.evictedScopeIds.add(scopeId));
    this.changedShardsByScope.clear();
    this.clearedScopeIds.clear();
    this.isEnabled = true;
  }

  async disable(): Promise<void> {
    this.isEnabled = false;
    await this.flush();
  }

  markChanged(scopeId: string, shardNames: Iterable<string>): void {
    this.changedShardsByScope.set(scopeId, new Set([...(this.changedShardsByScope.get(scopeId) ?? []), ...shardNames]));
    void this.flush();
  }

  markCleared(scopeId: string): void {
    this.clearedScopeIds.add(scopeId);
    this.markChanged(scopeId, []);
  }

  /** Retries `write` after evicting one scope at a time. Rejects with StorageFullError when none is left. */
  async writeWithEviction(write: () => Promise<void>): Promise<void> {
    try {
      await write();
    } catch (error) {
      const scopeId = await this.selectScopeToEvict();
      if (scopeId === undefined) {
        throw new StorageFullError(error);
      }
      this.evictedScopeIds.add(scopeId);
      await removeScope(this.storage, scopeId);
      await this.writeWithEviction(write);
    }
  }

  private async storeScope(scopeId: string, changedShardNames: Set<string>): Promise<void> {
    // Read before the first await, so that the cursor matches `changedShardNames`.
    const scope = this.getScopes()[scopeId];
    try {
      if (this.clearedScopeIds.delete(scopeId)) {
        await removeScope(this.storage, scopeId);
      }
      await this.writeWithEviction(async () => {
        if (scope && !this.evictedScopeIds.has(scopeId)) {
          await writeScope(this.storage, scopeId, scope, changedShardNames);
        }
      });
    } catch {
      // The cache is disposable. A later write must not store a cursor above the rows that failed here.
      this.evictedScopeIds.add(scopeId);
    }
  }

  /** The largest scope that is not in use goes first. */
  private async selectScopeToEvict(): Promise<string | undefined> {
    const scopeIds = await listStoredScopeIds(this.storage);
    const getPriority = (scopeId: string): number => this.listScopesInUse().indexOf(scopeId);
    scopeIds.sort(
      (first, second) =>
        getPriority(first) - getPriority(second) || this.countRecords(second) - this.countRecords(first),
    );
    return scopeIds[0];
  }

  private countRecords(scopeId: string): number {
    const collections = Object.values(this.getScopes()[scopeId]?.collections ?? {});
    return collections.reduce((sum, recordsById) => sum + Object.keys(recordsById).length, 0);
  }
}
