import { posix } from 'node:path';

export interface FakeEntry {
  fileId: number;
  /** Null for a directory. */
  bytes: Buffer | null;
}

export class FakeFileTree {
  readonly entries = new Map<string, FakeEntry>([['/', { fileId: 1, bytes: null }]]);
  private lastFileId = 1;

  /** Creates missing parent directories. As in Nextcloud, overwriting a file keeps its id. */
  putEntry(path: string, bytes: Buffer | null): void {
    if (!this.hasParent(path)) {
      this.putEntry(posix.dirname(path), null);
    }
    this.entries.set(path, { fileId: this.entries.get(path)?.fileId ?? ++this.lastFileId, bytes });
  }

  hasParent(path: string): boolean {
    return this.entries.has(posix.dirname(path));
  }

  listChildren(directoryPath: string): [string, FakeEntry][] {
    return [...this.entries].filter(([path]) => path !== '/' && posix.dirname(path) === directoryPath);
  }
}
