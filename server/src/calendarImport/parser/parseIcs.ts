import { createHash } from 'node:crypto';
import type { VEvent } from 'node-ical';
import { formatPlainDate } from '../../time/plainDate.ts';
import { expandEvent, type Instance } from './expandEvent.ts';
import { readText } from './properties.ts';
import { readCalendar } from './readCalendar.ts';
import { IcsError, type Occurrence, type ParsedCalendar, type ParseOptions } from './types.ts';

const MAX_OCCURRENCE_COUNT = 5000;
// A series repeats its description, so a small file can expand to far more text than it holds.
const MAX_TOTAL_DESCRIPTION_LENGTH = 5_000_000;
// Keeps a UID within the size of a PostgreSQL index entry.
const MAX_UID_LENGTH = 500;
const SHORT_NUMERIC_UID = /^\d{1,6}$/;

function hashTexts(...texts: string[]): string {
  return createHash('sha256').update(texts.join('\n')).digest('hex').slice(0, 32);
}

function getEventUid(event: VEvent, calendarId: string): string {
  const uid = readText(event.uid);
  if (uid === '') {
    return hashTexts(String(event.start.getTime()), String(event.end?.valueOf()), readText(event.summary));
  }
  // Unrelated feeds number their events from 1, and must not overwrite each other.
  if (SHORT_NUMERIC_UID.test(uid)) {
    return `${uid}@${calendarId}`;
  }
  return uid.length > MAX_UID_LENGTH ? hashTexts(uid) : uid;
}

function formatDate(date: Date, allDay: boolean): string {
  return allDay ? formatPlainDate(date) : date.toISOString();
}

function buildOccurrence(event: VEvent, icsUid: string, instance: Instance, options: ParseOptions): Occurrence {
  const { source, start, end, recurrenceId } = instance;
  const { maxLengths, defaultTitle } = options;
  const allDay = source.datetype === 'date';
  const statuses = event.recurrenceid ? [source.status] : [source.status, event.status];
  return {
    icsUid,
    icsRecurrenceId: recurrenceId ? formatDate(recurrenceId, event.datetype === 'date') : null,
    isCancelled: statuses.some((status) => readText(status).toUpperCase() === 'CANCELLED'),
    title: readText(source.summary ?? event.summary, maxLengths.title) || defaultTitle,
    description: readText(source.description, maxLengths.description),
    location: readText(source.location, maxLengths.location),
    allDay,
    start: formatDate(start, allDay),
    end: formatDate(end, allDay),
  };
}

function listOccurrences(event: VEvent, icsUid: string, options: ParseOptions): Occurrence[] {
  const occurrences = expandEvent(event, options.seriesRange).map((instance) =>
    buildOccurrence(event, icsUid, instance, options),
  );
  // The last one with a recurrence id wins, which is the override if there is one.
  return [...new Map(occurrences.map((occurrence) => [occurrence.icsRecurrenceId, occurrence])).values()];
}

/** Throws IcsError. The process's time zone must be SCHOOL_TIME_ZONE, in which node-ical then reads plain dates. */
export function parseIcs(text: string, options: ParseOptions): ParsedCalendar {
  const { header, events, invalidEventCount } = readCalendar(text);
  const name = readText(header?.['WR-CALNAME'], options.maxLengths.title);
  const calendarId = hashTexts(name, readText(header?.prodid));
  const calendar: ParsedCalendar = {
    name,
    occurrences: [],
    completeUids: [],
    invalidEventCount,
    outOfRangeSeriesCount: 0,
  };
  let totalDescriptionLength = 0;
  for (const event of events) {
    const icsUid = getEventUid(event, calendarId);
    const occurrences = listOccurrences(event, icsUid, options);
    totalDescriptionLength += occurrences.reduce((sum, { description }) => sum + description.length, 0);
    const occurrenceCount = calendar.occurrences.length + occurrences.length;
    if (occurrenceCount > MAX_OCCURRENCE_COUNT || totalDescriptionLength > MAX_TOTAL_DESCRIPTION_LENGTH) {
      throw new IcsError('ics_too_many_events');
    }
    calendar.occurrences.push(...occurrences);
    if (occurrences.length === 0) {
      calendar.outOfRangeSeriesCount++;
    }
    if (!event.recurrenceid) {
      calendar.completeUids.push(icsUid);
    }
  }
  return calendar;
}
