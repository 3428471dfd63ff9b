import type { EventPeriod } from '../../src/events/eventPeriod.ts';
import { addPlainDays } from '../../src/time/plainDate.ts';
import { getSchoolInstant } from '../../src/time/schoolTime.ts';
import { getMatchingSchoolDay, getSchoolDay, type DemoCalendar } from './demoCalendar.ts';

interface DemoEvent {
  title: string;
  author: string;
  schoolDayOffset: number;
  /** Start and end in HH:mm. Without them the event lasts `dayCount` whole days. */
  times?: [string, string];
  dayCount?: number;
  location?: string;
  description?: string;
  visibility?: 'school' | 'private';
  isDeleted?: boolean;
}

export const DEMO_EVENTS: DemoEvent[] = [
  { title: 'Klassenrat', author: 'Elif', schoolDayOffset: -1, times: ['12:35', '13:20'], location: 'A 104' },
  {
    title: 'Bücherbasar',
    author: 'Lena',
    schoolDayOffset: 1,
    times: ['09:30', '13:00'],
    location: 'Aula',
    description: 'Jedes Buch kostet 1 €. Der Erlös geht an die Schulbibliothek.',
    visibility: 'school',
  },
  { title: 'Zahnarzt', author: 'Lena', schoolDayOffset: 3, times: ['15:30', '16:15'], visibility: 'private' },
  { title: 'Handball', author: 'Jonas', schoolDayOffset: 2, times: ['17:00', '18:30'], visibility: 'private' },
  { title: 'Waffelstand', author: 'Mia', schoolDayOffset: 5, times: ['09:35', '09:50'], location: 'Foyer' },
  { title: 'Waffeln (doppelt)', author: 'Noah', schoolDayOffset: 5, isDeleted: true },
  {
    title: 'Ausflug ins Museum',
    author: 'Elif',
    schoolDayOffset: 7,
    location: 'Römisch-Germanisches Museum',
    description: 'Treffpunkt um 8:00 am Haupteingang. Bringt 6 € und etwas zu essen mit.',
  },
  {
    title: 'Elternabend',
    author: 'Lena',
    schoolDayOffset: 9,
    times: ['19:00', '20:30'],
    location: 'A 104',
    description: 'Themen: Klassenfahrt und Wahlpflichtfächer',
  },
  { title: 'Tag der offenen Tür', author: 'Lena', schoolDayOffset: 15, visibility: 'school' },
  {
    title: 'Klassenfahrt',
    author: 'Elif',
    schoolDayOffset: 26,
    dayCount: 3,
    location: 'Jugendherberge Gemünd',
    description: 'Feste Schuhe, Regenjacke und Taschenlampe einpacken.',
  },
];

/** An event of several days starts on the first day from which all of them are school days. */
function getStartDate(calendar: DemoCalendar, { schoolDayOffset, dayCount }: DemoEvent): string {
  if (!dayCount) {
    return getSchoolDay(calendar, schoolDayOffset);
  }
  return getMatchingSchoolDay(calendar, schoolDayOffset, (startDate) => {
    const dates = Array.from({ length: dayCount }, (_, index) => addPlainDays(startDate, index));
    return dates.every((date) => calendar.upcomingDates.includes(date));
  });
}

export function buildEventPeriod(calendar: DemoCalendar, event: DemoEvent): EventPeriod {
  const { times, dayCount = 1 } = event;
  const date = getStartDate(calendar, event);
  if (!times) {
    return { allDay: true, start: date, end: addPlainDays(date, dayCount) };
  }
  const formatInstant = (time: string): string => getSchoolInstant(date, time).toISOString();
  return { allDay: false, start: formatInstant(times[0]), end: formatInstant(times[1]) };
}
