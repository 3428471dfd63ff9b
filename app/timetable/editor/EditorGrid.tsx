import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { listPeriods } from '@/domain/timetable/periodTimes';
import { listCellSlots, type DraftSlot, type GridCell, type SlotWeekType } from '@/domain/timetable/slotDraft';
import { WEEKDAYS } from '@/domain/timetable/week';
import { useDateFormat } from '@/locales/useDateFormat';
import { useSubjectsById } from '@/stores/subjects';
import { usePeriodTimes } from '@/stores/timetable';
import { CELL_GAP, gridStyles } from '../grid/gridLayout';
import { PeriodLabel } from '../grid/PeriodLabel';
import { WeekdayHeader } from '../grid/WeekdayHeader';
import { formatWeekday } from '../lessonText';
import { EditorCell } from './EditorCell';

const PERIOD_COUNT_WITHOUT_TIMES = 8;

interface EditorGridProps {
  slots: DraftSlot[];
  weekType: SlotWeekType;
  selectedSubjectId: string | undefined;
  onPressCell: (cell: GridCell) => void;
  onLongPressCell: (cell: GridCell) => void;
}

export function EditorGrid({
  slots,
  weekType,
  selectedSubjectId,
  onPressCell,
  onLongPressCell,
}: EditorGridProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const subjectsById = useSubjectsById();
  const periodTimes = usePeriodTimes();
  const periodCount = Math.max(periodTimes.length || PERIOD_COUNT_WITHOUT_TIMES, ...slots.map(({ period }) => period));
  const getSortIndex = ({ subjectId }: DraftSlot): number => subjectsById[subjectId]?.sortIndex ?? 0;
  const sortedSlots = [...slots].sort((first, second) => getSortIndex(first) - getSortIndex(second));
  const weekdayNames = WEEKDAYS.map((weekday) => formatWeekday(formatDate, weekday, 'weekday'));

  function renderCell(cell: GridCell): ReactElement {
    const { weekday, period } = cell;
    return (
      <EditorCell
        key={weekday}
        label={`${weekdayNames[weekday - 1]}, ${t('timetable.periods.single', { period })}`}
        slots={listCellSlots(sortedSlots, cell)}
        subjectsById={subjectsById}
        selectedSubjectId={selectedSubjectId}
        onPress={() => onPressCell(cell)}
        onLongPress={() => onLongPressCell(cell)}
      />
    );
  }

  return (
    <>
      <WeekdayHeader />
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.periods}>
        {listPeriods(1, periodCount).map((period) => (
          <View key={period} style={[gridStyles.row, styles.period]}>
            <View style={gridStyles.gutter}>
              <PeriodLabel period={period} time={periodTimes[period - 1]} />
            </View>
            {WEEKDAYS.map((weekday) => renderCell({ weekday, period, weekType }))}
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  periods: { flexGrow: 1, gap: CELL_GAP },
  period: { flexGrow: 1 },
});
