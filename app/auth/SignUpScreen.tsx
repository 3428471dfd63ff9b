import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '@/components/common/Checkbox';
import { ErrorText } from '@/components/common/ErrorText';
import { FormScreen } from '@/components/ui/FormScreen';
import { useLocale } from '@/locales/useLocale';
import { unwrapData } from '@/services/api/apiClient';
import { usePublicApi, useServices } from '@/stores/services';
import { startSession } from '@/stores/session';
import { useDiscardGuard } from '../shell/useDiscardGuard';
import { useFormSubmission } from '../shell/useFormSubmission';
import { DisplayNameField, EmailField, NewPasswordField } from './CredentialFields';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const api = usePublicApi();
  const locale = useLocale();
  const form = useForm({ defaultValues: { displayName: '', email: '', password: '', acceptedTerms: false } });
  useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmission(
    form,
    async (values) =>
      startSession(
        services,
        await unwrapData(api.POST('/auth/sign-up', { body: { ...values, acceptedTerms: true, locale } })),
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
      <Controller
        control={form.control}
        name="acceptedTerms"
        rules={{ required: t('auth.termsRequired') }}
        render={({ field, fieldState }) => (
          <>
            <Checkbox label={t('auth.acceptTerms')} showsLabel isChecked={field.value} onChange={field.onChange} />
            <ErrorText message={fieldState.error?.message} />
          </>
        )}
      />
    </FormScreen>
  );
}
