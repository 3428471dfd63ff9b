import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useIsSmallPhone, useIsWideLayout } from '@/components/common/useLayout';
import { GradientCard } from '@/components/ui/GradientCard';
import { useDateFormat } from '@/locales/useDateFormat';
import { ClassSwitcher } from '../classes/ClassSwitcher';

export function SummaryCard({
  caption,
  date,
  children,
}: {
  caption: string;
  date: string;
  children?: ReactNode;
}): ReactElement {
  const formatDate = useDateFormat();
  const isWide = useIsWideLayout();
  const isSmallPhone = useIsSmallPhone();
  return (
    <GradientCard>
      <HStack style={styles.header}>
        <VStack gap="none" fills>
          <Text variant="secondary" tone="onSummaryCard">
            {caption}
          </Text>
          <Text role="heading" variant="display" tone="onSummaryCard" style={isSmallPhone && styles.smallDate}>
            {formatDate(date, isSmallPhone ? 'shortDay' : 'day')}
          </Text>
        </VStack>
        {!isWide && <ClassSwitcher tone="onSummaryCard" />}
      </HStack>
      {children}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  smallDate: { fontSize: 24 },
  header: { alignItems: 'flex-start' },
});
