import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/EmptyState';
import { useDateFormat } from '@/locales/useDateFormat';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { getErrorMessage } from '../shell/errorMessages';

export function MissingSchoolDayState(): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { data: calendar, error, retry } = useSchoolCalendar();
  if (error) {
    return <ErrorState message={getErrorMessage(error)} onRetry={retry} />;
  }
  if (!calendar) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon={CalendarOff}
      title={t('overview.noDatesTitle')}
      message={t('overview.noDatesMessage', { date: formatDate(calendar.endDate, 'shortDayWithYear') })}
    />
  );
}
