import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export const SCHOOL_TIME_ZONE = 'Europe/Berlin';

/** Formats the local calendar fields of `date` as YYYY-MM-DD. */
export function formatPlainDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns the calendar date in SCHOOL_TIME_ZONE at `instant`. */
export function getSchoolDate(instant: Date): string {
  return formatPlainDate(new TZDate(instant, SCHOOL_TIME_ZONE));
}

export function addPlainDays(date: string, dayCount: number): string {
  return formatPlainDate(addDays(parseISO(date), dayCount));
}
