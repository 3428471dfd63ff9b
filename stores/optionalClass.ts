import { selectUserClass } from './classes';
import { usePreferences } from './preferences';
import { useSyncState } from './records';
import { useSession } from './session';

/** For the user's own records, whose screens also exist without a class. */
export function useOptionalClassId(): string | null {
  const { userId } = useSession();
  const classId = usePreferences((state) => state.activeClassId);
  return useSyncState(({ scopes }) => selectUserClass(scopes, userId, classId)?.classId ?? null);
}
