import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { addPlainDays, formatPlainDate, getWeekStart, parsePlainDate } from './plainDate';

const DAYS_PER_WEEK = 7;

export function getMonthStart(date: string, monthOffset = 0): string {
  return formatPlainDate(addMonths(startOfMonth(parsePlainDate(date)), monthOffset));
}

/** The Monday-to-Sunday weeks that cover the month of `date`. */
export function listMonthWeeks(date: string): string[][] {
  const nextMonthStart = getMonthStart(date, 1);
  const weeks: string[][] = [];
  let monday = getWeekStart(getMonthStart(date));
  while (monday < nextMonthStart) {
    weeks.push(Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addPlainDays(monday, dayIndex)));
    monday = addPlainDays(monday, DAYS_PER_WEEK);
  }
  return weeks;
}

/** The day to select after paging from `date` by `monthOffset`: today in the current month, otherwise the 1st. */
export function getPagedDate(date: string, monthOffset: number, today: string): string {
  const monthStart = getMonthStart(date, monthOffset);
  return monthStart === getMonthStart(today) ? today : monthStart;
}
