import * as SecureStore from 'expo-secure-store';
import { parseTrustedJson } from '../storage';
import { CREDENTIALS_KEY, type Credentials, type CredentialStorage } from './types';

// Background tasks read the token while the phone is locked. It never enters a device backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const credentialStorage: CredentialStorage = {
  async load() {
    const json = await SecureStore.getItemAsync(CREDENTIALS_KEY, OPTIONS);
    return json === null ? undefined : parseTrustedJson<Credentials>(json);
  },
  save: (credentials) => SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, OPTIONS),
};
