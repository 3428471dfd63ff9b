import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/stores/theme';

interface StatusCardProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

/** The focal point of a screen about a plan: its state, or what was found in it. */
export function StatusCard({ icon, title, subtitle }: StatusCardProps): ReactElement {
  return (
    <LinearGradient colors={useTheme().summaryCardGradient} style={styles.card}>
      <Icon icon={icon} tone="onSummaryCard" size={32} />
      <VStack gap="xs" fills>
        <Text role="heading" aria-level={2} variant="title" tone="onSummaryCard">
          {title}
        </Text>
        <Text variant="secondary" tone="onSummaryCard">
          {subtitle}
        </Text>
      </VStack>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
  },
});
