import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWideLayout } from '@/components/common/useLayout';
import { ListDetailLayout } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ClassSwitcher } from '../classes/ClassSwitcher';
import { ResponsibilityNote } from '../classSettings/ResponsibilityNote';
import { DEFAULT_TASK_FILTER, type TaskFilter } from './list/taskFilter';
import { TaskList } from './list/TaskList';
import { TaskListControls } from './list/TaskListControls';
import { useTaskSummary } from './list/useTaskSummary';
import { TaskDetail } from './TaskDetail';
import { useOpenTask } from './useOpenTask';

/** `selected` is the id of the task beside the list in the wide layout. */
export function TasksScreen({ route }: StaticScreenProps<{ selected?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const openTask = useOpenTask();
  const [filter, setFilter] = useState(DEFAULT_TASK_FILTER);
  // The controls respond at once, and a long list follows.
  const listFilter = useDeferredValue(filter);
  const summary = useTaskSummary(filter.type);
  const selectedTaskId = isWide ? route.params?.selected : undefined;

  const handleFilterChange = useCallback(
    (patch: Partial<TaskFilter>) => setFilter((current) => ({ ...current, ...patch })),
    [],
  );
  const selectTask = useCallback(
    (selected?: string) => navigation.dispatch(CommonActions.setParams({ selected })),
    [navigation],
  );

  const detail = selectedTaskId ? (
    <TaskDetail key={selectedTaskId} taskId={selectedTaskId} onDeleted={() => selectTask(undefined)} />
  ) : (
    <EmptyState
      icon={SquareCheckBig}
      showsSubjects={false}
      title={t('tasks.noSelectionTitle')}
      message={t('tasks.noSelectionMessage')}
    />
  );
  return (
    <Screen title={t('shell.tabs.Tasks')} caption={summary} headerAccessory={<ClassSwitcher />}>
      <ListDetailLayout detail={detail}>
        <ResponsibilityNote responsibility={filter.type === 'exam' ? 'exams' : 'homework'} />
        <TaskList
          filter={listFilter}
          selectedTaskId={selectedTaskId}
          onOpen={isWide ? selectTask : openTask}
          onFilterChange={handleFilterChange}
        />
        <TaskListControls filter={filter} onFilterChange={handleFilterChange} />
      </ListDetailLayout>
    </Screen>
  );
}
