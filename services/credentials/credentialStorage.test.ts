import AsyncStorage from '@react-native-async-storage/async-storage';
import { credentialStorage } from './credentialStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

beforeEach(() => credentialStorage.save({ userId: 'user-1', token: 'token-1' }));

it('loads the saved credentials', async () => {
  expect(await credentialStorage.load()).toEqual({ userId: 'user-1', token: 'token-1' });
});

it('loads nothing after clearing', async () => {
  await credentialStorage.clear();

  expect(await credentialStorage.load()).toBeUndefined();
});

it('ignores credentials that the keychain kept across a reinstall', async () => {
  await AsyncStorage.clear();

  expect(await credentialStorage.load()).toBeUndefined();
});
