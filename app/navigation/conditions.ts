import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { selectUserClass } from '@/stores/classes';
import { usePreferences } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';
import type { Schemas } from '@/services/api/types';
import { INITIAL_SYNC_STATE } from '@/stores/sync/syncClient';
import type { SyncState } from '@/stores/sync/types';

// These hooks decide which screens exist, so they also run while signed out.
const SIGNED_OUT_STORE = createStore(() => INITIAL_SYNC_STATE);

/** Returns undefined while signed out. */
export function useOptionalSyncState<Selection>(
  selector: (state: SyncState, userId: string) => Selection,
): Selection | undefined {
  const session = useSessionStore((state) => state.session);
  return useStore(session?.sync.store ?? SIGNED_OUT_STORE, (state) => session && selector(state, session.userId));
}

function useActiveRole(): Schemas['Role'] | undefined {
  const classId = usePreferences((state) => state.activeClassId);
  return useOptionalSyncState((state, userId) => selectUserClass(state.scopes, userId, classId)?.role);
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.session !== undefined);
}

export function useIsSignedOut(): boolean {
  return !useIsSignedIn();
}

export function useHasActiveClass(): boolean {
  return useActiveRole() !== undefined;
}

export function useIsStudent(): boolean {
  const role = useActiveRole();
  return role === 'admin' || role === 'member';
}

export function useIsAdmin(): boolean {
  return useActiveRole() === 'admin';
}
