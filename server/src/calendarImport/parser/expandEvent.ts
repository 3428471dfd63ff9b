import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import ical, { type VEvent } from 'node-ical';
import type { DateRange } from '../../schoolCalendar/holidays.ts';
import { formatPlainDate } from '../../time/plainDate.ts';
import { readRecurrenceDates } from './properties.ts';
import { IcsError } from './types.ts';

/** One occurrence, with the VEVENT that holds its text: the event itself or an override. */
export interface Instance {
  source: Component;
  start: Date;
  end: Date;
  /** The original start within a series. */
  recurrenceId: Date | undefined;
}

type Component = Pick<VEvent, 'start' | 'end' | 'datetype' | 'recurrenceid'> & Record<string, unknown>;

/** node-ical leaves a date that it cannot read as text. */
export function isSupportedDate(date: unknown): date is Date {
  return date instanceof Date && date.getFullYear() >= 1900 && date.getFullYear() <= 2199;
}

/** Moves `source` to `start`, keeping its length in days if it is all-day and in milliseconds otherwise. */
function buildInstance(source: Component, start: Date, recurrenceId: Date | undefined): Instance {
  const sourceEnd = isSupportedDate(source.end) ? source.end : source.start;
  const end =
    source.datetype === 'date'
      ? addDays(start, Math.max(1, differenceInCalendarDays(sourceEnd, source.start)))
      : new Date(start.getTime() + Math.max(0, sourceEnd.getTime() - source.start.getTime()));
  return { source, start, end, recurrenceId };
}

function listRuleStarts(event: VEvent, from: Date, to: Date): Date[] {
  try {
    return ical.expandRecurringEvent(event, { from, to, includeOverrides: false }).map(({ start }) => start);
  } catch {
    // node-ical throws when a rule needs more than 10,000 iterations.
    throw new IcsError('ics_too_many_events');
  }
}

function isExcluded({ exdate = {} }: VEvent, start: Date): boolean {
  return start.toISOString() in exdate || exdate[formatPlainDate(start)]?.dateOnly === true;
}

function listOverrides(event: VEvent): Instance[] {
  return [...new Set(Object.values(event.recurrences ?? {}))]
    .filter(({ start, recurrenceid }) => isSupportedDate(start) && isSupportedDate(recurrenceid))
    .map((override) => buildInstance(override, override.start, override.recurrenceid));
}

/** An override follows the instance that it replaces. */
export function expandEvent(event: VEvent, seriesRange: DateRange): Instance[] {
  if (event.recurrenceid) {
    return listOverrides(event);
  }
  if (!event.rrule && !event.rdate && !event.recurrences) {
    return [buildInstance(event, event.start, undefined)];
  }
  const from = new Date(`${seriesRange.startDate}T00:00:00`);
  const to = new Date(`${seriesRange.endDate}T23:59:59`);
  const addedStarts = readRecurrenceDates(event).filter((start) => !isExcluded(event, start));
  const instances = [...listRuleStarts(event, from, to), ...addedStarts].map((start) =>
    buildInstance(event, start, start),
  );
  const isInRange = (date: Date | undefined): boolean => date !== undefined && date >= from && date <= to;
  return [...instances, ...listOverrides(event)].filter(
    ({ start, recurrenceId }) => isInRange(start) || isInRange(recurrenceId),
  );
}
