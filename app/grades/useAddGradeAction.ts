import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { LabeledAction } from '@/components/ui/EmptyState';
import type { GradeFilter } from '@/domain/grades/report';
import { useIsStudent } from '../navigation/conditions';

/** The filter of the list that opens the editor, and the subject or exam to fill in. */
export type NewGradeParams = GradeFilter & { subject?: string; taskId?: string };

/** Undefined without a class, because a new grade belongs to one. */
export function useAddGradeAction(params: NewGradeParams): LabeledAction | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { label: t('grades.add'), onPress: () => navigation.navigate('NewGrade', params) };
  return useIsStudent() ? action : undefined;
}
