/** A file on the device that the user has chosen. */
export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface DownloadedFile {
  name: string;
  mime: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  file: PickedFile;
  signal: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface UploadResponse {
  status: number;
  contentType: string | null;
  body: string;
}

export class CameraPermissionError extends Error {
  constructor() {
    super('Camera permission is denied');
  }
}

/** Each picker resolves to an empty array when the user cancels. */
export interface FilePickers {
  pickDocuments(options?: { mimeTypes?: string[]; allowsMultiple?: boolean }): Promise<PickedFile[]>;
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  /** Rejects with CameraPermissionError. */
  takePhoto(): Promise<PickedFile[]>;
}

export interface FileService extends FilePickers {
  /** Posts the file's bytes as the request body. Resolves for every HTTP status. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
  /** Opens the share sheet; a browser saves the file. */
  shareFile(file: DownloadedFile): Promise<void>;
  /** Opens the system's viewer; a browser saves the file. */
  openFile(file: DownloadedFile): Promise<void>;
  /** Removes downloaded files and cached images from the device. */
  clearCache(): Promise<void>;
}
