import { create } from 'zustand';
import { createApiClient, type ApiClient } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import type { Credentials } from '@/services/credentials/types';
import type { Services } from '@/services/services';
import { CACHE_PREFIX, getUserPrefix, removeKeys } from '@/services/storage';
import { setPreferences, usePreferences } from './preferences';
import { clearNotifications } from './push/deliveryLog';
import { createMutex } from './sync/concurrency';
import { createSyncClient, type SyncClient } from './sync/syncClient';

export interface Session extends Credentials {
  api: ApiClient;
  sync: SyncClient;
}

interface SessionState {
  session: Session | undefined;
  /** True when the server, not the user, ended the last session. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: undefined, hasExpired: false }));

// Session changes read and clear shared storage, so they never overlap.
const runExclusively = createMutex();

/** For screens that exist only while a user is signed in. */
export function useSession(): Session {
  const session = useSessionStore((state) => state.session);
  if (!session) {
    throw new Error('useSession was called while signed out');
  }
  return session;
}

async function openSession(services: Services, credentials: Credentials): Promise<void> {
  const options = {
    ...services,
    ...credentials,
    onUnauthorized: () => void expireSession(services, credentials.token),
  };
  const api = createApiClient(options);
  const sync = createSyncClient({ ...options, api, getActiveClassId: () => usePreferences.getState().activeClassId });
  await sync.start();
  useSessionStore.setState({ session: { ...credentials, api, sync }, hasExpired: false });
}

async function closeSession({ hasExpired }: Pick<SessionState, 'hasExpired'>): Promise<void> {
  const { session } = useSessionStore.getState();
  useSessionStore.setState({ session: undefined, hasExpired });
  await session?.sync.stop();
}

async function removeSessionData({ credentialStorage, storage, files, pushGateway }: Services): Promise<void> {
  await credentialStorage.clear();
  await clearNotifications(pushGateway);
  await removeKeys(storage, CACHE_PREFIX);
  await files.clearCache();
}

/** Returns to Sign-in. The queue stays stored, and resumes when the same user signs in again. */
function expireSession(services: Services, token: string): Promise<void> {
  return runExclusively(async () => {
    if (useSessionStore.getState().session?.token !== token) {
      return;
    }
    await closeSession({ hasExpired: true });
    // Another tab may already have stored a new session.
    if ((await services.credentialStorage.load())?.token === token) {
      await removeSessionData(services);
    }
  });
}

/** Opens the stored session, unless it is open already, without waiting for the network. */
export function restoreSession(services: Services): Promise<void> {
  return runExclusively(async () => {
    const credentials = await services.credentialStorage.load();
    if (credentials?.token === useSessionStore.getState().session?.token) {
      return;
    }
    await closeSession({ hasExpired: false });
    if (credentials) {
      await openSession(services, credentials);
    }
  });
}

/** Stops syncing and leaves storage untouched. */
export function suspendSession(): Promise<void> {
  return runExclusively(() => closeSession({ hasExpired: false }));
}

export function startSession(services: Services, { token, user }: Schemas['AuthResult']): Promise<void> {
  return runExclusively(async () => {
    const credentials = { token, userId: user.id };
    await removeKeys(services.storage, CACHE_PREFIX);
    await services.credentialStorage.save(credentials);
    await openSession(services, credentials);
  });
}

/** Removes the session, the cache and the user's unsent changes from this device. */
export function clearSession(services: Services, userId: string): Promise<void> {
  return runExclusively(async () => {
    await closeSession({ hasExpired: false });
    setPreferences({ activeClassId: null });
    await removeSessionData(services);
    await removeKeys(services.storage, getUserPrefix(userId));
  });
}

export async function signOut(services: Services, { api, userId }: Session): Promise<void> {
  await clearSession(services, userId);
  // Offline, the token is gone from this device and expires on the server unused.
  await Promise.allSettled([api.POST('/auth/sign-out')]);
}
