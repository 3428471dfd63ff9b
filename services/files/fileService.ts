import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { createFilePickers } from './filePickers';
import { getLocalFileName } from './localFileName';
import type { DownloadedFile, FileService } from './types';

const DOWNLOAD_DIRECTORY_NAME = 'Downloads';
// The pickers copy what the user chooses into cache directories of their own.
const CACHE_DIRECTORY_NAMES = [DOWNLOAD_DIRECTORY_NAME, 'DocumentPicker', 'ImagePicker'];

async function writeToCache({ name, bytes }: DownloadedFile): Promise<File> {
  const file = new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, randomUUID(), getLocalFileName(name));
  file.create({ intermediates: true });
  await file.write(bytes);
  return file;
}

export const fileService: FileService = {
  ...createFilePickers((uri) => Promise.resolve(new File(uri).size)),
  async uploadFile({ url, headers, file, signal, onProgress }) {
    const response = await new File(file.uri).upload(url, {
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(totalBytes, 1)),
    });
    const contentType = new Headers(response.headers).get('Content-Type');
    return { status: response.status, contentType, body: response.body };
  },
  async shareFile(download) {
    const file = await writeToCache(download);
    await shareAsync(file.uri, { mimeType: download.mime });
  },
  async openFile(download) {
    const file = await writeToCache(download);
    // The server gives HTML and SVG the generic type; a viewer would go by the extension and run their scripts.
    const hasKnownType = download.mime !== 'application/octet-stream';
    const options = { mimeType: download.mime };
    if (hasKnownType && (await file.canPreview(options))) {
      await file.preview({ ...options, title: download.name });
    } else {
      await shareAsync(file.uri, options);
    }
  },
  async clearCache() {
    const directories = CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
    directories.filter(({ exists }) => exists).forEach((directory) => directory.delete());
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
