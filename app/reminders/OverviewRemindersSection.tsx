import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { findRecentDueTime } from '@/domain/reminders';
import { useActiveClass } from '@/stores/classes';
import { useNotificationPermission } from '@/stores/push/permission';
import { useRecords } from '@/stores/records';
import { useOverviewReminders } from '@/stores/reminders';
import { useSession } from '@/stores/session';
import { useNow } from '@/stores/time';
import { PermissionHint } from '../notifications/PermissionHint';
import { DeliveryHint } from './DeliveryHint';
import { ReminderRow } from './ReminderRow';

/** A parent needs the permission for letters from the start; a student, once a first notification has arrived. */
function useNeedsPermissionPrompt(): boolean {
  const { role } = useActiveClass();
  const notifications = useRecords('notifications', useSession().userId);
  return useNotificationPermission() === 'requestable' && (role === 'parent' || notifications.length > 0);
}

/** The reminders that are due or fire by `date`, with the permission hint. Renders nothing without either. */
export function OverviewRemindersSection({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const needsPermissionPrompt = useNeedsPermissionPrompt();
  const reminders = useOverviewReminders(date);

  if (reminders.length > 0) {
    return (
      <Section title={t('reminders.title')}>
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} dueAt={findRecentDueTime(reminder, now)} />
        ))}
        <DeliveryHint />
      </Section>
    );
  }
  return needsPermissionPrompt ? (
    <Section title={t('notifications.title')}>
      <PermissionHint />
    </Section>
  ) : null;
}
