import { useTranslation } from 'react-i18next';
import { countDaysBetween, formatPlainDate } from '@/domain/plainDate';
import { useDateFormat } from '@/locales/useDateFormat';
import { useToday } from '@/stores/time';

const DAYS_PER_WEEK = 7;

interface FireTimeFormat {
  /** "Today", a weekday within the coming week, or a date. */
  formatFireDay: (instant: string) => string;
  /** "Sun, 18:00" */
  formatFireTime: (instant: string) => string;
}

export function useFireTimeFormat(): FireTimeFormat {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const today = useToday();

  function formatFireDay(instant: string): string {
    const dayCount = countDaysBetween(today, formatPlainDate(new Date(instant)));
    switch (dayCount) {
      case -1:
        return t('reminders.yesterday');
      case 0:
        return t('common.today');
      case 1:
        return t('common.tomorrow');
      default:
        return formatDate(instant, dayCount > 0 && dayCount < DAYS_PER_WEEK ? 'shortWeekday' : 'dayAndMonth');
    }
  }

  return { formatFireDay, formatFireTime: (instant) => `${formatFireDay(instant)}, ${formatDate(instant, 'time')}` };
}
