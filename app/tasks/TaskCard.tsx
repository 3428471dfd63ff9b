import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useSubjectStyle } from '@/components/ui/subjectStyle';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useIsUnsent, useRecord } from '@/stores/records';
import { useExamPeriods } from '../timetable/useExamPeriods';
import { Countdown } from './Countdown';
import type { TaskRowProps } from './HomeworkRow';

/** A task as the focal point of a screen, in its subject's color. */
export function TaskCard({ task, children }: { task: Schemas['Task']; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const periods = useExamPeriods(task);
  const isUnsent = useIsUnsent('tasks', task.id);
  const subject = useRecord('subjects', task.classId, task.subjectId);
  const { color, fillColor, icon } = useSubjectStyle(subject);
  return (
    <Card style={{ borderColor: color, backgroundColor: fillColor }}>
      <HStack gap="md">
        <VStack gap="xs" fills>
          <HStack gap="row">
            <Icon icon={icon} color={color} size={18} />
            <Text weight="medium" color={color}>
              {subject?.name}
            </Text>
          </HStack>
          <Text variant="title">{task.title}</Text>
          <Text variant="secondary" tone="textMuted">
            {joinPhrases(formatDate(task.dueDate, 'longDay'), periods, isUnsent && t('sync.unsent'))}
          </Text>
        </VStack>
        <Countdown date={task.dueDate} color={color} isLarge />
      </HStack>
      {children ? <Divider /> : null}
      {children}
    </Card>
  );
}

export function NextExamCard({ task, onOpen }: TaskRowProps): ReactElement {
  return (
    <Touchable label={null} onPress={() => onOpen(task.id)}>
      <TaskCard task={task}>
        {task.details !== '' && (
          <Text variant="secondary" numberOfLines={4}>
            {task.details}
          </Text>
        )}
      </TaskCard>
    </Touchable>
  );
}
