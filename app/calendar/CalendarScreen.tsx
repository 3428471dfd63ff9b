import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HStack, VStack } from '@/components/common/Stack';
import { useHasLargeText, useIsSmallPhone, useIsWideLayout } from '@/components/common/useLayout';
import { ActionBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SwipeToPage } from '@/components/ui/SwipeToPage';
import { getPagedDate } from '@/domain/monthGrid';
import { isPlainDate } from '@/domain/plainDate';
import { useDateFormat } from '@/locales/useDateFormat';
import { useSession } from '@/stores/session';
import { useToday } from '@/stores/time';
import { ClassSwitcher } from '../classes/ClassSwitcher';
import { useHolidaySummary } from '../holidays/useHolidaySummary';
import { Agenda } from './month/Agenda';
import { CalendarControls } from './month/CalendarControls';
import { Legend } from './month/Legend';
import { MonthGrid } from './month/MonthGrid';

// In a narrower window the cells beside the agenda have no room for titles.
const SIDE_PANE_MIN_WINDOW_WIDTH = 1240;
const SIDE_PANE_WIDTH = 300;

/** `date` is the selected day, whose month is shown. Without it the selection follows today. */
export function CalendarScreen({ route }: StaticScreenProps<{ date?: string } | undefined>): ReactElement {
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const { sync } = useSession();
  const today = useToday();
  const holidaySummary = useHolidaySummary();
  const isWide = useIsWideLayout();
  const isSmallPhone = useIsSmallPhone();
  const hasLargeText = useHasLargeText();
  const hasSidePane = useWindowDimensions().width >= SIDE_PANE_MIN_WINDOW_WIDTH;
  const requestedDate = route.params?.date;
  const selectedDate = isPlainDate(requestedDate) ? requestedDate : today;
  // The grid responds at once, and a long list follows.
  const agendaDate = useDeferredValue(selectedDate);

  const selectDate = useCallback(
    (date?: string) => navigation.dispatch(CommonActions.setParams({ date })),
    [navigation],
  );
  const handlePage = (monthOffset: number): void => selectDate(getPagedDate(selectedDate, monthOffset, today));

  const controls = (
    <CalendarControls selectedDate={selectedDate} onPage={handlePage} onShowToday={() => selectDate(undefined)} />
  );
  const grid = <MonthGrid selectedDate={selectedDate} onSelect={selectDate} />;
  const agenda = <Agenda date={agendaDate} />;
  return (
    <Screen
      title={formatDate(selectedDate, isSmallPhone ? 'shortMonthAndYear' : 'monthAndYear')}
      caption={holidaySummary}
      headerAccessory={
        <>
          {isWide && controls}
          <ClassSwitcher />
        </>
      }
      footer={!isWide && <ActionBar>{controls}</ActionBar>}
    >
      <HStack gap="xl" fills style={styles.panes}>
        <VStack fills>
          <ScrollContent onRefresh={sync.synchronizeScopes}>
            {isWide ? grid : <SwipeToPage onPage={handlePage}>{grid}</SwipeToPage>}
            {/* In large text the legend would push the selected day's entries off the screen. */}
            {!hasLargeText && <Legend />}
            {!hasSidePane && agenda}
            {hasLargeText && <Legend />}
          </ScrollContent>
        </VStack>
        {hasSidePane && (
          <View style={styles.sidePane}>
            <ScrollContent>{agenda}</ScrollContent>
          </View>
        )}
      </HStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { alignItems: 'stretch' },
  sidePane: { width: SIDE_PANE_WIDTH },
});
