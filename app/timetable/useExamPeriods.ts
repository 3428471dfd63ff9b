import { useTranslation } from 'react-i18next';
import { isLessonCancelled } from '@/domain/timetable/lesson';
import { findTaskLesson } from '@/domain/timetable/lessonTasks';
import type { Schemas } from '@/services/api/types';
import { useLessons } from '@/stores/timetable';
import { formatPeriods } from './lessonText';

/** Returns text such as "periods 3 and 4". Undefined for homework, and if the subject has no lesson that day. */
export function useExamPeriods(task: Schemas['Task']): string | undefined {
  const { t } = useTranslation();
  const lesson = findTaskLesson(useLessons(task.dueDate), task);
  return task.type === 'exam' && lesson && !isLessonCancelled(lesson) ? formatPeriods(t, lesson) : undefined;
}
