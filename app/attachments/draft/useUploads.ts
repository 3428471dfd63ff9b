import { useEffect, useState } from 'react';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import type { UploadControls } from '@/services/files/fileTransfers';
import { useActiveClass } from '@/stores/classes';
import { useFileTransfers } from '@/stores/files';
import { useSession } from '@/stores/session';
import type { DraftItem, DraftSource } from './draftItem';

type AttachmentSummary = Schemas['AttachmentSummary'];

export interface Uploads {
  items: DraftItem[];
  /** Adds an item, or restarts the one with `key`. */
  startUpload: (key: string, source: DraftSource) => void;
  /** Cancels or discards the upload. */
  removeItem: (item: DraftItem) => void;
  /** Empties the list after its uploads have been attached. */
  clearItems: () => void;
}

function useUploadRequest(): (source: DraftSource, controls: UploadControls) => Promise<AttachmentSummary> {
  const { api } = useSession();
  const { classId } = useActiveClass();
  const { buildUploadOptions, slowRequestOptions } = useFileTransfers();
  return (source, controls) => {
    if (source.type === 'nextcloud') {
      const body = { classId, path: source.file.path };
      return unwrapData(api.POST('/nextcloud/attachments', { body, ...slowRequestOptions }));
    }
    const query = { classId, name: source.file.name, storage: source.storage };
    return unwrapData(api.POST('/attachments', { params: { query }, ...buildUploadOptions(source.file, controls) }));
  };
}

export function useUploads(initialAttachments: AttachmentSummary[]): Uploads {
  const { api } = useSession();
  const sendUpload = useUploadRequest();
  const [controllersByKey] = useState(() => new Map<string, AbortController>());
  const [items, setItems] = useState(() =>
    initialAttachments.map((attachment): DraftItem => ({ key: attachment.id, status: 'uploaded', attachment })),
  );

  useEffect(() => () => controllersByKey.forEach((controller) => controller.abort()), [controllersByKey]);

  /** Has no effect once the item has been removed. */
  function replaceItem(newItem: DraftItem): void {
    setItems((currentItems) => currentItems.map((item) => (item.key === newItem.key ? newItem : item)));
  }

  function startUpload(key: string, source: DraftSource): void {
    const controller = new AbortController();
    controllersByKey.set(key, controller);
    // A file from Nextcloud sends no bytes from this device.
    const newItem: DraftItem = { key, status: 'uploading', source, progress: source.type === 'device' ? 0 : 1 };
    setItems((currentItems) => [...currentItems.filter((item) => item.key !== key), newItem]);

    const onProgress = (progress: number): void => replaceItem({ key, status: 'uploading', source, progress });
    sendUpload(source, { signal: controller.signal, onProgress }).then(
      (attachment) => replaceItem({ key, status: 'uploaded', attachment }),
      (error: unknown) => replaceItem({ key, status: 'failed', source, error }),
    );
  }

  function removeItem(item: DraftItem): void {
    controllersByKey.get(item.key)?.abort();
    setItems((currentItems) => currentItems.filter(({ key }) => key !== item.key));
    if (item.status === 'uploaded') {
      // If this fails, the server's cleanup job removes the upload later.
      void Promise.allSettled([api.DELETE('/attachments/{id}', { params: { path: { id: item.attachment.id } } })]);
    }
  }

  return { items, startUpload, removeItem, clearItems: () => setItems([]) };
}
