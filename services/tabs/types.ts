/** Coordinates the browser tabs that share one storage. */
export interface TabCoordinator {
  /** Calls `onAcquired` once this tab is the only leader. The returned function gives up the claim. */
  requestLeadership(onAcquired: () => void): () => void;
  /** Resolves after an uncontested claim has been granted. */
  waitForElection(): Promise<unknown>;
  /** Calls `listener` once this tab can read another tab's change to a key that starts with `keyPrefix`. */
  subscribeToStorage(keyPrefix: string, listener: () => void): () => void;
}
