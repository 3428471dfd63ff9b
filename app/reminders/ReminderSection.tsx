import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/ui/Section';
import { compareFireTimes } from '@/domain/reminderTimes';
import type { Schemas } from '@/services/api/types';
import { useReminders } from '@/stores/reminders';
import { useIsTaskDone } from '@/stores/tasks';
import { useFireTimeFormat } from './useFireTimeFormat';
import { useReminderStatus } from './useReminderStatus';

function FireTimeRow({ reminder }: { reminder: Schemas['Reminder'] }): ReactElement {
  const navigation = useNavigation();
  const { formatFireTime } = useFireTimeFormat();
  return (
    <Row
      icon={reminder.state === 'cancelled' ? BellOff : Bell}
      title={formatFireTime(reminder.fireAt)}
      subtitle={useReminderStatus(reminder)}
      onPress={() => navigation.navigate('EditReminder', { reminderId: reminder.id })}
    />
  );
}

/** The user's reminders for one task or event, for its detail screen. */
export function ReminderSection({
  targetType,
  targetId,
}: {
  targetType: 'task' | 'event';
  targetId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDone = useIsTaskDone(targetId);
  const reminders = useReminders()
    .filter((reminder) => reminder.targetId === targetId)
    .sort(compareFireTimes);
  if (isDone && reminders.length === 0) {
    return null;
  }
  return (
    <Section title={t('reminders.title')} note={t('reminders.privateNote')}>
      {reminders.map((reminder) => (
        <FireTimeRow key={reminder.id} reminder={reminder} />
      ))}
      {!isDone && (
        <Row
          icon={BellPlus}
          title={t(reminders.length === 0 ? 'reminders.remindMe' : 'reminders.addAnother')}
          onPress={() => navigation.navigate('NewReminder', { targetType, targetId })}
        />
      )}
    </Section>
  );
}
