import type { Readable } from 'node:stream';

/** Stores file contents under keys that the server generates. */
export interface FileStorage {
  putFile(key: string, sourcePath: string): Promise<void>;
  /** Resolves to undefined if `key` does not exist. */
  openFile(key: string): Promise<Readable | undefined>;
  /** Succeeds if `key` does not exist. */
  deleteFile(key: string): Promise<void>;
}
