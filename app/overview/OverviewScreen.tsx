import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWideLayout } from '@/components/common/useLayout';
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
import { AddHomeworkButton, OverviewActionBar } from './OverviewActionBar';

/** A component of its own, so that a focus change does not render the screen. */
function SubjectChoiceEffect(): null {
  useSubjectChoiceOnJoin();
  return null;
}

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const today = useToday();
  const isWide = useIsWideLayout();
  const isStudent = useIsStudent();
  const { data: calendar } = useSchoolCalendar();
  const schoolDay = calendar && getNextSchoolDay(calendar, today);

  // On a phone the summary card is the heading and holds the class switcher.
  const showsHeader = isWide || !schoolDay;
  return (
    <Screen
      title={showsHeader ? t('shell.tabs.Overview') : undefined}
      caption={formatDate(today, 'longDay')}
      headerAccessory={
        <>
          {isWide && isStudent && <AddHomeworkButton />}
          <ClassSwitcher />
        </>
      }
      footer={!isWide && isStudent && <OverviewActionBar />}
    >
      <SubjectChoiceEffect />
      {schoolDay ? <DayOverview schoolDay={schoolDay} /> : <MissingSchoolDayState />}
    </Screen>
  );
}
