import { createFilePickers } from './filePickers';
import type { DownloadedFile, FileService, UploadRequest, UploadResponse } from './types';

// Safari reads the object URL some time after the click.
const OBJECT_URL_LIFETIME_MS = 60_000;

async function readBlob(objectUrl: string): Promise<Blob> {
  return (await fetch(objectUrl)).blob();
}

/** Uses XMLHttpRequest because fetch reports no upload progress. */
async function uploadFile({ url, headers, file, signal, onProgress }: UploadRequest): Promise<UploadResponse> {
  const blob = await readBlob(file.uri);
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / Math.max(total, 1));
    request.onload = () => {
      const contentType = request.getResponseHeader('Content-Type');
      resolve({ status: request.status, contentType, body: request.responseText });
    };
    request.onerror = () => reject(new Error('Upload failed without a response'));
    request.onabort = () => reject(new Error('Upload was aborted'));
    signal.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
}

function saveFile({ name, mime, bytes }: DownloadedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mime }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  return Promise.resolve();
}

export const fileService: FileService = {
  ...createFilePickers(async (uri) => (await readBlob(uri)).size),
  uploadFile,
  shareFile: saveFile,
  openFile: saveFile,
  // The API forbids caching, so the browser keeps no files.
  clearCache: () => Promise.resolve(),
};
