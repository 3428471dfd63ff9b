import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { countDaysBetween } from '@/domain/plainDate';
import { useToday } from '@/stores/time';

/** The days left until `date`. Renders nothing for a past date. */
export function Countdown({
  date,
  color,
  isLarge,
}: {
  date: string;
  color: string;
  isLarge?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(useToday(), date);
  if (dayCount < 0) {
    return null;
  }
  return (
    <VStack gap="none" isCentered>
      <Text variant={isLarge && dayCount > 0 ? 'hero' : 'title'} color={color}>
        {dayCount === 0 ? t('common.today') : dayCount}
      </Text>
      {dayCount > 0 && (
        <Text variant="caption" tone="textMuted">
          {t('tasks.days', { count: dayCount })}
        </Text>
      )}
    </VStack>
  );
}
