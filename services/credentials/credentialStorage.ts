import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { parseTrustedJson } from '../storage';
import { CREDENTIALS_KEY, type Credentials, type CredentialStorage } from './types';

// Background tasks read the token while the phone is locked. It never enters a device backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain survives uninstalling the app and AsyncStorage does not, so a reinstall starts signed out.
const INSTALLATION_MARKER_KEY = 'hasSavedCredentials';

export const credentialStorage: CredentialStorage = {
  async load() {
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      return undefined;
    }
    const json = await SecureStore.getItemAsync(CREDENTIALS_KEY, OPTIONS);
    return json === null ? undefined : parseTrustedJson<Credentials>(json);
  },
  async save(credentials) {
    await SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },
  clear: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, OPTIONS),
};
