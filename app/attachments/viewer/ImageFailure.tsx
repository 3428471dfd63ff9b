import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/EmptyState';
import { ApiError } from '@/services/api/errors';
import { useFileTransfers } from '@/stores/files';
import { translateErrorCode } from '../../shell/errorMessages';
import { useRequest } from '../../shell/useRequest';
import { getAttachmentPath, getDownloadErrorMessage } from '../downloads';

const GONE_STATUSES = [404, 410];

/** The image component reports no status, so this repeats the request to learn why it failed. */
export function ImageFailure({ attachmentId, onRetry }: { attachmentId: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { downloadFile } = useFileTransfers();
  const { error, isLoading } = useRequest(attachmentId, () =>
    downloadFile(getAttachmentPath(attachmentId, 'content'), attachmentId),
  );
  if (isLoading) {
    return <LoadingState />;
  }
  const message = error ? getDownloadErrorMessage(error) : translateErrorCode('unknown');
  if (error instanceof ApiError && GONE_STATUSES.includes(error.status)) {
    return <EmptyState icon={ImageOff} showsSubjects={false} title={t('attachments.goneTitle')} message={message} />;
  }
  return <ErrorState message={message} onRetry={onRetry} />;
}
