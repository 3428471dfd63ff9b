import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '@/components/common/Checkbox';
import { Icon } from '@/components/common/Icon';
import { RowFrame, RowIcon } from '@/components/common/Row';
import { useSubjectStyle } from '@/components/ui/subjectStyle';
import type { Schemas } from '@/services/api/types';
import { useRecord } from '@/stores/records';
import { useIsStudent } from '../navigation/conditions';
import { SwipeToToggle } from './SwipeToToggle';
import { TaskText } from './TaskText';
import { useDoneToggle } from './useDoneToggle';

export interface TaskRowProps {
  task: Schemas['Task'];
  /** Follows the subject's name. */
  note?: string;
  isSelected?: boolean;
  onOpen: (taskId: string) => void;
}

interface HomeworkRowProps extends TaskRowProps {
  /** Called after the user has changed the done status in this row. */
  onToggle?: (task: Schemas['Task']) => void;
}

export const HomeworkRow = memo(function HomeworkRow({
  task,
  note,
  isSelected,
  onOpen,
  onToggle,
}: HomeworkRowProps): ReactElement {
  const { t } = useTranslation();
  const isStudent = useIsStudent();
  const subject = useRecord('subjects', task.classId, task.subjectId);
  const { color, icon } = useSubjectStyle(subject);
  const { isDone, toggleDone } = useDoneToggle(task, onToggle);
  const frameProps = { label: null, isSelected, onPress: () => onOpen(task.id), style: { borderColor: color } };

  if (!isStudent) {
    return (
      <RowFrame {...frameProps}>
        <RowIcon icon={icon} color={color} />
        <TaskText task={task} subject={subject} note={note} isDone={false} />
        <Icon icon={ChevronRight} size={18} />
      </RowFrame>
    );
  }
  return (
    <SwipeToToggle isDone={isDone} onToggle={toggleDone}>
      <RowFrame
        {...frameProps}
        leadingControl={
          <Checkbox
            label={t('tasks.doneLabel', { title: task.title })}
            isChecked={isDone}
            onChange={toggleDone}
            color={color}
          />
        }
      >
        <TaskText task={task} subject={subject} note={note} isDone={isDone} />
      </RowFrame>
    </SwipeToToggle>
  );
});
