import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while the app is in the background or its browser tab is hidden. */
export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}

/** False outside the foreground, and while another screen covers this one. */
export function useIsScreenVisible(): boolean {
  const isInForeground = useIsInForeground();
  return useIsFocused() && isInForeground;
}
