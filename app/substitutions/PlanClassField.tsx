import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/SelectField';

interface PlanClassFieldProps {
  className: string;
  /** The classes that the school's file names. */
  classNames: string[];
  onChange: (className: string) => void;
}

export function PlanClassField({ className, classNames, onChange }: PlanClassFieldProps): ReactElement {
  const { t } = useTranslation();
  const names = classNames.includes(className) ? classNames : [className, ...classNames];
  const options = names.map((name) => ({ value: name, label: name }));
  return <SelectField label={t('substitutions.className')} options={options} value={className} onChange={onChange} />;
}
