export interface Clock {
  now(): Date;
  /** Calls `callback` once after `delayMs`. The returned function cancels it. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  now: () => new Date(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
