import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/common/TextField';
import { MAX_DISPLAY_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/constants/limits';

// Catches typos before a request. The server's validation decides.
const EMAIL_PATTERN = /^[\w.'+-]+@[a-z\d.-]+\.[a-z]{2,}$/i;

type FieldProps<Values extends FieldValues> = Omit<TextFieldProps<Values>, 'label'> & { label?: string };

export function DisplayNameField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.name')}
      placeholder={t('auth.namePlaceholder')}
      requiredMessage={t('auth.nameRequired')}
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      autoComplete="given-name"
      autoCapitalize="words"
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      requiredMessage={t('auth.emailRequired')}
      validate={(email) => (EMAIL_PATTERN.test(email.trim()) ? undefined : t('auth.emailInvalid'))}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.password')}
      requiredMessage={t('auth.passwordRequired')}
      maxLength={MAX_PASSWORD_LENGTH}
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const count = MIN_PASSWORD_LENGTH;
  return (
    <PasswordField
      placeholder={t('auth.passwordPlaceholder', { count })}
      validate={(password) => (password.length < count ? t('auth.passwordTooShort', { count }) : undefined)}
      autoComplete="new-password"
      {...props}
    />
  );
}
