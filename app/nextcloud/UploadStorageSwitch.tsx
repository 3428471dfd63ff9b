import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '@/components/common/ErrorText';
import { SwitchRow } from '@/components/common/SwitchRow';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { useSession } from '@/stores/session';
import { useSheetAction } from '../shell/useSheetAction';

export function UploadStorageSwitch({ link }: { link: Schemas['NextcloudLink'] }): ReactElement {
  const { t } = useTranslation();
  const { api, sync } = useSession();
  const updateAction = useSheetAction((storesUploads: boolean) =>
    sync.cacheResponse('nextcloudLinks', unwrapData(api.PATCH('/nextcloud/link', { body: { storesUploads } }))),
  );
  return (
    <>
      <SwitchRow
        label={t('nextcloud.storesUploads')}
        description={t('nextcloud.storesUploadsHint')}
        isOn={link.storesUploads}
        onChange={updateAction.run}
        disabled={updateAction.isPending}
      />
      <ErrorText message={updateAction.errorMessage} />
    </>
  );
}
