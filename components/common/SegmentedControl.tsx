import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, CONTROL_HEIGHT, LARGE_FONT_SCALE, RADIUS, SPACING } from '@/constants/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText, useIsSmallPhone } from './useLayout';
import { useSurfaceStyles } from './useSurfaceStyles';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isCompact?: boolean;
}

/** Takes the remaining width of the row that holds it. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact,
}: SegmentedControlProps<Value>): ReactElement {
  const { outline, primary } = useSurfaceStyles();
  const isSmallPhone = useIsSmallPhone();
  const hasLargeText = useHasLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[outline, styles.group, hasLargeText && styles.wrappingGroup]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[isSelected && primary, styles.segment, isCompact && styles.compactSegment]}
          >
            <Text
              variant={isCompact || isSmallPhone || hasLargeText ? 'secondary' : 'body'}
              weight="medium"
              tone={isSelected ? 'onPrimary' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={LARGE_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, flexDirection: 'row' },
  wrappingGroup: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: CONTROL_HEIGHT - 2 * BORDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - 2 * BORDER_WIDTH,
  },
  compactSegment: { minHeight: 42 },
});
