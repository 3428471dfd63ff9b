import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/common/Button';
import { useGoBack } from '@/components/ui/BackButton';
import type { Schemas } from '@/services/api/types';
import { useEventWrites } from '@/stores/eventWrites';
import { showUndoToast } from '../../shell/undoToast';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { useEventConflict } from '../useEventConflict';

/** The buttons of an event's action bar. */
export function EventActions({ event }: { event: Schemas['Event'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { deleteEvent, restoreEvent } = useEventWrites();
  const { submitEdit, conflictSheet } = useEventConflict(event.id);

  async function applyDeletion(base: Schemas['Event']): Promise<void> {
    const tombstone = await deleteEvent(base);
    showUndoToast(t('sync.deleted', { title: tombstone.title }), () => restoreEvent(tombstone));
    // The user may have left the screen during a slow request.
    if (navigation.isFocused()) {
      goBack();
    }
  }

  const deleteAction = useAsyncAction(() => submitEdit(event, { changes: {}, isDeletion: true, apply: applyDeletion }));
  return (
    <>
      <IconButton
        icon={Trash2}
        label={t('common.delete')}
        onPress={deleteAction.run}
        isLoading={deleteAction.isPending}
      />
      <Button
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => navigation.navigate('EditEvent', { eventId: event.id })}
        fills
      />
      {conflictSheet}
    </>
  );
}
