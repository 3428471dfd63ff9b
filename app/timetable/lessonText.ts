import type { TFunction } from 'i18next';
import { addPlainDays } from '@/domain/plainDate';
import { countPeriods, type LessonChange, type PeriodRange } from '@/domain/timetable/lesson';
import type { PeriodTime } from '@/domain/timetable/periodTimes';
import { formatDateRange, type DateFormatter } from '@/locales/useDateFormat';

const REFERENCE_MONDAY = '2024-01-01';

/** Shows `08:00` as 8:00. */
export function formatTime(time: string): string {
  return time.replace(/^0/, '');
}

export function formatTimeRange({ startTime, endTime }: PeriodTime): string {
  return `${formatTime(startTime)} – ${formatTime(endTime)}`;
}

export function formatPeriods(t: TFunction, range: PeriodRange): string {
  const { firstPeriod, lastPeriod } = range;
  const periodCount = countPeriods(range);
  if (periodCount === 1) {
    return t('timetable.periods.single', { period: firstPeriod });
  }
  return t(periodCount === 2 ? 'timetable.periods.pair' : 'timetable.periods.range', { firstPeriod, lastPeriod });
}

export function formatWeekday(formatDate: DateFormatter, weekday: number, pattern: 'weekday' | 'shortWeekday'): string {
  return formatDate(addPlainDays(REFERENCE_MONDAY, weekday - 1), pattern);
}

export function formatSchoolWeek(formatDate: DateFormatter, weekStart: string): string {
  return formatDateRange(formatDate, weekStart, addPlainDays(weekStart, 4));
}

/** Names the other end of a manual move. */
export function describeMove(t: TFunction, formatDate: DateFormatter, change: LessonChange): string | undefined {
  const { kind, linkedDate, linkedPeriod } = change;
  if (linkedDate === null || linkedPeriod === null) {
    return undefined;
  }
  const values = { date: formatDate(linkedDate, 'shortDay'), period: linkedPeriod };
  return t(kind === 'cancelled' ? 'timetable.movedTo' : 'timetable.movedFrom', values);
}

export function getChangeTone({ kind }: LessonChange): 'danger' | 'warning' {
  return kind === 'cancelled' ? 'danger' : 'warning';
}
