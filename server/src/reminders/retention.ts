import { subDays } from 'date-fns/subDays';
import { and, eq, lt, ne } from 'drizzle-orm';
import { defineCronJob, type Job } from '../jobs/job.ts';
import { selectScopeIds } from '../sync/collection.ts';
import { definePurgeJob, PURGED_FIELDS } from '../sync/purge.ts';
import { runWrite } from '../sync/runWrite.ts';
import { reminderCollection } from './collections.ts';
import { reminders } from './tables.ts';

const FINISHED_RETENTION_DAYS = 30;
const ERASED_FIELDS = { text: '', notificationText: '', laterOccurrences: [] };

const purgeFinishedRemindersJob = defineCronJob('purge-finished-reminders', '35 3 * * *', async (dependencies) => {
  const cutoff = subDays(dependencies.clock.now(), FINISHED_RETENTION_DAYS);
  const isExpired = and(ne(reminders.state, 'scheduled'), eq(reminders.deleted, false), lt(reminders.fireAt, cutoff));
  for (const userId of await selectScopeIds(dependencies.db, reminders, isExpired)) {
    await runWrite(dependencies, [userId], (write) =>
      write.updateWhere(reminderCollection, userId, isExpired, { ...ERASED_FIELDS, ...PURGED_FIELDS }),
    );
  }
});

export const retentionJobs: Job[] = [definePurgeJob(reminderCollection, ERASED_FIELDS), purgeFinishedRemindersJob];
