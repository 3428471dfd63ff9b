import { useTranslation } from 'react-i18next';
import { listRecentlyDeleted } from '@/domain/recentlyDeleted';
import { joinPhrases } from '@/locales/joinPhrases';
import { useGradeWrites } from '@/stores/grades';
import { useRecordsById } from '@/stores/records';
import { useSession } from '@/stores/session';
import { useNow } from '@/stores/time';
import type { DeletedItem } from '../trash/deletedItem';
import { useGradeFormat } from './useGradeFormat';
import { useSubjectStyleLookup } from './useSubjectStyleLookup';

export function useDeletedGrades(): DeletedItem[] {
  const { t } = useTranslation();
  const { formatGrade } = useGradeFormat();
  const getStyle = useSubjectStyleLookup();
  const { restoreRecord } = useGradeWrites();
  const grades = Object.values(useRecordsById('grades', useSession().userId));
  return listRecentlyDeleted(grades, useNow()).map((grade) => ({
    ...getStyle(grade.subject),
    id: grade.id,
    title: joinPhrases(`${grade.subject}: ${formatGrade(grade)}`, grade.label),
    description: t('grades.deletedDescription'),
    deletedBy: grade.updatedBy,
    deletedAt: grade.updatedAt,
    restore: () => restoreRecord(grade),
  }));
}
