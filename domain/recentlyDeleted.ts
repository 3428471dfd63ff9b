import { subDays } from 'date-fns/subDays';

const DELETED_RETENTION_DAYS = 30;

interface DeletableRecord {
  deleted: boolean;
  purged: boolean;
  updatedAt: string;
}

/** Returns the tombstones that can still be restored. */
export function listRecentlyDeleted<Item extends DeletableRecord>(records: readonly Item[], now: Date): Item[] {
  const cutoff = subDays(now, DELETED_RETENTION_DAYS).toISOString();
  return records.filter(({ deleted, purged, updatedAt }) => deleted && !purged && updatedAt >= cutoff);
}
