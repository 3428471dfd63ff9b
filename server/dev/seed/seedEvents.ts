import { randomUUID } from 'node:crypto';
import { minutesInDay } from 'date-fns/constants';
import { newEventSchema } from '../../src/events/schemas.ts';
import { createEvent, editEvent } from '../../src/events/service.ts';
import { createSchoolFreeDay } from '../../src/schoolCalendar/service.ts';
import { getMatchingSchoolDay } from './demoCalendar.ts';
import { backdateContext, type DemoClass } from './demoClass.ts';
import { buildEventPeriod, DEMO_EVENTS } from './demoEvents.ts';

const EVENT_AGE_MINUTES = 21 * minutesInDay;
// Beyond the due date of every demo task.
const SCHOOL_FREE_DAY_OFFSET = 31;

async function seedSchoolFreeDay({ admin, classId, calendar }: DemoClass): Promise<void> {
  const periods = DEMO_EVENTS.map((event) => buildEventPeriod(calendar, event));
  const isAfterAllEvents = (date: string): boolean => periods.every(({ end }) => end <= date);
  const date = getMatchingSchoolDay(calendar, SCHOOL_FREE_DAY_OFFSET, isAfterAllEvents);
  await createSchoolFreeDay(admin, {
    id: randomUUID(),
    classId,
    name: 'Pädagogischer Tag',
    startDate: date,
    endDate: date,
  });
}

export async function seedEvents(demoClass: DemoClass): Promise<void> {
  const { classId, calendar } = demoClass;
  for (const demoEvent of DEMO_EVENTS) {
    const { author, isDeleted, title, location, description, visibility } = demoEvent;
    const context = backdateContext(demoClass.getUser(author), EVENT_AGE_MINUTES);
    const content = { title, location, description, visibility, ...buildEventPeriod(calendar, demoEvent) };
    const event = await createEvent(context, newEventSchema.parse({ ...content, id: randomUUID(), classId }));
    if (isDeleted) {
      await editEvent(context, event.id, { version: event.version, deleted: true });
    }
  }
  await seedSchoolFreeDay(demoClass);
}
