import type { Clock } from '@/services/clock';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export type Mutex = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs operations one at a time, in call order. */
export function createMutex(): Mutex {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}

/** Never overlaps runs of `operation`. Calls made during a run share one following run. */
export function coalesceCalls(operation: () => Promise<void>): () => Promise<void> {
  const runExclusively = createMutex();
  let nextRun: Promise<void> | undefined;
  return () => {
    nextRun ??= runExclusively(() => {
      nextRun = undefined;
      return operation();
    });
    return nextRun;
  };
}

export interface Backoff {
  /** Schedules one retry, unless one is already scheduled. */
  schedule(): void;
  reset(): void;
}

export function createBackoff(clock: Clock, retry: () => void): Backoff {
  let delayMs = INITIAL_RETRY_DELAY_MS;
  let cancelTimer: (() => void) | undefined;

  function handleTimeout(): void {
    cancelTimer = undefined;
    delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
    retry();
  }

  return {
    schedule() {
      // Jitter keeps all clients from retrying in the same instant after a server restart.
      cancelTimer ??= clock.startTimer(handleTimeout, delayMs * (0.5 + Math.random() / 2));
    },
    reset() {
      cancelTimer?.();
      cancelTimer = undefined;
      delayMs = INITIAL_RETRY_DELAY_MS;
    },
  };
}
