import { readSnapshot } from '../database/transaction.ts';
import type { UserContext } from '../dependencies.ts';

const EXPORT_FORMAT_VERSION = 1;

/** Collects every feature's records of the caller from one snapshot. */
export function buildDataExport({ db, clock, registry, userId }: UserContext): Promise<object> {
  return readSnapshot(db, async (tx) => {
    const sections: Record<string, unknown[]> = {};
    for (const handler of registry.userData) {
      for (const [name, records] of Object.entries((await handler.exportRecords?.(tx, userId)) ?? {})) {
        sections[name] = [...(sections[name] ?? []), ...records];
      }
    }
    return { formatVersion: EXPORT_FORMAT_VERSION, exportedAt: clock.now().toISOString(), ...sections };
  });
}
