import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { buildSchoolCalendar, type CalendarSettings } from '../../src/schoolCalendar/schoolDays.ts';
import { addPlainDays } from '../../src/time/plainDate.ts';

export const DEMO_FEDERAL_STATE = 'DE-NW';
const RANGE_DAY_COUNT = 180;

/** The demo school's days within RANGE_DAY_COUNT days of `today`, across the change of the school year. */
export interface DemoCalendar {
  today: string;
  /** Oldest first, up to and including `today`. */
  pastDates: string[];
  upcomingDates: string[];
}

export function buildDemoCalendar(today: string): DemoCalendar {
  const startDate = addPlainDays(today, -RANGE_DAY_COUNT);
  const settings = { federalState: DEMO_FEDERAL_STATE, schoolFreeDays: [] } satisfies CalendarSettings;
  const { schoolDays, endDate } = buildSchoolCalendar(settings, startDate);
  const knownDates = new Set(schoolDays.map(({ date }) => date));
  // Past the end of the bundled holidays, every weekday counts.
  const isSchoolDay = (date: string): boolean => (date > endDate ? !isWeekend(parseISO(date)) : knownDates.has(date));
  const schoolDates = Array.from({ length: 2 * RANGE_DAY_COUNT }, (_, index) => addPlainDays(startDate, index)).filter(
    isSchoolDay,
  );
  return {
    today,
    pastDates: schoolDates.filter((date) => date <= today),
    upcomingDates: schoolDates.filter((date) => date > today),
  };
}

/** `offset` 1 is the next school day after today, and 0 the latest one up to today. */
export function getSchoolDay({ pastDates, upcomingDates }: DemoCalendar, offset: number): string {
  const date = (offset > 0 ? upcomingDates : pastDates).at(offset - 1);
  if (!date) {
    throw new Error(`offset ${offset} exceeds RANGE_DAY_COUNT ${RANGE_DAY_COUNT}`);
  }
  return date;
}

/** Returns the first school day that satisfies `predicate`, searching from the positive `offset`. */
export function getMatchingSchoolDay(
  { upcomingDates }: DemoCalendar,
  offset: number,
  predicate: (date: string) => boolean,
): string {
  const date = upcomingDates.slice(offset - 1).find(predicate);
  if (!date) {
    throw new Error(`No school day from offset ${offset} satisfies predicate`);
  }
  return date;
}
