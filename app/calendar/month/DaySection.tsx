import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { Section } from '@/components/ui/Section';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useToday } from '@/stores/time';
import { HolidayRow } from '../../holidays/HolidayRow';
import { useIsStudent } from '../../navigation/conditions';
import { ExamRow } from '../../tasks/ExamRow';
import { useOpenTask } from '../../tasks/useOpenTask';
import { useExamPeriods } from '../../timetable/useExamPeriods';
import { EventRow } from '../EventRow';
import { useCalendarDays } from './useCalendarDays';

function DayExamRow({ exam }: { exam: Schemas['Task'] }): ReactElement {
  const { t } = useTranslation();
  const openTask = useOpenTask();
  const periods = useExamPeriods(exam);
  return <ExamRow task={exam} note={periods ?? t('tasks.types.exam')} onOpen={openTask} />;
}

export function DaySection({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const today = useToday();
  const isStudent = useIsStudent();
  const getCalendarDay = useCalendarDays({ startDate: date, endDate: date });
  const { holidays, exams, events } = getCalendarDay(date);
  const addAction = { label: t('common.add'), onPress: () => navigation.navigate('NewEvent', { date }) };
  return (
    <Section title={formatDate(date, 'longDay')} note={date === today ? t('common.today') : undefined}>
      {holidays.map((holiday) => (
        <HolidayRow key={holiday.id} holiday={holiday} isFilled />
      ))}
      {exams.map((exam) => (
        <DayExamRow key={exam.id} exam={exam} />
      ))}
      {/* Keyed by position, so that selecting another day updates the stateless rows instead of mounting new ones. */}
      {events.map((event, index) => (
        <EventRow key={index} event={event} date={date} />
      ))}
      {holidays.length + exams.length + events.length === 0 && (
        <EmptyRow icon={CalendarDays} message={t('calendar.emptyDay')} action={isStudent ? addAction : undefined} />
      )}
    </Section>
  );
}
