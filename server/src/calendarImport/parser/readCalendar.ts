import ical, { type CalendarResponse, type VCalendar, type VEvent } from 'node-ical';
import { SCHOOL_TIME_ZONE } from '../../time/plainDate.ts';
import { isSupportedDate } from './expandEvent.ts';
import { normalizeIcs } from './normalizeIcs.ts';
import { IcsError } from './types.ts';

const TZID_PARAMETER = /;TZID=(?:"([^"\n]*)"|([^:;\n]*))/g;

interface CalendarComponents {
  header: VCalendar | undefined;
  events: VEvent[];
  invalidEventCount: number;
}

function listEvents(components: CalendarResponse): VEvent[] {
  return Object.values(components).filter((component) => component?.type === 'VEVENT');
}

/** node-ical expands a series in UTC when it cannot resolve its TZID, which would ignore daylight saving time. */
function hasUnresolvedZone({ rrule, start }: VEvent): boolean {
  return rrule?.options?.tzid === 'UTC' && start.tz !== undefined && !start.tz.includes('UTC');
}

function parseComponents(text: string): CalendarResponse {
  const components = ical.parseICS(text);
  const unresolvedZones = new Set(
    listEvents(components)
      .filter(hasUnresolvedZone)
      .map(({ start }) => start.tz),
  );
  if (unresolvedZones.size === 0) {
    return components;
  }
  return ical.parseICS(
    text.replace(TZID_PARAMETER, (parameter, quotedZone?: string, zone?: string) =>
      unresolvedZones.has(quotedZone ?? zone) ? `;TZID=${SCHOOL_TIME_ZONE}` : parameter,
    ),
  );
}

function isValidEvent(event: VEvent): boolean {
  const hasInvalidRule = 'HAS-RULE' in event && !event.rrule;
  return isSupportedDate(event.start) && !hasInvalidRule;
}

/** Leaves out events with an invalid start or rule, and throws if there are only such events. */
export function readCalendar(text: string): CalendarComponents {
  const components = parseComponents(normalizeIcs(text));
  const allEvents = listEvents(components);
  const events = allEvents.filter(isValidEvent);
  if (allEvents.length > 0 && events.length === 0) {
    throw new IcsError('invalid_ics');
  }
  return { header: components.vcalendar, events, invalidEventCount: allEvents.length - events.length };
}
