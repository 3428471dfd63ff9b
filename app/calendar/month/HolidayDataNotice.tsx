import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { includesDate } from '@/domain/dateRange';
import { useSchoolCalendar } from '@/stores/schoolCalendar';

/** Says so when the holidays around `date` are unknown, so that an unmarked day is not taken for a school day. */
export function HolidayDataNotice({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: calendar, error, retry } = useSchoolCalendar();
  if (!calendar && error) {
    const action = { label: t('common.retry'), onPress: retry };
    return <EmptyRow icon={CalendarOff} message={t('calendar.holidaysFailed')} action={action} />;
  }
  // Summer holidays can begin before the calendar's range, or end after it.
  if (calendar && ![calendar, ...calendar.holidays].some((range) => includesDate(range, date))) {
    return <EmptyRow icon={CalendarOff} message={t('calendar.holidaysUnknown')} />;
  }
  return null;
}
