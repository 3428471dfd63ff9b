import type { ReactElement } from 'react';
import { discardMutations } from '@/stores/discardMutations';
import { postponeMutations, usePostponedMutations } from '@/stores/postponedMutations';
import { useSyncState } from '@/stores/records';
import { useSession } from '@/stores/session';
import { isRejected, isSameRecord, selectRecordsById } from '@/stores/sync/selectors';
import type { Mutation } from '@/stores/sync/types';
import { useAsyncAction } from '../shell/useAsyncAction';
import { ConflictSheet } from './ConflictSheet';
import type { Fields } from './recordDescriber';
import { RejectionSheet } from './RejectionSheet';
import { useRecordDescribers } from './useRecordDescribers';

function RejectedMutationSheet({ mutation, onClose }: { mutation: Mutation; onClose: () => void }): ReactElement {
  const { sync } = useSession();
  const describer = useRecordDescribers()[mutation.collection];
  const currentRecord = useSyncState(
    (state) => selectRecordsById(state.confirmedScopes, mutation.collection, mutation.scopeId)[mutation.recordId],
  );
  // One choice settles all queued edits of the record, so the sheet shows their combined result.
  const recordMutations = useSyncState((state) => state.mutations).filter((other) => isSameRecord(other, mutation));
  const changes = recordMutations.reduce<Fields>((combined, { body }) => ({ ...combined, ...body }), {});
  const reapplyAction = useAsyncAction(() => sync.reapplyMutation(mutation, currentRecord));
  const discardAction = useAsyncAction(() => discardMutations(sync, recordMutations));

  const isConflict = mutation.rejectionCode === 'version_conflict';
  if (isConflict && describer?.CustomConflictSheet) {
    return <describer.CustomConflictSheet recordId={mutation.recordId} describer={describer} onClose={onClose} />;
  }
  if (isConflict && currentRecord && describer) {
    return (
      <ConflictSheet
        describer={describer}
        currentRecord={currentRecord}
        changes={changes}
        isDeletion={recordMutations.at(-1)?.kind === 'delete'}
        onApply={reapplyAction.run}
        onDiscard={discardAction.run}
        onClose={onClose}
      />
    );
  }
  const fields = Object.keys(changes)
    .flatMap((name) => describer?.describeField(name, { ...currentRecord, ...changes }) ?? [])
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
