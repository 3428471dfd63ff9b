import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WEEKDAYS } from '@/domain/timetable/week';
import { useDateFormat } from '@/locales/useDateFormat';
import { formatWeekday } from '../lessonText';
import { CELL_GAP, gridStyles } from './gridLayout';
import { GridText } from './GridText';

/** The header of a grid of slots, which has weekdays but no dates. */
export function WeekdayHeader(): ReactElement {
  const formatDate = useDateFormat();
  return (
    <View style={[gridStyles.row, styles.header]}>
      <View style={gridStyles.gutter} />
      {WEEKDAYS.map((weekday) => (
        <View key={weekday} style={gridStyles.column}>
          <GridText variant="secondary" tone="textMuted">
            {formatWeekday(formatDate, weekday, 'shortWeekday')}
          </GridText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: CELL_GAP } });
