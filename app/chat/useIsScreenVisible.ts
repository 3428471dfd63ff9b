import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while another screen covers this one, the app is in the background or its browser tab is hidden. */
export function useIsScreenVisible(): boolean {
  const isInForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
  return useIsFocused() && isInForeground;
}
