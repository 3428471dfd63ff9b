import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/ui/FormScreen';
import { unwrapData } from '@/services/api/apiClient';
import { useCurrentUser } from '@/stores/records';
import { useSession } from '@/stores/session';
import { DisplayNameField } from '../../auth/CredentialFields';
import { useEditorSubmission } from '../../shell/useEditorSubmission';

export function ChangeNameScreen(): ReactElement {
  const { t } = useTranslation();
  const { api, sync } = useSession();
  const form = useForm({ defaultValues: { displayName: useCurrentUser()?.displayName ?? '' } });
  const submission = useEditorSubmission(form, (body) =>
    sync.cacheResponse('users', unwrapData(api.PATCH('/me', { body }))),
  );
  return (
    <FormScreen
      title={t('settings.changeName')}
      caption={t('settings.changeNameCaption')}
      submitLabel={t('common.save')}
      {...submission}
    >
      <DisplayNameField
        control={form.control}
        name="displayName"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submission.onSubmit}
      />
    </FormScreen>
  );
}
