import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { Spinner } from '@/components/common/Spinner';
import { requestConfirmation } from '@/stores/dialog';
import { showToast } from '@/stores/toast';
import { useAsyncAction } from '../shell/useAsyncAction';

interface RegenerateCodeRowProps {
  confirmationMessage: string;
  onRegenerate: () => Promise<void>;
}

export function RegenerateCodeRow({ confirmationMessage, onRegenerate }: RegenerateCodeRowProps): ReactElement {
  const { t } = useTranslation();
  const { run, isPending } = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('classes.regenerateTitle'),
      message: confirmationMessage,
      confirmLabel: t('classes.regenerate'),
    });
    if (isConfirmed) {
      await onRegenerate();
      showToast({ message: t('classes.regenerated') });
    }
  });
  return (
    <Row
      icon={RefreshCw}
      title={t('classes.regenerate')}
      subtitle={t('classes.regenerateSubtitle')}
      trailing={isPending ? <Spinner /> : undefined}
      onPress={run}
    />
  );
}
