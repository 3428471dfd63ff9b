import type { KeyValueStorage } from '@/services/storage';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** A write that would take the total length of all values past this rejects. */
  capacity: number;
}

export function createMemoryStorage(): MemoryStorage {
  const entries = new Map<string, string>();
  const storage: MemoryStorage = {
    entries,
    capacity: Infinity,
    getItem: (key) => Promise.resolve(entries.get(key) ?? null),
    setItem(key, value) {
      const totalLength = [...new Map(entries).set(key, value).values()].reduce((sum, { length }) => sum + length, 0);
      if (totalLength > storage.capacity) {
        return Promise.reject(new Error(`totalLength ${totalLength} exceeds capacity ${storage.capacity}`));
      }
      entries.set(key, value);
      return Promise.resolve();
    },
    removeItem: (key) => storage.multiRemove([key]),
    getAllKeys: () => Promise.resolve([...entries.keys()]),
    multiGet: (keys) => Promise.resolve(keys.map((key) => [key, entries.get(key) ?? null])),
    multiRemove(keys) {
      keys.forEach((key) => entries.delete(key));
      return Promise.resolve();
    },
  };
  return storage;
}
