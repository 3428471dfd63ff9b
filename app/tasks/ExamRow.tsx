import { memo, type ReactElement } from 'react';
import { RowFrame, RowIcon } from '@/components/common/Row';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useSubjectStyle } from '@/components/ui/subjectStyle';
import { useDateFormat } from '@/locales/useDateFormat';
import { useRecord } from '@/stores/records';
import { useIsTaskDone } from '@/stores/tasks';
import { Countdown } from './Countdown';
import type { TaskRowProps } from './HomeworkRow';
import { TaskText } from './TaskText';

/** `note` defaults to the exam's date. */
export const ExamRow = memo(function ExamRow({
  task,
  note,
  isSelected,
  showsTopics,
  onOpen,
}: TaskRowProps & { showsTopics?: boolean }): ReactElement {
  const formatDate = useDateFormat();
  const subject = useRecord('subjects', task.classId, task.subjectId);
  const { color, fillColor, icon } = useSubjectStyle(subject);
  const isDone = useIsTaskDone(task.id);
  const shownNote = note ?? formatDate(task.dueDate, 'shortDay');
  return (
    <RowFrame
      label={null}
      isSelected={isSelected}
      onPress={() => onOpen(task.id)}
      style={{ borderColor: color, backgroundColor: fillColor }}
    >
      <RowIcon icon={icon} color={color} />
      <VStack gap="xs" fills>
        <HStack>
          <TaskText task={task} subject={subject} note={shownNote} isDone={isDone} />
        </HStack>
        {showsTopics && task.details !== '' && (
          <Text variant="secondary" numberOfLines={2}>
            {task.details}
          </Text>
        )}
      </VStack>
      <Countdown date={task.dueDate} color={color} />
    </RowFrame>
  );
});
