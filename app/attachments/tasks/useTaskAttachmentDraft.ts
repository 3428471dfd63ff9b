import { MAX_ATTACHMENTS_PER_TASK } from '@/constants/attachmentLimits';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from '@/stores/classes';
import { useSession } from '@/stores/session';
import { buildAttachMutation, useTaskAttachments } from '@/stores/taskAttachments';
import { useAttachmentDraft, type AttachmentDraft } from '../useAttachmentDraft';

export interface TaskAttachmentDraft extends AttachmentDraft {
  /** What the task has already. */
  records: Schemas['TaskAttachment'][];
  isDirty: boolean;
  /** Call it after the task's own write has been enqueued. */
  attachToTask: () => Promise<void>;
}

export function useTaskAttachmentDraft(taskId: string, visibility: Schemas['Task']['visibility']): TaskAttachmentDraft {
  const { sync, userId } = useSession();
  const { classId } = useActiveClass();
  const task = { id: taskId, scopeId: visibility === 'private' ? userId : classId };
  const records = useTaskAttachments(task);
  const draft = useAttachmentDraft({ maxCount: MAX_ATTACHMENTS_PER_TASK, attachedCount: records.length });

  async function attachToTask(): Promise<void> {
    for (const attachment of draft.attachments) {
      await sync.enqueueMutation(buildAttachMutation(task, userId, attachment));
    }
    draft.clearDraft();
  }

  return { ...draft, records, isDirty: draft.items.length > 0, attachToTask };
}
