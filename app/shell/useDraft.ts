import { useCallback, useState } from 'react';
import { getUserPrefix, listKeys, readJson, readJsonValues, type KeyValueStorage } from '@/services/storage';
import { useServices } from '@/stores/services';
import { useSession } from '@/stores/session';
import { showErrorToast } from './errorMessages';
import { useRequest } from './useRequest';

export interface Draft<Value> {
  value: Value;
  setValue: (value: Value) => void;
  isLoading: boolean;
}

export interface DraftType<Value> {
  emptyValue: Value;
  isEmpty: (value: Value) => boolean;
}

function getDraftPrefix(userId: string): string {
  return `${getUserPrefix(userId)}drafts/`;
}

export async function hasDrafts(storage: KeyValueStorage, userId: string): Promise<boolean> {
  const values = await readJsonValues(storage, await listKeys(storage, getDraftPrefix(userId)));
  return values.some((value) => value !== null);
}

/** State that stays on this device until sign-out. `name` must not change while the component is mounted. */
export function useDraft<Value>(name: string, { emptyValue, isEmpty }: DraftType<Value>): Draft<Value> {
  const { storage } = useServices();
  const { sync, userId } = useSession();
  const key = getDraftPrefix(userId) + name;
  const { data: storedValue, isLoading } = useRequest(key, () => readJson<Value | null>(storage, key));
  const [editedValue, setEditedValue] = useState<Value>();

  const setValue = useCallback(
    (value: Value) => {
      setEditedValue(value);
      sync.storeItem(key, JSON.stringify(isEmpty(value) ? null : value)).catch(showErrorToast);
    },
    [isEmpty, key, sync],
  );

  return { value: editedValue ?? storedValue ?? emptyValue, setValue, isLoading };
}
