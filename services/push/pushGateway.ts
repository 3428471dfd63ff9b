import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { i18n } from '@/locales/i18n';
import { parseTrustedJson } from '../storage';
import type { DeviceNotification, NotificationPermission, NotificationScheduler, PushGateway } from './types';

const BACKGROUND_TASK_NAME = 'fetch-notifications';
// The shortest interval that Android allows. iOS treats it as a lower bound.
const BACKGROUND_INTERVAL_MINUTES = 15;
const CHANNEL_IDS = ['reminders', 'classUpdates'] as const;

/** Android 13 and later shows the permission prompt only once a channel exists. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  for (const channelId of CHANNEL_IDS) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: i18n.t(`notifications.channels.${channelId}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function getChannelId({ kind }: DeviceNotification): (typeof CHANNEL_IDS)[number] {
  return kind === 'reminder' ? 'reminders' : 'classUpdates';
}

/** Android reports `denied` before the first prompt, so only `canAskAgain` tells the two apart. */
function convertPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'denied';
}

async function submitRequest(
  notification: DeviceNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: notification.deduplicationKey,
    // A JSON string, because iOS stores `data` as a property list, which has no null.
    content: { body: notification.text, sound: true, data: { json: JSON.stringify(notification) } },
    trigger,
  });
}

function parseRequest<Value extends DeviceNotification>({ content }: Notifications.NotificationRequest): Value {
  return parseTrustedJson<Value>(String(content.data?.json));
}

const scheduler: NotificationScheduler = {
  listScheduled: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map((request) => parseRequest(request)),
  schedule: (notification) =>
    submitRequest(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(notification.fireAt),
      channelId: getChannelId(notification),
    }),
  cancel: (deduplicationKey) => Notifications.cancelScheduledNotificationAsync(deduplicationKey),
};

export function createPushGateway(): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });

  return {
    scheduler,
    async register(installationId, platform, api) {
      await createAndroidChannels();
      await BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, { minimumInterval: BACKGROUND_INTERVAL_MINUTES });
      await api.PUT('/me/push-devices/{installationId}', { params: { path: { installationId } }, body: { platform } });
    },
    async unregister() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      await BackgroundTask.unregisterTaskAsync(BACKGROUND_TASK_NAME);
    },
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createAndroidChannels();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    async show(notification) {
      await submitRequest(notification, { channelId: getChannelId(notification) });
      return true;
    },
    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        // Otherwise the next subscription would report the same tap again.
        Notifications.clearLastNotificationResponse();
        listener(parseRequest(notification.request));
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
    openSystemSettings: () => Linking.openSettings(),
    defineBackgroundTask(task) {
      TaskManager.defineTask(BACKGROUND_TASK_NAME, async () => {
        await task();
        return BackgroundTask.BackgroundTaskResult.Success;
      });
    },
  };
}
