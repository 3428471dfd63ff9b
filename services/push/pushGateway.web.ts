import type { NotificationPermission, NotificationTarget, PushGateway } from './types';

function readPermission(): NotificationPermission {
  if (!('Notification' in globalThis) || !isSecureContext) {
    return 'unsupported';
  }
  return Notification.permission === 'default' ? 'requestable' : Notification.permission;
}

/** Shows notifications while a tab is open. A browser has no scheduler and no background task to register for. */
export function createPushGateway(): PushGateway {
  const tapListeners = new Set<(target: NotificationTarget) => void>();
  const openNotifications = new Set<Notification>();

  function trackNotification(notification: Notification, target: NotificationTarget): void {
    openNotifications.add(notification);
    notification.addEventListener('close', () => openNotifications.delete(notification));
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      tapListeners.forEach((listener) => listener(target));
    });
  }

  return {
    register: () => Promise.resolve(),
    unregister: () => Promise.resolve(openNotifications.forEach((notification) => notification.close())),
    getPermission: () => Promise.resolve(readPermission()),
    async requestPermission() {
      await Notification.requestPermission();
      return readPermission();
    },
    show({ text, deduplicationKey, ...target }) {
      try {
        // The browser merges notifications of equal `tag`, so several tabs show one.
        trackNotification(new Notification('Ranzen', { body: text, tag: deduplicationKey }), target);
        return Promise.resolve(true);
      } catch (error) {
        // Chrome on Android grants the permission but rejects the constructor with a TypeError.
        if (error instanceof TypeError) {
          return Promise.resolve(false);
        }
        throw error;
      }
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
}
