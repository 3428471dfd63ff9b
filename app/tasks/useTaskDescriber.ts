import { useTranslation } from 'react-i18next';
import { useDateFormat } from '@/locales/useDateFormat';
import { useSyncState } from '@/stores/records';
import { selectRecordsById } from '@/stores/sync/selectors';
import type { RecordDescriber } from '../sync/recordDescriber';

export function useTaskDescriber(): RecordDescriber {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const scopes = useSyncState((state) => state.scopes);
  return {
    titleField: 'title',
    describeField(name, task) {
      const type = task.type === 'exam' ? 'exam' : 'homework';
      const value = String(task[name]);
      switch (name) {
        case 'title':
          return { label: t('tasks.title'), text: value };
        case 'details':
          return { label: t(`tasks.details.${type}`), text: value };
        case 'dueDate':
          return { label: t(`tasks.dueDate.${type}`), text: formatDate(value, 'day') };
        case 'subjectId':
          return {
            label: t('tasks.subject'),
            text: selectRecordsById(scopes, 'subjects', String(task.classId))[value]?.name ?? '',
          };
        default:
          return undefined;
      }
    },
  };
}
