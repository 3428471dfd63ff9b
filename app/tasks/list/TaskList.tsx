import { memo, useCallback, useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@/components/ui/Section';
import { SectionedList, type ListSection } from '@/components/ui/SectionedList';
import { groupItems } from '@/domain/grouping';
import { countDaysBetween, getWeekStart } from '@/domain/plainDate';
import type { Schemas } from '@/services/api/types';
import { useMemberName } from '@/stores/classes';
import { useSession } from '@/stores/session';
import { useSetTaskDone } from '@/stores/tasks';
import { useToday } from '@/stores/time';
import { showUndoToast } from '../../shell/undoToast';
import { ExamRow } from '../ExamRow';
import { HomeworkRow } from '../HomeworkRow';
import { SwipeableExam } from '../SwipeableExam';
import { NextExamCard } from '../TaskCard';
import { showsOpenTasks, type TaskFilter } from './taskFilter';
import { DueDateHeader, ExamWeekHeader } from './TaskGroupHeader';
import { TaskListEmptyState } from './TaskListEmptyState';
import { useFilteredTasks } from './useFilteredTasks';

type Task = Schemas['Task'];

const OVERDUE_SECTION = 'overdue';
const NEXT_EXAM_SECTION = 'nextExam';

interface TaskListProps {
  filter: TaskFilter;
  selectedTaskId: string | undefined;
  onOpen: (taskId: string) => void;
  onFilterChange: (patch: Partial<TaskFilter>) => void;
}

/** The exam planner: the next exam on its own, then the others by week. */
function buildExamSections(exams: Task[]): ListSection<Task>[] {
  const weekSections = [...groupItems(exams, (exam) => getWeekStart(exam.dueDate))].map(([weekStart, weekExams]) => ({
    key: weekStart,
    header: <ExamWeekHeader weekStart={weekStart} examCount={weekExams.length} />,
    items: weekExams.filter((exam) => exam !== exams[0]),
  }));
  return [{ key: NEXT_EXAM_SECTION, items: exams.slice(0, 1) }, ...weekSections];
}

const TaskSections = memo(function TaskSections({
  tasks,
  filter,
  selectedTaskId,
  onOpen,
  onFilterChange,
}: TaskListProps & { tasks: Task[] }): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const today = useToday();
  const getMemberName = useMemberName();
  const setTaskDone = useSetTaskDone();
  const isOpenList = showsOpenTasks(filter);

  const sections = useMemo(() => {
    if (isOpenList && filter.type === 'exam') {
      return buildExamSections(tasks);
    }
    return [...groupItems(tasks, ({ dueDate }) => (isOpenList && dueDate < today ? OVERDUE_SECTION : dueDate))].map(
      ([key, items]) => ({
        key,
        header:
          key === OVERDUE_SECTION ? (
            <SectionHeader title={t('tasks.overdue')} titleUrgency="danger" />
          ) : (
            <DueDateHeader date={key} />
          ),
        items,
      }),
    );
  }, [filter.type, isOpenList, t, tasks, today]);

  // A row leaves the open list when it is done, so a slip of the thumb needs a way back.
  const offerUndo = useCallback(
    ({ id, title }: Task) => showUndoToast(t('tasks.doneLabel', { title }), () => setTaskDone(id, false)),
    [setTaskDone, t],
  );

  function renderTask(task: Task, sectionKey: string): ReactElement {
    const rowProps = { task, onOpen, isSelected: task.id === selectedTaskId };
    const onToggle = isOpenList ? offerUndo : undefined;
    if (task.type === 'exam') {
      return (
        <SwipeableExam task={task} onToggle={onToggle}>
          {sectionKey === NEXT_EXAM_SECTION ? <NextExamCard {...rowProps} /> : <ExamRow {...rowProps} showsTopics />}
        </SwipeableExam>
      );
    }
    const note =
      sectionKey === OVERDUE_SECTION
        ? t('tasks.dueDaysAgo', { count: countDaysBetween(task.dueDate, today) })
        : getMemberName(task.createdBy);
    return <HomeworkRow {...rowProps} note={note} onToggle={onToggle} />;
  }

  return (
    <SectionedList
      sections={sections}
      renderItem={renderTask}
      scrollResetKey={JSON.stringify(filter)}
      emptyState={<TaskListEmptyState filter={filter} onFilterChange={onFilterChange} />}
      onRefresh={sync.synchronizeScopes}
    />
  );
});

export function TaskList(props: TaskListProps): ReactElement {
  // A checkbox shows its new state at once, and the list reorders afterwards.
  const tasks = useDeferredValue(useFilteredTasks(props.filter));
  return <TaskSections {...props} tasks={tasks} />;
}
