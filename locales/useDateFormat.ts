import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import { useCallback } from 'react';
import { useLocale } from './useLocale';

const DATE_LOCALES = { de, en: enGB };

const DATE_PATTERNS = {
  weekday: { de: 'EEEE', en: 'EEEE' },
  shortWeekday: { de: 'EEEEEE', en: 'EEE' },
  dayOfMonth: { de: 'd.', en: 'd' },
  dayAndMonth: { de: 'd. MMM', en: 'd MMM' },
  shortDay: { de: 'EEE, d. MMM', en: 'EEE, d MMM' },
  shortDayWithYear: { de: 'EEE, d. MMM yyyy', en: 'EEE, d MMM yyyy' },
  day: { de: 'EEEE, d. MMM', en: 'EEEE, d MMM' },
  longDay: { de: 'EEEE, d. MMMM', en: 'EEEE, d MMMM' },
  shortMonth: { de: 'LLL', en: 'LLL' },
  shortMonthAndYear: { de: 'LLL yyyy', en: 'LLL yyyy' },
  monthAndYear: { de: 'LLLL yyyy', en: 'LLLL yyyy' },
  time: { de: 'H:mm', en: 'H:mm' },
  dateAndTime: { de: 'd. MMM, H:mm', en: 'd MMM, H:mm' },
};

/** `date` is a Date, a plain date, or an instant, which shows in the device's time zone. */
export type DateFormatter = (date: string | Date, pattern: keyof typeof DATE_PATTERNS) => string;

export function useDateFormat(): DateFormatter {
  const locale = useLocale();
  return useCallback(
    (date, pattern) =>
      format(typeof date === 'string' ? parseISO(date) : date, DATE_PATTERNS[pattern][locale], {
        locale: DATE_LOCALES[locale],
      }),
    [locale],
  );
}

/** Formats two plain dates as "11 – 15 Jan", naming the month twice only when it differs. */
export function formatDateRange(formatDate: DateFormatter, startDate: string, endDate: string): string {
  const isSameMonth = formatDate(startDate, 'monthAndYear') === formatDate(endDate, 'monthAndYear');
  return `${formatDate(startDate, isSameMonth ? 'dayOfMonth' : 'dayAndMonth')} – ${formatDate(endDate, 'dayAndMonth')}`;
}
