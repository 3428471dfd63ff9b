import { useState } from 'react';
import { selectUserClass } from '@/stores/classes';
import { usePreferences } from '@/stores/preferences';
import { selectRecordsById } from '@/stores/sync/selectors';
import type { SyncState } from '@/stores/sync/types';
import { useOptionalSyncState } from './conditions';

function isClassLoading({ scopes, isOnline }: SyncState, userId: string, classId: string | null): boolean {
  if (classId === null || !isOnline || selectUserClass(scopes, userId, classId)) {
    return false;
  }
  return !scopes[userId]?.isComplete || selectRecordsById(scopes, 'memberships', userId)[classId]?.deleted === false;
}

/**
 * False at start-up while the last class is being pulled again, as after a cache eviction or format upgrade.
 * Mounting the navigator earlier would drop the URL or notification that the app was opened with.
 */
export function useIsActiveClassSettled(): boolean {
  const classId = usePreferences((state) => state.activeClassId);
  const isLoading = useOptionalSyncState((state, userId) => isClassLoading(state, userId, classId));
  const [isSettled, setIsSettled] = useState(!isLoading);
  if (!isSettled && !isLoading) {
    setIsSettled(true);
  }
  return isSettled;
}
