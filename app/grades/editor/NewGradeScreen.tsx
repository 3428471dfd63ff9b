import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useActiveClass } from '@/stores/classes';
import { useGradeScale, useGradeWrites, useSetGradeScale } from '@/stores/grades';
import { useServices } from '@/stores/services';
import { useSession } from '@/stores/session';
import { useToday } from '@/stores/time';
import { GradeForm, type GradeContent } from './GradeForm';

export function NewGradeScreen({ route }: StaticScreenProps<{ subject?: string } | undefined>): ReactElement {
  const { userId } = useSession();
  const { classId } = useActiveClass();
  const { createRecord } = useGradeWrites();
  const scale = useGradeScale();
  const setGradeScale = useSetGradeScale();
  const date = useToday();
  const [id] = useState(useServices().createId);

  async function handleSave(content: GradeContent): Promise<void> {
    if (content.scale !== scale) {
      await setGradeScale(content.scale);
    }
    await createRecord(userId, { ...content, id, classId }, { userId });
  }

  const subject = route.params?.subject ?? '';
  return (
    <GradeForm isNew defaultValues={{ subject, scale, value: '', weight: '1', date, label: '' }} onSave={handleSave} />
  );
}
