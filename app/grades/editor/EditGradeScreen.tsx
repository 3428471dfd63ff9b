import type { StaticScreenProps } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { pickChangedFields } from '@/domain/changedFields';
import type { GradeFilter } from '@/domain/grades/report';
import { useGradeWrites } from '@/stores/grades';
import { useRecord } from '@/stores/records';
import { useSession } from '@/stores/session';
import { showUndoToast } from '../../shell/undoToast';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { useOpenedRecord } from '../../sync/useOpenedRecord';
import { useGradeFormat } from '../useGradeFormat';
import { GradeForm } from './GradeForm';
import type { GradeContent } from './gradeFormValues';
import { useFilteredGradeToast } from './useFilteredGradeToast';

export function EditGradeScreen({ route }: StaticScreenProps<GradeFilter & { gradeId: string }>): ReactElement {
  const { gradeId, ...filter } = route.params;
  const { t } = useTranslation();
  const { formatGrade, formatNumber } = useGradeFormat();
  const { updateRecord, deleteRecord, restoreRecord } = useGradeWrites();
  const restoreAction = useAsyncAction(restoreRecord);
  const currentGrade = useRecord('grades', useSession().userId, gradeId);
  const openedGrade = useOpenedRecord(currentGrade);
  const showToastIfFiltered = useFilteredGradeToast(filter);

  if (!openedGrade) {
    const action =
      currentGrade && !currentGrade.purged
        ? { label: t('common.restore'), onPress: () => restoreAction.run(currentGrade) }
        : undefined;
    return (
      <DetailScreen>
        <EmptyState
          icon={Trash2}
          showsSubjects={false}
          title={t('grades.deletedTitle')}
          message={t('grades.deletedMessage')}
          action={action}
        />
      </DetailScreen>
    );
  }

  const handleSave = async ({ scale, ...content }: GradeContent): Promise<void> => {
    const changes = pickChangedFields(openedGrade, content);
    if (Object.keys(changes).length > 0) {
      await updateRecord(openedGrade, changes);
      showToastIfFiltered({ ...content, scale });
    }
  };

  const handleDelete = async (): Promise<void> => {
    await deleteRecord(openedGrade);
    showUndoToast(t('grades.deleted'), () => restoreRecord(openedGrade));
  };

  const { subject, scale, weight, date, label } = openedGrade;
  return (
    <GradeForm
      isNew={false}
      defaultValues={{ subject, scale, date, label, value: formatGrade(openedGrade), weight: formatNumber(weight) }}
      onSave={handleSave}
      onDelete={handleDelete}
    />
  );
}
