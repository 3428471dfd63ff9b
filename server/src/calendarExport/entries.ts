import type { Locale } from '../auth/tables.ts';
import type { EventRow } from '../events/tables.ts';
import type { DateRange } from '../schoolCalendar/holidays.ts';
import type { tasks } from '../tasks/tables.ts';
import { addPlainDays } from '../time/plainDate.ts';

const CATEGORIES = {
  de: { event: 'Termin', homework: 'Hausaufgabe', exam: 'Arbeit', holiday: 'Schulfrei' },
  en: { event: 'Event', homework: 'Homework', exam: 'Exam', holiday: 'No school' },
};

// Holidays have no modification time, and a DTSTAMP that changes would change their ETag.
const HOLIDAY_TIMESTAMP = new Date('2026-01-01T00:00:00Z');

/** One VEVENT. `id` is safe in a URL path. */
export interface CalendarEntry extends Pick<
  EventRow,
  'id' | 'title' | 'description' | 'location' | 'allDay' | 'start' | 'end' | 'version' | 'updatedAt'
> {
  category: string;
  /** False for entries that should not block the subscriber's day. */
  isBusy: boolean;
}

export function convertEvent(event: EventRow, locale: Locale): CalendarEntry {
  const { id, title, description, location, allDay, start, end, version, updatedAt } = event;
  const category = CATEGORIES[locale].event;
  return { id, title, description, location, allDay, start, end, version, updatedAt, category, isBusy: !allDay };
}

export function convertTask(task: typeof tasks.$inferSelect, subjectName: string, locale: Locale): CalendarEntry {
  const category = CATEGORIES[locale][task.type];
  return {
    id: task.id,
    title: `${category} ${subjectName}: ${task.title}`,
    description: task.details,
    location: '',
    allDay: true,
    start: task.dueDate,
    end: addPlainDays(task.dueDate, 1),
    version: task.version,
    updatedAt: task.updatedAt,
    category,
    isBusy: false,
  };
}

export function convertHoliday(holiday: DateRange & { id: string }, name: string, locale: Locale): CalendarEntry {
  return {
    id: holiday.id.replaceAll(':', '-'),
    title: name,
    description: '',
    location: '',
    allDay: true,
    start: holiday.startDate,
    end: addPlainDays(holiday.endDate, 1),
    version: 1,
    updatedAt: HOLIDAY_TIMESTAMP,
    category: CATEGORIES[locale].holiday,
    isBusy: false,
  };
}
