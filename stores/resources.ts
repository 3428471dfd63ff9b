import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { CACHE_PREFIX, listKeys, readJsonValues, removeKeys, type KeyValueStorage } from '@/services/storage';
import { useIsOnline, useRecordsById } from './records';
import { useServices } from './services';
import { useSession, useSessionStore } from './session';

// The version in the prefix is the format version: changing it discards every stored resource.
const RESOURCES_PREFIX = `${CACHE_PREFIX}resources/1/`;

interface ResourceEntry {
  key: string;
  /** The `validator` that `data` was fetched for. */
  validator?: string;
  data?: unknown;
  pendingValidator?: string;
  error?: unknown;
}

export interface Resource<Data> {
  /** The last successful result, also while offline or after a failed refetch. */
  data: Data | undefined;
  /** Why the latest fetch failed. */
  error: unknown;
  retry: () => void;
}

const useResourceStore = create<Record<string, ResourceEntry>>(() => ({}));

useSessionStore.subscribe(({ session }, previousState) => {
  if (previousState.session && !session) {
    useResourceStore.setState({}, true);
  }
});

function updateEntry(key: string, patch: Partial<ResourceEntry>): void {
  useResourceStore.setState((entries) => ({ [key]: { ...entries[key], key, ...patch } }));
}

export async function loadResources(storage: KeyValueStorage): Promise<void> {
  const entries = await readJsonValues<ResourceEntry>(storage, await listKeys(storage, RESOURCES_PREFIX));
  useResourceStore.setState(Object.fromEntries(entries.map((entry) => [entry.key, entry])), true);
}

async function revalidateResource(
  storage: KeyValueStorage,
  key: string,
  validator: string,
  fetchData: () => Promise<unknown>,
): Promise<void> {
  const isPending = (): boolean => useResourceStore.getState()[key]?.pendingValidator === validator;
  if (isPending() || useResourceStore.getState()[key]?.validator === validator) {
    return;
  }
  updateEntry(key, { pendingValidator: validator, error: undefined });
  try {
    const data = await fetchData();
    // False after a sign-out, or when a newer fetch has started.
    if (isPending()) {
      updateEntry(key, { data, validator, pendingValidator: undefined });
      await storage.setItem(RESOURCES_PREFIX + key, JSON.stringify({ key, validator, data }));
    }
  } catch (error) {
    if (isPending()) {
      updateEntry(key, { error, pendingValidator: undefined });
    }
  }
}

/**
 * Caches a response that is not a synced record, for offline use, and refetches it when `validator` changes.
 * The `key` of class data must start with the class id.
 */
export function useResource<Data>(key: string, validator: string, fetchData: () => Promise<Data>): Resource<Data> {
  const { storage } = useServices();
  const isOnline = useIsOnline();
  const entry = useResourceStore((entries) => entries[key]);

  const retry = (): void => void revalidateResource(storage, key, validator, fetchData);
  const revalidate = useEffectEvent(retry);
  useEffect(() => revalidate(), [key, validator, isOnline]);

  // Only `fetchData` writes to `key`, so the entry has its type.
  return { data: entry?.data as Data | undefined, error: entry?.error, retry };
}

/** Deletes the resources and downloaded files of classes that the user has left or was removed from. */
export function useResourceCleanup(): void {
  const { storage, files } = useServices();
  const memberships = useRecordsById('memberships', useSession().userId);
  useEffect(() => {
    const resourceKeys = Object.keys(useResourceStore.getState());
    const endedMemberships = Object.values(memberships).filter(
      ({ classId, deleted }) => deleted && resourceKeys.some((key) => key.startsWith(classId)),
    );
    for (const { classId } of endedMemberships) {
      useResourceStore.setState(
        (entries) => Object.fromEntries(Object.entries(entries).filter(([key]) => !key.startsWith(classId))),
        true,
      );
      void removeKeys(storage, RESOURCES_PREFIX + classId);
      void files.clearCache();
    }
  }, [files, memberships, storage]);
}
