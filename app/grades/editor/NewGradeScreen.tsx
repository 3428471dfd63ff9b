import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useActiveClass } from '@/stores/classes';
import { useGradeScale, useGradeWrites, useSetGradeScale } from '@/stores/grades';
import { useServices } from '@/stores/services';
import { useSession } from '@/stores/session';
import { useSubjectsById } from '@/stores/subjects';
import { useTask } from '@/stores/tasks';
import { useToday } from '@/stores/time';
import type { NewGradeParams } from '../useAddGradeAction';
import { GradeForm } from './GradeForm';
import type { GradeContent } from './gradeFormValues';
import { useFilteredGradeToast } from './useFilteredGradeToast';

export function NewGradeScreen({ route }: StaticScreenProps<NewGradeParams | undefined>): ReactElement {
  const { subject = '', taskId = '', ...filter } = route.params ?? {};
  const { userId } = useSession();
  const { classId } = useActiveClass();
  const { createRecord } = useGradeWrites();
  const scale = useGradeScale();
  const setGradeScale = useSetGradeScale();
  const today = useToday();
  const exam = useTask(taskId);
  const examSubject = useSubjectsById()[exam?.subjectId ?? ''];
  const [id] = useState(useServices().createId);
  const showToastIfFiltered = useFilteredGradeToast(filter);

  async function handleSave(content: GradeContent): Promise<void> {
    if (content.scale !== scale) {
      await setGradeScale(content.scale);
    }
    await createRecord(userId, { ...content, id, classId }, { userId });
    showToastIfFiltered(content);
  }

  const defaultValues = {
    subject: examSubject?.name ?? subject,
    scale,
    value: '',
    weight: '1',
    date: exam?.dueDate ?? today,
    label: exam?.title ?? '',
  };
  return <GradeForm isNew defaultValues={defaultValues} onSave={handleSave} />;
}
