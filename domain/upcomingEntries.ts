import { parseISO } from 'date-fns/parseISO';
import type { Schemas } from '@/services/api/types';
import { compareText } from './compareText';
import { addPlainDays, parsePlainDate } from './plainDate';
import { sortByDueDate } from './tasks';

const MAX_ENTRY_COUNT = 4;

type CalendarEvent = Schemas['Event'];
type Entry = Schemas['Task'] | CalendarEvent;

/** Compares text only, because a class can have thousands of imported events. */
function listFirstEvents(events: CalendarEvent[], allDay: boolean, earliestStart: string): CalendarEvent[] {
  return events
    .filter((event) => event.allDay === allDay && event.start >= earliestStart)
    .sort((first, second) => compareText(first.start, second.start))
    .slice(0, MAX_ENTRY_COUNT);
}

/** The first exams and events that begin after `date`, in time order. */
export function listUpcomingEntries(exams: Schemas['Task'][], events: CalendarEvent[], date: string): Entry[] {
  const startDate = addPlainDays(date, 1);
  const getStartMs = (entry: Entry): number => parseISO('dueDate' in entry ? entry.dueDate : entry.start).getTime();
  return [
    ...sortByDueDate(exams.filter(({ dueDate }) => dueDate >= startDate)).slice(0, MAX_ENTRY_COUNT),
    ...listFirstEvents(events, true, startDate),
    ...listFirstEvents(events, false, parsePlainDate(startDate).toISOString()),
  ]
    .sort((first, second) => getStartMs(first) - getStartMs(second))
    .slice(0, MAX_ENTRY_COUNT);
}
