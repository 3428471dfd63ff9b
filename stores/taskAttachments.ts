import { useShallow } from 'zustand/react/shallow';
import type { Schemas } from '@/services/api/types';
import { useSyncState } from './records';
import { selectRecordsById } from './sync/selectors';
import type { MutationInput, RecordsById } from './sync/types';

type TaskAttachment = Schemas['TaskAttachment'];
type TaskIdentity = Pick<Schemas['Task'], 'id' | 'scopeId'>;

// Every task row asks for its attachments on every store change, so each collection is grouped only once.
const groupsByCollection = new WeakMap<RecordsById<TaskAttachment>, Map<string, TaskAttachment[]>>();

/** Unsent records have revision 0 and come last. */
function getSortIndex({ revision }: TaskAttachment): number {
  return revision === 0 ? Number.MAX_SAFE_INTEGER : revision;
}

function groupByTask(recordsById: RecordsById<TaskAttachment>): Map<string, TaskAttachment[]> {
  const groups = new Map<string, TaskAttachment[]>();
  const records = Object.values(recordsById).filter(({ deleted }) => !deleted);
  for (const record of records.sort((first, second) => getSortIndex(first) - getSortIndex(second))) {
    groups.set(record.taskId, [...(groups.get(record.taskId) ?? []), record]);
  }
  groupsByCollection.set(recordsById, groups);
  return groups;
}

/** In the order in which they were attached. */
export function useTaskAttachments({ id, scopeId }: TaskIdentity): TaskAttachment[] {
  return useSyncState(
    useShallow((state) => {
      const recordsById = selectRecordsById(state.scopes, 'taskAttachments', scopeId);
      return (groupsByCollection.get(recordsById) ?? groupByTask(recordsById)).get(id) ?? [];
    }),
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
