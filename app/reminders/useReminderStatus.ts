import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/services/api/types';
import { useIsUnsent } from '@/stores/records';

/** A few words on the reminder's state or repeat. Undefined for one that is simply scheduled once. */
export function useReminderStatus({ id, state, cancelReason, repeat }: Schemas['Reminder']): string | undefined {
  const { t } = useTranslation();
  const isUnsent = useIsUnsent('reminders', id);
  if (cancelReason) {
    return t(`reminders.cancelReasons.${cancelReason}`);
  }
  if (isUnsent) {
    return t('reminders.unsynced');
  }
  if (state === 'sent') {
    return t('reminders.states.sent');
  }
  return repeat === 'none' ? undefined : t(`reminders.repeats.${repeat}`);
}
