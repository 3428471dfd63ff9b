import SearchX from 'lucide-react-native/icons/search-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Schemas } from '@/services/api/types';
import { useTaskWrites } from '@/stores/tasks';
import { useIsStudent } from '../navigation/conditions';
import { useAsyncAction } from '../shell/useAsyncAction';

/** For a task that is a tombstone or is not in the cache. */
export function UnavailableTaskState({ task }: { task: Schemas['Task'] | undefined }): ReactElement {
  const { t } = useTranslation();
  const isStudent = useIsStudent();
  const restoreAction = useAsyncAction(useTaskWrites().restoreRecord);
  if (!task || task.purged) {
    return (
      <EmptyState
        icon={SearchX}
        showsSubjects={false}
        title={t('tasks.missingTitle')}
        message={t('tasks.missingMessage')}
      />
    );
  }
  const action = isStudent ? { label: t('common.restore'), onPress: () => restoreAction.run(task) } : undefined;
  return (
    <EmptyState
      icon={Trash2}
      showsSubjects={false}
      title={t('tasks.deletedTitle')}
      message={t('tasks.deletedMessage', { title: task.title })}
      action={action}
    />
  );
}
