import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { HStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Section } from '@/components/ui/Section';

const CLIENTS = ['apple', 'android', 'google', 'outlook', 'thunderbird'] as const;
const STEPS = ['first', 'second', 'third'] as const;

export function SetupSteps(): ReactElement {
  const { t } = useTranslation();
  const [client, setClient] = useState<(typeof CLIENTS)[number]>(Platform.OS === 'android' ? 'android' : 'apple');
  const title = t('calendarExchange.subscription.steps');
  return (
    <Section title={title}>
      <HStack role="radiogroup" aria-label={title} gap="row" wraps>
        {CLIENTS.map((option) => (
          <Chip
            key={option}
            label={t(`calendarExchange.clients.${option}.name`)}
            isSelected={option === client}
            onPress={() => setClient(option)}
          />
        ))}
      </HStack>
      <Card>
        {STEPS.map((step, index) => (
          <HStack key={step} gap="md">
            <Badge label={String(index + 1)} />
            <Text variant="secondary">{t(`calendarExchange.clients.${client}.${step}`)}</Text>
          </HStack>
        ))}
      </Card>
    </Section>
  );
}
