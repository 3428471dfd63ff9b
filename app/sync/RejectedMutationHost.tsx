import type { ReactElement } from 'react';
import { postponeMutations, usePostponedMutations } from '@/stores/postponedMutations';
import { useSyncState } from '@/stores/records';
import { useSession } from '@/stores/session';
import { isRejected, selectRecordsById } from '@/stores/sync/selectors';
import type { Mutation } from '@/stores/sync/types';
import { NoteConflictSheet } from '../notes/NoteConflictSheet';
import { useAsyncAction } from '../shell/useAsyncAction';
import { ConflictSheet } from './ConflictSheet';
import { RejectionSheet } from './RejectionSheet';
import { useRecordDescribers } from './useRecordDescribers';

function RejectedMutationSheet({ mutation, onClose }: { mutation: Mutation; onClose: () => void }): ReactElement {
  const { sync } = useSession();
  const describer = useRecordDescribers()[mutation.collection];
  const currentRecord = useSyncState(
    (state) => selectRecordsById(state.confirmedScopes, mutation.collection, mutation.scopeId)[mutation.recordId],
  );
  const reapplyAction = useAsyncAction(() => sync.reapplyMutation(mutation, currentRecord));
  const discardAction = useAsyncAction(() => sync.discardMutation(mutation.id));

  const isConflict = mutation.rejectionCode === 'version_conflict';
  if (isConflict && mutation.collection === 'notes') {
    return <NoteConflictSheet noteId={mutation.recordId} onClose={onClose} />;
  }
  if (isConflict && currentRecord && describer) {
    return (
      <ConflictSheet
        describer={describer}
        currentRecord={currentRecord}
        changes={mutation.body}
        isDeletion={mutation.kind === 'delete'}
        onApply={reapplyAction.run}
        onDiscard={discardAction.run}
        onClose={onClose}
      />
    );
  }
  const fields = Object.keys(mutation.body)
    .flatMap((name) => describer?.describeField(name, { ...currentRecord, ...mutation.body }) ?? [])
    .filter(({ text }) => text !== '');
  return (
    <RejectionSheet
      rejectionCode={mutation.rejectionCode}
      fields={fields}
      onDiscard={discardAction.run}
      onClose={onClose}
    />
  );
}

/** Presents the rejected mutations one at a time. */
export function RejectedMutationHost(): ReactElement | null {
  const rejectedMutations = useSyncState((state) => state.mutations).filter(isRejected);
  const postponedKeys = usePostponedMutations((state) => state.keys);
  const mutation = rejectedMutations.find(({ idempotencyKey }) => !postponedKeys.includes(idempotencyKey));
  const handleClose = (): void => postponeMutations(rejectedMutations.map(({ idempotencyKey }) => idempotencyKey));
  return mutation ? <RejectedMutationSheet key={mutation.id} mutation={mutation} onClose={handleClose} /> : null;
}
