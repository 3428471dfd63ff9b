import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Marker } from '@/components/common/Marker';
import { RowFrame, RowIcon } from '@/components/common/Row';
import { VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useTheme } from '@/stores/theme';
import { useFireTimeFormat } from './useFireTimeFormat';
import { useReminderAppearance } from './useReminderAppearance';
import { useReminderStatus } from './useReminderStatus';

interface ReminderRowProps {
  reminder: Schemas['Reminder'];
  /** Highlights the reminder as due, and shows this time instead of the next one. */
  dueAt?: string;
}

export const ReminderRow = memo(function ReminderRow({ reminder, dueAt }: ReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const theme = useTheme();
  const formatDate = useDateFormat();
  const { formatFireDay } = useFireTimeFormat();
  const { target, category, icon, color } = useReminderAppearance(reminder);
  const status = useReminderStatus(reminder);

  const isDue = dueAt !== undefined;
  const isActive = isDue || reminder.state === 'scheduled';
  const tone = isActive ? 'text' : 'textMuted';
  const shownAt = dueAt ?? reminder.fireAt;
  const title = target?.title ?? reminder.text;
  const subtitle = joinPhrases(category, isDue ? t('reminders.due') : reminder.state !== 'sent' && status);
  return (
    <RowFrame
      label={null}
      onPress={() => navigation.navigate('EditReminder', { reminderId: reminder.id })}
      style={{ borderColor: isActive ? color : theme.divider }}
    >
      <RowIcon icon={icon} color={isActive ? color : theme.textMuted} />
      <VStack gap="none" fills>
        <Text weight="medium" tone={tone} isStruck={reminder.state === 'cancelled'} numberOfLines={3}>
          {title}
        </Text>
        {subtitle !== '' && (
          <Text variant="secondary" tone="textMuted">
            {subtitle}
          </Text>
        )}
      </VStack>
      {isDue && <Marker shape="diamond" color={theme.warning} />}
      <VStack gap="none">
        <Text weight="medium" tone={isDue ? 'warning' : tone} align="right">
          {formatDate(shownAt, 'time')}
        </Text>
        <Text variant="caption" tone="textMuted" align="right">
          {formatFireDay(shownAt)}
        </Text>
      </VStack>
    </RowFrame>
  );
});
