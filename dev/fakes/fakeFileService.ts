import type { Fetch } from '@/services/api/apiClient';
import { CameraPermissionError, type DownloadedFile, type FileService, type PickedFile } from '@/services/files/types';

export interface FakeFileService extends FileService {
  /** What the next picker returns; the picker empties it. */
  selection: PickedFile[];
  isCameraAllowed: boolean;
  sharedFiles: DownloadedFile[];
  openedFiles: DownloadedFile[];
}

export function buildPickedFile(fields: Partial<PickedFile> = {}): PickedFile {
  return { uri: 'file:///cache/worksheet.pdf', name: 'worksheet.pdf', sizeBytes: 2048, ...fields };
}

/** Uploads reach `fetch` as POST requests without a body. */
export function createFakeFileService(fetch: Fetch): FakeFileService {
  const takeSelection = (): Promise<PickedFile[]> => Promise.resolve(service.selection.splice(0));
  const service: FakeFileService = {
    selection: [],
    isCameraAllowed: true,
    sharedFiles: [],
    openedFiles: [],
    pickDocuments: takeSelection,
    pickPhotos: takeSelection,
    takePhoto: () => (service.isCameraAllowed ? takeSelection() : Promise.reject(new CameraPermissionError())),
    async uploadFile({ url, headers, signal, onProgress }) {
      onProgress(0.5);
      const abortion = new Promise<never>((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('Upload was aborted')));
      });
      const response = await Promise.race([fetch(new Request(url, { method: 'POST', headers }), { signal }), abortion]);
      const contentType = response.headers.get('Content-Type');
      return { status: response.status, contentType, body: await response.text() };
    },
    shareFile: (file) => Promise.resolve(void service.sharedFiles.push(file)),
    openFile: (file) => Promise.resolve(void service.openedFiles.push(file)),
    clearCache: () => Promise.resolve(void service.openedFiles.splice(0)),
  };
  return service;
}
