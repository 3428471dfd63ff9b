import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { pickChangedFields } from '@/domain/changedFields';
import { useTask, useTaskWrites } from '@/stores/tasks';
import { useOpenedRecord } from '../../sync/useOpenedRecord';
import { UnavailableTaskState } from '../UnavailableTaskState';
import { TaskForm } from './TaskForm';
import type { TaskContent } from './taskFormValues';

export function EditTaskScreen({ route }: StaticScreenProps<{ taskId: string }>): ReactElement {
  const { updateRecord } = useTaskWrites();
  const currentTask = useTask(route.params.taskId);
  const openedTask = useOpenedRecord(currentTask);

  if (!openedTask) {
    return (
      <Screen footer={<BackBar />} isNarrow>
        <UnavailableTaskState task={currentTask} />
      </Screen>
    );
  }

  const handleSave = async ({ visibility, ...content }: TaskContent): Promise<void> => {
    const changes = pickChangedFields(openedTask, content);
    if (Object.keys(changes).length > 0) {
      await updateRecord(openedTask, changes);
    }
  };

  const { id, type, title, details, subjectId, dueDate, visibility } = openedTask;
  return (
    <TaskForm
      taskId={id}
      type={type}
      isNew={false}
      defaultValues={{ title, details, subjectId, dueDate, visibility }}
      onSave={handleSave}
    />
  );
}
