import { create } from 'zustand';
import type { PaletteName } from '@/constants/palettes';
import type { Schemas } from '@/services/api/types';
import { readJson, type KeyValueStorage } from '@/services/storage';

const STORAGE_KEY = 'preferences';

/** Settings of this device. */
interface Preferences {
  formatVersion: 1;
  /** Null follows the system. */
  locale: Schemas['Locale'] | null;
  colorScheme: 'system' | 'light' | 'dark';
  paletteName: PaletteName;
  activeClassId: string | null;
  /** An invite that was opened before signing in. */
  pendingInviteCode: string | null;
}

export const usePreferences = create<Preferences>(() => ({
  formatVersion: 1,
  locale: null,
  colorScheme: 'system',
  paletteName: 'lavender',
  activeClassId: null,
  pendingInviteCode: null,
}));

export function setPreferences(patch: Partial<Preferences>): void {
  usePreferences.setState(patch);
}

export async function loadPreferences(storage: KeyValueStorage): Promise<void> {
  setPreferences({ ...usePreferences.getInitialState(), ...(await readJson<Preferences>(storage, STORAGE_KEY)) });
}

/** Stores every change until the returned function is called. */
export function persistPreferences(storage: KeyValueStorage): () => void {
  return usePreferences.subscribe((preferences) => void storage.setItem(STORAGE_KEY, JSON.stringify(preferences)));
}
