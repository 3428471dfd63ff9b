import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '@/components/common/Checkbox';
import { ErrorText } from '@/components/common/ErrorText';
import { LegalLinks } from '../legal/LegalLinks';

export function TermsConsent<Values extends FieldValues>({
  control,
  name,
}: {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean>;
}): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name, rules: { required: t('auth.termsRequired') } });
  return (
    <>
      <Checkbox label={t('auth.acceptTerms')} showsLabel isChecked={value} onChange={onChange} />
      <ErrorText message={fieldState.error?.message} />
      <LegalLinks pages={['Terms', 'Privacy']} />
    </>
  );
}
