import Holidays from 'date-holidays';
import type { FederalState } from '../schools/federalStates.ts';
import type { Holiday } from './schemas.ts';
import schoolHolidayTable from './schoolHolidays.json' with { type: 'json' };

export interface DateRange {
  startDate: string;
  /** Inclusive. */
  endDate: string;
}

const holidaysByState = new Map<FederalState, Holiday[]>();

/** The range in which the bundled school holidays are complete. A date outside it is unknown, not a school day. */
export function getHolidayCoverage(federalState: FederalState): DateRange {
  return {
    startDate: schoolHolidayTable.coverageStartDate,
    endDate: schoolHolidayTable.states[federalState].coverageEndDate,
  };
}

function listSchoolHolidays(federalState: FederalState): Holiday[] {
  const englishNames: Record<string, string> = schoolHolidayTable.englishNames;
  return schoolHolidayTable.states[federalState].holidays.map((holiday) => ({
    ...holiday,
    id: `${federalState}:school:${holiday.startDate}`,
    federalState,
    kind: 'school',
    englishName: englishNames[holiday.name] ?? holiday.name,
  }));
}

function listPublicHolidays(federalState: FederalState, year: number): Holiday[] {
  const calendar = new Holidays('DE', federalState.replace('DE-', ''), { types: ['public'] });
  const englishNamesByRule = new Map(calendar.getHolidays(year, 'en').map(({ rule, name }) => [rule, name]));
  return calendar.getHolidays(year, 'de').map(({ date: localDateTime, name, rule }) => {
    const date = localDateTime.slice(0, 'YYYY-MM-DD'.length);
    const englishName = englishNamesByRule.get(rule) ?? name;
    return {
      id: `${federalState}:public:${date}`,
      federalState,
      kind: 'public',
      name,
      englishName,
      startDate: date,
      endDate: date,
    };
  });
}

function buildHolidays(federalState: FederalState): Holiday[] {
  const coverage = getHolidayCoverage(federalState);
  const holidays = listSchoolHolidays(federalState);
  for (let year = parseInt(coverage.startDate); year <= parseInt(coverage.endDate); year++) {
    holidays.push(...listPublicHolidays(federalState, year));
  }
  return holidays.sort((first, second) => first.startDate.localeCompare(second.startDate));
}

/** Returns the state's public and school holidays in date order. */
export function listHolidays(federalState: FederalState): Holiday[] {
  const holidays = holidaysByState.get(federalState) ?? buildHolidays(federalState);
  holidaysByState.set(federalState, holidays);
  return holidays;
}
