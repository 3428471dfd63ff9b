import type { StaticScreenProps } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/common/Button';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton, useGoBack } from '@/components/ui/BackButton';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { Schemas } from '@/services/api/types';
import { useReminders, useReminderWrites } from '@/stores/reminders';
import { showUndoToast } from '../../shell/undoToast';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { useOpenedRecord } from '../../sync/useOpenedRecord';
import { useReminderActions } from '../useReminderActions';
import { ReminderForm } from './ReminderForm';
import { TargetRow } from './TargetRow';

type Reminder = Schemas['Reminder'];

function CancelledReminder({ reminder, onDelete }: { reminder: Reminder; onDelete: () => void }): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <ActionBar>
      <BackButton />
      <Button variant="outline" icon={Trash2} label={t('common.delete')} onPress={onDelete} fills />
    </ActionBar>
  );
  return (
    <Screen title={t('reminders.reminder')} caption={t('reminders.privateCaption')} footer={footer} isNarrow>
      <ScrollContent>
        <TargetRow reference={reminder} fallbackTitle={reminder.text} opensTarget />
        <EmptyState
          icon={BellOff}
          showsSubjects={false}
          title={t('reminders.states.cancelled')}
          message={t(`reminders.cancelMessages.${reminder.cancelReason ?? 'expired'}`)}
        />
      </ScrollContent>
    </Screen>
  );
}

export function EditReminderScreen({ route }: StaticScreenProps<{ reminderId: string }>): ReactElement | null {
  const { t } = useTranslation();
  const goBack = useEffectEvent(useGoBack());
  const { updateReminder } = useReminderActions();
  const { deleteRecord, restoreRecord } = useReminderWrites();
  const currentReminder = useReminders().find(({ id }) => id === route.params.reminderId);
  const openedReminder = useOpenedRecord(currentReminder);
  const [isDeleted, setIsDeleted] = useState(false);

  const deleteAction = useAsyncAction(async (reminder: Reminder) => {
    await deleteRecord(reminder);
    showUndoToast(t('reminders.deleted'), () => restoreRecord(reminder));
    setIsDeleted(true);
  });
  // Leaves only after the form has unmounted, so that it does not ask about unsaved changes.
  useEffect(() => {
    if (isDeleted) {
      goBack();
    }
  }, [isDeleted]);

  if (isDeleted) {
    return null;
  }
  if (!openedReminder) {
    return (
      <DetailScreen>
        <EmptyState
          icon={SearchX}
          showsSubjects={false}
          title={t('reminders.missingTitle')}
          message={t('reminders.missingMessage')}
        />
      </DetailScreen>
    );
  }
  const handleDelete = (): void => deleteAction.run(openedReminder);
  if (currentReminder?.state === 'cancelled') {
    return <CancelledReminder reminder={currentReminder} onDelete={handleDelete} />;
  }
  const { classId, targetType, targetId, text, fireAt, repeat } = openedReminder;
  return (
    <ReminderForm
      classId={classId}
      isNew={false}
      defaultValues={{ targetType, targetId, text, fireAt, repeat }}
      secondaryAction={<IconButton icon={Trash2} label={t('common.delete')} onPress={handleDelete} />}
      onSave={(input) => updateReminder(openedReminder, input)}
    />
  );
}
