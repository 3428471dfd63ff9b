import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/common/Button';
import { ValueRow } from '@/components/common/FormRow';
import { Sheet } from '@/components/common/Sheet';
import { HStack } from '@/components/common/Stack';
import { Section } from '@/components/ui/Section';
import { isLessonCancelled, sharesPeriod, type Lesson } from '@/domain/timetable/lesson';
import { listPeriods } from '@/domain/timetable/periodTimes';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useHiddenSubjectIds } from '@/stores/subjects';
import { useToday } from '@/stores/time';
import { useLessons } from '@/stores/timetable';
import { useIsAdmin, useIsStudent } from '../../navigation/conditions';
import { LessonChangeActions } from '../../substitutions/LessonChangeActions';
import { formatPeriods, formatTimeRange } from '../lessonText';
import { useLessonSubject } from '../useLessonSubject';
import { ChangeCard } from './ChangeCard';
import { LessonRow } from './LessonRow';
import { LessonTasks } from './LessonTasks';

function LessonValueRow({ lesson, field }: { lesson: Lesson; field: 'room' | 'teacher' }): ReactElement | null {
  const { t } = useTranslation();
  const value = lesson[field];
  const plannedValue = lesson.planned?.[field] ?? '';
  if (value === '') {
    return null;
  }
  const isReplaced = plannedValue !== '' && plannedValue !== value && !isLessonCancelled(lesson);
  return (
    <ValueRow
      label={t(`subjects.fields.${field}`)}
      value={isReplaced ? t('timetable.insteadOf', { value, plannedValue }) : value}
    />
  );
}

/** Follows changes to `openedLesson` that arrive while the sheet is open. */
export function LessonSheet({ openedLesson, onClose }: { openedLesson: Lesson; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const today = useToday();
  const isStudent = useIsStudent();
  const [lessonId, setLessonId] = useState(openedLesson.id);
  // An admin also enters changes for the parallel courses that they do not take.
  const dayLessons = useLessons(openedLesson.date, { includesHiddenSubjects: useIsAdmin() });
  const hiddenSubjectIds = useHiddenSubjectIds();
  const lesson = dayLessons.find(({ id }) => id === lessonId);
  const { name } = useLessonSubject(lesson ?? openedLesson);
  if (!lesson) {
    return <Sheet title={name} description={t('timetable.lessonChanged')} onClose={onClose} />;
  }

  const { date, subjectId, time, change } = lesson;
  const periods = listPeriods(lesson.firstPeriod, lesson.lastPeriod);
  const parallelLessons = dayLessons.filter((other) => other !== lesson && sharesPeriod(lesson, other));
  // Without a date, the editor suggests the subject's next lesson.
  const dueDate = date > today && !isLessonCancelled(lesson) ? date : undefined;

  function addTask(type: Schemas['Task']['type']): void {
    onClose();
    navigation.navigate('NewTask', { type, ...(subjectId && { subjectId }), ...(dueDate && { dueDate }) });
  }

  const isOwnLesson = subjectId !== null && !hiddenSubjectIds.has(lesson.planned?.subjectId ?? subjectId);
  const actions = isStudent && isOwnLesson && (
    <HStack>
      <IconButton variant="outline" icon={GraduationCap} label={t('tasks.add.exam')} onPress={() => addTask('exam')} />
      <Button icon={Plus} label={t('tasks.add.homework')} onPress={() => addTask('homework')} fills />
    </HStack>
  );
  return (
    <Sheet
      title={name}
      description={joinPhrases(formatDate(date, 'day'), formatPeriods(t, lesson))}
      onClose={onClose}
      actions={actions}
    >
      {change && <ChangeCard lesson={lesson} change={change} />}
      {time && <ValueRow label={t('timetable.time')} value={formatTimeRange(time)} />}
      <LessonValueRow lesson={lesson} field="room" />
      <LessonValueRow lesson={lesson} field="teacher" />
      <LessonTasks lesson={lesson} onNavigate={onClose} />
      <LessonChangeActions
        key={lesson.id}
        lesson={{ date, periods, subjectId: lesson.planned?.subjectId ?? subjectId }}
        onDone={onClose}
      />
      {parallelLessons.length > 0 && (
        <Section title={t('timetable.parallelLessons')}>
          {parallelLessons.map((other) => (
            <LessonRow key={other.id} lesson={other} onPress={() => setLessonId(other.id)} />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
