import type { ApiClient } from '../api/apiClient';
import type { Schemas } from '../api/types';

/** `requestable` means not granted, and the system would show its prompt. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied' | 'unsupported';

/** What a tap on a notification opens. */
export type NotificationTarget = Pick<Schemas['Notification'], 'classId' | 'targetType' | 'targetId'>;

export type DeviceNotification = NotificationTarget &
  Pick<Schemas['Notification'], 'deduplicationKey' | 'kind' | 'text'>;

export type ScheduledNotification = DeviceNotification & { fireAt: string };

/** Shows notifications at a later time, also while the app is closed or offline. */
export interface NotificationScheduler {
  /** The notifications that have not been shown yet. */
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Replaces a pending notification of the same `deduplicationKey`. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(deduplicationKey: string): Promise<void>;
}

/** The app's half of the gateway. The server's half has `send`. */
export interface PushGateway {
  /** Prepares a phone to receive the notifications of the user whose session `api` carries. */
  register(installationId: string, platform: Schemas['PushPlatform'], api: ApiClient): Promise<void>;
  /** Removes every scheduled and shown notification, and stops the background task. */
  unregister(): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves to false if the system cannot show it. */
  show(notification: DeviceNotification): Promise<boolean>;
  /** Also reports the tap that started the app. The returned function unsubscribes. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
  /** Absent in a browser, like the two members below. */
  scheduler?: NotificationScheduler;
  openSystemSettings?: () => Promise<void>;
  /** Must be called while the entry module loads: the system can start the app without rendering it. */
  defineBackgroundTask?: (task: () => Promise<void>) => void;
}
