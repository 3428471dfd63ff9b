import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useHasLargeText, useIsSmallPhone, useIsWideLayout } from '@/components/common/useLayout';
import { GradientCard } from '@/components/ui/GradientCard';
import { useDateFormat } from '@/locales/useDateFormat';
import { ClassSwitcher } from '../classes/ClassSwitcher';
import { useIsStudent } from '../navigation/conditions';

const DATE_CHARACTER_WIDTH = 14;
// The card's margins and the class switcher, which for a parent also names the child.
const RESERVED_WIDTH = { student: 132, parent: 164 };

/** Abbreviates the weekday where the date would otherwise wrap. */
function useDateHeading(date: string): string {
  const formatDate = useDateFormat();
  const hasLargeText = useHasLargeText();
  const availableWidth = useWindowDimensions().width - RESERVED_WIDTH[useIsStudent() ? 'student' : 'parent'];
  const heading = formatDate(date, 'day');
  const fitsOneLine = !hasLargeText && heading.length * DATE_CHARACTER_WIDTH <= availableWidth;
  return fitsOneLine ? heading : formatDate(date, 'shortDay');
}

export function SummaryCard({
  caption,
  date,
  children,
}: {
  caption: string;
  date: string;
  children?: ReactNode;
}): ReactElement {
  const heading = useDateHeading(date);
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
            {heading}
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
