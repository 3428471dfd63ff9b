import { useTranslation } from 'react-i18next';
import { addPlainDays } from '@/domain/plainDate';
import { listNextSchoolDates } from '@/domain/schoolCalendar';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { useToday } from '@/stores/time';

export interface DueDateSuggestion {
  label: string;
  date: string;
}

/** Returns one or two suggestions. The first is the default. */
export function useDueDateSuggestions(): [DueDateSuggestion, ...DueDateSuggestion[]] {
  const { t } = useTranslation();
  const today = useToday();
  const { data: calendar } = useSchoolCalendar();
  const [firstDate, secondDate] = calendar ? listNextSchoolDates(calendar, today, 2) : [];
  if (firstDate === undefined || secondDate === undefined) {
    return [{ label: t('common.tomorrow'), date: addPlainDays(today, 1) }];
  }
  return [
    { label: t('tasks.suggestions.nextSchoolDay'), date: firstDate },
    { label: t('tasks.suggestions.following'), date: secondDate },
  ];
}
