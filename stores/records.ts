import { createContext, use, useMemo } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { CollectionName, RecordOf, Schemas } from '@/services/api/types';
import { useSession } from './session';
import { selectRecordsById } from './sync/selectors';
import type { RecordsById, SyncState } from './sync/types';

/** Lets a part of the app decide when it is notified of changes to the session's store. */
export const SyncStoreContext = createContext<StoreApi<SyncState> | undefined>(undefined);

export function useSyncState<Selection>(selector: (state: SyncState) => Selection): Selection {
  const { sync } = useSession();
  return useStore(use(SyncStoreContext) ?? sync.store, selector);
}

export function useIsOnline(): boolean {
  return useSyncState((state) => state.isOnline);
}

/** Includes tombstones and pending changes. */
export function useRecordsById<Name extends CollectionName>(
  collection: Name,
  scopeId: string,
): RecordsById<RecordOf<Name>> {
  return useSyncState((state) => selectRecordsById(state.scopes, collection, scopeId));
}

/** Includes pending changes and leaves out tombstones. The order is undefined. */
export function useRecords<Name extends CollectionName>(collection: Name, scopeId: string): RecordOf<Name>[] {
  const recordsById = useRecordsById(collection, scopeId);
  return useMemo(() => Object.values(recordsById).filter((record) => !record.deleted), [recordsById]);
}

/** Returns the record or its tombstone. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  scopeId: string,
  id: string,
): RecordOf<Name> | undefined {
  return useSyncState((state) => selectRecordsById(state.scopes, collection, scopeId)[id]);
}

/** True while a change to the record waits in the queue. */
export function useIsUnsent(collection: CollectionName, id: string): boolean {
  return useSyncState((state) =>
    state.mutations.some((mutation) => mutation.collection === collection && mutation.recordId === id),
  );
}

/** Undefined until the first pull after signing in. */
export function useCurrentUser(): Schemas['User'] | undefined {
  const { userId } = useSession();
  return useRecord('users', userId, userId);
}
