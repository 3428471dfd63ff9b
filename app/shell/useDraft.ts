import { useCallback, useState } from 'react';
import { getUserPrefix, readJson } from '@/services/storage';
import { useServices } from '@/stores/services';
import { useSession } from '@/stores/session';
import { StorageFullError } from '@/stores/sync/cacheWriter';
import { showErrorToast } from './errorMessages';
import { useRequest } from './useRequest';

export interface Draft<Value> {
  value: Value;
  setValue: (value: Value) => void;
  isLoading: boolean;
}

/** State that stays on this device until sign-out. `name` must not change while the component is mounted. */
export function useDraft<Value>(name: string, emptyValue: Value): Draft<Value> {
  const { storage } = useServices();
  const key = `${getUserPrefix(useSession().userId)}drafts/${name}`;
  const { data: storedValue, isLoading } = useRequest(key, () => readJson<Value>(storage, key));
  const [editedValue, setEditedValue] = useState<Value>();

  const setValue = useCallback(
    (value: Value) => {
      setEditedValue(value);
      storage.setItem(key, JSON.stringify(value)).catch((error) => showErrorToast(new StorageFullError(error)));
    },
    [storage, key],
  );

  return { value: editedValue ?? storedValue ?? emptyValue, setValue, isLoading };
}
