import type { ApiClient, QueuedRequest } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/errors';
import type { CollectionName, SyncedRecord } from '@/services/api/types';
import type { Clock } from '@/services/clock';
import { coalesceCalls, createBackoff, type Backoff } from './concurrency';
import type { MutationQueue } from './mutationQueue';
import type { ProducedVersions } from './producedVersions';
import { isRejected, isSameRecord } from './selectors';
import type { Mutation } from './types';

const MAX_BLOCKING_SERVER_ERRORS = 5;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

interface QueueSenderOptions {
  api: ApiClient;
  clock: Clock;
  queue: MutationQueue;
  producedVersions: ProducedVersions;
  /** Caches the record from the response, or from its version conflict. */
  cacheResponse: (collection: CollectionName, response: Promise<SyncedRecord>) => Promise<SyncedRecord>;
}

function buildRequest({ kind, path, body, idempotencyKey }: Mutation, version: number): QueuedRequest {
  switch (kind) {
    case 'create':
      return { method: 'POST', path, body, idempotencyKey };
    case 'put':
      return { method: 'PUT', path, body, idempotencyKey };
    case 'update':
      return { method: 'PATCH', path, body: { ...body, version }, idempotencyKey };
    case 'delete':
      return { method: 'DELETE', path: `${path}?version=${version}`, idempotencyKey };
  }
}

/** True when the API itself rejected the request, so that repeating it cannot succeed. */
function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.code !== undefined &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/** True when someone else has made the same change, which leaves the user nothing to decide. */
function isAlreadyApplied({ kind, body }: Mutation, currentRecord: SyncedRecord): boolean {
  const currentFields: Record<string, unknown> = { ...currentRecord };
  return Object.entries({ ...body, deleted: kind === 'delete' }).every(
    ([field, value]) => currentFields[field] === value,
  );
}

function dependsOn(mutation: Mutation, earlierMutation: Mutation): boolean {
  return (
    isSameRecord(mutation, earlierMutation) ||
    (earlierMutation.kind === 'create' && earlierMutation.recordId === mutation.requiredRecordId)
  );
}

/** Sends the queue in order. Only the leader tab starts its sender. */
export class QueueSender {
  private isRunning = false;
  private readonly serverErrorCounts = new Map<string, number>();
  private readonly backoff: Backoff;

  constructor(private readonly options: QueueSenderOptions) {
    this.backoff = createBackoff(options.clock, () => void this.flush());
  }

  readonly flush = coalesceCalls(async () => {
    const isSettled = await this.sendPendingMutations();
    if (isSettled || !this.isRunning) {
      this.backoff.reset();
    } else {
      this.backoff.schedule();
    }
  });

  start(): void {
    this.isRunning = true;
  }

  stop(): void {
    this.isRunning = false;
    this.backoff.reset();
  }

  /** Resolves to false when a mutation needs a retry. */
  private async sendPendingMutations(): Promise<boolean> {
    const blockedMutations: Mutation[] = [];
    let isSettled = true;
    for (const mutation of this.options.queue.mutations) {
      if (!this.isRunning) {
        return false;
      }
      if (isRejected(mutation) || blockedMutations.some((blocked) => dependsOn(mutation, blocked))) {
        blockedMutations.push(mutation);
        continue;
      }
      try {
        if ((await this.sendMutation(mutation)) === 'kept') {
          blockedMutations.push(mutation);
        }
      } catch (error) {
        if (this.countServerErrors(mutation, error) < MAX_BLOCKING_SERVER_ERRORS) {
          return false;
        }
        blockedMutations.push(mutation);
        isSettled = false;
      }
    }
    return isSettled;
  }

  /** Rejects when the mutation needs a retry. */
  private async sendMutation(mutation: Mutation): Promise<'dequeued' | 'kept'> {
    const { api, queue, producedVersions, cacheResponse } = this.options;
    const { recordId, baseVersion = 0 } = mutation;
    const version = producedVersions.advanceVersion(recordId, baseVersion);
    const request = buildRequest(mutation, version);
    const result = await cacheResponse(mutation.collection, api.sendQueuedRequest(request)).catch((error: unknown) => {
      if (isRejection(error)) {
        return error;
      }
      throw error;
    });

    // After a sign-out nothing may be written to storage. After an expired session the replay settles the mutation.
    if (!this.isRunning) {
      return 'kept';
    }
    if (result instanceof ApiError) {
      const serverVersion = result.currentRecord?.version ?? version;
      if (version > baseVersion && version > serverVersion) {
        // The server was restored from a backup that lacks the versions which this device produced.
        await producedVersions.removeVersions((id) => id === recordId);
        return this.sendMutation(mutation);
      }
      if (!result.currentRecord || !isAlreadyApplied(mutation, result.currentRecord)) {
        await queue.update(mutation.id, { rejectionCode: result.code });
        return 'kept';
      }
    } else if (result.version !== undefined) {
      await producedVersions.addVersion(recordId, result.version);
    }
    await queue.remove(mutation.id);
    return 'dequeued';
  }

  private countServerErrors({ id }: Mutation, error: unknown): number {
    const isServerError = error instanceof ApiError && error.status === 500;
    const errorCount = (this.serverErrorCounts.get(id) ?? 0) + (isServerError ? 1 : 0);
    this.serverErrorCounts.set(id, errorCount);
    return errorCount;
  }
}
