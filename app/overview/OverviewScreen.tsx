import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { useIsWideLayout } from '@/components/common/useLayout';
import { ActionBar } from '@/components/ui/ActionBar';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { getNextSchoolDay } from '@/domain/schoolCalendar';
import { useDateFormat } from '@/locales/useDateFormat';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { useToday } from '@/stores/time';
import { ClassSwitcher } from '../classes/ClassSwitcher';
import { useIsStudent } from '../navigation/conditions';
import { getErrorMessage } from '../shell/errorMessages';
import { DayOverview } from './DayOverview';

function MissingSchoolDayState(): ReactElement {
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

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const today = useToday();
  const isWide = useIsWideLayout();
  const isStudent = useIsStudent();
  const { data: calendar } = useSchoolCalendar();
  const schoolDay = calendar && getNextSchoolDay(calendar, today);

  const addButton = isStudent && (
    <Button
      icon={Plus}
      label={t('tasks.add.homework')}
      onPress={() => navigation.navigate('NewTask', { type: 'homework' })}
      fills={!isWide}
    />
  );
  // On a phone the summary card is the heading and holds the class switcher.
  const showsHeader = isWide || !schoolDay;
  return (
    <Screen
      title={showsHeader ? t('shell.tabs.Overview') : undefined}
      caption={formatDate(today, 'longDay')}
      headerAccessory={
        <>
          {isWide && addButton}
          <ClassSwitcher />
        </>
      }
      footer={!isWide && addButton && <ActionBar>{addButton}</ActionBar>}
    >
      {schoolDay ? <DayOverview schoolDay={schoolDay} /> : <MissingSchoolDayState />}
    </Screen>
  );
}
