import { useTranslation } from 'react-i18next';
import { useSubjectStyle, type SubjectStyle } from '@/components/ui/subjectStyle';
import type { Lesson } from '@/domain/timetable/lesson';
import { useSubjectsById } from '@/stores/subjects';

interface LessonSubject extends SubjectStyle {
  name: string;
  shortName: string;
}

/** Falls back to the substitution plan's name, in the neutral style, for a subject that the class does not have. */
export function useLessonSubject({ subjectId, unknownSubjectName }: Lesson): LessonSubject {
  const { t } = useTranslation();
  const subject = useSubjectsById()[subjectId ?? ''];
  return {
    ...useSubjectStyle(subject),
    name: subject?.name ?? (unknownSubjectName || t('timetable.unnamedLesson')),
    shortName: subject?.shortName ?? (unknownSubjectName || '?'),
  };
}
