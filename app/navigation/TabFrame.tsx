import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { useActiveClass } from '@/stores/classes';
import { useServices } from '@/stores/services';
import { useLatch } from '../shell/useLatch';
import { ScreenVisibility } from './ScreenVisibility';
import { TabStoreProvider } from './TabStoreProvider';

const PRELOAD_INTERVAL_MS = 500;

/** Mounts `children` on the first visit, or before it in the background, one tab per PRELOAD_INTERVAL_MS. */
function PreloadedTab({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useServices();
  const { name } = useRoute();
  const tabIndex = useNavigationState(({ routes }) => routes.findIndex((route) => route.name === name));
  const wasVisited = useLatch(useIsFocused());
  const [isPreloaded, setIsPreloaded] = useState(false);

  // Unlike the navigator's own `preload`, a transition yields to the user's input.
  useEffect(
    () => clock.startTimer(() => startTransition(() => setIsPreloaded(true)), (tabIndex + 1) * PRELOAD_INTERVAL_MS),
    [clock, tabIndex],
  );
  return (wasVisited || isPreloaded) && children;
}

/** Wraps every tab. The key resets a tab's filters and selection when the class changes. */
export function TabFrame({ children }: { children: ReactNode }): ReactElement {
  const { classId } = useActiveClass();
  return (
    <PreloadedTab key={classId}>
      <ScreenVisibility>
        <TabStoreProvider>
          <ErrorBoundary>{children}</ErrorBoundary>
        </TabStoreProvider>
      </ScreenVisibility>
    </PreloadedTab>
  );
}
