import { create } from 'zustand';
import { formatPlainDate } from '@/domain/plainDate';
import type { Clock } from '@/services/clock';

const MINUTE_MS = 60_000;

const useTimeStore = create<{ now: Date; today: string }>(() => ({ now: new Date(0), today: '1970-01-01' }));

export function refreshTime(clock: Clock): void {
  const now = clock.now();
  useTimeStore.setState({ now, today: formatPlainDate(now) });
}

/** Updates the time at the start of every minute until the returned function is called. */
export function startTimeUpdates(clock: Clock): () => void {
  let cancelTimer: () => void;
  function handleMinute(): void {
    refreshTime(clock);
    cancelTimer = clock.startTimer(handleMinute, MINUTE_MS - (clock.now().getTime() % MINUTE_MS));
  }
  handleMinute();
  return () => cancelTimer();
}

/** The current time, to the minute. */
export function useNow(): Date {
  return useTimeStore((state) => state.now);
}

/** The device's calendar date as YYYY-MM-DD. */
export function useToday(): string {
  return useTimeStore((state) => state.today);
}
