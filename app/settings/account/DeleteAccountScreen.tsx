import Crown from 'lucide-react-native/icons/crown';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { FormScreen } from '@/components/ui/FormScreen';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/stores/services';
import { clearSession, useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { PasswordField } from '../../auth/CredentialFields';
import { useFormSubmission } from '../../shell/useFormSubmission';
import { useIdentityProof } from './useIdentityProof';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { api, userId } = useSession();
  const { needsPassword, requestProof } = useIdentityProof();
  const form = useForm({ defaultValues: { password: '' } });
  const submission = useFormSubmission(
    form,
    async ({ password }) => {
      await api.DELETE('/me', { body: await requestProof(password) });
      await clearSession(services, userId);
      showToast({ message: t('settings.accountDeleted') });
    },
    { wrong_password: 'password' },
  );
  return (
    <FormScreen
      title={t('settings.deleteAccount')}
      caption={t('settings.deleteCaption')}
      submitLabel={t('settings.deleteForGood')}
      isDestructive
      {...submission}
    >
      <Row icon={Trash2} title={t('settings.deletedData')} subtitle={t('settings.deletedDataDetail')} />
      <Row icon={UserX} title={t('settings.anonymizedData')} subtitle={t('settings.anonymizedDataDetail')} />
      <Row icon={Crown} title={t('settings.lastAdmin')} subtitle={t('settings.lastAdminDetail')} />
      <Section title={t('settings.confirmIdentity')}>
        {needsPassword ? (
          <PasswordField control={form.control} name="password" returnKeyType="done" />
        ) : (
          <Hint text={t('settings.confirmWithFacebook')} />
        )}
      </Section>
    </FormScreen>
  );
}
