import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findHolidayCountdown } from '@/domain/holidays';
import { getHolidayName } from '@/domain/schoolCalendar';
import { useLocale } from '@/locales/useLocale';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { useToday } from '@/stores/time';

/** One line such as "Easter holidays in 73 days", or undefined while no holidays are known. */
export function useHolidaySummary(): string | undefined {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const { data: calendar } = useSchoolCalendar();
  const countdown = useMemo(() => calendar && findHolidayCountdown(calendar, today), [calendar, today]);
  if (!countdown) {
    return undefined;
  }
  return t(countdown.hasBegun ? 'holidays.endsIn' : 'holidays.beginsIn', {
    name: getHolidayName(countdown.holiday, locale),
    count: countdown.dayCount,
  });
}
