import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useReminderAppearance } from './useReminderAppearance';
import { useReminderStatus } from './useReminderStatus';

export function NextReminderCard({ reminder }: { reminder: Schemas['Reminder'] }): ReactElement {
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const { target, category, icon, color, fillColor } = useReminderAppearance(reminder);
  const subtitle = joinPhrases(category, useReminderStatus(reminder));
  const title = target?.title ?? reminder.text;
  return (
    <Touchable label={null} onPress={() => navigation.navigate('EditReminder', { reminderId: reminder.id })}>
      <Card style={{ borderColor: color, backgroundColor: fillColor }}>
        <HStack>
          <VStack gap="none" fills>
            <Text variant="secondary">{formatDate(reminder.fireAt, 'longDay')}</Text>
            <Text variant="hero" color={color}>
              {formatDate(reminder.fireAt, 'time')}
            </Text>
          </VStack>
          <Icon icon={icon} color={color} size={44} />
        </HStack>
        <VStack gap="none">
          <Text variant="title" numberOfLines={4}>
            {title}
          </Text>
          {subtitle !== '' && <Text variant="secondary">{subtitle}</Text>}
        </VStack>
      </Card>
    </Touchable>
  );
}
