import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { defineCronJob, type Job } from '../../jobs/job.ts';
import { enqueueJob } from '../../jobs/jobQueue.ts';
import { loadSchoolCalendar } from '../../schoolCalendar/service.ts';
import { selectScopeIds } from '../../sync/collection.ts';
import { runWrite } from '../../sync/runWrite.ts';
import type { Write } from '../../sync/write.ts';
import { addPlainDays, getSchoolDate } from '../../time/plainDate.ts';
import { feedCollection } from '../collections.ts';
import { PlanError } from '../planError.ts';
import { substitutionFeeds, type FeedRow } from '../tables.ts';
import { findFeed, selectCachedPages, selectFeedClasses, storeFetchedFeed } from './feedRows.ts';
import { fetchFeed } from './fetchFeed.ts';

// Simultaneous refreshes would take every database connection from the requests.
const REFRESH_SPACING_SECONDS = 1;
const MAX_REFRESH_DELAY_SECONDS = 600;

/** Skips `work` if an admin or another fetch has written `feed` since it was read. */
function writeUnlessOutdated(
  dependencies: Dependencies,
  feed: FeedRow,
  classIds: string[],
  work: (write: Write) => Promise<FeedRow>,
): Promise<void> {
  return runWrite(dependencies, [feed.id, ...classIds], async (write) => {
    if ((await findFeed(write.tx, feed.id))?.revision === feed.revision) {
      await work(write);
    }
  });
}

/** Fetches the school's feed once for all of its classes. A failure is recorded on the feed and changes no entry. */
export async function refreshSchoolFeed(dependencies: Dependencies, schoolId: string): Promise<void> {
  const { db, clock } = dependencies;
  const feed = await findFeed(db, schoolId);
  if (!feed || (feed.retryAt && feed.retryAt > clock.now())) {
    return;
  }
  const feedClasses = await selectFeedClasses(db, schoolId);
  const classIds = feedClasses.map(({ classId }) => classId);
  const classNames = feedClasses.map(({ className }) => className);
  const cachedPages = await selectCachedPages(db, schoolId);
  try {
    const fetchedFeed = await fetchFeed(dependencies, { source: feed, classNames, cachedPages });
    await writeUnlessOutdated(dependencies, feed, classIds, (write) =>
      storeFetchedFeed(write, schoolId, feed, fetchedFeed),
    );
  } catch (error) {
    if (!(error instanceof PlanError)) {
      throw error;
    }
    const status = { failure: error.code, retryAt: error.retryAt ?? null };
    await writeUnlessOutdated(dependencies, feed, [], (write) => write.update(feedCollection, feed, status));
  }
}

async function hasSchoolTodayOrTomorrow({ db, clock }: Dependencies, schoolId: string): Promise<boolean> {
  const today = getSchoolDate(clock.now());
  const tomorrow = addPlainDays(today, 1);
  for (const { classId } of await selectFeedClasses(db, schoolId)) {
    const { schoolDays, endDate } = await loadSchoolCalendar(db, classId, clock.now());
    // Past the end of the holiday data, any day can be a school day.
    if (tomorrow > endDate || schoolDays.some(({ date }) => date === today || date === tomorrow)) {
      return true;
    }
  }
  return false;
}

export const refreshFeedJob: Job<{ schoolId: string; isScheduled: boolean }> = {
  name: 'refresh-substitution-feed',
  workerCount: 3,
  async run(dependencies, { schoolId, isScheduled }) {
    if (!isScheduled || (await hasSchoolTodayOrTomorrow(dependencies, schoolId))) {
      await refreshSchoolFeed(dependencies, schoolId);
    }
  },
};

export const scheduleFeedsJob = defineCronJob(
  'schedule-substitution-feeds',
  '*/15 * * * *',
  async ({ db, jobQueue }) => {
    const schoolIds = await selectScopeIds(db, substitutionFeeds, eq(substitutionFeeds.deleted, false));
    for (const [index, schoolId] of schoolIds.sort().entries()) {
      const startAfter = (index * REFRESH_SPACING_SECONDS) % MAX_REFRESH_DELAY_SECONDS;
      await enqueueJob(jobQueue, db, refreshFeedJob, { schoolId, isScheduled: true }, { startAfter });
    }
  },
);
