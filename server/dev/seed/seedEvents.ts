import { randomUUID } from 'node:crypto';
import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import type { EventPeriod } from '../../src/events/eventPeriod.ts';
import { newEventSchema } from '../../src/events/schemas.ts';
import { createEvent, editEvent } from '../../src/events/service.ts';
import { createSchoolFreeDay } from '../../src/schoolCalendar/service.ts';
import { addPlainDays, SCHOOL_TIME_ZONE } from '../../src/time/plainDate.ts';
import { setHomeLocation } from '../../src/weather/homeLocation.ts';
import { backdateContext, type DemoClass } from './demoClass.ts';

const EVENT_AGE_MINUTES = 21 * 24 * 60;
// Beyond the school days that the other seeds use.
const SCHOOL_FREE_DAY_OFFSET = 31;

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

const DEMO_EVENTS: DemoEvent[] = [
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

function buildPeriod(date: string, times: DemoEvent['times'], dayCount = 1): EventPeriod {
  if (!times) {
    return { allDay: true, start: date, end: addPlainDays(date, dayCount) };
  }
  const formatInstant = (time: string): string =>
    parseISO(`${date}T${time}`, { in: tz(SCHOOL_TIME_ZONE) }).toISOString();
  return { allDay: false, start: formatInstant(times[0]), end: formatInstant(times[1]) };
}

export async function seedEvents(demoClass: DemoClass): Promise<void> {
  const { classId } = demoClass;
  for (const { author, schoolDayOffset, times, dayCount, isDeleted, ...content } of DEMO_EVENTS) {
    const context = backdateContext(demoClass.getUser(author), EVENT_AGE_MINUTES);
    const period = buildPeriod(demoClass.getSchoolDay(schoolDayOffset), times, dayCount);
    const event = await createEvent(
      context,
      newEventSchema.parse({ ...content, ...period, id: randomUUID(), classId }),
    );
    if (isDeleted) {
      await editEvent(context, event.id, { version: event.version, deleted: true });
    }
  }
  const date = demoClass.getSchoolDay(SCHOOL_FREE_DAY_OFFSET);
  await createSchoolFreeDay(demoClass.admin, {
    id: randomUUID(),
    classId,
    name: 'Pädagogischer Tag',
    startDate: date,
    endDate: date,
  });
  await setHomeLocation(demoClass.admin, { town: 'Frechen', lat: 50.91, lon: 6.81 });
}
