import { unwrapData } from '@/services/api/apiClient';
import { useSession } from '@/stores/session';
import { useOpenClass } from './useOpenClass';

/** Returns a function that joins by invite code, loads the class and opens it. */
export function useJoinClass(): (code: string) => Promise<void> {
  const { api, sync } = useSession();
  const openClass = useOpenClass();
  return async (code) => {
    const { classId } = await sync.cacheResponse(
      'memberships',
      unwrapData(api.POST('/memberships', { body: { code } })),
    );
    await sync.synchronizeScopes();
    openClass(classId);
  };
}
