import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { SyncStoreContext } from '@/stores/records';
import { useServices } from '@/stores/services';
import { useSession } from '@/stores/session';

const HIDDEN_UPDATE_DELAY_MS = 250;

/**
 * Notifies a hidden tab of store changes once they have paused for HIDDEN_UPDATE_DELAY_MS, so that the visible screen
 * renders first. Only the notification waits: a component that renders always reads the current state.
 */
export function TabStoreProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const { store } = useSession().sync;
  const isFocused = useIsFocused();
  const [notifier] = useState(() => createStore(store.getState));
  const tabStore = useMemo(() => ({ ...store, subscribe: notifier.subscribe }), [notifier, store]);

  useLayoutEffect(() => {
    const notifyTab = (): void => notifier.setState(store.getState(), true);
    if (isFocused) {
      notifyTab();
      return store.subscribe(notifyTab);
    }
    let cancelTimer: (() => void) | undefined;
    const unsubscribe = store.subscribe(() => {
      cancelTimer?.();
      cancelTimer = clock.startTimer(notifyTab, HIDDEN_UPDATE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      cancelTimer?.();
    };
  }, [clock, isFocused, notifier, store]);

  return <SyncStoreContext value={tabStore}>{children}</SyncStoreContext>;
}
