import type { Clock } from '@/services/clock';

export interface FakeClock extends Clock {
  /** Moves the time forward and fires the timers that are due by then. */
  advanceTime(durationMs: number): void;
}

export function createFakeClock(instant: string): FakeClock {
  let nowMs = Date.parse(instant);
  const timers = new Set<{ dueMs: number; callback: () => void }>();
  return {
    now: () => new Date(nowMs),
    startTimer(callback, delayMs) {
      const timer = { dueMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
      for (const timer of [...timers]) {
        if (timer.dueMs <= nowMs && timers.delete(timer)) {
          timer.callback();
        }
      }
    },
  };
}
