import { copyFile, mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStorage } from './fileStorage.ts';

const OWNER_ONLY_MODE = 0o700;

async function flushToDisk(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}

export function createDirectoryStorage(rootDirectory: string): FileStorage {
  // Keys start with a UUID, whose first two digits spread the files over 256 directories.
  const getPath = (key: string): string => join(rootDirectory, key.slice(0, 2), key);

  return {
    async putFile(key, sourcePath) {
      const path = getPath(key);
      await mkdir(dirname(path), { recursive: true, mode: OWNER_ONLY_MODE });
      await copyFile(sourcePath, path);
      await flushToDisk(path);
    },
    async openFile(key) {
      try {
        return (await open(getPath(key))).createReadStream();
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') {
          return undefined;
        }
        throw error;
      }
    },
    deleteFile: (key) => rm(getPath(key), { force: true }),
  };
}
