import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { Schemas } from '@/services/api/types';
import { deliverNotifications } from '@/stores/push/delivery';
import { useNotificationPermission } from '@/stores/push/permission';
import { useServices } from '@/stores/services';
import { useSession } from '@/stores/session';
import { coalesceCalls } from '@/stores/sync/concurrency';
import { showToast } from '@/stores/toast';
import { useOpenTarget } from './useOpenTarget';

/** Delivers again whenever the user's records, the queue or the permission change, and on return to the foreground. */
export function useNotificationDelivery(): void {
  const { t } = useTranslation();
  const services = useServices();
  const session = useSession();
  const permission = useNotificationPermission();
  const openTarget = useOpenTarget();

  const showInApp = useEffectEvent((notification: Schemas['Notification']) => {
    const action = { label: t('notifications.open'), onPress: () => openTarget(notification) };
    showToast({ message: notification.text, action: notification.kind === 'test' ? undefined : action });
  });

  useEffect(() => {
    const deliver = coalesceCalls(() => {
      const isVisible = AppState.currentState !== 'background';
      return deliverNotifications(
        services,
        session,
        isVisible ? (notification) => showInApp(notification) : undefined,
      ).catch(console.error);
    });
    const appStateSubscription = AppState.addEventListener('change', () => void deliver());
    const unsubscribe = session.sync.store.subscribe(({ scopes, mutations }, previousState) => {
      if (scopes[session.userId] !== previousState.scopes[session.userId] || mutations !== previousState.mutations) {
        void deliver();
      }
    });
    void deliver();
    return () => {
      appStateSubscription.remove();
      unsubscribe();
    };
  }, [permission, services, session]);
}
