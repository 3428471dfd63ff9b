import type { Schemas } from '@/services/api/types';
import type { DateRange } from './dateRange';
import { countDaysBetween } from './plainDate';
import { getHolidayName, getSchoolYear, isSchoolVacation } from './schoolCalendar';

type SchoolCalendar = Schemas['SchoolCalendar'];

/** A state's holiday, or with kind `class` a school-free range that an admin has entered. */
export interface HolidayEntry extends DateRange {
  id: string;
  kind: Schemas['Holiday']['kind'] | 'class';
  name: string;
}

export interface HolidayCountdown {
  holiday: Schemas['Holiday'];
  hasBegun: boolean;
  /** The days until the first day, or once begun the remaining days including today. */
  dayCount: number;
  /** The school days after today and before the holidays. */
  schoolDayCount: number;
}

/** Returns the entries in date order. */
export function listHolidayEntries(
  holidays: Schemas['Holiday'][],
  schoolFreeDays: Schemas['SchoolFreeDay'][],
  locale: Schemas['Locale'],
): HolidayEntry[] {
  return [
    ...holidays.map((holiday): HolidayEntry => ({ ...holiday, name: getHolidayName(holiday, locale) })),
    ...schoolFreeDays.map((schoolFreeDay): HolidayEntry => ({ ...schoolFreeDay, kind: 'class' })),
  ].sort((first, second) => first.startDate.localeCompare(second.startDate));
}

/** The range of a school year such as 2026/27. It reaches into August to include late summer holidays. */
export function getSchoolYearRange(schoolYear: string): DateRange {
  const startYear = parseInt(schoolYear, 10);
  return { startDate: `${startYear}-08-01`, endDate: `${startYear + 1}-08-31` };
}

/** False when the bundled holiday data ends before 31 July of `schoolYear`. */
export function isSchoolYearCovered(calendar: SchoolCalendar, schoolYear: string): boolean {
  return calendar.endDate >= `${parseInt(schoolYear, 10) + 1}-07-31`;
}

/** The holiday list shows this school year and the next, so a range outside them could never be deleted. */
export function findSchoolFreeRangeError(
  { startDate, endDate }: DateRange,
  today: string,
): 'reversed' | 'outsideSchoolYears' | undefined {
  if (endDate < startDate) {
    return 'reversed';
  }
  const isListed =
    getSchoolYear(startDate) >= getSchoolYear(today) && getSchoolYear(endDate) <= getSchoolYear(today, 1);
  return isListed ? undefined : 'outsideSchoolYears';
}

/** Counts down the running school holidays, or to the next ones. Undefined past the end of the holiday data. */
export function findHolidayCountdown(calendar: SchoolCalendar, today: string): HolidayCountdown | undefined {
  const holiday = calendar.holidays.find((candidate) => isSchoolVacation(candidate) && candidate.endDate >= today);
  if (!holiday) {
    return undefined;
  }
  const hasBegun = holiday.startDate <= today;
  return {
    holiday,
    hasBegun,
    dayCount: hasBegun ? countDaysBetween(today, holiday.endDate) + 1 : countDaysBetween(today, holiday.startDate),
    schoolDayCount: calendar.schoolDays.filter(({ date }) => date > today && date < holiday.startDate).length,
  };
}
