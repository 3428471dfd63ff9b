import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { requestConfirmation } from '@/stores/dialog';
import { useSession } from '@/stores/session';
import { useIsAdmin } from '../../navigation/conditions';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { AttachmentField } from '../AttachmentField';
import { RemovableAttachmentRow } from '../draft/RemovableRow';
import type { TaskAttachmentDraft } from './useTaskAttachmentDraft';

export function TaskAttachmentField({ draft }: { draft: TaskAttachmentDraft }): ReactElement {
  const { t } = useTranslation();
  const { api, sync, userId } = useSession();
  const isAdmin = useIsAdmin();

  const deleteAction = useAsyncAction(async ({ id, name }: Schemas['AttachmentSummary']) => {
    const isConfirmed = await requestConfirmation({
      title: t('attachments.deleteTitle'),
      message: t('attachments.deleteMessage', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const response = unwrapData(api.DELETE('/task-attachments/{id}', { params: { path: { id } } }));
      await sync.cacheResponse('taskAttachments', response);
    }
  });

  return (
    <>
      {draft.records.map(
        ({ id, ownerId, attachment }) =>
          attachment && (
            <RemovableAttachmentRow
              key={id}
              attachment={attachment}
              onRemove={isAdmin || ownerId === userId ? () => deleteAction.run(attachment) : undefined}
            />
          ),
      )}
      <AttachmentField draft={draft} />
    </>
  );
}
