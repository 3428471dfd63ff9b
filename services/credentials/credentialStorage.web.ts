import AsyncStorage from '@react-native-async-storage/async-storage';
import { readJson } from '../storage';
import { CREDENTIALS_KEY, type CredentialStorage } from './types';

export const credentialStorage: CredentialStorage = {
  load: () => readJson(AsyncStorage, CREDENTIALS_KEY),
  save: (credentials) => AsyncStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clear: () => AsyncStorage.removeItem(CREDENTIALS_KEY),
};
