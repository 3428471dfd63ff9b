import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/common/TextField';

interface CodeFieldProps {
  control: Control<{ code: string }>;
  label: string;
  onSubmit: () => void;
}

/** The input for an invite or school code. */
export function CodeField({ control, label, onSubmit }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="code"
      variant="headline"
      label={label}
      placeholder={label}
      requiredMessage={t('classes.inviteCodeRequired')}
      autoFocus
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
    />
  );
}
