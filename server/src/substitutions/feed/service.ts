import { eq } from 'drizzle-orm';
import { encryptSecret } from '../../crypto/secrets.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { loadAccess, requireRole, requireVisibleRecord, type Access } from '../../sync/access.ts';
import { getRow } from '../../sync/collection.ts';
import { writeRecord } from '../../sync/runWrite.ts';
import { authorizeFileRead, buildClassPlan } from '../classPlan.ts';
import { feedCollection } from '../collections.ts';
import { PlanError } from '../planError.ts';
import { updatePlanSettings } from '../planSettings.ts';
import type { Feed, FeedInput, PlanPreview } from '../schemas.ts';
import { substitutionFeedCaches } from '../tables.ts';
import {
  deleteUpcomingFeedEntries,
  findFeed,
  selectFeedClasses,
  selectLockedFeedClasses,
  storeFetchedFeed,
} from './feedRows.ts';
import { fetchFeed, type FeedSource } from './fetchFeed.ts';
import { refreshSchoolFeed } from './refreshFeed.ts';

const NO_LOGIN = { username: null, encryptedPassword: null };

function parseFeedUrl(text: string): URL {
  const url = URL.parse(text.includes('://') ? text : `https://${text}`);
  // Credentials in the URL would be stored unencrypted.
  if (!url || !['https:', 'http:'].includes(url.protocol) || url.username !== '' || url.password !== '') {
    throw new PlanError('feed_invalid_url', 'url must be an HTTPS URL without credentials');
  }
  url.hash = '';
  return url;
}

async function buildFeedSource({ db, config }: UserContext, schoolId: string, input: FeedInput): Promise<FeedSource> {
  const { href: url, origin } = parseFeedUrl(input.url);
  if (input.login) {
    const { username, password } = input.login;
    return { url, username, encryptedPassword: encryptSecret(password, config.ENCRYPTION_KEY) };
  }
  const feed = await findFeed(db, schoolId);
  const keepsLogin = input.login === undefined && feed && new URL(feed.url).origin === origin;
  return { ...(keepsLogin ? feed : NO_LOGIN), url };
}

/** The class can have been linked to another school since `schoolId` was read. */
function requireSchoolAdmin(access: Access, classId: string, schoolId: string): void {
  if (requireRole(access, classId, ['admin']).schoolId !== schoolId) {
    throw new ApiError(409, 'feed_school_changed', `classId ${classId} no longer belongs to schoolId ${schoolId}`);
  }
}

export async function previewFeed(context: UserContext, classId: string, input: FeedInput): Promise<PlanPreview> {
  const { className } = input;
  const { schoolId } = await authorizeFileRead(context, classId);
  const source = await buildFeedSource(context, schoolId, input);
  const { plan, startedAt } = await fetchFeed(context, { source, classNames: [className] });
  return buildClassPlan(context.db, plan, { classId, className }, startedAt);
}

/** Saves the feed only if it can be read, so that a typing error never replaces one that works. */
export async function saveFeed(context: UserContext, classId: string, input: FeedInput): Promise<Feed> {
  const { schoolId } = await authorizeFileRead(context, classId);
  const source = await buildFeedSource(context, schoolId, input);
  const feedClasses = await selectFeedClasses(context.db, schoolId);
  const classNames = [input.className, ...feedClasses.map(({ className }) => className)];
  const fetchedFeed = await fetchFeed(context, { source, classNames });
  const scopeIds = [schoolId, ...feedClasses.map((feedClass) => feedClass.classId)];
  return writeRecord(context, feedCollection, scopeIds, async (write, access) => {
    requireSchoolAdmin(access, classId, schoolId);
    await updatePlanSettings(write, classId, { className: input.className });
    return storeFetchedFeed(write, schoolId, source, fetchedFeed);
  });
}

export async function refreshFeed(context: UserContext, classId: string): Promise<Feed> {
  const { schoolId } = await authorizeFileRead(context, classId);
  await refreshSchoolFeed(context, schoolId);
  const feed = await findFeed(context.db, schoolId);
  if (!feed) {
    throw new NotFoundError('Feed');
  }
  return requireVisibleRecord(await loadAccess(context.db, context.userId), feedCollection, feed);
}

export async function deleteFeed(context: UserContext, classId: string): Promise<Feed> {
  const { schoolId } = requireRole(await loadAccess(context.db, context.userId), classId, ['admin']);
  const classIds = (await selectFeedClasses(context.db, schoolId)).map((feedClass) => feedClass.classId);
  return writeRecord(context, feedCollection, [schoolId, ...classIds], async (write, access) => {
    requireSchoolAdmin(access, classId, schoolId);
    const feed = await getRow(write.tx, feedCollection, schoolId);
    if (feed.deleted) {
      return feed;
    }
    for (const feedClass of await selectLockedFeedClasses(write, schoolId)) {
      await deleteUpcomingFeedEntries(write, feedClass.classId);
    }
    await write.tx.delete(substitutionFeedCaches).where(eq(substitutionFeedCaches.schoolId, schoolId));
    return write.update(feedCollection, feed, { ...NO_LOGIN, url: '', deleted: true });
  });
}
