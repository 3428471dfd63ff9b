import { and, eq, lt } from 'drizzle-orm';
import { defineCronJob } from '../jobs/job.ts';
import { selectScopeIds } from '../sync/collection.ts';
import { PURGED_FIELDS } from '../sync/purge.ts';
import { runWrite } from '../sync/runWrite.ts';
import { addPlainDays, getSchoolDate } from '../time/plainDate.ts';
import { substitutionCollection } from './collections.ts';
import { substitutions } from './tables.ts';

const RETENTION_DAYS = 90;
const ERASED_FIELDS = { ...PURGED_FIELDS, teacher: '', originalTeacher: '', room: '', note: '' };

export function getOldestRetainedDate(now: Date): string {
  return addPlainDays(getSchoolDate(now), -RETENTION_DAYS);
}

/** Entries name absent teachers, so they are not kept as a history. */
export const purgeSubstitutionsJob = defineCronJob('purge-substitutions', '40 3 * * *', async (dependencies) => {
  const oldestDate = getOldestRetainedDate(dependencies.clock.now());
  const isExpired = and(eq(substitutions.purged, false), lt(substitutions.date, oldestDate));
  for (const classId of await selectScopeIds(dependencies.db, substitutions, isExpired)) {
    await runWrite(dependencies, [classId], (write) =>
      write.updateWhere(substitutionCollection, classId, isExpired, ERASED_FIELDS),
    );
  }
});
