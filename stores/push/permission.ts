import { create } from 'zustand';
import type { NotificationPermission, PushGateway } from '@/services/push/types';
import { runPushOperation } from './deliveryLog';

const usePermissionStore = create<{ permission?: NotificationPermission }>(() => ({}));

/** Undefined until the system has answered for the first time. */
export function useNotificationPermission(): NotificationPermission | undefined {
  return usePermissionStore((state) => state.permission);
}

/** Reads the permission again, because the user can change it in the system settings at any time. */
export async function refreshPermission(pushGateway: PushGateway): Promise<NotificationPermission> {
  const permission = await pushGateway.getPermission();
  usePermissionStore.setState({ permission });
  return permission;
}

/** Shows the system's prompt if it still can. In a browser, call it in response to a click. */
export async function requestPermission(pushGateway: PushGateway): Promise<void> {
  if ((await refreshPermission(pushGateway)) === 'requestable') {
    await pushGateway.requestPermission();
    // A delivery in progress would otherwise overwrite the answer with the permission that it read before.
    await runPushOperation(() => refreshPermission(pushGateway));
  }
}
