import { createHash } from 'node:crypto';
import ical, { ICalEventTransparency, type ICalCalendarData, type ICalEventData } from 'ical-generator';
import { mapBatches } from '../batches/batches.ts';
import type { CalendarEntry } from './entries.ts';
import type { ExportedCalendar } from './loadCalendar.ts';

export const ICS_CONTENT_TYPE = 'text/calendar; charset=utf-8';

const CALENDAR_END = 'END:VCALENDAR\r\n';
const ENTRIES_PER_BATCH = 250;
const REFRESH_INTERVAL_SECONDS = 60 * 60;
const FORBIDDEN_CHARACTER = /(?![\n\t])[\p{Control}\p{Noncharacter_Code_Point}]/gu;

/** Removes the characters that iCalendar or XML cannot carry. One of them would make a client reject the calendar. */
export function removeForbiddenCharacters(text: string): string {
  return text.replace(FORBIDDEN_CHARACTER, '');
}

export function getEntryUid({ id }: CalendarEntry): string {
  return `${id}@ranzen`;
}

export function calculateEtag(content: CalendarEntry | ExportedCalendar): string {
  return `"${createHash('sha256').update(JSON.stringify(content)).digest('base64url')}"`;
}

/** Without a time zone, ical-generator writes instants in UTC and takes plain dates from their UTC fields. */
function convertEntry(entry: CalendarEntry): ICalEventData {
  return {
    id: getEntryUid(entry),
    sequence: entry.version - 1,
    stamp: entry.updatedAt,
    lastModified: entry.updatedAt,
    allDay: entry.allDay,
    start: new Date(entry.start),
    end: new Date(entry.end),
    summary: removeForbiddenCharacters(entry.title),
    description: removeForbiddenCharacters(entry.description) || null,
    location: removeForbiddenCharacters(entry.location) || null,
    categories: [{ name: entry.category }],
    transparency: entry.isBusy ? ICalEventTransparency.OPAQUE : ICalEventTransparency.TRANSPARENT,
  };
}

function formatIcs(data: ICalCalendarData): string {
  return `${ical({ ...data, prodId: { company: 'Ranzen', product: 'Ranzen' } })
    .toString()
    .trimEnd()}\r\n`;
}

export function formatEntry(entry: CalendarEntry): string {
  return formatIcs({ events: [convertEntry(entry)] });
}

function formatEventComponents(entries: CalendarEntry[]): string {
  const text = formatIcs({ events: entries.map(convertEntry) });
  return text.slice(text.indexOf('BEGIN:VEVENT'), -CALENDAR_END.length);
}

export async function formatCalendar({ name, entries }: ExportedCalendar): Promise<string> {
  const emptyCalendar = formatIcs({
    name: removeForbiddenCharacters(name).replace(/\s+/g, ' '),
    ttl: REFRESH_INTERVAL_SECONDS,
  });
  const eventComponents = await mapBatches(entries, ENTRIES_PER_BATCH, formatEventComponents);
  return emptyCalendar.slice(0, -CALENDAR_END.length) + eventComponents.join('') + CALENDAR_END;
}
