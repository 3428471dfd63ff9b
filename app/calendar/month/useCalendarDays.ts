import { useCallback, useMemo } from 'react';
import { includesDate, type DateRange } from '@/domain/dateRange';
import { filterEventsInRange, listEventsOnDate } from '@/domain/events';
import type { HolidayEntry } from '@/domain/holidays';
import { sortByDueDate } from '@/domain/tasks';
import type { Schemas } from '@/services/api/types';
import { useEvents } from '@/stores/events';
import { useHolidayEntries } from '@/stores/holidays';
import { useTasks } from '@/stores/tasks';

export interface CalendarDay {
  date: string;
  holidays: HolidayEntry[];
  exams: Schemas['Task'][];
  events: Schemas['Event'][];
}

/** Returns a function that collects the entries of a date from `startDate` to `endDate`. */
export function useCalendarDays({ startDate, endDate }: DateRange): (date: string) => CalendarDay {
  const allEvents = useEvents();
  const exams = useTasks({ type: 'exam', startDate, endDate });
  const holidays = useHolidayEntries();
  const events = useMemo(() => filterEventsInRange(allEvents, { startDate, endDate }), [allEvents, endDate, startDate]);
  return useCallback(
    (date) => ({
      date,
      holidays: holidays.filter((holiday) => includesDate(holiday, date)),
      exams: sortByDueDate(exams.filter(({ dueDate }) => dueDate === date)),
      events: listEventsOnDate(events, date),
    }),
    [events, exams, holidays],
  );
}
