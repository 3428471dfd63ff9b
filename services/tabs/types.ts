export type TabTopic = 'queueChanged' | 'sessionChanged';

/** Coordinates the browser tabs that share one storage. */
export interface TabCoordinator {
  /** Calls `onAcquired` once this tab is the only leader. The returned function gives up the claim. */
  requestLeadership(onAcquired: () => void): () => void;
  /** Resolves after an uncontested claim has been granted. */
  waitForElection(): Promise<unknown>;
  /** Reaches the other tabs, not this one. */
  publish(topic: TabTopic): void;
  subscribe(topic: TabTopic, listener: () => void): () => void;
}
