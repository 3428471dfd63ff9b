import type { Schemas } from '@/services/api/types';
import type { Clock } from '@/services/clock';
import type {
  DeviceNotification,
  NotificationPermission,
  NotificationScheduler,
  NotificationTarget,
  PushGateway,
  ScheduledNotification,
} from '@/services/push/types';

/** Behaves like a phone's notification system on `clock`, and records what the app asks of it. */
export class RecordingPushGateway implements PushGateway {
  permission: NotificationPermission = 'granted';
  /** What the user answers to the permission prompt. */
  promptResult: NotificationPermission = 'granted';
  promptCount = 0;
  hasOpenedSystemSettings = false;
  registration: { installationId: string; platform: Schemas['PushPlatform'] } | undefined;
  scheduledNotifications: ScheduledNotification[] = [];
  readonly shownNotifications: DeviceNotification[] = [];
  private tapListener: ((target: NotificationTarget) => void) | undefined;
  private launchTarget: NotificationTarget | undefined;

  constructor(private readonly clock: Clock) {}

  readonly scheduler: NotificationScheduler = {
    listScheduled: () => Promise.resolve([...this.scheduledNotifications]),
    schedule: (notification) => {
      this.removeScheduled(notification.deduplicationKey);
      this.scheduledNotifications.push(notification);
      const delayMs = Date.parse(notification.fireAt) - this.clock.now().getTime();
      this.clock.startTimer(() => this.fireScheduled(notification), delayMs);
      return Promise.resolve();
    },
    cancel: (deduplicationKey) => Promise.resolve(this.removeScheduled(deduplicationKey)),
  };

  readonly openSystemSettings = (): Promise<void> => {
    this.hasOpenedSystemSettings = true;
    return Promise.resolve();
  };

  register(installationId: string, platform: Schemas['PushPlatform']): Promise<void> {
    this.registration = { installationId, platform };
    return Promise.resolve();
  }

  unregister(): Promise<void> {
    this.registration = undefined;
    this.scheduledNotifications = [];
    return Promise.resolve();
  }

  getPermission(): Promise<NotificationPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<NotificationPermission> {
    this.promptCount += 1;
    this.permission = this.promptResult;
    return this.getPermission();
  }

  show(notification: DeviceNotification): Promise<boolean> {
    this.shownNotifications.push(notification);
    return Promise.resolve(true);
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
    this.tapListener = listener;
    if (this.launchTarget) {
      listener(this.launchTarget);
      this.launchTarget = undefined;
    }
    return () => (this.tapListener = undefined);
  }

  /** Before the app has subscribed, this is the tap that starts it. */
  tapNotification(target: NotificationTarget): void {
    if (this.tapListener) {
      this.tapListener(target);
    } else {
      this.launchTarget = target;
    }
  }

  private fireScheduled(notification: ScheduledNotification): void {
    if (this.scheduledNotifications.includes(notification)) {
      this.removeScheduled(notification.deduplicationKey);
      this.shownNotifications.push(notification);
    }
  }

  private removeScheduled(deduplicationKey: string): void {
    this.scheduledNotifications = this.scheduledNotifications.filter(
      (notification) => notification.deduplicationKey !== deduplicationKey,
    );
  }
}
