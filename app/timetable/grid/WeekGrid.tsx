import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '@/components/common/fontScale/fontScale';
import { listLessons } from '@/domain/timetable/dayLessons';
import type { Lesson } from '@/domain/timetable/lesson';
import { listPeriods } from '@/domain/timetable/periodTimes';
import { listWeekColumns } from '@/domain/timetable/week';
import { useDateFormat } from '@/locales/useDateFormat';
import { useLocale } from '@/locales/useLocale';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from '@/stores/classes';
import { useRecords } from '@/stores/records';
import { useNow, useToday } from '@/stores/time';
import { useTimetable } from '@/stores/timetable';
import { LessonSheet } from '../lesson/LessonSheet';
import { ParallelLessonsSheet, type DatedPeriods } from '../lesson/ParallelLessonsSheet';
import { DayColumn } from './DayColumn';
import { FreeDays } from './FreeDays';
import { CELL_GAP, getColumnWidth, gridStyles, MAX_GRID_FONT_SCALE } from './gridLayout';
import { PeriodLabel } from './PeriodLabel';

const MIN_PERIOD_COUNT = 6;
const MIN_PERIOD_HEIGHT = 60;
const MAX_PERIOD_HEIGHT = 96;

interface WeekGridProps {
  weekStart: string;
  calendar: Schemas['SchoolCalendar'];
  /** The grid's width in points, which decides how much a cell shows. */
  width: number;
}

/** The lessons of one week, to be placed under a WeekHeader. It grows to fill the height of its parent. */
export function WeekGrid({ weekStart, calendar, width }: WeekGridProps): ReactElement {
  const locale = useLocale();
  const formatDate = useDateFormat();
  const now = useNow();
  const today = useToday();
  const fontScale = useFontScale();
  const timetable = useTimetable();
  const schoolFreeDays = useRecords('schoolFreeDays', useActiveClass().classId);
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

  return (
    <View style={[gridStyles.row, styles.grid, heightLimits]}>
      <View style={gridStyles.gutter}>
        {listPeriods(1, periodCount).map((period) => (
          <View key={period} style={styles.period}>
            <PeriodLabel period={period} time={timetable.periodTimes[period - 1]} />
          </View>
        ))}
      </View>
      {/* Keyed by weekday, so that another week updates the cells instead of mounting new ones. */}
      {columns.map((column, columnIndex) =>
        column.type === 'free' ? (
          <FreeDays key={columnIndex} column={column} />
        ) : (
          <DayColumn
            key={formatDate(column.date, 'weekday')}
            date={column.date}
            weekdayName={formatDate(column.date, 'weekday')}
            lessons={column.lessons}
            subjectsById={timetable.subjectsById}
            now={column.date === today ? now : undefined}
            periodCount={periodCount}
            width={getColumnWidth(width)}
            onOpenLesson={setOpenedLesson}
            onOpenCluster={setOpenedPeriods}
          />
        ),
      )}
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
  period: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: CELL_GAP },
});
