import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Marker } from '@/components/common/Marker';
import { HStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { BORDER_WIDTH, RADIUS, ROW_GAP } from '@/constants/layout';
import { parsePlainDate } from '@/domain/plainDate';
import { createThemedStyles, useTheme } from '@/stores/theme';
import { getHolidayColors } from '../../holidays/holidayStyle';
import type { DayCellProps } from './DayCell';

const MAX_ENTRY_COUNT = 3;
const MIN_HEIGHT = 96;

function HolidayName({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  const { color } = getHolidayColors(useTheme());
  // A second line would break a single long word at an arbitrary letter.
  const lineCount = name.includes(' ') ? 2 : 1;
  return (
    <Text variant="caption" color={color} numberOfLines={lineCount} style={styles.caption}>
      {name}
    </Text>
  );
}

/** A day of the wide layout's month grid, with the titles of its entries. */
export const WideDayCell = memo(function WideDayCell({
  cell,
  isSelected,
  isToday,
  onSelect,
}: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { date, label, isMuted, entries, holidayBand } = cell;
  const shownEntries = entries.length > MAX_ENTRY_COUNT ? entries.slice(0, MAX_ENTRY_COUNT - 1) : entries;
  const hiddenCount = entries.length - shownEntries.length;
  const otherDayTone = isMuted ? 'textMuted' : 'text';
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.cell, !isMuted && styles.weekday, holidayBand && styles.holiday, isSelected && styles.selected]}
    >
      <View style={[styles.number, isToday && styles.today]}>
        <Text variant="secondary" weight={isMuted ? 'regular' : 'medium'} tone={isToday ? 'onPrimary' : otherDayTone}>
          {parsePlainDate(date).getDate()}
        </Text>
      </View>
      {holidayBand?.name !== undefined && <HolidayName name={holidayBand.name} />}
      {shownEntries.map(({ id, title, shape, color, fillColor }) => (
        <HStack key={id} gap="xs" style={[styles.entry, { borderColor: color, backgroundColor: fillColor }]}>
          <Marker shape={shape} color={color} />
          <Text variant="caption" numberOfLines={entries.length < MAX_ENTRY_COUNT ? 2 : 1}>
            {title}
          </Text>
        </HStack>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" tone="textMuted" style={styles.caption}>
          {t('calendar.moreEntries', { count: hiddenCount })}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles((theme) => ({
  cell: {
    flex: 1,
    minHeight: MIN_HEIGHT,
    gap: 2,
    padding: 1,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  weekday: { backgroundColor: theme.surface },
  holiday: { backgroundColor: getHolidayColors(theme).fillColor },
  selected: { borderColor: theme.primary },
  number: { alignSelf: 'flex-start', paddingHorizontal: ROW_GAP, paddingVertical: 2, borderRadius: RADIUS.control },
  today: { backgroundColor: theme.primary },
  caption: { marginLeft: 1, marginRight: -2 },
  entry: {
    paddingLeft: 3,
    paddingVertical: 2,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control - 2,
  },
}));
