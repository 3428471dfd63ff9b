import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import type { Lesson } from '@/domain/timetable/lesson';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import { useLessons } from '@/stores/timetable';
import { formatPeriods } from '../lessonText';
import { LessonRow } from './LessonRow';

export type DatedPeriods = Pick<Lesson, 'date' | 'firstPeriod' | 'lastPeriod'>;

interface ParallelLessonsSheetProps {
  periods: DatedPeriods;
  onOpenLesson: (lesson: Lesson) => void;
  onClose: () => void;
}

export function ParallelLessonsSheet({ periods, onOpenLesson, onClose }: ParallelLessonsSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const lessons = useLessons(periods.date).filter(
    ({ firstPeriod }) => periods.firstPeriod <= firstPeriod && firstPeriod <= periods.lastPeriod,
  );
  // A moved or extra lesson beside a planned one leaves no subject to choose.
  const hasParallelCourses = lessons.filter(({ planned }) => planned).length > 1;

  function handleLessonPress(lesson: Lesson): void {
    onClose();
    onOpenLesson(lesson);
  }

  function openMySubjects(): void {
    onClose();
    navigation.navigate('MySubjects');
  }

  return (
    <Sheet
      title={t('timetable.parallelLessons')}
      description={joinPhrases(formatDate(periods.date, 'day'), formatPeriods(t, periods))}
      onClose={onClose}
      actions={hasParallelCourses && <Button label={t('subjects.choice.open')} onPress={openMySubjects} />}
    >
      {lessons.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} onPress={() => handleLessonPress(lesson)} />
      ))}
    </Sheet>
  );
}
