import { useTranslation } from 'react-i18next';
import type { RecordDescriber } from '../../sync/recordDescriber';

export function useSubjectDescriber(): RecordDescriber {
  const { t } = useTranslation();
  const fieldLabels: Record<string, string> = t('subjects.fields', { returnObjects: true });
  const iconNames: Record<string, string> = t('subjects.icons', { returnObjects: true });
  const colorNames = Object.values(t('subjects.colors', { returnObjects: true }));

  function describeValue(name: string, value: unknown): string | undefined {
    switch (name) {
      case 'colorIndex':
        return colorNames[Number(value)];
      case 'icon':
        return iconNames[String(value)];
      case 'archived':
        return t(value ? 'subjects.archived' : 'subjects.notArchived');
      default:
        return String(value);
    }
  }

  return {
    titleField: 'name',
    describeField(name, subject) {
      const label = fieldLabels[name];
      return label === undefined ? undefined : { label, text: describeValue(name, subject[name]) ?? '' };
    },
  };
}
