import { useState, type ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Hint } from '@/components/ui/Hint';
import { getDeviceName } from '@/services/deviceName';
import { usePublicApi } from '@/stores/services';
import { showToast } from '@/stores/toast';
import { useAsyncAction } from '../shell/useAsyncAction';
import { useStepBack } from '../shell/useDiscardGuard';
import { useFormSubmission } from '../shell/useFormSubmission';
import { EmailField, NewPasswordField } from './CredentialFields';
import { useStartSession } from './useStartSession';

interface CodeRequestFormProps {
  form: UseFormReturn<{ email: string }>;
  onRequested: (email: string) => void;
}

function CodeRequestForm({ form, onRequested }: CodeRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const api = usePublicApi();
  const submission = useFormSubmission(form, async (body) => {
    await api.POST('/auth/password-reset-requests', { body });
    onRequested(body.email.trim());
  });
  return (
    <FormScreen
      title={t('auth.resetTitle')}
      caption={t('auth.resetEmailStep')}
      submitLabel={t('auth.sendCode')}
      {...submission}
    >
      <Hint text={t('auth.resetIntro')} />
      <EmailField
        control={form.control}
        name="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submission.onSubmit}
      />
    </FormScreen>
  );
}

function NewPasswordForm({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const api = usePublicApi();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  useStepBack(onBack);
  const submission = useFormSubmission(
    form,
    (values) =>
      startSession(api.POST('/auth/password-resets', { body: { ...values, email, deviceName: getDeviceName() } })),
    { invalid_code: 'code' },
  );
  const resendAction = useAsyncAction(async () => {
    await api.POST('/auth/password-reset-requests', { body: { email } });
    showToast({ message: t('auth.mailSent') });
  });
  return (
    <FormScreen
      title={t('auth.resetTitle')}
      caption={t('auth.resetCodeStep')}
      submitLabel={t('auth.savePassword')}
      {...submission}
    >
      <Hint text={t('auth.codeSent', { email })} />
      <TextField
        control={form.control}
        name="code"
        label={t('auth.code')}
        requiredMessage={t('auth.codeRequired')}
        autoFocus
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        onNext={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        returnKeyType="go"
        onSubmitEditing={submission.onSubmit}
      />
      <Button
        variant="plain"
        label={t('auth.sendCodeAgain')}
        onPress={resendAction.run}
        isLoading={resendAction.isPending}
        isCompact
      />
    </FormScreen>
  );
}

export function PasswordResetScreen(): ReactElement {
  const emailForm = useForm({ defaultValues: { email: '' } });
  const [email, setEmail] = useState<string>();
  if (email === undefined) {
    return <CodeRequestForm form={emailForm} onRequested={setEmail} />;
  }
  return <NewPasswordForm email={email} onBack={() => setEmail(undefined)} />;
}
