import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

// A plain date is a YYYY-MM-DD string. It sorts as text and never passes through UTC.

export function formatPlainDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns local midnight of `date`. */
export function parsePlainDate(date: string): Date {
  return parseISO(date);
}

export function addPlainDays(date: string, dayCount: number): string {
  return formatPlainDate(addDays(parsePlainDate(date), dayCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parsePlainDate(endDate), parsePlainDate(startDate));
}

/** Returns the Monday of the week of `date`. */
export function getWeekStart(date: string): string {
  return formatPlainDate(startOfISOWeek(parsePlainDate(date)));
}

/** Checks a date from an untrusted source, such as a URL. */
export function isPlainDate(text: string | undefined): text is string {
  return text !== undefined && /^20\d\d-\d\d-\d\d$/.test(text) && isValid(parsePlainDate(text));
}
