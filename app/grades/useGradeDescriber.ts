import { useTranslation } from 'react-i18next';
import { useDateFormat } from '@/locales/useDateFormat';
import type { RecordDescriber } from '../sync/recordDescriber';
import { useGradeFormat } from './useGradeFormat';

export function useGradeDescriber(): RecordDescriber {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { formatGrade, formatNumber } = useGradeFormat();
  return {
    titleField: 'subject',
    describeField(name, grade) {
      const scale = grade.scale === '0-15' ? '0-15' : '1-6';
      switch (name) {
        case 'subject':
        case 'label':
          return { label: t(`grades.${name}`), text: String(grade[name]) };
        case 'value':
          return { label: t(`grades.value.${scale}`), text: formatGrade({ value: Number(grade.value), scale }) };
        case 'weight':
          return { label: t('grades.weight'), text: formatNumber(Number(grade.weight)) };
        case 'date':
          return { label: t('grades.date'), text: formatDate(String(grade.date), 'shortDayWithYear') };
        default:
          return undefined;
      }
    },
  };
}
