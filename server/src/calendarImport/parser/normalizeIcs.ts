import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { formatPlainDate, SCHOOL_TIME_ZONE } from '../../time/plainDate.ts';
import { IcsError } from './types.ts';

const CALENDAR_START = 'BEGIN:VCALENDAR\n';
const CALENDAR_END = '\nEND:VCALENDAR';
const ALL_DAY_START = /^DTSTART(;.*)?:\d{8}$/m;
const START_LINE = /^DTSTART(?:;.*)?:(\d{8}(?:T\d{6}Z?)?)$/gm;
const UTC_UNTIL = /UNTIL=(\d{4})(\d\d)(\d\d)T(\d\d)0000Z/;

// node-ical reads floating times in the file's first zone, and expands their series in UTC if there is none.
const DEFAULT_ZONE = `BEGIN:VTIMEZONE\nTZID:${SCHOOL_TIME_ZONE}\nEND:VTIMEZONE\n`;

/** Exchange ends an all-day series at local midnight written in UTC, which node-ical takes for the day before. */
function convertAllDayUntil(component: string): string {
  if (!component.includes('UNTIL=') || !ALL_DAY_START.test(component)) {
    return component;
  }
  return component.replace(UTC_UNTIL, (original, year: string, month: string, day: string, hour: string) => {
    const until = new Date(`${year}-${month}-${day}T${hour}:00:00Z`);
    return until.getHours() === 0 ? `UNTIL=${formatPlainDate(until).replaceAll('-', '')}` : original;
  });
}

/** node-ical drops a rule with spaces or errors. The marker, which it stores as `HAS-RULE`, reveals a dropped rule. */
function normalizeLine(line: string): string {
  return line.startsWith('RRULE') && line.includes('=')
    ? `${line.replaceAll(' ', '')}\nX-HAS-RULE:TRUE`
    : line.trimEnd();
}

/** node-ical would roll 31 February over into March. `isSupportedDate` rejects the year of the replacement. */
function invalidateImpossibleStart(line: string, start: string): string {
  return isValid(parseISO(start)) ? line : line.replace(start, '10000101' + start.slice('YYYYMMDD'.length));
}

/** Returns the VCALENDAR in `text` in a form that node-ical reads correctly. */
export function normalizeIcs(text: string): string {
  const unfoldedText = text.replace(/\r{1,2}\n|\r/g, '\n').replace(/\n[ \t]/g, '');
  const lines = unfoldedText.split('\n').map(normalizeLine).join('\n').replace(START_LINE, invalidateImpossibleStart);
  const startIndex = lines.indexOf(CALENDAR_START);
  const endIndex = lines.indexOf(CALENDAR_END, startIndex);
  // node-ical returns no events and no error for an HTML page or a truncated file.
  if (startIndex === -1 || endIndex === -1) {
    throw new IcsError('invalid_ics');
  }
  const components = lines.slice(startIndex + CALENDAR_START.length, endIndex).split(/^(?=BEGIN:VEVENT$)/m);
  return CALENDAR_START + DEFAULT_ZONE + components.map(convertAllDayUntil).join('') + CALENDAR_END;
}
