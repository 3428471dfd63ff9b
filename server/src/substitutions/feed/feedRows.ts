import { and, eq, gte, sql } from 'drizzle-orm';
import { classes } from '../../classes/tables.ts';
import type { Queryable } from '../../database/database.ts';
import { selectRowsById } from '../../sync/collection.ts';
import type { Write } from '../../sync/write.ts';
import { getSchoolDate } from '../../time/plainDate.ts';
import { buildClassPlan, storeClassPlan } from '../classPlan.ts';
import { feedCollection } from '../collections.ts';
import type { Plan } from '../parsers/types.ts';
import { updatePlanSettings } from '../planSettings.ts';
import { deleteSubstitutions, selectSubstitutions } from '../substitutionRows.ts';
import { planSettings, substitutionFeedCaches, substitutions, type FeedRow } from '../tables.ts';
import type { FeedSource, FetchedFeed } from './fetchFeed.ts';
import type { FetchedPage } from './fetchPage.ts';

export interface FeedClass {
  classId: string;
  /** The class's name in the feed. */
  className: string;
}

export async function findFeed(db: Queryable, schoolId: string): Promise<FeedRow | undefined> {
  const rows = await selectRowsById(db, feedCollection, schoolId, [schoolId]);
  return rows.find(({ deleted }) => !deleted);
}

export function selectFeedClasses(db: Queryable, schoolId: string): Promise<FeedClass[]> {
  return db
    .select({ classId: classes.id, className: sql<string>`coalesce(${planSettings.className}, ${classes.name})` })
    .from(classes)
    .leftJoin(planSettings, eq(planSettings.scopeId, classes.id))
    .where(eq(classes.schoolId, schoolId));
}

/** A class can join or leave the school between the choice of the scopes to lock and the write. */
export async function selectLockedFeedClasses(write: Write, schoolId: string): Promise<FeedClass[]> {
  const feedClasses = await selectFeedClasses(write.tx, schoolId);
  return feedClasses.filter(({ classId }) => write.isLocked(classId));
}

export async function selectCachedPages(db: Queryable, schoolId: string): Promise<FetchedPage[]> {
  const [cache] = await db.select().from(substitutionFeedCaches).where(eq(substitutionFeedCaches.schoolId, schoolId));
  return cache?.pages ?? [];
}

/** A feed decides its own days and all later ones. Today's entries stay when its headings have moved on to tomorrow. */
function isReplacedByFeed(date: string, { dates, hasDayHeadings }: Plan, today: string): boolean {
  if (date === today) {
    return !hasDayHeadings || dates.some((planDate) => planDate <= today);
  }
  return date > today || dates.includes(date);
}

/** Stores a successful fetch for every class of the school that `write` has locked. */
export async function storeFetchedFeed(
  write: Write,
  schoolId: string,
  { url, username, encryptedPassword }: FeedSource,
  { plan, pages, startedAt }: FetchedFeed,
): Promise<FeedRow> {
  const today = getSchoolDate(write.now);
  for (const feedClass of await selectLockedFeedClasses(write, schoolId)) {
    const classPlan = await buildClassPlan(write.tx, plan, feedClass, write.now);
    await storeClassPlan(write, feedClass.classId, classPlan, ({ date }) => isReplacedByFeed(date, plan, today));
  }
  const cacheablePages = pages.filter(({ etag, lastModified }) => etag ?? lastModified);
  await write.tx
    .insert(substitutionFeedCaches)
    .values({ schoolId, pages: cacheablePages })
    .onConflictDoUpdate({ target: substitutionFeedCaches.schoolId, set: { pages: cacheablePages } });
  const status = { format: plan.format, fetchedAt: startedAt, failure: null, retryAt: null, deleted: false };
  return write.upsert(feedCollection, { id: schoolId, scopeId: schoolId, url, username, encryptedPassword, ...status });
}

/** For a class that has lost its feed: nothing would withdraw its upcoming entries any more. */
export async function deleteUpcomingFeedEntries(write: Write, classId: string): Promise<void> {
  const isUpcoming = and(eq(substitutions.source, 'feed'), gte(substitutions.date, getSchoolDate(write.now)));
  await deleteSubstitutions(write, classId, await selectSubstitutions(write.tx, classId, isUpcoming), null);
  await updatePlanSettings(write, classId, { skippedValues: [] });
}
