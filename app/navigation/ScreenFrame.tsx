import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentOffsetProvider } from '@/components/common/keyboard/ContentOffsetProvider';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { PageBackground } from '@/components/ui/PageBackground';
import { usePinnedClass } from '../shell/usePinnedClass';
import { SyncBanner } from '../sync/SyncBanner';
import { useIsSignedIn } from './conditions';
import { ScreenVisibility } from './ScreenVisibility';

/** Wraps every screen of the root stack. Each has its own background, because screens overlap during a transition. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
  usePinnedClass();
  return (
    <ScreenVisibility>
      <PageBackground style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
        {isSignedIn && isFocused && <SyncBanner />}
        <ContentOffsetProvider>
          <ErrorBoundary>{children}</ErrorBoundary>
        </ContentOffsetProvider>
      </PageBackground>
    </ScreenVisibility>
  );
}
