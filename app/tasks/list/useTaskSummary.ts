import { useTranslation } from 'react-i18next';
import { findNextSchoolHolidays, getHolidayName } from '@/domain/schoolCalendar';
import { joinPhrases } from '@/locales/joinPhrases';
import { useLocale } from '@/locales/useLocale';
import type { Schemas } from '@/services/api/types';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { useToday } from '@/stores/time';
import { useIsStudent } from '../../navigation/conditions';
import { useOpenTasks } from './useOpenTasks';

/** The counts above the title of the Tasks tab. */
export function useTaskSummary(segment: Schemas['Task']['type']): string {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const isStudent = useIsStudent();
  const { data: calendar } = useSchoolCalendar();
  const homework = useOpenTasks('homework');
  const exams = useOpenTasks('exam');
  const examSummary = t('tasks.examCount', { count: exams.length });

  if (segment === 'homework') {
    return joinPhrases(
      t(isStudent ? 'tasks.openCount' : 'tasks.upcomingCount', { count: homework.length }),
      exams.length > 0 && examSummary,
    );
  }
  const holidays = calendar && findNextSchoolHolidays(calendar, today);
  const count = holidays ? exams.filter(({ dueDate }) => dueDate < holidays.startDate).length : 0;
  return holidays && count > 0
    ? t('tasks.examsUntilHolidays', { count, holidays: getHolidayName(holidays, locale) })
    : examSummary;
}
