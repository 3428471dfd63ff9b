import { randomUUID } from 'node:crypto';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { createApiClient, type Fetch } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { CACHE_PREFIX, listKeys, parseTrustedJson, type KeyValueStorage } from '@/services/storage';
import { createTabCoordinator } from '@/services/tabs/tabCoordinator';
import { isRejected, selectRecordsById } from '@/stores/sync/selectors';
import { createSyncClient, type SyncClient } from '@/stores/sync/syncClient';
import type { Mutation } from '@/stores/sync/types';
import type { TestUser } from '../support/testData';
import { FaultyNetwork, type Fault } from './faultyNetwork';

type Task = Schemas['Task'];

/** What became of one mutation under one idempotency key. */
export interface Outcome {
  mutation: Mutation;
  /** The versions that the server reported for it. More than one means that it was applied twice. */
  producedVersions: Set<number | undefined>;
  /** The server's record at a version conflict. */
  conflictingRecord?: Task;
  wasShownAsRejected: boolean;
}

/** A phone that runs the app's real sync client over a faulty network, and records the outcome of each mutation. */
export class SimulatedDevice {
  readonly outcomes = new Map<string, Outcome>();
  readonly clock = createFakeClock('2027-01-08T10:00:00Z');
  readonly network: FaultyNetwork;
  client: SyncClient;
  private readonly storage = createMemoryStorage();
  /** The running app crashes when this reaches 0: its later storage writes and requests have no effect. */
  private process = { remainingWriteCount: Infinity };

  constructor(
    readonly user: TestUser,
    private readonly apiUrl: string,
    faults: Fault[],
  ) {
    this.network = new FaultyNetwork(apiUrl, faults, (request, response) => this.recordResponse(request, response));
    this.client = this.createClient();
  }

  listTasks(classId: string): Task[] {
    return Object.values(selectRecordsById(this.client.store.getState().scopes, 'tasks', classId));
  }

  /** Crashes after `writeCount` more storage writes, optionally loses one cache row, and starts again. */
  async restart(writeCount: number, evictedKeyIndex?: number): Promise<void> {
    this.process.remainingWriteCount = writeCount;
    await this.client.synchronizeScopes();
    this.process.remainingWriteCount = 0;
    await this.client.stop();
    if (evictedKeyIndex !== undefined) {
      const cacheKeys = await listKeys(this.storage, CACHE_PREFIX);
      await this.storage.removeItem(cacheKeys[evictedKeyIndex % cacheKeys.length] ?? '');
    }
    this.client = this.createClient();
    await this.client.start();
  }

  private createClient(): SyncClient {
    const process = (this.process = { remainingWriteCount: Infinity });
    const writeUnlessCrashed = (write: () => Promise<void>): Promise<void> =>
      process.remainingWriteCount-- > 0 ? write() : Promise.resolve();
    const storage: KeyValueStorage = {
      ...this.storage,
      setItem: (key, value) => writeUnlessCrashed(() => this.storage.setItem(key, value)),
      removeItem: (key) => writeUnlessCrashed(() => this.storage.removeItem(key)),
      multiRemove: (keys) => writeUnlessCrashed(() => this.storage.multiRemove(keys)),
    };
    const fetch: Fetch = (request, init) =>
      process.remainingWriteCount > 0 ? this.network.fetch(request, init) : Promise.reject(new TypeError('crashed'));

    const { userId, token } = this.user;
    const { apiUrl, clock } = this;
    const client = createSyncClient({
      userId,
      token,
      storage,
      clock,
      api: createApiClient({ apiUrl, token, clock, fetch }),
      socket: this.network.socket,
      tabs: createTabCoordinator(),
      createId: randomUUID,
      onUnauthorized: () => {},
    });
    client.store.subscribe(
      ({ mutations }) =>
        process.remainingWriteCount > 0 && mutations.forEach((mutation) => this.recordMutation(mutation)),
    );
    return client;
  }

  private recordMutation(mutation: Mutation): void {
    const outcome: Outcome = this.outcomes.get(mutation.idempotencyKey) ?? {
      mutation,
      producedVersions: new Set(),
      wasShownAsRejected: false,
    };
    // Reapplying an earlier mutation of the record changes this one's base version.
    outcome.mutation = mutation;
    outcome.wasShownAsRejected ||= isRejected(mutation);
    this.outcomes.set(mutation.idempotencyKey, outcome);
  }

  private async recordResponse(request: Request, response: Response): Promise<void> {
    const outcome = this.outcomes.get(request.headers.get('Idempotency-Key') ?? '');
    const body = parseTrustedJson<{ version?: number; currentRecord?: Task }>(await response.text());
    if (outcome && response.ok) {
      outcome.producedVersions.add(body.version);
    } else if (outcome && body.currentRecord?.deleted === (outcome.mutation.kind === 'delete')) {
      outcome.conflictingRecord = body.currentRecord;
    }
  }
}
