import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from '../common/Icon';
import { HStack, VStack } from '../common/Stack';
import { Text } from '../common/Text';
import { GradientCard } from './GradientCard';

interface StatusCardProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

/** The state of a feed or file, or what was found in it. */
export function StatusCard({ icon, title, subtitle }: StatusCardProps): ReactElement {
  return (
    <GradientCard>
      <HStack gap="md">
        <Icon icon={icon} tone="onSummaryCard" size={32} />
        <VStack gap="xs" fills>
          <Text role="heading" aria-level={2} variant="title" tone="onSummaryCard">
            {title}
          </Text>
          <Text variant="secondary" tone="onSummaryCard">
            {subtitle}
          </Text>
        </VStack>
      </HStack>
    </GradientCard>
  );
}
