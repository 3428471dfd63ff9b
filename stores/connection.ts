import { useSyncState } from './records';

/** The signal for repeating a failed request. `isOnline` would cause a loop, because the failure itself toggles it. */
export function useIsSocketConnected(classId: string): boolean {
  return useSyncState((state) => state.connectedClassIds.includes(classId));
}
