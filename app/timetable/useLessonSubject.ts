import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useSubjectStyle, type SubjectStyle } from '@/components/ui/subjectStyle';
import type { Lesson } from '@/domain/timetable/lesson';
import type { Schemas } from '@/services/api/types';
import { useSubjectsById } from '@/stores/subjects';

type LessonNames = Pick<Schemas['Subject'], 'name' | 'shortName'>;

/** Falls back to the substitution plan's name for a subject that the class does not have. */
export function getLessonNames(t: TFunction, { unknownSubjectName }: Lesson, subject?: LessonNames): LessonNames {
  return {
    name: subject?.name ?? (unknownSubjectName || t('timetable.unnamedLesson')),
    shortName: subject?.shortName ?? (unknownSubjectName || '?'),
  };
}

export function useLessonSubject(lesson: Lesson): SubjectStyle & LessonNames {
  const { t } = useTranslation();
  const subject = useSubjectsById()[lesson.subjectId ?? ''];
  return { ...useSubjectStyle(subject), ...getLessonNames(t, lesson, subject) };
}
