import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from '@/components/common/Icon';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { GradientCard } from '@/components/ui/GradientCard';

interface StatusCardProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

/** The state of a plan, or what was found in it. */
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
