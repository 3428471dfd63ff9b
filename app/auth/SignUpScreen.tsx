import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/ui/FormScreen';
import { useLocale } from '@/locales/useLocale';
import { getDeviceName } from '@/services/deviceName';
import { usePublicApi } from '@/stores/services';
import { useDiscardGuard } from '../shell/useDiscardGuard';
import { useFormSubmission } from '../shell/useFormSubmission';
import { DisplayNameField, EmailField, NewPasswordField } from './CredentialFields';
import { TermsConsent } from './TermsConsent';
import { useStartSession } from './useStartSession';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const api = usePublicApi();
  const locale = useLocale();
  const form = useForm({ defaultValues: { displayName: '', email: '', password: '', acceptedTerms: false } });
  useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmission(
    form,
    (values) =>
      startSession(
        api.POST('/auth/sign-up', { body: { ...values, acceptedTerms: true, locale, deviceName: getDeviceName() } }),
      ),
    { email_taken: 'email' },
  );

  return (
    <FormScreen
      title={t('auth.signUp')}
      caption={t('auth.signUpCaption')}
      submitLabel={t('auth.signUp')}
      {...submission}
    >
      <DisplayNameField control={form.control} name="displayName" autoFocus onNext={() => form.setFocus('email')} />
      <EmailField control={form.control} name="email" onNext={() => form.setFocus('password')} />
      <NewPasswordField control={form.control} name="password" returnKeyType="done" />
      <TermsConsent control={form.control} name="acceptedTerms" />
    </FormScreen>
  );
}
