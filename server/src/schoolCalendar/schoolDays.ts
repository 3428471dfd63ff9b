import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import type { FederalState } from '../schools/federalStates.ts';
import { formatPlainDate } from '../time/plainDate.ts';
import { getHolidayCoverage, listHolidays, type DateRange } from './holidays.ts';
import type { SchoolCalendar, WeekRotationInput } from './schemas.ts';
import { listWeekTypes } from './weekTypes.ts';

export interface CalendarSettings {
  federalState: FederalState;
  schoolFreeDays: DateRange[];
  rotation?: WeekRotationInput;
}

const schoolDatesByState = new Map<FederalState, string[]>();

function isInAnyRange(date: string, ranges: DateRange[]): boolean {
  return ranges.some(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

function buildStateSchoolDates(federalState: FederalState): string[] {
  const { startDate, endDate } = getHolidayCoverage(federalState);
  const holidays = listHolidays(federalState);
  return eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) })
    .filter((day) => !isWeekend(day))
    .map(formatPlainDate)
    .filter((date) => !isInAnyRange(date, holidays));
}

function listStateSchoolDates(federalState: FederalState): string[] {
  const schoolDates = schoolDatesByState.get(federalState) ?? buildStateSchoolDates(federalState);
  schoolDatesByState.set(federalState, schoolDates);
  return schoolDates;
}

/** The year in which the school year of `date` began, on 1 August. */
export function getSchoolYearStart(date: string): number {
  const year = parseInt(date);
  return date >= `${year}-08-01` ? year : year - 1;
}

/** The school year of `today` and the next one, as far as holiday data exists. */
function getCalendarRange(federalState: FederalState, today: string): DateRange {
  const startYear = getSchoolYearStart(today);
  const nextSchoolYearEndDate = `${startYear + 2}-07-31`;
  const coverageEndDate = getHolidayCoverage(federalState).endDate;
  return {
    startDate: `${startYear}-08-01`,
    endDate: nextSchoolYearEndDate < coverageEndDate ? nextSchoolYearEndDate : coverageEndDate,
  };
}

/** Decides school days for the whole product: weekdays outside public holidays, school holidays and school-free days. */
export function buildSchoolCalendar(
  { federalState, schoolFreeDays, rotation }: CalendarSettings,
  today: string,
): SchoolCalendar {
  const range = getCalendarRange(federalState, today);
  const schoolDates = listStateSchoolDates(federalState).filter(
    (date) => date <= range.endDate && !isInAnyRange(date, schoolFreeDays),
  );
  const parsedDates = schoolDates.map((date) => parseISO(date));
  const weekTypes = rotation ? listWeekTypes(parsedDates, rotation) : [];
  return {
    ...range,
    schoolDays: schoolDates
      .map((date, index) => ({ date, weekType: weekTypes[index] ?? null }))
      .filter(({ date }) => date >= range.startDate),
    holidays: listHolidays(federalState).filter(
      ({ startDate, endDate }) => endDate >= range.startDate && startDate <= range.endDate,
    ),
  };
}
