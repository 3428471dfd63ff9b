/** The part of AsyncStorage that the app uses. `setItem` rejects when storage is full. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Copies of server data. Disposable; removed whenever a session ends. */
export const CACHE_PREFIX = 'cache/';

/** What the user typed and the server does not have yet. Survives an expired session; removed on sign-out. */
export function getUserPrefix(userId: string): string {
  return `user/${userId}/`;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(storage: KeyValueStorage, prefix: string): Promise<void> {
  await storage.multiRemove(await listKeys(storage, prefix));
}

/** Parses JSON that this app or its server wrote, and whose shape is therefore known. */
export function parseTrustedJson<Value>(json: string): Value {
  return JSON.parse(json) as Value;
}

export async function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value | undefined> {
  const json = await storage.getItem(key);
  return json === null ? undefined : parseTrustedJson<Value>(json);
}

/** Leaves out the keys that do not exist. */
export async function readJsonValues<Value>(storage: KeyValueStorage, keys: string[]): Promise<Value[]> {
  const entries = await storage.multiGet(keys);
  return entries.flatMap(([, json]) => (json === null ? [] : [parseTrustedJson<Value>(json)]));
}
