import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '@/components/common/FormRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { LinkedText } from '@/components/ui/linkedText/LinkedText';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import type { Schemas } from '@/services/api/types';
import { useTask } from '@/stores/tasks';
import { TaskAttachmentSection } from '../attachments/tasks/TaskAttachmentSection';
import { ExamGradeSection } from '../grades/ExamGradeSection';
import { useIsStudent } from '../navigation/conditions';
import { ReminderSection } from '../reminders/ReminderSection';
import { showErrorToast } from '../shell/errorMessages';
import { AuthorshipRows } from '../sync/AuthorshipRows';
import { TaskActions } from './TaskActions';
import { TaskCard } from './TaskCard';
import { UnavailableTaskState } from './UnavailableTaskState';

interface TaskDetailProps {
  taskId: string;
  showsBackButton?: boolean;
  onDeleted: () => void;
}

function TaskContent({ task }: { task: Schemas['Task'] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TaskCard task={task}>
        {task.details !== '' && <LinkedText text={task.details} onLinkError={showErrorToast} selectable />}
      </TaskCard>
      <TaskAttachmentSection task={task} />
      <ExamGradeSection task={task} />
      <ReminderSection targetType="task" targetId={task.id} />
      <Section title={t('tasks.about')}>
        <ValueRow
          label={t('tasks.visibleTo')}
          value={t(task.visibility === 'private' ? 'tasks.onlyMe' : 'tasks.wholeClass')}
        />
        <AuthorshipRows record={task} />
      </Section>
    </>
  );
}

/** A task with its action bar: a screen's body on a phone, the pane beside the list in the wide layout. */
export function TaskDetail({ taskId, showsBackButton, onDeleted }: TaskDetailProps): ReactElement {
  const task = useTask(taskId);
  const isStudent = useIsStudent();
  const isAvailable = task !== undefined && !task.deleted;
  const actions = isAvailable && isStudent && <TaskActions task={task} onDeleted={onDeleted} />;
  return (
    <>
      <ScrollContent>{isAvailable ? <TaskContent task={task} /> : <UnavailableTaskState task={task} />}</ScrollContent>
      {(showsBackButton || actions) && (
        <ActionBar>
          {showsBackButton && <BackButton />}
          {actions}
        </ActionBar>
      )}
    </>
  );
}
