import { useTranslation } from 'react-i18next';
import { isFederalState } from '../classes/federalStates';
import type { RecordDescriber } from '../sync/recordDescriber';

/** Describes the fields of the class editor. */
export function useClassDescriber(): RecordDescriber {
  const { t } = useTranslation();
  const textFieldLabels: Record<string, string> = {
    name: t('classes.name'),
    schoolName: t('classes.school'),
    town: t('classes.town'),
    schoolYear: t('classes.schoolYear'),
  };
  return {
    titleField: 'name',
    describeField(name, fields) {
      const value = fields[name];
      if (name === 'federalState' && isFederalState(value)) {
        return { label: t('classes.federalState'), text: t(`classes.federalStates.${value}`) };
      }
      const label = textFieldLabels[name];
      return label === undefined ? undefined : { label, text: typeof value === 'string' ? value : '' };
    },
  };
}
