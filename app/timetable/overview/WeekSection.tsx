import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import { VStack } from '@/components/common/Stack';
import { Section } from '@/components/ui/Section';
import { getWeekStart } from '@/domain/plainDate';
import { useDateFormat } from '@/locales/useDateFormat';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { WeekGrid } from '../grid/WeekGrid';
import { WeekHeader } from '../grid/WeekHeader';
import { formatSchoolWeek } from '../lessonText';

const ESTIMATED_WIDTH = 366;

/** The week of `date`, with that day marked. */
export function WeekSection({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { data: calendar } = useSchoolCalendar();
  const [width, setWidth] = useState(ESTIMATED_WIDTH);
  const weekStart = getWeekStart(date);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }

  return (
    <Section title={t('timetable.theWeek')} note={formatSchoolWeek(formatDate, weekStart)}>
      <VStack gap="none" onLayout={handleLayout}>
        <WeekHeader weekStart={weekStart} markedDate={date} />
        {calendar && <WeekGrid weekStart={weekStart} calendar={calendar} width={width} />}
      </VStack>
    </Section>
  );
}
