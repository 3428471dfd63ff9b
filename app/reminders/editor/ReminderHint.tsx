import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Hint';
import type { ReminderTarget } from '@/domain/reminders';
import { useUserClass } from '@/stores/classes';

interface ReminderHintProps {
  classId: string | null;
  target: ReminderTarget | undefined;
  isSent: boolean;
}

/** Says what happens to the reminder from here on. */
export function ReminderHint({ classId, target, isSent }: ReminderHintProps): ReactElement | null {
  const { t } = useTranslation();
  const isParent = useUserClass(classId)?.role === 'parent';
  if (isSent) {
    return <Hint text={t('reminders.sentHint')} />;
  }
  if (!target) {
    return null;
  }
  // A parent has no done status that could end the reminder.
  const hintName = isParent && target.kind === 'homework' ? 'childHomework' : target.kind;
  return <Hint text={t(`reminders.targetHints.${hintName}`)} />;
}
