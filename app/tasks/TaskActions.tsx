import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/common/Button';
import type { Schemas } from '@/services/api/types';
import { useTaskWrites } from '@/stores/tasks';
import { showUndoToast } from '../shell/undoToast';
import { useAsyncAction } from '../shell/useAsyncAction';
import { useDoneToggle } from './useDoneToggle';

/** The buttons of a task's action bar. */
export function TaskActions({ task, onDeleted }: { task: Schemas['Task']; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteRecord, restoreRecord } = useTaskWrites();
  const { isDone, toggleDone } = useDoneToggle(task);
  const deleteAction = useAsyncAction(async () => {
    await deleteRecord(task);
    showUndoToast(t('sync.deleted', { title: task.title }), () => restoreRecord(task));
    onDeleted();
  });

  return (
    <>
      <IconButton icon={Trash2} label={t('common.delete')} onPress={deleteAction.run} />
      <IconButton
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => navigation.navigate('EditTask', { taskId: task.id })}
      />
      <Button
        variant={isDone ? 'outline' : 'primary'}
        icon={isDone ? Undo2 : Check}
        label={t(isDone ? 'tasks.markOpen' : 'tasks.markDone')}
        onPress={toggleDone}
        fills
      />
    </>
  );
}
