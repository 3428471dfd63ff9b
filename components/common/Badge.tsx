import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, ROW_GAP } from '@/constants/layout';
import { useTheme } from '@/stores/theme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: 'primary' | 'success' | 'warning' | 'danger';
  allowFontScaling?: boolean;
}

export function Badge({ label, tone = 'primary', allowFontScaling = true }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: useTheme()[tone] }]}>
      <Text variant="caption" weight="semibold" tone="onPrimary" numberOfLines={1} allowFontScaling={allowFontScaling}>
        {label}
      </Text>
    </View>
  );
}

/** Keeps its size, like the icon that it marks and would otherwise cover. */
export function CountBadge({ count }: { count: number }): ReactElement {
  return <Badge label={count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count)} allowFontScaling={false} />;
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: ROW_GAP, paddingVertical: 2, borderRadius: RADIUS.control },
});
