import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/ui/FormScreen';
import { Hint } from '@/components/ui/Hint';
import { unwrapData } from '@/services/api/apiClient';
import { useSession } from '@/stores/session';
import { EmailField, PasswordField } from '../../auth/CredentialFields';
import { useEditorSubmission } from '../../shell/useEditorSubmission';
import { useIdentityProof } from './useIdentityProof';

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const { api, sync } = useSession();
  const { needsPassword, requestProof } = useIdentityProof();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const submission = useEditorSubmission(
    form,
    async ({ email, password }) => {
      const body = { email, ...(await requestProof(password)) };
      await sync.cacheResponse('users', unwrapData(api.PUT('/me/email', { body })));
    },
    { email_taken: 'email', wrong_password: 'password' },
  );
  return (
    <FormScreen
      title={t('settings.changeEmail')}
      caption={t('settings.changeEmailCaption')}
      submitLabel={t('common.save')}
      {...submission}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('settings.newEmail')}
        autoFocus
        onNext={() => form.setFocus('password')}
      />
      {needsPassword ? (
        <PasswordField
          control={form.control}
          name="password"
          returnKeyType="done"
          onSubmitEditing={submission.onSubmit}
        />
      ) : (
        <Hint text={t('settings.confirmWithFacebook')} />
      )}
    </FormScreen>
  );
}
