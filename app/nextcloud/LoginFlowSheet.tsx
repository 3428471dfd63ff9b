import ExternalLink from 'lucide-react-native/icons/external-link';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { Sheet } from '@/components/common/Sheet';
import { Spinner } from '@/components/common/Spinner';
import { HStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { showErrorToast } from '../shell/errorMessages';
import { useLoginFlowPolling } from './useLoginFlowPolling';

function openLoginPage(loginUrl: string): void {
  Linking.openURL(loginUrl).catch(showErrorToast);
}

export function LoginFlowSheet({ loginUrl, onClose }: { loginUrl: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const errorMessage = useLoginFlowPolling();
  // A browser can block this as a pop-up, which the button then makes up for.
  useEffect(() => openLoginPage(loginUrl), [loginUrl]);

  if (errorMessage) {
    return (
      <Sheet
        title={t('common.errorTitle')}
        onClose={onClose}
        actions={<Button label={t('common.back')} onPress={onClose} />}
      >
        <ErrorText message={errorMessage} />
      </Sheet>
    );
  }
  const actions = (
    <>
      <Button icon={ExternalLink} label={t('nextcloud.openLogin')} onPress={() => openLoginPage(loginUrl)} />
      <Button label={t('common.cancel')} variant="outline" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t('nextcloud.waitingTitle')} onClose={onClose} actions={actions}>
      <HStack gap="md">
        <Spinner />
        <Text>{t('nextcloud.waitingMessage', { host: new URL(loginUrl).host })}</Text>
      </HStack>
    </Sheet>
  );
}
