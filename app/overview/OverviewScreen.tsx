import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { useIsWideLayout } from '@/components/common/useLayout';
import { ActionBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { getNextSchoolDay } from '@/domain/schoolCalendar';
import { useDateFormat } from '@/locales/useDateFormat';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { useToday } from '@/stores/time';
import { ClassSwitcher } from '../classes/ClassSwitcher';
import { useIsStudent } from '../navigation/conditions';
import { useSubjectChoiceOnJoin } from '../subjects/useSubjectChoiceOnJoin';
import { DayOverview } from './DayOverview';
import { MissingSchoolDayState } from './MissingSchoolDayState';

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const today = useToday();
  const isWide = useIsWideLayout();
  const isStudent = useIsStudent();
  const { data: calendar } = useSchoolCalendar();
  const schoolDay = calendar && getNextSchoolDay(calendar, today);
  useSubjectChoiceOnJoin();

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
