import { parseISO } from 'date-fns/parseISO';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { Schemas } from '@/services/api/types';
import { pickChangedFields } from './changedFields';
import type { DateRange } from './dateRange';
import { addPlainDays, formatPlainDate, parsePlainDate } from './plainDate';

type CalendarEvent = Schemas['Event'];

/** `start` and the exclusive `end` are plain dates if `allDay`, otherwise UTC instants. */
export type EventPeriod = Pick<CalendarEvent, 'allDay' | 'start' | 'end'>;
export type EventContent = EventPeriod & Pick<CalendarEvent, 'title' | 'location' | 'description'>;

/** The first and last day of `period` in the device's time zone. An end at midnight belongs to the day before. */
export function getEventDates({ allDay, start, end }: EventPeriod): DateRange {
  if (allDay) {
    return { startDate: start, endDate: addPlainDays(end, -1) };
  }
  const lastInstant = end > start ? subMilliseconds(parseISO(end), 1) : parseISO(start);
  return { startDate: formatPlainDate(parseISO(start)), endDate: formatPlainDate(lastInstant) };
}

/** Compares text only, because a class can have thousands of imported events. */
export function filterEventsInRange(events: CalendarEvent[], { startDate, endDate }: DateRange): CalendarEvent[] {
  const dateBounds = { lower: startDate, upper: addPlainDays(endDate, 1) };
  const instantBounds = {
    lower: parsePlainDate(dateBounds.lower).toISOString(),
    upper: parsePlainDate(dateBounds.upper).toISOString(),
  };
  return events.filter(({ allDay, start, end }) => {
    const { lower, upper } = allDay ? dateBounds : instantBounds;
    // An event without duration has no `end` above `lower` when it starts exactly there.
    return start < upper && (end > lower || start === lower);
  });
}

/** All-day events come first, then the others by start time. */
export function listEventsOnDate(events: CalendarEvent[], date: string): CalendarEvent[] {
  return filterEventsInRange(events, { startDate: date, endDate: date }).sort(
    (first, second) =>
      Number(second.allDay) - Number(first.allDay) ||
      Date.parse(first.start) - Date.parse(second.start) ||
      first.title.localeCompare(second.title),
  );
}

/** The events that are not over at `now` and end before `date`, by start time. */
export function listEventsBeforeDate(events: CalendarEvent[], now: Date, date: string): CalendarEvent[] {
  return filterEventsInRange(events, { startDate: formatPlainDate(now), endDate: date })
    .filter((event) => parseISO(event.end) > now && getEventDates(event).endDate < date)
    .sort((first, second) => parseISO(first.start).getTime() - parseISO(second.start).getTime());
}

/** Decides which controls to show; the server enforces the same rule. */
export function canEditEvent(event: CalendarEvent, viewer: { classId: string; role: Schemas['Role'] }): boolean {
  const hasRole = event.visibility === 'school' ? viewer.role === 'admin' : viewer.role !== 'parent';
  return hasRole && event.classId === viewer.classId;
}

/** The period changes as a whole, so that reapplying an edit never pairs its start with a classmate's end. */
export function pickEventChanges(original: EventContent, content: EventContent): Partial<EventContent> {
  const { title, location, description, allDay, start, end } = content;
  const hasPeriodChanged = start !== original.start || end !== original.end;
  return {
    ...pickChangedFields(original, { title, location, description }),
    ...(hasPeriodChanged && { allDay, start, end }),
  };
}
