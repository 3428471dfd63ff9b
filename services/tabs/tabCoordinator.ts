import type { TabCoordinator } from './types';

/** A phone runs one instance of the app, which is always the leader. */
export function createTabCoordinator(): TabCoordinator {
  return {
    requestLeadership(onAcquired) {
      onAcquired();
      return () => {};
    },
    waitForElection: () => Promise.resolve(),
    subscribeToStorage: () => () => {},
  };
}
