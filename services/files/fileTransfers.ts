import { parseApiError } from '../api/apiClient';
import { NetworkError } from '../api/errors';
import type { Services } from '../services';
import { readBytes } from './readBytes';
import type { DownloadedFile, PickedFile } from './types';

// Longer than the server waits for a Nextcloud or a feed.
const IDLE_TIMEOUT_MS = 75_000;
const BINARY_MIME = 'application/octet-stream';

export interface UploadControls {
  signal?: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface RequestOptions {
  fetch: (request: Request) => Promise<Response>;
}

/** Every request rejects with ApiError or NetworkError; a cancelled one with NetworkError. */
export interface FileTransfers {
  /** Spread into the options of `api.POST` to send `file` as the request body. */
  buildUploadOptions: (file: PickedFile, controls?: UploadControls) => RequestOptions & { body: string };
  /** Spread into the options of a call whose route waits for another server, to extend its timeout. */
  slowRequestOptions: RequestOptions;
  downloadFile: (path: string, name: string) => Promise<DownloadedFile>;
  /** Downloads `path` to the share sheet; a browser saves the file. */
  shareDownload: (path: string, name: string) => Promise<void>;
}

export function createFileTransfers({ apiUrl, clock, fetch, files }: Services, token: string): FileTransfers {
  const authorization = { Authorization: `Bearer ${token}` };

  /** Aborts `transfer` once it has not called `reportActivity` for IDLE_TIMEOUT_MS. */
  async function runTransfer<Result>(
    transfer: (signal: AbortSignal, reportActivity: () => void) => Promise<Result>,
    cancelSignal?: AbortSignal,
  ): Promise<Result> {
    const controller = new AbortController();
    const abortTransfer = (): void => controller.abort();
    cancelSignal?.addEventListener('abort', abortTransfer);
    let cancelTimer = clock.startTimer(abortTransfer, IDLE_TIMEOUT_MS);
    try {
      return await transfer(controller.signal, () => {
        cancelTimer();
        cancelTimer = clock.startTimer(abortTransfer, IDLE_TIMEOUT_MS);
      });
    } catch (error) {
      throw new NetworkError(error);
    } finally {
      cancelTimer();
    }
  }

  function buildResponse(status: number, contentType: string | null, body: string): Response {
    const response = new Response(body || null, { status, headers: { 'Content-Type': contentType ?? BINARY_MIME } });
    if (!response.ok) {
      throw parseApiError(response, body);
    }
    return response;
  }

  async function uploadFile(url: string, file: PickedFile, controls: UploadControls = {}): Promise<Response> {
    const headers = { ...authorization, 'Content-Type': BINARY_MIME };
    const { status, contentType, body } = await runTransfer((signal, reportActivity) => {
      function handleProgress(fraction: number): void {
        reportActivity();
        controls.onProgress?.(fraction);
      }
      return files.uploadFile({ url, headers, file, signal, onProgress: handleProgress });
    }, controls.signal);
    return buildResponse(status, contentType, body);
  }

  async function sendSlowRequest(request: Request): Promise<Response> {
    const { status, headers, body } = await runTransfer(async (signal) => {
      const response = await fetch(request, { signal });
      return { status: response.status, headers: response.headers, body: await response.text() };
    });
    return buildResponse(status, headers.get('Content-Type'), body);
  }

  async function downloadFile(path: string, name: string): Promise<DownloadedFile> {
    const request = new Request(apiUrl + path, { headers: authorization });
    const { response, bytes } = await runTransfer(async (signal, reportActivity) => {
      const response = await fetch(request, { signal });
      return { response, bytes: await readBytes(response, reportActivity) };
    });
    if (!response.ok) {
      throw parseApiError(response, new TextDecoder().decode(bytes));
    }
    return { name, bytes, mime: response.headers.get('Content-Type')?.split(';')[0] ?? BINARY_MIME };
  }

  return {
    // The generated types require a body; the file replaces it.
    buildUploadOptions: (file, controls) => ({ body: '', fetch: ({ url }) => uploadFile(url, file, controls) }),
    slowRequestOptions: { fetch: sendSlowRequest },
    downloadFile,
    shareDownload: async (path, name) => files.shareFile(await downloadFile(path, name)),
  };
}
