import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/ui/FormScreen';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { NewPasswordField, PasswordField } from '../../auth/CredentialFields';
import { useEditorSubmission } from '../../shell/useEditorSubmission';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const form = useForm({ defaultValues: { password: '', newPassword: '' } });
  const submission = useEditorSubmission(
    form,
    async (body) => {
      await api.PUT('/me/password', { body });
      showToast({ message: t('settings.passwordChanged') });
    },
    { wrong_password: 'password' },
  );
  return (
    <FormScreen
      title={t('settings.changePassword')}
      caption={t('settings.changePasswordCaption')}
      submitLabel={t('common.save')}
      {...submission}
    >
      <PasswordField
        control={form.control}
        name="password"
        label={t('settings.currentPassword')}
        autoFocus
        onNext={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        returnKeyType="done"
        onSubmitEditing={submission.onSubmit}
      />
    </FormScreen>
  );
}
