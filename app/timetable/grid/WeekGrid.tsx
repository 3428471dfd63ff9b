import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useFontScale } from '@/components/common/fontScale/fontScale';
import { VStack } from '@/components/common/Stack';
import { groupItems } from '@/domain/grouping';
import { listLessons } from '@/domain/timetable/dayLessons';
import type { Lesson } from '@/domain/timetable/lesson';
import { listPeriods } from '@/domain/timetable/periodTimes';
import { listWeekColumns, WEEKDAYS } from '@/domain/timetable/week';
import { useLocale } from '@/locales/useLocale';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from '@/stores/classes';
import { useRecords } from '@/stores/records';
import { useTasks } from '@/stores/tasks';
import { useTimetable } from '@/stores/timetable';
import { LessonSheet } from '../lesson/LessonSheet';
import { ParallelLessonsSheet, type DatedPeriods } from '../lesson/ParallelLessonsSheet';
import { DayColumn } from './DayColumn';
import { FreeDays } from './FreeDays';
import { CELL_GAP, gridStyles, MAX_GRID_FONT_SCALE } from './gridLayout';
import { PeriodLabel } from './PeriodLabel';

const MIN_PERIOD_COUNT = 6;
const MIN_PERIOD_HEIGHT = 60;
const MAX_PERIOD_HEIGHT = 96;
const PHONE_COLUMN_WIDTH = 62;
const NO_TASKS: Schemas['Task'][] = [];

interface WeekGridProps {
  weekStart: string;
  calendar: Schemas['SchoolCalendar'];
}

/** The lessons of one week, to be placed under a WeekHeader. It grows to fill the height of its parent. */
export function WeekGrid({ weekStart, calendar }: WeekGridProps): ReactElement {
  const locale = useLocale();
  const fontScale = useFontScale();
  const timetable = useTimetable();
  const tasks = useTasks();
  const tasksByDueDate = useMemo(() => groupItems(tasks, ({ dueDate }) => dueDate), [tasks]);
  const schoolFreeDays = useRecords('schoolFreeDays', useActiveClass().classId);
  const [columnWidth, setColumnWidth] = useState(PHONE_COLUMN_WIDTH);
  const [openedLesson, setOpenedLesson] = useState<Lesson>();
  const [openedPeriods, setOpenedPeriods] = useState<DatedPeriods>();

  const columns = useMemo(
    () =>
      listWeekColumns(weekStart, calendar, schoolFreeDays, locale).map((column) => ({
        ...column,
        lessons: column.type === 'school' ? listLessons(timetable, column) : [],
      })),
    [calendar, locale, schoolFreeDays, timetable, weekStart],
  );
  const lastPeriods = columns.flatMap(({ lessons }) => lessons.map(({ lastPeriod }) => lastPeriod));
  const periodCount = Math.max(MIN_PERIOD_COUNT, ...lastPeriods);
  const heightLimits = {
    minHeight: periodCount * MIN_PERIOD_HEIGHT * Math.min(fontScale, MAX_GRID_FONT_SCALE),
    maxHeight: periodCount * MAX_PERIOD_HEIGHT,
  };

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab reports a width of 0.
    if (layout.width > 0) {
      setColumnWidth(layout.width / WEEKDAYS.length - CELL_GAP);
    }
  }

  return (
    <View style={[gridStyles.row, styles.grid, heightLimits]}>
      <View style={gridStyles.gutter}>
        {listPeriods(1, periodCount).map((period) => (
          <VStack key={period} gap="none" fills isCentered style={styles.period}>
            <PeriodLabel period={period} time={timetable.periodTimes[period - 1]} />
          </VStack>
        ))}
      </View>
      <View onLayout={handleLayout} style={[gridStyles.row, styles.days]}>
        {/* Keyed by position, so that another week updates the cells instead of mounting new ones. */}
        {columns.map((column, columnIndex) => (
          <View key={columnIndex} style={{ flex: column.type === 'free' ? column.dayCount : 1 }}>
            {column.type === 'free' ? (
              <FreeDays column={column} />
            ) : (
              <DayColumn
                date={column.date}
                lessons={column.lessons}
                dueTasks={tasksByDueDate.get(column.date) ?? NO_TASKS}
                periodCount={periodCount}
                width={columnWidth}
                onOpenLesson={setOpenedLesson}
                onOpenCluster={setOpenedPeriods}
              />
            )}
          </View>
        ))}
      </View>
      {openedPeriods && (
        <ParallelLessonsSheet
          periods={openedPeriods}
          onOpenLesson={setOpenedLesson}
          onClose={() => setOpenedPeriods(undefined)}
        />
      )}
      {openedLesson && <LessonSheet openedLesson={openedLesson} onClose={() => setOpenedLesson(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  days: { flex: 1 },
  period: { paddingTop: CELL_GAP },
});
