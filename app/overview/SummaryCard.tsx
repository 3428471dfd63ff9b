import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useIsSmallPhone, useIsWideLayout } from '@/components/common/useLayout';
import { RADIUS, SPACING } from '@/constants/layout';
import { useDateFormat } from '@/locales/useDateFormat';
import { useTheme } from '@/stores/theme';
import { ClassSwitcher } from '../classes/ClassSwitcher';

const GRADIENT_START = { x: 0.2, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

export function SummaryCard({
  caption,
  date,
  children,
}: {
  caption: string;
  date: string;
  children?: ReactNode;
}): ReactElement {
  const theme = useTheme();
  const formatDate = useDateFormat();
  const isWide = useIsWideLayout();
  const isSmallPhone = useIsSmallPhone();
  return (
    <LinearGradient colors={theme.summaryCardGradient} start={GRADIENT_START} end={GRADIENT_END} style={styles.card}>
      <HStack style={styles.header}>
        <VStack gap="none" fills>
          <Text variant="secondary" tone="onSummaryCard">
            {caption}
          </Text>
          <Text role="heading" variant="display" tone="onSummaryCard">
            {formatDate(date, isSmallPhone ? 'shortDay' : 'day')}
          </Text>
        </VStack>
        {!isWide && <ClassSwitcher tone="onSummaryCard" />}
      </HStack>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: SPACING.md, borderRadius: RADIUS.sheet },
  header: { alignItems: 'flex-start' },
});
