import { isWeekend } from 'date-fns/isWeekend';
import { useMemo } from 'react';
import type { MarkerShape } from '@/components/common/Marker';
import { getSubjectStyle } from '@/components/ui/subjectStyle';
import { getMonthStart, listMonthWeeks } from '@/domain/monthGrid';
import { addPlainDays, getWeekStart, parsePlainDate } from '@/domain/plainDate';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import { useSubjectsById } from '@/stores/subjects';
import { useTheme } from '@/stores/theme';
import { getEventStyle } from '../eventStyle';
import { useCalendarDays, type CalendarDay } from './useCalendarDays';

const MAX_TRAILING_DAY_COUNT = 6;

/** An exam or event as the grid draws it. */
export interface CellEntry {
  id: string;
  title: string;
  shape: MarkerShape;
  color: string;
  fillColor: string;
}

export interface MonthCell {
  date: string;
  /** The date and everything on it, for screen readers. */
  label: string;
  /** True on weekends and outside the month. */
  isMuted: boolean;
  entries: CellEntry[];
  /** Set on a holiday. Adjacent holidays of one week form one band. */
  holidayBand?: { isFirst: boolean; isLast: boolean; name: string | undefined };
}

function buildHolidayBand(
  { date, holidays }: CalendarDay,
  previousDay: CalendarDay | undefined,
  nextDay: CalendarDay | undefined,
): MonthCell['holidayBand'] {
  if (holidays.length === 0) {
    return undefined;
  }
  const isFirst = !previousDay?.holidays.length;
  const namedHoliday = holidays.find(({ startDate }) => startDate === date) ?? (isFirst ? holidays[0] : undefined);
  return { isFirst, isLast: !nextDay?.holidays.length, name: namedHoliday?.name };
}

/** The cells of the month that begins on `monthStart`, by week. They keep their identity while the data does. */
export function useMonthCells(monthStart: string): MonthCell[][] {
  const theme = useTheme();
  const formatDate = useDateFormat();
  const subjectsById = useSubjectsById();
  const getCalendarDay = useCalendarDays({
    startDate: getWeekStart(monthStart),
    endDate: addPlainDays(getMonthStart(monthStart, 1), MAX_TRAILING_DAY_COUNT),
  });

  return useMemo(() => {
    function buildCell(day: CalendarDay, dayIndex: number, week: CalendarDay[]): MonthCell {
      const { date, holidays, exams, events } = day;
      const entries = [
        ...exams.map(({ id, title, subjectId }): CellEntry => {
          const subject = subjectsById[subjectId];
          return { id, title: joinPhrases(subject?.name, title), shape: 'diamond', ...getSubjectStyle(theme, subject) };
        }),
        ...events.map(({ id, title, visibility }) => ({ id, title, ...getEventStyle(theme, visibility) })),
      ];
      const names = [...holidays.map(({ name }) => name), ...entries.map(({ title }) => title)];
      return {
        date,
        label: [formatDate(date, 'longDay'), ...names].join(', '),
        isMuted: getMonthStart(date) !== monthStart || isWeekend(parsePlainDate(date)),
        entries,
        holidayBand: buildHolidayBand(day, week[dayIndex - 1], week[dayIndex + 1]),
      };
    }
    return listMonthWeeks(monthStart).map((dates) => dates.map(getCalendarDay).map(buildCell));
  }, [formatDate, getCalendarDay, monthStart, subjectsById, theme]);
}
