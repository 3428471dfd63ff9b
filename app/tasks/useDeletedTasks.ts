import { useTranslation } from 'react-i18next';
import { getSubjectStyle } from '@/components/ui/subjectStyle';
import { listRecentlyDeleted } from '@/domain/recentlyDeleted';
import { joinPhrases } from '@/locales/joinPhrases';
import { useSubjectsById } from '@/stores/subjects';
import { useTasks, useTaskWrites } from '@/stores/tasks';
import { useTheme } from '@/stores/theme';
import { useNow } from '@/stores/time';
import type { DeletedItem } from '../trash/deletedItem';

export function useDeletedTasks(): DeletedItem[] {
  const { t } = useTranslation();
  const theme = useTheme();
  const subjectsById = useSubjectsById();
  const { restoreRecord } = useTaskWrites();
  return listRecentlyDeleted(useTasks({ deleted: true }), useNow()).map((task) => {
    const subject = subjectsById[task.subjectId];
    const { icon, color } = getSubjectStyle(theme, subject);
    return {
      id: task.id,
      title: task.title,
      description: joinPhrases(t(`tasks.types.${task.type}`), subject?.name),
      icon,
      color,
      deletedBy: task.updatedBy,
      deletedAt: task.updatedAt,
      restore: () => restoreRecord(task),
    };
  });
}
