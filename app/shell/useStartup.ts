import { Oxanium_400Regular } from '@expo-google-fonts/oxanium/400Regular';
import { Oxanium_500Medium } from '@expo-google-fonts/oxanium/500Medium';
import { Oxanium_600SemiBold } from '@expo-google-fonts/oxanium/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { CREDENTIALS_KEY } from '@/services/credentials/types';
import type { Services } from '@/services/services';
import { loadPreferences, persistPreferences } from '@/stores/preferences';
import { loadResources } from '@/stores/resources';
import { useServices } from '@/stores/services';
import { restoreSession, suspendSession, useSessionStore } from '@/stores/session';
import { refreshTime, startTimeUpdates } from '@/stores/time';

void SplashScreen.preventAutoHideAsync();

async function loadStoredState(services: Services): Promise<void> {
  await Promise.all([loadPreferences(services.storage), loadResources(services.storage), restoreSession(services)]);
}

/** The returned function removes every subscription. */
function subscribeToDevice(services: Services): () => void {
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      refreshTime(services.clock);
      void useSessionStore.getState().session?.sync.synchronizeScopes();
    }
  });
  const cleanupFunctions = [
    () => appStateSubscription.remove(),
    startTimeUpdates(services.clock),
    persistPreferences(services.storage),
    services.network.subscribe((isConnected) =>
      useSessionStore.getState().session?.sync.handleNetworkChange(isConnected),
    ),
    services.tabs.subscribeToStorage(CREDENTIALS_KEY, () => void restoreSession(services)),
  ];
  return () => cleanupFunctions.forEach((cleanUp) => cleanUp());
}

/** Loads fonts and stored state behind the splash screen. Returns true once the first screen can render. */
export function useStartup(): boolean {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({ Oxanium_400Regular, Oxanium_500Medium, Oxanium_600SemiBold });
  const isReady = isStateLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const unsubscribe = subscribeToDevice(services);
    loadStoredState(services).then(
      () => setIsStateLoaded(true),
      (error: unknown) => {
        SplashScreen.hide();
        showBoundary(error);
      },
    );
    return () => {
      unsubscribe();
      void suspendSession();
    };
  }, [services, showBoundary]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady;
}
