import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';
import { addPlainDays, formatPlainDate } from '../../time/plainDate.ts';

const WEEKDAY_NAMES = [
  /^(mo|mon|montag|monday)$/,
  /^(di|die|dienstag|tue?|tuesday)$/,
  /^(mi|mit|mittwoch|wed?|wednesday)$/,
  /^(do|don|donnerstag|thu?|thursday)$/,
  /^(fr|fre|freitag|fri|friday)$/,
  /^(sa|samstag|sonnabend|sat|saturday)$/,
];
const MONTH_NAMES = [
  /^j[aä]n/,
  /^feb/,
  /^m(är|aer|ar|rz)/,
  /^apr/,
  /^ma[iy]/,
  /^jun/,
  /^jul/,
  /^aug/,
  /^sep/,
  /^o[kc]t/,
  /^nov/,
  /^de[zc]/,
];

const YEAR_FIRST = /\b(?<year>20\d\d)[-/.]?(?<month>\d\d)[-/.]?(?<day>\d\d)(?!\d)/;
const DOTTED = /\b(?<day>\d{1,2})\. ?(?<month>\d{1,2})(?:\.(?<year> ?\d{4}|\d\d\b)?|$)/;
const DAY_AND_MONTH_NAME = /\b(?<day>\d{1,2})[.-]? ?(?<month>\p{L}{3,})\.?(?:[ -](?<year>\d{4}|\d\d$))?/u;
const MONTH_NAME_AND_DAY = /(?<month>\p{L}{3,})\.? (?<day>\d{1,2}), (?<year>\d{4})/u;
const UNKNOWN_ORDER = /\b(\d{1,2})[/-](\d{1,2})[/-](\d{4}|\d\d)\b/;
const SPREADSHEET_SERIAL = /^[45]\d{4}$/;
const SPREADSHEET_EPOCH = '1899-12-30';
// Swapping day and month shifts a date by at least 27 days, so at most one reading is this close.
const MAX_UNAMBIGUOUS_DISTANCE_DAYS = 13;

type DateParts = Partial<Record<'year' | 'month' | 'day', string>>;

/** Returns 1 for a German or English name of Monday, up to 6 for Saturday. */
export function parseWeekday(word: string): number | undefined {
  const name = word.normalize('NFKC').toLowerCase().replace(/\.$/, '');
  const index = WEEKDAY_NAMES.findIndex((pattern) => pattern.test(name));
  return index === -1 ? undefined : index + 1;
}

function countDaysApart(date: Date, referenceDate: string): number {
  return Math.abs(differenceInCalendarDays(date, parseISO(referenceDate)));
}

/** The dates that `parts` can mean, nearest to `referenceDate` first. */
function listCandidates({ year, month = '', day }: DateParts, referenceDate: string): Date[] {
  const monthIndex = /^\d/.test(month) ? Number(month) - 1 : MONTH_NAMES.findIndex((name) => name.test(month));
  const years = year ? [2000 + (Number(year) % 100)] : [-1, 0, 1].map((offset) => parseInt(referenceDate) + offset);
  return years
    .filter((fullYear) => isExists(fullYear, monthIndex, Number(day)))
    .map((fullYear) => new Date(fullYear, monthIndex, Number(day)))
    .sort((first, second) => countDaysApart(first, referenceDate) - countDaysApart(second, referenceDate));
}

function findOrderedDate(text: string, referenceDate: string): Date | undefined {
  for (const pattern of [YEAR_FIRST, DOTTED, DAY_AND_MONTH_NAME, MONTH_NAME_AND_DAY]) {
    const parts = pattern.exec(text)?.groups;
    const candidates = parts ? listCandidates(parts, referenceDate) : [];
    if (candidates.length > 0) {
      // The weekday exposes a page that is left over from the same week of last year.
      const weekday = text.split(/[ ,]/).map(parseWeekday).find(Boolean);
      return candidates.find((candidate) => getISODay(candidate) === weekday) ?? candidates[0];
    }
  }
  return undefined;
}

/** Reads 04/12/2027 in the one order that gives a valid date, or else a date close to `referenceDate`. */
function findUnorderedDate(text: string, referenceDate: string): Date | undefined {
  const [, first, second, year] = UNKNOWN_ORDER.exec(text) ?? [];
  const candidates = [
    ...listCandidates({ day: first, month: second, year }, referenceDate),
    ...listCandidates({ day: second, month: first, year }, referenceDate),
  ];
  if (candidates.length === 1 || Number(first) === Number(second)) {
    return candidates[0];
  }
  return candidates.find((candidate) => countDaysApart(candidate, referenceDate) <= MAX_UNAMBIGUOUS_DISTANCE_DAYS);
}

/** Finds the plan date in a heading or cell. A date without a year is the one nearest to `referenceDate`. */
export function parsePlanDate(text: string, referenceDate: string): string | undefined {
  if (SPREADSHEET_SERIAL.test(text)) {
    return addPlainDays(SPREADSHEET_EPOCH, Number(text));
  }
  // "Stand" introduces the export timestamp.
  const dateText = text.toLowerCase().replace(/\bstand\b.*/, '');
  const date = findOrderedDate(dateText, referenceDate) ?? findUnorderedDate(dateText, referenceDate);
  return date && formatPlainDate(date);
}

/** Dates a bare weekday name within the week of `referenceDate`, or at the weekend within the coming week. */
export function parseWeekdayDate(text: string, referenceDate: string): string | undefined {
  const weekday = parseWeekday(text);
  if (weekday === undefined) {
    return undefined;
  }
  const referenceWeekday = getISODay(parseISO(referenceDate));
  return addPlainDays(referenceDate, weekday - referenceWeekday + (referenceWeekday > 5 ? 7 : 0));
}
