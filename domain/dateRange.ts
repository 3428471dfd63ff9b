import { addPlainDays, countDaysBetween } from './plainDate';

export interface DateRange {
  startDate: string;
  /** Inclusive. */
  endDate: string;
}

export function includesDate({ startDate, endDate }: DateRange, date: string): boolean {
  return startDate <= date && date <= endDate;
}

export function overlapsRange(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

/** Keeps the number of days. A reversed range keeps its end instead: the user has entered that first. */
export function moveRange(range: DateRange, startDate: string): DateRange {
  const dayCount = countDaysBetween(range.startDate, range.endDate);
  return { startDate, endDate: dayCount < 0 ? range.endDate : addPlainDays(startDate, dayCount) };
}
