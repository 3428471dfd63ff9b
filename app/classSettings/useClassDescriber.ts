import { useTranslation } from 'react-i18next';
import { FEDERAL_STATES } from '@/constants/federalStates';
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
      if (name === 'federalState') {
        const federalState = FEDERAL_STATES.find((candidate) => candidate === value);
        return federalState && { label: t('classes.federalState'), text: t(`classes.federalStates.${federalState}`) };
      }
      const label = textFieldLabels[name];
      return label === undefined ? undefined : { label, text: typeof value === 'string' ? value : '' };
    },
  };
}
