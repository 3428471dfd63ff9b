import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '@/components/common/ErrorText';
import { SwitchRow } from '@/components/common/SwitchRow';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { useSession } from '@/stores/session';
import { getErrorMessage } from '../shell/errorMessages';
import { useAsyncAction } from '../shell/useAsyncAction';

export function UploadStorageSwitch({ link }: { link: Schemas['NextcloudLink'] }): ReactElement {
  const { t } = useTranslation();
  const { api, sync } = useSession();
  // A toast would be hidden behind the sheet that can hold this switch.
  const [errorMessage, setErrorMessage] = useState<string>();
  const updateAction = useAsyncAction(
    (storesUploads: boolean) => {
      setErrorMessage(undefined);
      return sync.cacheResponse(
        'nextcloudLinks',
        unwrapData(api.PATCH('/nextcloud/link', { body: { storesUploads } })),
      );
    },
    (error) => setErrorMessage(getErrorMessage(error)),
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
      <ErrorText message={errorMessage} />
    </>
  );
}
