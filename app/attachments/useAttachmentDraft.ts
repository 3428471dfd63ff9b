import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LabeledAction } from '@/components/ui/EmptyState';
import { MAX_ATTACHMENT_BYTES } from '@/constants/attachmentLimits';
import type { Schemas } from '@/services/api/types';
import { useServices } from '@/stores/services';
import type { DraftSource } from './draft/draftItem';
import { useUploads, type Uploads } from './draft/useUploads';
import { useFileSizeFormat } from './useFileSizeFormat';

type AttachmentSummary = Schemas['AttachmentSummary'];

interface AttachmentDraftOptions {
  maxCount: number;
  /** Files that the item has already, which count towards `maxCount`. */
  attachedCount?: number;
  /** Finished uploads of a stored draft. */
  initialAttachments?: AttachmentSummary[];
}

/** Why a file could not be added. */
interface DraftNotice {
  message: string;
  action?: LabeledAction;
}

/** The files that the user has chosen for an item that is not saved yet. Each uploads as soon as it is chosen. */
export interface AttachmentDraft extends Omit<Uploads, 'clearItems'> {
  /** The finished uploads. */
  attachments: AttachmentSummary[];
  /** False while an upload runs or has failed. */
  isSettled: boolean;
  remainingCount: number;
  notice: DraftNotice | undefined;
  setNotice: (notice: DraftNotice | undefined) => void;
  reportCountLimit: () => void;
  addSources: (sources: DraftSource[]) => void;
  clearDraft: () => void;
}

export function useAttachmentDraft({
  maxCount,
  attachedCount = 0,
  initialAttachments = [],
}: AttachmentDraftOptions): AttachmentDraft {
  const { t } = useTranslation();
  const { createId } = useServices();
  const formatFileSize = useFileSizeFormat();
  const { clearItems, ...uploads } = useUploads(initialAttachments);
  const [notice, setNotice] = useState<DraftNotice>();

  const attachments = uploads.items.flatMap((item) => (item.status === 'uploaded' ? [item.attachment] : []));
  const remainingCount = Math.max(0, maxCount - attachedCount - uploads.items.length);
  const reportCountLimit = (): void => setNotice({ message: t('attachments.tooMany', { count: maxCount }) });

  function addSources(sources: DraftSource[]): void {
    const allowedSources = sources.filter(({ file }) => file.sizeBytes <= MAX_ATTACHMENT_BYTES);
    const messages: string[] = sources
      .filter((source) => !allowedSources.includes(source))
      .map(({ file }) => t('attachments.tooLarge', { name: file.name, size: formatFileSize(file.sizeBytes) }));
    if (allowedSources.length > remainingCount) {
      messages.push(t('attachments.tooMany', { count: maxCount }));
    }
    setNotice(messages.length > 0 ? { message: messages.join('\n') } : undefined);
    allowedSources.slice(0, remainingCount).forEach((source) => uploads.startUpload(createId(), source));
  }

  function clearDraft(): void {
    clearItems();
    setNotice(undefined);
  }

  const isSettled = attachments.length === uploads.items.length;
  return {
    ...uploads,
    attachments,
    isSettled,
    remainingCount,
    notice,
    setNotice,
    reportCountLimit,
    addSources,
    clearDraft,
  };
}
