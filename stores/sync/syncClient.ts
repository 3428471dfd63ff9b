import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '@/services/api/apiClient';
import { ApiError, NetworkError } from '@/services/api/errors';
import type { CollectionName, SyncedRecord } from '@/services/api/types';
import type { Clock } from '@/services/clock';
import type { SocketFactory } from '@/services/socket/types';
import type { KeyValueStorage } from '@/services/storage';
import type { TabCoordinator } from '@/services/tabs/types';
import { MutationQueue } from './mutationQueue';
import { overlayMutations } from './overlay';
import { ProducedVersions } from './producedVersions';
import { QueueSender } from './queueSender';
import { RecordCache } from './recordCache';
import { ScopeSubscriptions } from './scopeSubscriptions';
import { createMutex } from './concurrency';
import type { Mutation, MutationInput, SyncState } from './types';

export interface SyncClientOptions {
  userId: string;
  token: string;
  api: ApiClient;
  socket: SocketFactory;
  storage: KeyValueStorage;
  clock: Clock;
  tabs: TabCoordinator;
  createId: () => string;
  onUnauthorized: () => void;
  /** When storage is full, other classes are evicted before this one. */
  getActiveClassId?: () => string | null;
}

export interface SyncClient {
  store: StoreApi<SyncState>;
  /** Resolves once the cache and the queue are loaded. It never waits for the network. */
  start(): Promise<void>;
  /** Resolves once the client has stopped writing to storage. */
  stop(): Promise<void>;
  /** Reconnects, pulls every scope and sends the queue. Failures show as `isOnline: false`. */
  synchronizeScopes: () => Promise<void>;
  handleNetworkChange(isConnected: boolean): void;
  /** Resolves once the mutation is stored; rejects with StorageFullError. */
  enqueueMutation(input: MutationInput): Promise<void>;
  /** Sends a rejected mutation and its record's later ones on top of the record that the user has now seen. */
  reapplyMutation(mutation: Mutation, currentRecord?: SyncedRecord): Promise<void>;
  discardMutation(mutationId: string): Promise<void>;
  /** For a write that needs a connection: caches the record from the response, or from its version conflict. */
  cacheResponse<Item extends SyncedRecord>(collection: CollectionName, response: Promise<Item>): Promise<Item>;
  /** Caches records of one scope that a route returns outside the pull, such as a page of history. */
  cacheRecords<Item extends SyncedRecord>(collection: CollectionName, response: Promise<Item[]>): Promise<Item[]>;
  /** Removes records from the cache that are obsolete, or that a route can page in again. */
  evictRecords(collection: CollectionName, scopeId: string, ids: string[]): void;
  /** Writes to storage in call order, and evicts cached scopes if it is full. Rejects with StorageFullError. */
  storeItem(key: string, value: string): Promise<void>;
}

export const INITIAL_SYNC_STATE: SyncState = {
  scopes: {},
  confirmedScopes: {},
  mutations: [],
  isOnline: true,
  connectedClassIds: [],
};

export function createSyncClient(options: SyncClientOptions): SyncClient {
  const { userId, storage, tabs } = options;
  const store = createStore<SyncState>(() => INITIAL_SYNC_STATE);
  // Without the user's own scope no class opens offline.
  const listScopesInUse = (): (string | null)[] => [options.getActiveClassId?.() ?? null, userId];
  const cache = new RecordCache(storage, listScopesInUse, () => {
    subscriptions.reconcile();
    publishRecords();
  });
  const subscriptions = new ScopeSubscriptions({
    ...options,
    cache,
    onReachabilityChange: (isOnline) => store.setState({ isOnline }),
    onConnectionsChange: (connectedClassIds) => {
      store.setState({ connectedClassIds });
      void sender.flush();
    },
  });
  const queue = new MutationQueue({ ...options, cacheWriter: cache.writer, onChange: publishRecords });
  const producedVersions = new ProducedVersions(storage, cache.writer, userId);
  const sender = new QueueSender({ ...options, queue, producedVersions, cacheResponse });
  const runExclusively = createMutex();
  let cleanupFunctions: (() => void)[] = [];

  function publishRecords(): void {
    const { mutations } = queue;
    store.setState({ scopes: overlayMutations(cache.scopes, mutations), confirmedScopes: cache.scopes, mutations });
  }

  async function applyResponseRecords(
    collection: CollectionName,
    records: SyncedRecord[],
    requestEpoch: number,
  ): Promise<void> {
    const scopeId = records[0]?.scopeId;
    if (scopeId === undefined || !subscriptions.hasScope(scopeId)) {
      return;
    }
    if (requestEpoch === cache.epoch) {
      cache.applyRecords(scopeId, collection, records);
      await cache.writer.flush();
    } else {
      await subscriptions.pullScope(scopeId);
    }
  }

  async function trackResponse<Result>(
    collection: CollectionName,
    response: Promise<Result>,
    getRecords: (result: Result) => SyncedRecord[],
  ): Promise<Result> {
    const requestEpoch = cache.epoch;
    try {
      const result = await response;
      store.setState({ isOnline: true });
      await applyResponseRecords(collection, getRecords(result), requestEpoch);
      return result;
    } catch (error) {
      if (error instanceof NetworkError) {
        store.setState({ isOnline: false });
        // The pull retries until the server is reachable again.
        void subscriptions.pullScope(userId);
      } else if (error instanceof ApiError && error.currentRecord) {
        await applyResponseRecords(collection, [error.currentRecord], requestEpoch);
      }
      throw error;
    }
  }

  function cacheResponse<Item extends SyncedRecord>(
    collection: CollectionName,
    response: Promise<Item>,
  ): Promise<Item> {
    return trackResponse(collection, response, (record) => [record]);
  }

  function loadFromStorage(isLeader: boolean): Promise<void> {
    return runExclusively(async () => {
      await Promise.all([queue.load(), producedVersions.load()]);
      await cache.load({ isLeader });
      if (isLeader && !(userId in cache.scopes)) {
        // A new session can follow a restore, after which classmates may produce the same version numbers.
        await producedVersions.removeVersions((id) => queue.mutations.every(({ recordId }) => recordId !== id));
      }
      if (isLeader) {
        sender.start();
        void synchronizeScopes();
      }
    });
  }

  async function synchronizeScopes(): Promise<void> {
    subscriptions.connectSockets();
    await Promise.all([subscriptions.pullAll(), sender.flush()]);
  }

  async function sendAfter(queueChange: Promise<void>): Promise<void> {
    await queueChange;
    void sender.flush();
  }

  return {
    store,
    synchronizeScopes,
    cacheResponse,
    cacheRecords: (collection, response) => trackResponse(collection, response, (records) => records),
    evictRecords: (collection, scopeId, ids) => cache.evictRecords(scopeId, collection, ids),
    storeItem: (key, value) => runExclusively(() => cache.writer.writeWithEviction(() => storage.setItem(key, value))),
    enqueueMutation: (input) => sendAfter(queue.enqueue(input)),
    discardMutation: (mutationId) => sendAfter(queue.remove(mutationId)),
    reapplyMutation: (mutation, currentRecord) => sendAfter(queue.rebase(mutation, currentRecord)),
    handleNetworkChange(isConnected) {
      if (!isConnected) {
        // A socket does not notice a lost network until its silence timeout.
        subscriptions.reconnectSockets();
      }
      void synchronizeScopes();
    },
    async start() {
      let leaderLoad: Promise<void> | undefined;
      cleanupFunctions = [
        tabs.subscribeToStorage(queue.keyPrefix, () => void sendAfter(queue.load())),
        tabs.requestLeadership(() => void (leaderLoad = loadFromStorage(true))),
      ];
      await tabs.waitForElection();
      await (leaderLoad ?? loadFromStorage(false));
    },
    stop() {
      subscriptions.stop();
      cleanupFunctions.forEach((cleanUp) => cleanUp());
      return runExclusively(async () => {
        sender.stop();
        await Promise.all([cache.writer.disable(), queue.waitUntilIdle()]);
      });
    },
  };
}
