import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from '@/components/common/Marker';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { BORDER_WIDTH, CONTROL_HEIGHT, LARGE_FONT_SCALE, RADIUS, SPACING } from '@/constants/layout';
import { parsePlainDate } from '@/domain/plainDate';
import { createThemedStyles, useTheme } from '@/stores/theme';
import { getHolidayColors } from '../../holidays/holidayStyle';
import type { MonthCell } from './useMonthCells';

const MAX_MARKER_COUNT = 3;

export interface DayCellProps {
  cell: MonthCell;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (date: string) => void;
}

/** A day of the phone's month grid: its number above one marker for each entry. */
export const DayCell = memo(function DayCell({ cell, isSelected, isToday, onSelect }: DayCellProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const { date, label, isMuted, entries, holidayBand } = cell;
  const unselectedTone = isMuted ? 'textMuted' : 'text';
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        holidayBand && styles.band,
        holidayBand?.isFirst && styles.bandStart,
        holidayBand?.isLast && styles.bandEnd,
      ]}
    >
      <View style={[styles.content, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          weight={isMuted ? 'regular' : 'medium'}
          tone={isSelected ? 'onPrimary' : unselectedTone}
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
        >
          {parsePlainDate(date).getDate()}
        </Text>
        <View style={styles.markers}>
          {entries.slice(0, MAX_MARKER_COUNT).map(({ id, shape, color }) => (
            <Marker key={id} shape={shape} color={isSelected ? theme.onPrimary : color} />
          ))}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((theme) => ({
  cell: { flex: 1 },
  band: { backgroundColor: getHolidayColors(theme).fillColor },
  bandStart: { borderTopLeftRadius: RADIUS.control, borderBottomLeftRadius: RADIUS.control },
  bandEnd: { borderTopRightRadius: RADIUS.control, borderBottomRightRadius: RADIUS.control },
  content: {
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    paddingTop: SPACING.xs + 1,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  today: { borderColor: theme.primary },
  selected: { backgroundColor: theme.primary, borderColor: theme.primary },
  markers: { height: SPACING.lg, flexDirection: 'row', alignItems: 'center', gap: 3 },
}));
