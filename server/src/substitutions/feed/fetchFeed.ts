import { decryptSecret } from '../../crypto/secrets.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getSchoolDate } from '../../time/plainDate.ts';
import { includesClass } from '../notation/classNames.ts';
import type { PageLink, Plan } from '../parsers/types.ts';
import { PlanError } from '../planError.ts';
import type { FeedRow } from '../tables.ts';
import { listEntryLinks } from './entryLinks.ts';
import { fetchPage, type FetchedPage } from './fetchPage.ts';

const MAX_PAGE_COUNT = 40;
const FEED_TIMEOUT_MS = 60_000;
const MAX_FEED_ENTRY_COUNT = 100_000;

export type FeedSource = Pick<FeedRow, 'url' | 'username' | 'encryptedPassword'>;

interface FeedRequest {
  source: FeedSource;
  /** Selects the pages of an index by class. */
  classNames: string[];
  cachedPages?: FetchedPage[];
}

export interface FetchedFeed {
  plan: Plan;
  pages: FetchedPage[];
  startedAt: Date;
}

/** A linked page of another origin must not receive the login. */
function buildAuthorization(source: FeedSource, pageUrl: string, encryptionKey: string): string | undefined {
  if (source.encryptedPassword === null || new URL(pageUrl).origin !== new URL(source.url).origin) {
    return undefined;
  }
  const password = decryptSecret(source.encryptedPassword, encryptionKey);
  return `Basic ${Buffer.from(`${source.username}:${password}`).toString('base64')}`;
}

function ignoreMissingDatedFile(error: unknown, link: PageLink): undefined {
  if (link.role === 'datedFile' && error instanceof PlanError && error.code === 'feed_not_found') {
    return undefined;
  }
  throw error;
}

function requireWithinLimits(pageCount: number, pages: FetchedPage[]): void {
  if (pageCount > MAX_PAGE_COUNT) {
    throw new PlanError('feed_too_many_pages', `pageCount ${pageCount} exceeds MAX_PAGE_COUNT ${MAX_PAGE_COUNT}`);
  }
  const entryCount = pages.reduce((count, { plan }) => count + (plan?.entries.length ?? 0), 0);
  if (entryCount > MAX_FEED_ENTRY_COUNT) {
    throw new PlanError(
      'plan_too_large',
      `entryCount ${entryCount} exceeds MAX_FEED_ENTRY_COUNT ${MAX_FEED_ENTRY_COUNT}`,
    );
  }
}

function mergePages(pages: FetchedPage[]): Plan {
  if (pages.length === 0) {
    throw new PlanError('feed_not_found', 'None of the dated files of the feed exists');
  }
  const plans = pages.flatMap(({ plan }) => plan ?? []);
  if (!plans[0]) {
    throw new PlanError('plan_unrecognized', `None of the feed's ${pages.length} pages is a substitution plan`);
  }
  return {
    format: plans[0].format,
    dates: [...new Set(plans.flatMap(({ dates }) => dates))].sort(),
    entries: plans.flatMap(({ entries }) => entries),
    skippedRows: plans.flatMap(({ skippedRows }) => skippedRows),
    hasDayHeadings: plans.some(({ hasDayHeadings }) => hasDayHeadings),
    isPartial: false,
  };
}

/** Fetches every page of a feed. One failed page rejects with PlanError, or its entries would count as withdrawn. */
export async function fetchFeed(
  dependencies: Dependencies,
  { source, classNames, cachedPages = [] }: FeedRequest,
): Promise<FetchedFeed> {
  const { clock, config } = dependencies;
  const startedAt = clock.now();
  const pages: FetchedPage[] = [];
  const entryLinks = listEntryLinks(source.url, getSchoolDate(startedAt));
  // Also the work queue: iterating a Map visits the entries that are added meanwhile.
  const linksByUrl = new Map(entryLinks.map((link) => [link.href, link]));

  for (const [url, link] of linksByUrl) {
    const timeoutMs = startedAt.getTime() + FEED_TIMEOUT_MS - clock.now().getTime();
    if (timeoutMs <= 0) {
      throw new PlanError('feed_timeout', `Fetching the feed exceeds FEED_TIMEOUT_MS ${FEED_TIMEOUT_MS}`);
    }
    const page = await fetchPage(dependencies, {
      url,
      authorization: buildAuthorization(source, url, config.ENCRYPTION_KEY),
      cachedPage: cachedPages.find((cachedPage) => cachedPage.url === url),
      timeoutMs,
    }).catch((error: unknown) => ignoreMissingDatedFile(error, link));
    if (!page) {
      continue;
    }
    const newLinks = page.links
      .filter(({ href }) => !linksByUrl.has(href))
      .filter(({ classList }) => !classList || classNames.some((className) => includesClass(classList, className)));
    if (!page.plan && newLinks.length === 0 && link.role !== 'frame') {
      throw new PlanError('plan_unrecognized', 'A page of the feed is no substitution plan and links to none');
    }
    pages.push(page);
    newLinks.forEach((newLink) => linksByUrl.set(newLink.href, newLink));
    requireWithinLimits(linksByUrl.size, pages);
  }
  return { plan: mergePages(pages), pages, startedAt };
}
