import type { SyncedRecord } from '@/services/api/types';
import type { Clock } from '@/services/clock';
import { getUserPrefix, listKeys, readJsonValues, type KeyValueStorage } from '@/services/storage';
import type { CacheWriter } from './cacheWriter';
import { createMutex } from './concurrency';
import { isSameRecord } from './selectors';
import type { Mutation, MutationInput } from './types';

interface MutationQueueOptions {
  userId: string;
  storage: KeyValueStorage;
  clock: Clock;
  createId: () => string;
  cacheWriter: CacheWriter;
  onChange: () => void;
}

/** The user's unsent writes. Each has its own storage key, so tabs never overwrite each other's. */
export class MutationQueue {
  mutations: readonly Mutation[] = [];
  readonly keyPrefix: string;
  private readonly runExclusively = createMutex();

  constructor(private readonly options: MutationQueueOptions) {
    this.keyPrefix = `${getUserPrefix(options.userId)}queue/`;
  }

  load(): Promise<void> {
    const { storage } = this.options;
    return this.runExclusively(async () =>
      this.setMutations(await readJsonValues<Mutation>(storage, await listKeys(storage, this.keyPrefix))),
    );
  }

  /** Resolves once the mutation is stored. Only then does it show on screen. */
  enqueue(input: MutationInput): Promise<void> {
    const { clock, createId } = this.options;
    return this.runExclusively(() => {
      // The time orders mutations across tabs; the increment keeps their order when the clock goes back.
      const sequence = Math.max(clock.now().getTime(), (this.mutations.at(-1)?.sequence ?? 0) + 1);
      return this.storeMutation({ ...input, formatVersion: 1, id: createId(), idempotencyKey: createId(), sequence });
    });
  }

  update(id: string, patch: Partial<Mutation>): Promise<void> {
    return this.runExclusively(async () => {
      const mutation = this.mutations.find((candidate) => candidate.id === id);
      if (mutation) {
        await this.storeMutation({ ...mutation, ...patch });
      }
    });
  }

  /** Bases `mutation` and its record's later mutations on `currentRecord`, and unblocks it under a new key. */
  async rebase(mutation: Mutation, currentRecord: SyncedRecord | undefined): Promise<void> {
    for (const { id, baseVersion } of this.mutations.filter((other) => isSameRecord(other, mutation))) {
      await this.update(id, { baseVersion: currentRecord?.version ?? baseVersion });
    }
    const restoresRecord = mutation.kind === 'update' && currentRecord?.deleted;
    await this.update(mutation.id, {
      body: restoresRecord ? { ...mutation.body, deleted: false } : mutation.body,
      idempotencyKey: this.options.createId(),
      rejectionCode: undefined,
    });
  }

  remove(id: string): Promise<void> {
    return this.runExclusively(async () => {
      await this.options.storage.removeItem(this.keyPrefix + id);
      this.setMutations(this.mutations.filter((mutation) => mutation.id !== id));
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.runExclusively(() => Promise.resolve());
  }

  private async storeMutation(mutation: Mutation): Promise<void> {
    const { cacheWriter, storage } = this.options;
    await cacheWriter.writeWithEviction(() => storage.setItem(this.keyPrefix + mutation.id, JSON.stringify(mutation)));
    this.setMutations([...this.mutations.filter(({ id }) => id !== mutation.id), mutation]);
  }

  private setMutations(mutations: Mutation[]): void {
    this.mutations = mutations.sort((first, second) => first.sequence - second.sequence);
    this.options.onChange();
  }
}
