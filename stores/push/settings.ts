import { useShallow } from 'zustand/react/shallow';
import type { Schemas } from '@/services/api/types';
import { useSyncState } from '../records';
import { useSession } from '../session';
import { selectRecordsById } from '../sync/selectors';
import type { ScopesById } from '../sync/types';

export type NotificationSettings = Required<Schemas['NotificationSettingsPatch']>;

/** What the server applies to a user who has changed nothing. */
const DEFAULT_SETTINGS: NotificationSettings = {
  reminder: true,
  letter: true,
  lessonChange: true,
  exam: true,
  homework: false,
  chat: false,
  quietHours: true,
};

export function selectNotificationSettings(scopes: ScopesById, userId: string): NotificationSettings {
  return { ...DEFAULT_SETTINGS, ...selectRecordsById(scopes, 'notificationSettings', userId)[userId] };
}

export function useNotificationSettings(): NotificationSettings {
  const { userId } = useSession();
  return useSyncState(useShallow((state) => selectNotificationSettings(state.scopes, userId)));
}

export function useUpdateNotificationSettings(): (patch: Partial<NotificationSettings>) => Promise<void> {
  const { sync, userId } = useSession();
  return (patch) =>
    sync.enqueueMutation({
      kind: 'put',
      collection: 'notificationSettings',
      scopeId: userId,
      recordId: userId,
      path: '/me/notification-settings',
      body: patch,
    });
}
