import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardProvider } from '@/components/common/keyboard/keyboardViews';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import '@/locales/i18n';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/stores/services';
import { useTheme } from '@/stores/theme';
import { Navigation } from './navigation/Navigation';
import { DialogHost } from './shell/DialogHost';
import { ToastHost } from './shell/ToastHost';
import { useAppliedPreferences } from './shell/useAppliedPreferences';
import { useStartup } from './shell/useStartup';

function AppContent(): ReactElement | null {
  const theme = useTheme();
  const isReady = useStartup();
  useAppliedPreferences();
  if (!isReady) {
    return null;
  }
  return (
    <>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <Navigation />
      <ToastHost />
      <DialogHost />
    </>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ErrorBoundary>
              <AppContent />
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
