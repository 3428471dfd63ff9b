import { StyleSheet, type DimensionValue, type ViewStyle } from 'react-native';
import { countPeriods, type PeriodRange } from '@/domain/timetable/lesson';
import { WEEKDAYS } from '@/domain/timetable/week';

export const CELL_GAP = 4;
/** Five columns leave no room for larger text. The lesson sheet and the Overview scale without a limit. */
export const MAX_GRID_FONT_SCALE = 1.15;

const GUTTER_WIDTH = 34;

function formatPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

export function getColumnWidth(gridWidth: number): number {
  return (gridWidth - GUTTER_WIDTH) / WEEKDAYS.length - CELL_GAP;
}

/** Positions the cell of `range` inside a parent view that spans `parentRange`. */
export function getCellFrame(range: PeriodRange, parentRange: PeriodRange, laneIndex = 0, laneCount = 1): ViewStyle {
  const periodCount = countPeriods(parentRange);
  return {
    position: 'absolute',
    top: formatPercentage((range.firstPeriod - parentRange.firstPeriod) / periodCount),
    bottom: formatPercentage((parentRange.lastPeriod - range.lastPeriod) / periodCount),
    left: formatPercentage(laneIndex / laneCount),
    right: formatPercentage((laneCount - 1 - laneIndex) / laneCount),
    marginTop: CELL_GAP,
    marginLeft: laneIndex === 0 ? 0 : 1,
  };
}

export const gridStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  gutter: { width: GUTTER_WIDTH, alignItems: 'center', justifyContent: 'center' },
  column: { flex: 1, minWidth: 0, marginLeft: CELL_GAP },
  smallText: { fontSize: 11, lineHeight: 14 },
});
