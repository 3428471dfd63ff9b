import { getUserPrefix, readJson, type KeyValueStorage } from '@/services/storage';
import type { CacheWriter } from './cacheWriter';

// A forgotten range causes at worst a needless conflict message.
const MAX_RECORD_COUNT = 500;

/** The latest run of consecutive versions of one record that this device produced. */
interface VersionRange {
  recordId: string;
  firstVersion: number;
  lastVersion: number;
}

/** Tells this device's own edits from other people's, so that only the latter cause conflicts. */
export class ProducedVersions {
  private ranges: VersionRange[] = [];
  private readonly storageKey: string;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly cacheWriter: CacheWriter,
    userId: string,
  ) {
    this.storageKey = `${getUserPrefix(userId)}producedVersions`;
  }

  async load(): Promise<void> {
    this.ranges = (await readJson<{ ranges: VersionRange[] }>(this.storage, this.storageKey))?.ranges ?? [];
  }

  /** Advances `baseVersion` across the versions directly after it that this device produced, and no further. */
  advanceVersion(recordId: string, baseVersion: number): number {
    const range = this.findRange(recordId);
    return range && baseVersion >= range.firstVersion - 1 ? Math.max(baseVersion, range.lastVersion) : baseVersion;
  }

  async addVersion(recordId: string, version: number): Promise<void> {
    const range = this.findRange(recordId);
    // A replayed request reports `lastVersion` again.
    const isConsecutive = range !== undefined && (version === range.lastVersion || version === range.lastVersion + 1);
    const newRange = { recordId, firstVersion: isConsecutive ? range.firstVersion : version, lastVersion: version };
    await this.saveRanges([...this.ranges.filter((other) => other !== range), newRange].slice(-MAX_RECORD_COUNT));
  }

  async removeVersions(matchesRecord: (recordId: string) => boolean): Promise<void> {
    if (this.ranges.length > 0) {
      await this.saveRanges(this.ranges.filter(({ recordId }) => !matchesRecord(recordId)));
    }
  }

  private async saveRanges(ranges: VersionRange[]): Promise<void> {
    this.ranges = ranges;
    const json = JSON.stringify({ formatVersion: 1, ranges });
    try {
      await this.cacheWriter.writeWithEviction(() => this.storage.setItem(this.storageKey, json));
    } catch {
      // The queue itself fills the storage. The range stays in memory, and dequeuing frees space for the next write.
    }
  }

  private findRange(recordId: string): VersionRange | undefined {
    return this.ranges.find((range) => range.recordId === recordId);
  }
}
