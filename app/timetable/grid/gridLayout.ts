import { StyleSheet, type DimensionValue, type ViewStyle } from 'react-native';
import { countPeriods, type Lesson } from '@/domain/timetable/lesson';

export const CELL_GAP = 4;
/** Five columns leave no room for larger text. The lesson sheet and the Overview scale without a limit. */
export const MAX_GRID_FONT_SCALE = 1.15;

const GUTTER_WIDTH = 34;

function formatPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** Positions a cell inside the column of its day. */
export function getCellFrame(
  range: Pick<Lesson, 'firstPeriod' | 'lastPeriod'>,
  periodCount: number,
  laneIndex = 0,
  laneCount = 1,
): ViewStyle {
  return {
    position: 'absolute',
    top: formatPercentage((range.firstPeriod - 1) / periodCount),
    height: formatPercentage(countPeriods(range) / periodCount),
    left: formatPercentage(laneIndex / laneCount),
    width: formatPercentage(1 / laneCount),
    paddingTop: CELL_GAP,
    paddingLeft: laneIndex === 0 ? 0 : 1,
  };
}

export const gridStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  gutter: { width: GUTTER_WIDTH, alignItems: 'center', justifyContent: 'center' },
  column: { flex: 1, minWidth: 0, marginLeft: CELL_GAP },
  smallText: { fontSize: 11, lineHeight: 14 },
});
