import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { unwrapData } from '@/services/api/apiClient';
import { requestConfirmation } from '@/stores/dialog';
import { useSession } from '@/stores/session';
import { useAsyncAction } from '../shell/useAsyncAction';

export function UnlinkButton({ fills }: { fills?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { api, sync } = useSession();
  const label = t('nextcloud.unlink');
  const unlinkAction = useAsyncAction(async () => {
    const question = { title: t('nextcloud.unlinkTitle'), message: t('nextcloud.unlinkMessage') };
    if (await requestConfirmation({ ...question, confirmLabel: label, isDestructive: true })) {
      await sync.cacheResponse('nextcloudLinks', unwrapData(api.DELETE('/nextcloud/link')));
    }
  });
  return (
    <Button
      label={label}
      variant="danger"
      onPress={unlinkAction.run}
      isLoading={unlinkAction.isPending}
      fills={fills}
    />
  );
}
