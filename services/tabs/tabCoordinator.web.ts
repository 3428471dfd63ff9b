import type { TabCoordinator } from './types';

const LEADER_LOCK_NAME = 'ranzen-leader';

export function createTabCoordinator(): TabCoordinator {
  return {
    requestLeadership(onAcquired) {
      const claim = new AbortController();
      // The browser holds the lock until the callback's promise settles or the tab closes.
      void navigator.locks.request(LEADER_LOCK_NAME, async () => {
        if (!claim.signal.aborted) {
          onAcquired();
          await new Promise((resolve) => claim.signal.addEventListener('abort', resolve));
        }
      });
      return () => claim.abort();
    },
    // The lock manager handles requests and queries in order.
    waitForElection: () => navigator.locks.query(),
    // A BroadcastChannel message could arrive before the change that it announces.
    subscribeToStorage(keyPrefix, listener) {
      function handleStorage({ key }: StorageEvent): void {
        if (key?.startsWith(keyPrefix)) {
          listener();
        }
      }
      window.addEventListener('storage', handleStorage);
      return () => window.removeEventListener('storage', handleStorage);
    },
  };
}
