import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@/components/ui/Section';
import { addPlainDays } from '@/domain/plainDate';
import { getNextSchoolDay, getSchoolYear } from '@/domain/schoolCalendar';
import { formatDateRange, useDateFormat } from '@/locales/useDateFormat';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { useToday } from '@/stores/time';

const FRIDAY_OFFSET = 4;

export const DueDateHeader = memo(function DueDateHeader({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const today = useToday();
  const { data: calendar } = useSchoolCalendar();
  const title = formatDate(date, getSchoolYear(date) === getSchoolYear(today) ? 'day' : 'shortDayWithYear');

  if (date === today) {
    return <SectionHeader title={title} note={t('tasks.today')} />;
  }
  const isNextSchoolDay = calendar && getNextSchoolDay(calendar, today)?.date === date;
  return <SectionHeader title={title} note={isNextSchoolDay ? t('tasks.nextSchoolDay') : undefined} />;
});

export function ExamWeekHeader({ weekStart, examCount }: { weekStart: string; examCount: number }): ReactElement {
  const { t } = useTranslation();
  const title = formatDateRange(useDateFormat(), weekStart, addPlainDays(weekStart, FRIDAY_OFFSET));
  return (
    <SectionHeader
      title={title}
      note={examCount > 1 ? t('tasks.examsInOneWeek', { count: examCount }) : undefined}
      noteUrgency="warning"
    />
  );
}
