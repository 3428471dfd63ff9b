import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOptionalClassId } from '@/stores/optionalClass';
import { useReminderTarget } from '@/stores/reminders';
import { useOpenedRecord } from '../../sync/useOpenedRecord';
import { useReminderActions } from '../useReminderActions';
import { ReminderForm } from './ReminderForm';
import type { ReminderFormValues } from './reminderFormValues';

type NewReminderParams = { targetType?: 'task' | 'event'; targetId?: string };

export function NewReminderScreen({
  route: { params = {} },
}: StaticScreenProps<NewReminderParams | undefined>): ReactElement {
  const classId = useOptionalClassId();
  const { createReminder } = useReminderActions();
  // The parameters can come from a URL, so an unknown target falls back to free text.
  const targetType = params.targetType === 'event' ? 'event' : 'task';
  const target = useOpenedRecord(useReminderTarget({ classId, targetType, targetId: params.targetId ?? null }));
  const defaultValues: ReminderFormValues = {
    targetType: target ? targetType : 'free',
    targetId: target?.id ?? null,
    text: target?.title ?? '',
    fireAt: null,
    repeat: 'none',
  };
  return (
    <ReminderForm key={target?.id} classId={classId} isNew defaultValues={defaultValues} onSave={createReminder} />
  );
}
