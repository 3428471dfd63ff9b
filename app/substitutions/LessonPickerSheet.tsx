import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { getLessonPhase } from '@/domain/timetable/daySummary';
import type { Lesson } from '@/domain/timetable/lesson';
import { useDateFormat } from '@/locales/useDateFormat';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { useNow, useToday } from '@/stores/time';
import { useLessons } from '@/stores/timetable';
import { LessonRow } from '../timetable/lesson/LessonRow';

interface LessonPickerSheetProps {
  onSelect: (lesson: Lesson) => void;
  onClose: () => void;
}

/** The coming school days, starting with today until its last lesson has ended. */
function useUpcomingSchoolDates(): string[] {
  const now = useNow();
  const today = useToday();
  const { data: calendar } = useSchoolCalendar();
  const lessons = useLessons(today, { includesHiddenSubjects: true });
  const laterDates = calendar?.schoolDays.map(({ date }) => date).filter((date) => date > today) ?? [];
  return lessons.every((lesson) => getLessonPhase(lesson, now) === 'finished') ? laterDates : [today, ...laterDates];
}

/** Lists the whole class's lessons day by day, including those of subjects that the admin does not take. */
export function LessonPickerSheet({ onSelect, onClose }: LessonPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const today = useToday();
  const dates = useUpcomingSchoolDates();
  const [dateIndex, setDateIndex] = useState(0);
  const date = dates[dateIndex] ?? today;
  const lessons = useLessons(date, { includesHiddenSubjects: true });

  function handleLessonPress(lesson: Lesson): void {
    onClose();
    onSelect(lesson);
  }

  const dayStepper = (
    <HStack>
      <IconButton
        icon={ChevronLeft}
        label={t('substitutions.previousDay')}
        onPress={() => setDateIndex(dateIndex - 1)}
        disabled={dateIndex === 0}
      />
      <VStack fills>
        <Text aria-live="polite" weight="medium" align="center">
          {formatDate(date, 'day')}
        </Text>
      </VStack>
      <IconButton
        icon={ChevronRight}
        label={t('substitutions.nextDay')}
        onPress={() => setDateIndex(dateIndex + 1)}
        disabled={dateIndex >= dates.length - 1}
      />
    </HStack>
  );
  return (
    <Sheet title={t('timetable.slot.choose')} onClose={onClose} actions={dayStepper}>
      {lessons.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} onPress={() => handleLessonPress(lesson)} />
      ))}
      {lessons.length === 0 && (
        <EmptyRow icon={LayoutGrid} message={t('timetable.noLessons', { weekday: formatDate(date, 'weekday') })} />
      )}
    </Sheet>
  );
}
