import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/stores/theme';

const GRADIENT_START = { x: 0.2, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** A screen's focal point. Its content uses the tone `onSummaryCard`. */
export function GradientCard({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  return (
    <LinearGradient colors={theme.summaryCardGradient} start={GRADIENT_START} end={GRADIENT_END} style={styles.card}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: SPACING.md, borderRadius: RADIUS.sheet },
});
