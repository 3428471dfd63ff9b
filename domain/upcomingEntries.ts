import { parseISO } from 'date-fns/parseISO';
import type { Schemas } from '@/services/api/types';
import { filterEventsInRange } from './events';
import { addPlainDays, parsePlainDate } from './plainDate';
import { filterTasks, sortByDueDate } from './tasks';

const LOOKAHEAD_DAY_COUNT = 31;
const MAX_ENTRY_COUNT = 4;

type Entry = Schemas['Task'] | Schemas['Event'];

/** The first exams and events that begin in the month after `date`, in time order. */
export function listUpcomingEntries(tasks: Schemas['Task'][], events: Schemas['Event'][], date: string): Entry[] {
  const startDate = addPlainDays(date, 1);
  const endDate = addPlainDays(date, LOOKAHEAD_DAY_COUNT);
  const rangeStart = parsePlainDate(startDate);
  const exams = sortByDueDate(filterTasks(tasks, { type: 'exam', startDate, endDate }));
  return [
    ...exams.map((entry) => ({ entry, start: parsePlainDate(entry.dueDate) })),
    ...filterEventsInRange(events, { startDate, endDate }).map((entry) => ({ entry, start: parseISO(entry.start) })),
  ]
    .filter(({ start }) => start >= rangeStart)
    .sort((first, second) => first.start.getTime() - second.start.getTime())
    .slice(0, MAX_ENTRY_COUNT)
    .map(({ entry }) => entry);
}
