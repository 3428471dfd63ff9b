import type { TabCoordinator } from './types';

const CHANNEL_NAME = 'ranzen';
const LEADER_LOCK_NAME = 'ranzen-leader';

export function createTabCoordinator(): TabCoordinator {
  const channel = new BroadcastChannel(CHANNEL_NAME);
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
    publish: (topic) => channel.postMessage(topic),
    subscribe(topic, listener) {
      function handleMessage(event: MessageEvent): void {
        if (event.data === topic) {
          listener();
        }
      }
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
