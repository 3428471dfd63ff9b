import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/stores/services';
import { useDeviceRegistration } from './useDeviceRegistration';
import { useNotificationDelivery } from './useNotificationDelivery';
import { useOpenTarget } from './useOpenTarget';

/** Runs for as long as a user is signed in: registers the phone, shows notifications and opens what was tapped. */
export function useNotifications(): void {
  const { pushGateway } = useServices();
  const openTarget = useEffectEvent(useOpenTarget());
  useDeviceRegistration();
  useNotificationDelivery();

  // The tap that started the app is reported while the navigator is still mounting, so opening waits for the commit.
  useEffect(() => pushGateway.subscribeToTaps((target) => queueMicrotask(() => openTarget(target))), [pushGateway]);
}
