import { unwrapData, type ApiClient } from '@/services/api/apiClient';
import { hasErrorCode } from '@/services/api/errors';
import type { ChangesPage } from '@/services/api/types';
import type { Clock } from '@/services/clock';
import { coalesceCalls, createBackoff } from './concurrency';
import type { RecordCache } from './recordCache';
import type { Scope } from './types';

interface ScopePullerOptions {
  api: ApiClient;
  clock: Clock;
  cache: RecordCache;
  onReachabilityChange: (isReachable: boolean) => void;
  /** The user's rights in the scope have changed or ended, and its cached records are gone. */
  onAccessChange: () => void;
}

export interface ScopePuller {
  /** Never rejects: a failed pull is reported through `onReachabilityChange` and retried. */
  pull: () => Promise<void>;
  stop(): void;
}

function fetchChanges(api: ApiClient, { type, id }: Scope, since: string): Promise<ChangesPage> {
  const query = { since };
  switch (type) {
    case 'user':
      return unwrapData(api.GET('/me/changes', { params: { query } }));
    case 'class':
      return unwrapData(api.GET('/classes/{classId}/changes', { params: { path: { classId: id }, query } }));
    case 'school':
      return unwrapData(api.GET('/schools/{schoolId}/changes', { params: { path: { schoolId: id }, query } }));
  }
}

export function createScopePuller(
  scope: Scope,
  { api, clock, cache, onReachabilityChange, onAccessChange }: ScopePullerOptions,
): ScopePuller {
  let isStopped = false;
  const backoff = createBackoff(clock, () => void pull());

  /** After a reset it fetches every page, because a partly loaded class would close its screens and editors. */
  async function fetchPages(since: string, isReset = false): Promise<ChangesPage[]> {
    const page = await fetchChanges(api, scope, since);
    const needsNextPage = (isReset || page.reset) && page.hasMore && !isStopped;
    return needsNextPage ? [page, ...(await fetchPages(page.cursor, true))] : [page];
  }

  /** Resolves to whether another page must be fetched. */
  async function pullPage(): Promise<boolean> {
    const { epoch } = cache;
    const pages = await fetchPages(cache.getScope(scope.id).cursor);
    if (isStopped || epoch !== cache.epoch) {
      return true;
    }
    cache.applyPages(scope.id, pages);
    if (pages.some(({ reset }) => reset)) {
      onAccessChange();
    }
    return pages.every(({ hasMore }) => hasMore);
  }

  function handleFailure(error: unknown): void {
    if (isStopped) {
      return;
    }
    if (!hasErrorCode(error, 'not_found')) {
      onReachabilityChange(false);
    } else if (scope.id in cache.scopes) {
      cache.clearScope(scope.id);
      onAccessChange();
    }
    backoff.schedule();
  }

  const pull = coalesceCalls(async () => {
    try {
      let hasMore = true;
      while (hasMore && !isStopped) {
        hasMore = await pullPage();
        onReachabilityChange(true);
      }
      backoff.reset();
    } catch (error) {
      handleFailure(error);
    }
  });

  return {
    pull,
    stop() {
      isStopped = true;
      backoff.reset();
    },
  };
}
