import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { addPlainDays } from '@/domain/plainDate';
import { listNextSchoolDates } from '@/domain/schoolCalendar';
import { listNextLessonDates } from '@/domain/timetable/lessonTasks';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { useToday } from '@/stores/time';
import { useTimetable } from '@/stores/timetable';

export interface DueDateSuggestion {
  label: string;
  date: string;
}

const SUGGESTION_COUNT = 2;

/** Suggests the subject's next lessons, or else the next school days. The first suggestion is the default. */
export function useDueDateSuggestions(subjectId: string): [DueDateSuggestion, ...DueDateSuggestion[]] {
  const { t } = useTranslation();
  const today = useToday();
  const timetable = useTimetable();
  const { data: calendar } = useSchoolCalendar();
  const lessonDates = useMemo(
    () => listNextLessonDates(timetable, calendar?.schoolDays ?? [], { subjectId, today, count: SUGGESTION_COUNT }),
    [calendar, subjectId, timetable, today],
  );
  const hasLessons = lessonDates.length > 0;
  const schoolDates = calendar ? listNextSchoolDates(calendar, today, SUGGESTION_COUNT) : [];
  const [firstDate, ...laterDates] = hasLessons ? lessonDates : schoolDates;
  if (firstDate === undefined) {
    return [{ label: t('common.tomorrow'), date: addPlainDays(today, 1) }];
  }
  return [
    { label: t(hasLessons ? 'timetable.nextLesson' : 'tasks.suggestions.nextSchoolDay'), date: firstDate },
    ...laterDates.map((date) => ({ label: t('tasks.suggestions.following'), date })),
  ];
}
