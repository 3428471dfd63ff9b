import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { Section } from '@/components/ui/Section';
import { countChanges, type Lesson } from '@/domain/timetable/lesson';
import { useDateFormat } from '@/locales/useDateFormat';
import { useLessons, useSlots } from '@/stores/timetable';
import { SchoolYearEndedRow } from '../../classSettings/SchoolYearEndedRow';
import { useIsAdmin } from '../../navigation/conditions';
import { SubjectChoiceRow } from '../../subjects/SubjectChoiceRow';
import { LessonRow } from '../lesson/LessonRow';
import { LessonSheet } from '../lesson/LessonSheet';

function NoLessonsRow({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const isAdmin = useIsAdmin();
  if (useSlots().length > 0) {
    return <EmptyRow icon={LayoutGrid} message={t('timetable.noLessons', { weekday: formatDate(date, 'weekday') })} />;
  }
  const setUpAction = { label: t('timetable.setUp'), onPress: () => navigation.navigate('TimetableEditor') };
  return <EmptyRow icon={LayoutGrid} message={t('timetable.emptyTitle')} action={isAdmin ? setUpAction : undefined} />;
}

export function LessonsSection({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const lessons = useLessons(date);
  const [openedLesson, setOpenedLesson] = useState<Lesson>();
  const changeCount = countChanges(lessons);
  return (
    <Section
      title={t('timetable.lessons')}
      note={changeCount > 0 ? t('timetable.changeCount', { count: changeCount }) : undefined}
    >
      <SchoolYearEndedRow />
      <SubjectChoiceRow />
      {lessons.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} onPress={() => setOpenedLesson(lesson)} />
      ))}
      {lessons.length === 0 && <NoLessonsRow date={date} />}
      {openedLesson && <LessonSheet openedLesson={openedLesson} onClose={() => setOpenedLesson(undefined)} />}
    </Section>
  );
}
