import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { VStack } from '@/components/common/Stack';
import { ApiError } from '@/services/api/errors';
import { getErrorMessage } from '../../shell/errorMessages';
import { FileName } from '../AttachmentLabel';
import type { DraftSource, FailedItem } from './draftItem';
import { RemovableRow } from './RemovableRow';

// The same bytes would be rejected again.
const PERMANENT_ERROR_CODES = [
  'attachment_too_large',
  'empty_file',
  'unreadable_image',
  'unreadable_video',
  'unsupported_photo_format',
  'video_has_location_track',
];

interface FailedUploadRowProps {
  item: FailedItem;
  onRetry: (source: DraftSource) => void;
  onRemove: () => void;
}

export function FailedUploadRow({ item: { source, error }, onRetry, onRemove }: FailedUploadRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = source.file;
  const errorCode = (error instanceof ApiError && error.code) || '';
  return (
    <RemovableRow removeLabel={t('attachments.remove', { name })} onRemove={onRemove} hasError>
      <VStack fills>
        <FileName name={name} />
        <ErrorText message={getErrorMessage(error)} />
        {source.type === 'device' && errorCode.startsWith('nextcloud_') && (
          <Button
            label={t('attachments.saveToCloud')}
            onPress={() => onRetry({ ...source, storage: 'cloud' })}
            isCompact
          />
        )}
        {errorCode === 'nextcloud_relink_required' && (
          <Button
            label={t('nextcloud.relink')}
            onPress={() => navigation.navigate('Nextcloud')}
            variant="outline"
            isCompact
          />
        )}
        {!PERMANENT_ERROR_CODES.includes(errorCode) && (
          <Button label={t('common.retry')} onPress={() => onRetry(source)} variant="outline" isCompact />
        )}
      </VStack>
    </RemovableRow>
  );
}
