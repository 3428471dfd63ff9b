import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useIsWideLayout } from '@/components/common/useLayout';
import { SPACING } from '@/constants/layout';
import { getMonthStart } from '@/domain/monthGrid';
import { useDateFormat } from '@/locales/useDateFormat';
import { useToday } from '@/stores/time';
import { DayCell } from './DayCell';
import { useMonthCells } from './useMonthCells';
import { WideDayCell } from './WideDayCell';

interface MonthGridProps {
  /** The grid shows the month of this date. */
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function MonthGrid({ selectedDate, onSelect }: MonthGridProps): ReactElement {
  const formatDate = useDateFormat();
  const today = useToday();
  const isWide = useIsWideLayout();
  const weeks = useMonthCells(getMonthStart(selectedDate));
  const Cell = isWide ? WideDayCell : DayCell;
  return (
    <VStack role="radiogroup" aria-label={formatDate(selectedDate, 'monthAndYear')} gap="xs" style={styles.grid}>
      <HStack aria-hidden gap="none">
        {weeks[0]?.map(({ date }) => (
          <Text key={date} variant="caption" tone="textMuted" align="center" style={styles.weekday}>
            {formatDate(date, 'shortWeekday')}
          </Text>
        ))}
      </HStack>
      {/* Keyed by position, so that paging updates the cells instead of mounting new ones. */}
      {weeks.map((week, weekIndex) => (
        <HStack key={weekIndex} gap={isWide ? 'xs' : 'none'} style={styles.week}>
          {week.map((cell, dayIndex) => (
            <Cell
              key={dayIndex}
              cell={cell}
              isSelected={cell.date === selectedDate}
              isToday={cell.date === today}
              onSelect={onSelect}
            />
          ))}
        </HStack>
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  weekday: { flex: 1, paddingVertical: SPACING.xs },
  week: { flexGrow: 1, alignItems: 'stretch' },
});
