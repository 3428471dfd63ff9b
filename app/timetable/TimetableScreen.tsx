import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SwipeToPage } from '@/components/ui/SwipeToPage';
import { addPlainDays, getWeekStart, isPlainDate } from '@/domain/plainDate';
import { getDefaultWeekStart } from '@/domain/timetable/week';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { useSession } from '@/stores/session';
import { useUpcomingSubstitutions } from '@/stores/substitutions';
import { useToday } from '@/stores/time';
import { useSlots } from '@/stores/timetable';
import { ClassSwitcher } from '../classes/ClassSwitcher';
import { getErrorMessage } from '../shell/errorMessages';
import { useSubstitutionCaption } from '../substitutions/useSubstitutionCaption';
import { useGridWidth } from './grid/useGridWidth';
import { WeekGrid } from './grid/WeekGrid';
import { WeekHeader } from './grid/WeekHeader';
import { NoTimetableState } from './NoTimetableState';
import { SetupRows } from './SetupRows';
import { WeekBar } from './WeekBar';

function WeekContent({ weekStart, onStep }: { weekStart: string; onStep: (weekOffset: number) => void }): ReactElement {
  const { sync } = useSession();
  const today = useToday();
  const gridWidth = useGridWidth();
  const { data: calendar, error, retry } = useSchoolCalendar();
  if (!calendar) {
    return error ? <ErrorState message={getErrorMessage(error)} onRetry={retry} /> : <LoadingState />;
  }
  return (
    <>
      <SetupRows />
      <WeekHeader weekStart={weekStart} markedDate={today} />
      <ScrollContent onRefresh={sync.synchronizeScopes}>
        <SwipeToPage onPage={onStep} style={styles.page}>
          <WeekGrid weekStart={weekStart} calendar={calendar} width={gridWidth} />
        </SwipeToPage>
      </ScrollContent>
    </>
  );
}

/** `date` is any day of the week to show. */
export function TimetableScreen({ route }: StaticScreenProps<{ date?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useSession();
  const today = useToday();
  const caption = useSubstitutionCaption();
  const slots = useSlots();
  const upcomingSubstitutions = useUpcomingSubstitutions();
  const isEmpty = slots.length === 0 && upcomingSubstitutions.length === 0;
  const date = route.params?.date;
  const weekStart = isPlainDate(date) ? getWeekStart(date) : getDefaultWeekStart(today);

  const showWeek = (weekDate?: string): void => navigation.dispatch(CommonActions.setParams({ date: weekDate }));
  const handleStep = (weekOffset: number): void => showWeek(addPlainDays(weekStart, weekOffset * 7));

  return (
    <Screen
      title={t('timetable.title')}
      caption={caption}
      headerAccessory={<ClassSwitcher />}
      footer={!isEmpty && <WeekBar weekStart={weekStart} onStep={handleStep} onReset={() => showWeek()} />}
    >
      {isEmpty ? (
        <ScrollContent onRefresh={sync.synchronizeScopes}>
          <NoTimetableState />
        </ScrollContent>
      ) : (
        <WeekContent weekStart={weekStart} onStep={handleStep} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
