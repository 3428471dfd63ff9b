import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { useCurrentUser } from '@/stores/records';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { useAsyncAction } from '../shell/useAsyncAction';

/** Renders only while the user's e-mail address is unverified. */
export function EmailVerificationRow(): ReactElement | null {
  const { t } = useTranslation();
  const { api } = useSession();
  const user = useCurrentUser();
  const resendAction = useAsyncAction(async () => {
    await api.POST('/auth/email-verification-requests');
    showToast({ message: t('auth.mailSent') });
  });
  if (!user?.email || user.emailVerified) {
    return null;
  }
  return (
    <Row
      icon={MailWarning}
      title={t('auth.unverifiedTitle')}
      subtitle={t('auth.unverifiedMessage', { email: user.email })}
      trailingControl={
        <Button
          variant="outline"
          label={t('auth.resend')}
          onPress={resendAction.run}
          isLoading={resendAction.isPending}
          isCompact
        />
      }
    />
  );
}
