import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/stores/services';

const DEBOUNCE_MS = 800;
// Bounds what a crash can lose while the user types without a pause.
const MAX_DELAY_MS = 5000;

interface Autosave<Value> {
  scheduleSave: (value: Value) => void;
  flushSave: () => void;
}

/** Debounces `saveValue`, and calls it at once when the component unmounts or the app leaves the foreground. */
export function useAutosave<Value>(saveValue: (value: Value) => void): Autosave<Value> {
  const { clock } = useServices();
  const pendingSaveRef = useRef<{ value: Value; deadlineMs: number; cancelTimer: () => void }>(undefined);

  function flushSave(): void {
    const pendingSave = pendingSaveRef.current;
    pendingSaveRef.current = undefined;
    if (pendingSave) {
      pendingSave.cancelTimer();
      saveValue(pendingSave.value);
    }
  }

  function scheduleSave(value: Value): void {
    const nowMs = clock.now().getTime();
    const deadlineMs = pendingSaveRef.current?.deadlineMs ?? nowMs + MAX_DELAY_MS;
    pendingSaveRef.current?.cancelTimer();
    const cancelTimer = clock.startTimer(flushSave, Math.min(DEBOUNCE_MS, deadlineMs - nowMs));
    pendingSaveRef.current = { value, deadlineMs, cancelTimer };
  }

  const handleLeave = useEffectEvent(flushSave);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => handleLeave());
    return () => {
      subscription.remove();
      handleLeave();
    };
  }, []);

  return { scheduleSave, flushSave };
}
