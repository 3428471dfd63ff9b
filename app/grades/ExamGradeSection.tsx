import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/ui/Section';
import type { Schemas } from '@/services/api/types';
import { useGrades } from '@/stores/grades';
import { useSubjectsById } from '@/stores/subjects';
import { useToday } from '@/stores/time';
import { GradeRow } from './GradeRow';
import { useAddGradeAction } from './useAddGradeAction';

/** From the day of an exam on, shows the student's grades of its subject and date, or offers to enter one. */
export function ExamGradeSection({ task }: { task: Schemas['Task'] }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const addAction = useAddGradeAction({ taskId: task.id });
  const subjectName = useSubjectsById()[task.subjectId]?.name;
  const grades = useGrades().filter(({ subject, date }) => subject === subjectName && date === task.dueDate);
  if (!addAction || task.type !== 'exam' || task.dueDate > today) {
    return null;
  }
  return (
    <Section title={t('grades.ownGrade')} note={t('grades.privateNote')}>
      {grades.map((grade) => (
        <GradeRow key={grade.id} grade={grade} />
      ))}
      {grades.length === 0 && <Row icon={Plus} title={addAction.label} onPress={addAction.onPress} />}
    </Section>
  );
}
