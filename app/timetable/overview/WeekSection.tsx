import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VStack } from '@/components/common/Stack';
import { Section } from '@/components/ui/Section';
import { getWeekStart } from '@/domain/plainDate';
import { useDateFormat } from '@/locales/useDateFormat';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { WeekGrid } from '../grid/WeekGrid';
import { WeekHeader } from '../grid/WeekHeader';
import { formatSchoolWeek } from '../lessonText';

/** The week of `date`, with that day marked. */
export function WeekSection({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { data: calendar } = useSchoolCalendar();
  const weekStart = getWeekStart(date);
  return (
    <Section title={t('timetable.theWeek')} note={formatSchoolWeek(formatDate, weekStart)}>
      <VStack gap="none">
        <WeekHeader weekStart={weekStart} markedDate={date} />
        {calendar && <WeekGrid weekStart={weekStart} calendar={calendar} />}
      </VStack>
    </Section>
  );
}
