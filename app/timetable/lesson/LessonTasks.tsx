import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import type { Lesson } from '@/domain/timetable/lesson';
import { useTasks } from '@/stores/tasks';
import { ExamRow } from '../../tasks/ExamRow';
import { HomeworkRow } from '../../tasks/HomeworkRow';
import { useOpenTask } from '../../tasks/useOpenTask';

/** The tasks of the lesson's subject that are due on its date. */
export function LessonTasks({ lesson, onNavigate }: { lesson: Lesson; onNavigate: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const openTask = useOpenTask();
  const dueTasks = useTasks({ startDate: lesson.date, endDate: lesson.date });
  const tasks = dueTasks.filter(({ subjectId }) => subjectId === lesson.subjectId);
  if (tasks.length === 0) {
    return null;
  }

  function handleOpen(taskId: string): void {
    onNavigate();
    openTask(taskId);
  }

  return (
    <Section title={t('timetable.dueTasks')}>
      {tasks.map((task) => {
        const TaskRow = task.type === 'exam' ? ExamRow : HomeworkRow;
        return <TaskRow key={task.id} task={task} onOpen={handleOpen} />;
      })}
    </Section>
  );
}
