import type { StaticScreenProps } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResetToStart } from '@/components/ui/BackButton';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/EmptyState';
import { hasErrorCode } from '@/services/api/errors';
import { usePublicApi } from '@/stores/services';
import { getErrorMessage } from '../shell/errorMessages';
import { useRequest } from '../shell/useRequest';

export function VerifyEmailScreen({ route }: StaticScreenProps<{ token: string }>): ReactElement {
  const { t } = useTranslation();
  const api = usePublicApi();
  const { token } = route.params;
  const { isLoading, error, retry } = useRequest(token, () =>
    api.POST('/auth/email-verifications', { body: { token } }),
  );
  const action = { label: t('shell.toStart'), onPress: useResetToStart() };

  if (isLoading) {
    return <LoadingState />;
  }
  if (hasErrorCode(error, 'invalid_code')) {
    return (
      <EmptyState
        icon={MailX}
        showsSubjects={false}
        title={t('auth.verifyFailedTitle')}
        message={t('auth.verifyFailedMessage')}
        action={action}
      />
    );
  }
  if (error) {
    return <ErrorState message={getErrorMessage(error)} onRetry={retry} />;
  }
  return (
    <EmptyState icon={MailCheck} title={t('auth.verifiedTitle')} message={t('auth.verifiedMessage')} action={action} />
  );
}
