import { useTranslation } from 'react-i18next';
import { getEventDates, type EventPeriod } from '@/domain/events';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import { useToday } from '@/stores/time';

interface EventTimeFormat {
  /** The dates and times, such as "Thu, 21 Jan · 19:00 – 20:30". Names the year unless it is the current one. */
  formatPeriod: (period: EventPeriod) => string;
  /** The part of `period` that matters in the list of `date`, such as "19:00 – 20:30" or "until Fri, 22 Jan". */
  formatPeriodOnDate: (period: EventPeriod, date: string) => string;
}

export function useEventTimeFormat(): EventTimeFormat {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const currentYear = parseInt(useToday(), 10);

  function formatDay(date: string): string {
    return formatDate(date, parseInt(date, 10) === currentYear ? 'shortDay' : 'shortDayWithYear');
  }

  function formatSingleDayTimes({ allDay, start, end }: EventPeriod): string {
    if (allDay) {
      return t('calendar.allDay');
    }
    return start === end ? formatDate(start, 'time') : `${formatDate(start, 'time')} – ${formatDate(end, 'time')}`;
  }

  function formatPeriod(period: EventPeriod): string {
    const { startDate, endDate } = getEventDates(period);
    if (startDate === endDate) {
      return joinPhrases(formatDay(startDate), formatSingleDayTimes(period));
    }
    if (period.allDay) {
      return `${formatDay(startDate)} – ${formatDay(endDate)}`;
    }
    return [period.start, period.end]
      .map((instant) => `${formatDay(instant)}, ${formatDate(instant, 'time')}`)
      .join(' – ');
  }

  function formatPeriodOnDate(period: EventPeriod, date: string): string {
    const { startDate, endDate } = getEventDates(period);
    if (startDate === endDate) {
      return formatSingleDayTimes(period);
    }
    if (date === endDate) {
      return period.allDay ? t('calendar.lastDay') : t('calendar.until', { end: formatDate(period.end, 'time') });
    }
    const startsOnDate = !period.allDay && date === startDate;
    return joinPhrases(
      startsOnDate && t('calendar.from', { start: formatDate(period.start, 'time') }),
      t('calendar.until', { end: formatDay(endDate) }),
    );
  }

  return { formatPeriod, formatPeriodOnDate };
}
