import { useMemo } from 'react';
import type { CollectionName } from '@/services/api/types';
import { useServices } from './services';
import { useSession } from './session';

/** The record as the user saw it when they began the edit. */
interface EditBase {
  id: string;
  scopeId: string;
  version: number;
}

type Fields = Record<string, unknown>;

export interface QueuedWrites<NewFields, Patch> {
  createRecord: (
    scopeId: string,
    body: NewFields,
    optimisticFields?: Fields,
    requiredRecordId?: string,
  ) => Promise<void>;
  updateRecord: (base: EditBase, changes: Patch, optimisticFields?: Fields) => Promise<void>;
  deleteRecord: (base: EditBase) => Promise<void>;
  restoreRecord: (base: EditBase) => Promise<void>;
}

/** Offline writes for a versioned collection whose routes are /{collection} and /{collection}/{id}. */
export function useQueuedWrites<NewFields extends Fields & { id: string }, Patch extends Fields>(
  collection: CollectionName,
): QueuedWrites<NewFields, Patch> {
  const { sync, userId } = useSession();
  const { clock } = useServices();

  return useMemo(() => {
    function enqueueEdit(
      kind: 'update' | 'delete',
      { id, scopeId, version }: EditBase,
      body: Fields,
      optimisticFields?: Fields,
    ): Promise<void> {
      return sync.enqueueMutation({
        kind,
        collection,
        scopeId,
        recordId: id,
        path: `/${collection}/${id}`,
        body,
        baseVersion: version,
        optimisticFields: { updatedBy: userId, updatedAt: clock.now().toISOString(), ...optimisticFields },
      });
    }

    return {
      createRecord(scopeId, body, optimisticFields, requiredRecordId) {
        const now = clock.now().toISOString();
        const authorship = { createdBy: userId, createdAt: now, updatedBy: userId, updatedAt: now };
        return sync.enqueueMutation({
          kind: 'create',
          collection,
          scopeId,
          recordId: body.id,
          path: `/${collection}`,
          body,
          requiredRecordId,
          optimisticFields: { ...authorship, purged: false, ...optimisticFields },
        });
      },
      updateRecord: (base, changes, optimisticFields) => enqueueEdit('update', base, changes, optimisticFields),
      deleteRecord: (base) => enqueueEdit('delete', base, {}),
      restoreRecord: (base) => enqueueEdit('update', base, { deleted: false }),
    };
  }, [clock, collection, sync, userId]);
}
