import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useSubjectStyle } from '@/components/ui/subjectStyle';
import { joinPhrases } from '@/locales/joinPhrases';
import type { Schemas } from '@/services/api/types';
import { useIsUnsent } from '@/stores/records';
import { useHasReminder } from '@/stores/reminders';
import { TaskAttachmentIcon } from '../attachments/tasks/TaskAttachmentIcon';

interface TaskTextProps {
  task: Schemas['Task'];
  subject: Schemas['Subject'] | undefined;
  /** Follows the subject's name, unless the task is unsent. */
  note: string | undefined;
  isDone: boolean;
}

/** The title, subject line and status icons of a task row. */
export function TaskText({ task, subject, note, isDone }: TaskTextProps): ReactElement {
  const { t } = useTranslation();
  const { color } = useSubjectStyle(subject);
  const isUnsent = useIsUnsent('tasks', task.id);
  const hasReminder = useHasReminder(task.id);
  const shownNote = joinPhrases(
    isUnsent ? t('sync.unsent') : note,
    task.visibility === 'private' && t('tasks.privateNote'),
  );
  return (
    <>
      <VStack gap="none" fills>
        <Text weight="medium" tone={isDone ? 'textMuted' : 'text'} isStruck={isDone} numberOfLines={3}>
          {task.title}
        </Text>
        <Text variant="secondary" tone="textMuted">
          <Text variant="secondary" weight="medium" color={color}>
            {subject?.name}
          </Text>
          {shownNote ? ` · ${shownNote}` : null}
        </Text>
      </VStack>
      <TaskAttachmentIcon task={task} />
      {hasReminder && <Icon icon={Bell} size={18} />}
      {task.visibility === 'private' && <Icon icon={LockKeyhole} size={18} />}
      {isUnsent && <Icon icon={Clock} size={18} />}
    </>
  );
}
