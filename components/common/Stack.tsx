import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/layout';

interface StackProps extends ViewProps {
  gap?: keyof typeof gapStyles;
  /** Takes the remaining space of its parent. */
  fills?: boolean;
  isCentered?: boolean;
}

export function VStack({ gap = 'row', fills, isCentered, style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[gapStyles[gap], fills && styles.fill, isCentered && styles.centeredColumn, style]} />;
}

export function HStack({
  gap = 'sm',
  fills,
  isCentered,
  wraps,
  style,
  ...props
}: StackProps & { wraps?: boolean }): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.row,
        gapStyles[gap],
        fills && styles.fill,
        isCentered && styles.centeredRow,
        wraps && styles.wrap,
        style,
      ]}
    />
  );
}

const gapStyles = StyleSheet.create({
  none: { gap: 0 },
  xs: { gap: SPACING.xs },
  row: { gap: ROW_GAP },
  sm: { gap: SPACING.sm },
  md: { gap: SPACING.md },
  lg: { gap: SPACING.lg },
  xl: { gap: SPACING.xl },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  centeredColumn: { alignItems: 'center', justifyContent: 'center' },
  centeredRow: { justifyContent: 'center' },
});
