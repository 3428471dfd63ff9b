import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/constants/layout';
import { useSurfaceStyles } from './useSurfaceStyles';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { surface } = useSurfaceStyles();
  return <View {...props} style={[surface, styles.card, style]} />;
}

const styles = StyleSheet.create({ card: { padding: SPACING.md, gap: SPACING.sm } });
