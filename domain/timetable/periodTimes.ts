import type { Schemas } from '@/services/api/types';

export type PeriodTime = Schemas['PeriodTime'];

/** Minutes after midnight. A value can pass midnight while the admin is still editing. */
export interface PeriodInterval {
  startMinutes: number;
  endMinutes: number;
}

export interface PeriodPreset {
  startTime: string;
  lessonMinutes: number;
  /** The break after each period but the last. */
  breakMinutes: number[];
}

export type IntervalError = 'endsBeforeStart' | 'overlapsPrevious' | 'passesMidnight';

export const MAX_PERIOD = 12;
const MINUTES_PER_DAY = 24 * 60;
const SHORT_BREAK_MINUTES = 5;

export const DEFAULT_PERIOD_PRESET: PeriodPreset = {
  startTime: '08:00',
  lessonMinutes: 45,
  breakMinutes: [5, 15, 5, 20, 5, 40, 5, 10, 5],
};

export const PERIOD_PRESETS: PeriodPreset[] = [
  { startTime: '07:30', lessonMinutes: 45, breakMinutes: [5, 20, 5, 20, 5, 40, 5, 10, 5] },
  { startTime: '07:45', lessonMinutes: 45, breakMinutes: [5, 20, 5, 15, 5, 55, 5, 10, 5] },
  { startTime: '07:55', lessonMinutes: 45, breakMinutes: [0, 20, 0, 20, 0, 55, 0, 10, 0] },
  DEFAULT_PERIOD_PRESET,
  { startTime: '08:15', lessonMinutes: 45, breakMinutes: [0, 20, 0, 15, 0, 55, 0, 10, 0] },
  { startTime: '08:00', lessonMinutes: 60, breakMinutes: [5, 20, 5, 15, 45, 5] },
];

export function listPeriods(firstPeriod: number, lastPeriod: number): number[] {
  return Array.from({ length: lastPeriod - firstPeriod + 1 }, (_, index) => firstPeriod + index);
}

/** Converts `HH:mm` to minutes after midnight. */
export function parseClockTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Converts minutes after midnight to `HH:mm`. */
export function formatClockTime(minutes: number): string {
  const parts = [Math.floor((minutes % MINUTES_PER_DAY) / 60), minutes % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export function parsePeriodTime({ startTime, endTime }: PeriodTime): PeriodInterval {
  return { startMinutes: parseClockTime(startTime), endMinutes: parseClockTime(endTime) };
}

export function formatPeriodTime({ startMinutes, endMinutes }: PeriodInterval): PeriodTime {
  return { startTime: formatClockTime(startMinutes), endTime: formatClockTime(endMinutes) };
}

function shiftInterval({ startMinutes, endMinutes }: PeriodInterval, offsetMinutes: number): PeriodInterval {
  return {
    startMinutes: Math.max(0, startMinutes + offsetMinutes),
    endMinutes: Math.max(0, endMinutes + offsetMinutes),
  };
}

/** Appends a period as long as the last one. */
export function appendPeriod(intervals: PeriodInterval[], breakMinutes = SHORT_BREAK_MINUTES): PeriodInterval[] {
  const lastInterval = intervals.at(-1);
  if (!lastInterval) {
    return intervals;
  }
  const lessonMinutes = lastInterval.endMinutes - lastInterval.startMinutes;
  return [...intervals, shiftInterval(lastInterval, lessonMinutes + breakMinutes)];
}

export function buildPresetIntervals({ startTime, lessonMinutes, breakMinutes }: PeriodPreset): PeriodInterval[] {
  const startMinutes = parseClockTime(startTime);
  let intervals = [{ startMinutes, endMinutes: startMinutes + lessonMinutes }];
  for (const minutes of breakMinutes) {
    intervals = appendPeriod(intervals, minutes);
  }
  return intervals;
}

/** Moves the period at `index` and all later ones, which keeps their lengths and the breaks between them. */
export function shiftPeriodsFrom(intervals: PeriodInterval[], index: number, offsetMinutes: number): PeriodInterval[] {
  const shiftedIntervals = intervals.slice(index).map((interval) => shiftInterval(interval, offsetMinutes));
  return [...intervals.slice(0, index), ...shiftedIntervals];
}

export function findIntervalError(
  { startMinutes, endMinutes }: PeriodInterval,
  previousInterval: PeriodInterval | undefined,
): IntervalError | undefined {
  if (endMinutes <= startMinutes) {
    return 'endsBeforeStart';
  }
  if (previousInterval && startMinutes < previousInterval.endMinutes) {
    return 'overlapsPrevious';
  }
  return endMinutes >= MINUTES_PER_DAY ? 'passesMidnight' : undefined;
}
