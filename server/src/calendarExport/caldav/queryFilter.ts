import { clamp } from 'date-fns/clamp';
import { parseISO } from 'date-fns/parseISO';
import { ValidationError } from '../../http/errors.ts';
import { getSchoolDate } from '../../time/plainDate.ts';
import type { CalendarEntry } from '../entries.ts';
import { getEntryUid } from '../formatIcs.ts';
import { findChild, type XmlElement } from './xml.ts';

const MAX_CONDITION_COUNT = 10;
const SUPPORTED_RANGE = { start: new Date('1900-01-01'), end: new Date('2200-01-01') };

type EntryPredicate = (entry: CalendarEntry) => boolean;

function parseBound(text: string): Date {
  const bound = parseISO(text);
  if (Number.isNaN(bound.getTime())) {
    throw new ValidationError('start and end of time-range must be UTC date-times such as 20270111T000000Z');
  }
  return clamp(bound, SUPPORTED_RANGE);
}

/** An all-day entry covers its dates in SCHOOL_TIME_ZONE. */
function matchTimeRange({ attributes }: XmlElement): EntryPredicate {
  const rangeStart = attributes.start ? parseBound(attributes.start) : SUPPORTED_RANGE.start;
  const rangeEnd = attributes.end ? parseBound(attributes.end) : SUPPORTED_RANGE.end;
  const firstDate = getSchoolDate(rangeStart);
  const lastDate = getSchoolDate(new Date(rangeEnd.getTime() - 1));
  return ({ allDay, start, end }) => {
    if (allDay) {
      return start <= lastDate && end > firstDate;
    }
    // An entry without duration matches at the start of the range, and any other one only by ending after it.
    return new Date(start) < rangeEnd && (new Date(end) > rangeStart || new Date(start) >= rangeStart);
  };
}

function matchUid(propertyFilter: XmlElement): EntryPredicate | undefined {
  const textMatch = findChild(propertyFilter, 'c:text-match');
  if (propertyFilter.attributes.name !== 'UID' || !textMatch || textMatch.attributes['negate-condition'] === 'yes') {
    return undefined;
  }
  return (entry) => getEntryUid(entry).includes(textMatch.text);
}

function matchEventCondition(condition: XmlElement): EntryPredicate | undefined {
  switch (condition.name) {
    case 'c:time-range':
      return matchTimeRange(condition);
    case 'c:prop-filter':
      return matchUid(condition);
    case 'c:is-not-defined':
      return () => false;
    default:
      return undefined;
  }
}

function matchComponent(componentFilter: XmlElement): (EntryPredicate | undefined)[] {
  if (componentFilter.attributes.name === 'VEVENT') {
    return componentFilter.children.map(matchEventCondition);
  }
  const requiresAbsence = findChild(componentFilter, 'c:is-not-defined') !== undefined;
  return [() => requiresAbsence];
}

/** Returns the filter of a calendar-query, or undefined if it has a condition that is not supported. */
export function compileQueryFilter(query: XmlElement): EntryPredicate | undefined {
  const calendarFilter = findChild(findChild(query, 'c:filter'), 'c:comp-filter');
  const predicates = calendarFilter?.children.flatMap(matchComponent) ?? [];
  if (predicates.length > MAX_CONDITION_COUNT || !predicates.every((predicate) => predicate !== undefined)) {
    return undefined;
  }
  return (entry) => predicates.every((predicate) => predicate(entry));
}
