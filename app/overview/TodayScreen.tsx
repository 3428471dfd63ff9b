import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackBar } from '@/components/ui/ActionBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { useToday } from '@/stores/time';
import { DayOverview } from './DayOverview';
import { MissingSchoolDayState } from './MissingSchoolDayState';

function TodayContent(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { data: calendar } = useSchoolCalendar();
  if (!calendar) {
    return <MissingSchoolDayState />;
  }
  const schoolDay = calendar.schoolDays.find(({ date }) => date === today);
  return schoolDay ? (
    <DayOverview schoolDay={schoolDay} />
  ) : (
    <EmptyState icon={Sun} title={t('overview.noSchoolTitle')} message={t('overview.noSchoolMessage')} />
  );
}

export function TodayScreen(): ReactElement {
  return (
    <Screen footer={<BackBar />}>
      <TodayContent />
    </Screen>
  );
}
