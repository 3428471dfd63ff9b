import { isWeekend } from 'date-fns/isWeekend';
import type { Schemas } from '@/services/api/types';
import { addPlainDays, getWeekStart, parsePlainDate } from '../plainDate';
import { getHolidayName } from '../schoolCalendar';
import { sharesPeriod, type Lesson } from './lesson';

export const WEEKDAYS = [1, 2, 3, 4, 5];

/** Consecutive days without school for the same reason. The name is undefined outside the known calendar. */
export interface FreeDayColumn {
  type: 'free';
  date: string;
  dayCount: number;
  name: string | undefined;
}

export type WeekColumn = FreeDayColumn | ({ type: 'school' } & Schemas['SchoolDay']);

/** Lessons that overlap in time. Each lane holds lessons that do not, and the lanes lie side by side. */
export interface LessonCluster {
  firstPeriod: number;
  lastPeriod: number;
  lanes: Lesson[][];
}

/** The Monday of this week, or at the weekend of the coming week. */
export function getDefaultWeekStart(today: string): string {
  return getWeekStart(isWeekend(parsePlainDate(today)) ? addPlainDays(today, 2) : today);
}

export function listWeekDates(weekStart: string): string[] {
  return WEEKDAYS.map((weekday) => addPlainDays(weekStart, weekday - 1));
}

export function findWeekType(calendar: Schemas['SchoolCalendar'], weekStart: string): 'A' | 'B' | undefined {
  const dates = listWeekDates(weekStart);
  return calendar.schoolDays.find(({ date }) => dates.includes(date))?.weekType ?? undefined;
}

export function listWeekColumns(
  weekStart: string,
  calendar: Schemas['SchoolCalendar'],
  schoolFreeDays: Schemas['SchoolFreeDay'][],
  locale: Schemas['Locale'],
): WeekColumn[] {
  // School holidays come first, so that a public holiday inside them does not split their column.
  const namedRanges = [
    ...calendar.holidays.filter(({ kind }) => kind === 'school'),
    ...calendar.holidays.filter(({ kind }) => kind === 'public'),
  ].map((holiday) => ({ ...holiday, name: getHolidayName(holiday, locale) }));
  const freeRanges = [...namedRanges, ...schoolFreeDays];

  const columns: WeekColumn[] = [];
  for (const date of listWeekDates(weekStart)) {
    const schoolDay = calendar.schoolDays.find((candidate) => candidate.date === date);
    const name = freeRanges.find(({ startDate, endDate }) => startDate <= date && date <= endDate)?.name;
    const previousColumn = columns.at(-1);
    if (schoolDay) {
      columns.push({ type: 'school', ...schoolDay });
    } else if (previousColumn?.type === 'free' && previousColumn.name === name) {
      previousColumn.dayCount += 1;
    } else {
      columns.push({ type: 'free', date, dayCount: 1, name });
    }
  }
  return columns;
}

/** `lessons` must be in period order. */
export function clusterLessons(lessons: Lesson[]): LessonCluster[] {
  const clusters: LessonCluster[] = [];
  for (const lesson of lessons) {
    const cluster = clusters.at(-1);
    if (!cluster || cluster.lastPeriod < lesson.firstPeriod) {
      clusters.push({ firstPeriod: lesson.firstPeriod, lastPeriod: lesson.lastPeriod, lanes: [[lesson]] });
      continue;
    }
    cluster.lastPeriod = Math.max(cluster.lastPeriod, lesson.lastPeriod);
    const freeLane = cluster.lanes.find((lane) => !lane.some((otherLesson) => sharesPeriod(lesson, otherLesson)));
    if (freeLane) {
      freeLane.push(lesson);
    } else {
      cluster.lanes.push([lesson]);
    }
  }
  return clusters;
}
