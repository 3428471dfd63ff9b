import { useShallow } from 'zustand/react/shallow';
import { groupItems } from '@/domain/grouping';
import type { Schemas } from '@/services/api/types';
import { useSyncState } from './records';
import { memoizePerCollection, selectRecordsById } from './sync/selectors';
import type { MutationInput, RecordsById } from './sync/types';

type TaskAttachment = Schemas['TaskAttachment'];
type TaskIdentity = Pick<Schemas['Task'], 'id' | 'scopeId'>;

/** Unsent records have revision 0 and come last. */
function getSortIndex({ revision }: TaskAttachment): number {
  return revision === 0 ? Number.MAX_SAFE_INTEGER : revision;
}

// Every task row asks for its attachments on every store change, so each collection is grouped only once.
const groupByTask = memoizePerCollection((recordsById: RecordsById<TaskAttachment>) => {
  const records = Object.values(recordsById)
    .filter(({ deleted }) => !deleted)
    .sort((first, second) => getSortIndex(first) - getSortIndex(second));
  return groupItems(records, ({ taskId }) => taskId);
});

/** In the order in which they were attached. */
export function useTaskAttachments({ id, scopeId }: TaskIdentity): TaskAttachment[] {
  return useSyncState(
    useShallow(({ scopes }) => groupByTask(selectRecordsById(scopes, 'taskAttachments', scopeId)).get(id) ?? []),
  );
}

/** Attaching goes through the queue, because the task itself may still wait there. */
export function buildAttachMutation(
  task: TaskIdentity,
  ownerId: string,
  attachment: Schemas['AttachmentSummary'],
): MutationInput {
  return {
    kind: 'put',
    collection: 'taskAttachments',
    scopeId: task.scopeId,
    recordId: attachment.id,
    path: `/task-attachments/${attachment.id}`,
    body: { taskId: task.id },
    optimisticFields: { ownerId, attachment },
    requiredRecordId: task.id,
  };
}
