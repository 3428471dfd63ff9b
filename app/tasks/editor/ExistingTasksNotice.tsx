import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { joinPhrases } from '@/locales/joinPhrases';
import { useMemberName } from '@/stores/classes';
import { useTasks } from '@/stores/tasks';
import { useTheme } from '@/stores/theme';

interface ExistingTasksNoticeProps {
  subjectId: string;
  dueDate: string;
  editedTaskId: string;
}

/** Lists what is already entered for the subject and date, so that nobody enters it twice. */
export function ExistingTasksNotice({
  subjectId,
  dueDate,
  editedTaskId,
}: ExistingTasksNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const theme = useTheme();
  const getMemberName = useMemberName();
  const tasks = useTasks({ startDate: dueDate, endDate: dueDate }).filter(
    (task) => task.subjectId === subjectId && task.id !== editedTaskId,
  );
  if (tasks.length === 0) {
    return null;
  }
  return (
    <Card style={{ borderColor: theme.warning }}>
      <Text variant="caption" weight="semibold" tone="warning">
        {t('tasks.alreadyEntered')}
      </Text>
      {tasks.map(({ id, title, createdBy }) => (
        <Text key={id} variant="secondary">
          {joinPhrases(title, getMemberName(createdBy))}
        </Text>
      ))}
    </Card>
  );
}
