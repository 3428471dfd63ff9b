import { subDays } from 'date-fns/subDays';
import { and, eq, lt } from 'drizzle-orm';
import { defineCronJob, type Job } from '../jobs/job.ts';
import { selectScopeIds, type Collection } from './collection.ts';
import type { EditableTable } from './editable.ts';
import { runWrite } from './runWrite.ts';
import type { RowPatch } from './write.ts';

const DELETED_RETENTION_DAYS = 30;

export const PURGED_FIELDS = { deleted: true, purged: true, createdBy: null, updatedBy: null };

/** Declares a nightly job that overwrites the content of expired tombstones with `erasedFields`. */
export function definePurgeJob<Table extends EditableTable>(
  collection: Collection<Table>,
  erasedFields: RowPatch<Table>,
): Job {
  const { table } = collection;
  return defineCronJob(`purge-${collection.name}`, '30 3 * * *', async (dependencies) => {
    const cutoff = subDays(dependencies.clock.now(), DELETED_RETENTION_DAYS);
    const isExpired = and(eq(table.deleted, true), eq(table.purged, false), lt(table.updatedAt, cutoff));
    for (const scopeId of await selectScopeIds(dependencies.db, table, isExpired)) {
      await runWrite(dependencies, [scopeId], (write) =>
        write.updateWhere(collection, scopeId, isExpired, { ...erasedFields, ...PURGED_FIELDS }),
      );
    }
  });
}
