import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { VStack } from '@/components/common/Stack';
import type { DraftItem } from './draft/draftItem';
import { FailedUploadRow } from './draft/FailedUploadRow';
import { RemovableAttachmentRow, RemovableRow } from './draft/RemovableRow';
import { UploadProgressRow } from './draft/UploadProgressRow';
import type { AttachmentDraft } from './useAttachmentDraft';

function DraftItemRow({ draft, item }: { draft: AttachmentDraft; item: DraftItem }): ReactElement {
  const handleRemove = (): void => draft.removeItem(item);
  switch (item.status) {
    case 'uploading':
      return <UploadProgressRow item={item} onCancel={handleRemove} />;
    case 'failed':
      return (
        <FailedUploadRow
          item={item}
          onRetry={(source) => draft.startUpload(item.key, source)}
          onRemove={handleRemove}
        />
      );
    case 'uploaded':
      return <RemovableAttachmentRow attachment={item.attachment} onRemove={handleRemove} />;
  }
}

export function AttachmentDraftList({ draft }: { draft: AttachmentDraft }): ReactElement | null {
  const { t } = useTranslation();
  const { items, notice } = draft;
  if (items.length === 0 && !notice) {
    return null;
  }
  return (
    <VStack>
      {items.map((item) => (
        <DraftItemRow key={item.key} draft={draft} item={item} />
      ))}
      {notice && (
        <RemovableRow removeLabel={t('common.close')} onRemove={() => draft.setNotice(undefined)} hasError>
          <VStack fills>
            <ErrorText message={notice.message} />
            {notice.action && <Button {...notice.action} variant="outline" isCompact />}
          </VStack>
        </RemovableRow>
      )}
    </VStack>
  );
}
