import { includesDate } from '../dateRange';
import { getSchoolYear } from '../schoolCalendar';

const PERIOD_PARTS = ['year', 'first', 'second'] as const;

/** A school year, 1 August to 31 July, or one of its halves. */
export interface GradePeriod {
  /** Identifies the period in a URL. */
  key: string;
  /** Such as 2026/27. */
  schoolYear: string;
  part: (typeof PERIOD_PARTS)[number];
  startDate: string;
  endDate: string;
}

function buildPeriod(schoolYear: string, part: GradePeriod['part']): GradePeriod {
  const startYear = parseInt(schoolYear, 10);
  const endYear = startYear + 1;
  return {
    key: `${startYear}-${part}`,
    schoolYear,
    part,
    startDate: part === 'second' ? `${endYear}-02-01` : `${startYear}-08-01`,
    endDate: part === 'first' ? `${endYear}-01-31` : `${endYear}-07-31`,
  };
}

export function getSchoolYearPeriod(date: string): GradePeriod {
  return buildPeriod(getSchoolYear(date), 'year');
}

export function getHalfYearPeriod(date: string): GradePeriod {
  const firstHalf = buildPeriod(getSchoolYear(date), 'first');
  return includesDate(firstHalf, date) ? firstHalf : buildPeriod(firstHalf.schoolYear, 'second');
}

/** Every school year that contains one of `dates`, newest first, each followed by its halves. */
export function listPeriods(dates: readonly string[]): GradePeriod[] {
  const schoolYears = [...new Set(dates.map((date) => getSchoolYear(date)))].sort().reverse();
  return schoolYears.flatMap((schoolYear) => PERIOD_PARTS.map((part) => buildPeriod(schoolYear, part)));
}
