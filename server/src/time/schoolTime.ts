import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { addPlainDays, SCHOOL_TIME_ZONE } from './plainDate.ts';

/** Returns the instant at which clocks in SCHOOL_TIME_ZONE show `time` (HH:mm) on `date`. */
export function getSchoolInstant(date: string, time: string): Date {
  return new Date(
    parseISO(`${date}T${time}`, { in: (value) => new TZDate(new Date(value), SCHOOL_TIME_ZONE) }).getTime(),
  );
}

export function getEndOfSchoolDate(date: string): Date {
  return getSchoolInstant(addPlainDays(date, 1), '00:00');
}

/** Formats `instant` as HH:mm in SCHOOL_TIME_ZONE. */
export function getSchoolTime(instant: Date): string {
  return lightFormat(new TZDate(instant, SCHOOL_TIME_ZONE), 'HH:mm');
}

/** Keeps the wall-clock time in SCHOOL_TIME_ZONE across daylight saving changes. */
export function addCalendarDays(instant: Date, dayCount: number): Date {
  return new Date(addDays(new TZDate(instant, SCHOOL_TIME_ZONE), dayCount).getTime());
}
