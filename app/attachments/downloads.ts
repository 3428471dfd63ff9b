import { i18n } from '@/locales/i18n';
import { hasErrorCode } from '@/services/api/errors';
import { showToast } from '@/stores/toast';
import { getErrorMessage } from '../shell/errorMessages';

export type AttachmentVariant = 'content' | 'thumbnail';

/** Encodes `attachmentId`, which can come from a link. */
export function getAttachmentPath(attachmentId: string, variant: AttachmentVariant): string {
  return `/attachments/${encodeURIComponent(attachmentId)}/${variant}`;
}

export function getDownloadErrorMessage(error: unknown): string {
  return hasErrorCode(error, 'not_found') ? i18n.t('attachments.gone') : getErrorMessage(error);
}

export function showDownloadError(error: unknown): void {
  showToast({ message: getDownloadErrorMessage(error) });
}
