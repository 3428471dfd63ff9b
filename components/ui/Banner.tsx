import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { DURATION_MS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useTheme } from '@/stores/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useAnnouncement } from '../common/useAnnouncement';
import type { LabeledAction } from './EmptyState';

interface BannerProps {
  message: string;
  icon?: LucideIcon;
  tone?: 'primary' | 'danger';
  action?: LabeledAction;
}

/** A solid, announced status line: the offline banner and toasts. */
export function Banner({ message, icon, tone = 'primary', action }: BannerProps): ReactElement {
  const theme = useTheme();
  useAnnouncement(message);
  return (
    <Animated.View
      role="alert"
      entering={FadeIn.duration(DURATION_MS.regular)}
      style={[styles.banner, { backgroundColor: theme[tone] }]}
    >
      {icon && <Icon icon={icon} size={18} tone="onPrimary" />}
      <Text variant="secondary" tone="onPrimary" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} hitSlop={SPACING.sm} style={styles.action}>
          <Text variant="secondary" weight="semibold" tone="onPrimary" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
