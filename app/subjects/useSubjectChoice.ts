import { useTranslation } from 'react-i18next';
import type { ParallelGroup } from '@/domain/timetable/parallelSubjects';
import type { Schemas } from '@/services/api/types';
import { useSubjectsById } from '@/stores/subjects';
import { useParallelGroups } from '@/stores/timetable';

interface SubjectChoice {
  /** In display order. An archived subject is included while it has parallel lessons. */
  subjects: Schemas['Subject'][];
  groups: ParallelGroup[];
  parallelSubjectIds: string[];
  /** Returns text such as "11 of 13 chosen". */
  formatChosenCount: (hiddenSubjectIds: string[]) => string;
}

/** The subjects that a user of the active class chooses from. */
export function useSubjectChoice(): SubjectChoice {
  const { t } = useTranslation();
  const groups = useParallelGroups();
  const parallelSubjectIds = [...new Set(groups.flatMap(({ subjectIds }) => subjectIds))];
  const subjects = Object.values(useSubjectsById())
    .filter(({ id, archived }) => !archived || parallelSubjectIds.includes(id))
    .sort((first, second) => first.sortIndex - second.sortIndex);

  function formatChosenCount(hiddenSubjectIds: string[]): string {
    const chosenCount = subjects.filter(({ id }) => !hiddenSubjectIds.includes(id)).length;
    return t('subjects.choice.chosenCount', { chosenCount, totalCount: subjects.length });
  }

  return { subjects, groups, parallelSubjectIds, formatChosenCount };
}
