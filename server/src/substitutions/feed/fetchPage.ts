import type { Dependencies } from '../../dependencies.ts';
import { OutboundError, type OutboundFailure, type OutboundResponse } from '../../outbound/outboundClient.ts';
import { getSchoolDate } from '../../time/plainDate.ts';
import { MAX_PLAN_BYTES } from '../limits.ts';
import type { PlanPage } from '../parsers/types.ts';
import { PlanError, type PlanFailure } from '../planError.ts';
import { parsePlanFile } from '../planParser.ts';

const MAX_RETRY_DELAY_MS = 24 * 60 * 60 * 1000;

const FAILURES_BY_OUTBOUND_CODE: Record<OutboundFailure, PlanFailure> = {
  forbidden_url: 'feed_invalid_url',
  timeout: 'feed_timeout',
  too_large: 'plan_too_large',
  unreachable: 'feed_unreachable',
};

const FAILURES_BY_STATUS: Partial<Record<number, PlanFailure>> = {
  // Indiware's server answers a missing file with a list of similar names.
  300: 'feed_not_found',
  401: 'feed_login_rejected',
  403: 'feed_login_rejected',
  404: 'feed_not_found',
  410: 'feed_not_found',
  429: 'feed_rate_limited',
};

/** A parsed page whose links are absolute, with its cache validators. */
export interface FetchedPage extends PlanPage {
  url: string;
  etag?: string;
  lastModified?: string;
}

interface PageRequest {
  url: string;
  authorization: string | undefined;
  cachedPage: FetchedPage | undefined;
  timeoutMs: number;
}

/** Reads a delay in seconds or an HTTP date. */
function parseRetryAfter(header: string | undefined, now: Date): Date | undefined {
  if (header === undefined) {
    return undefined;
  }
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now.getTime();
  return delayMs > 0 ? new Date(now.getTime() + Math.min(delayMs, MAX_RETRY_DELAY_MS)) : undefined;
}

function rethrowAsPlanError(error: unknown): never {
  throw error instanceof OutboundError ? new PlanError(FAILURES_BY_OUTBOUND_CODE[error.code], error.message) : error;
}

async function parseResponse(url: string, response: OutboundResponse, now: Date): Promise<FetchedPage> {
  const { plan, links } = await parsePlanFile(response.body, getSchoolDate(now), url);
  const absoluteLinks = links.flatMap((link) => {
    const href = URL.parse(link.href.replace(/#.*/, ''), response.url)?.href;
    return href ? [{ ...link, href }] : [];
  });
  return {
    url,
    plan,
    links: absoluteLinks,
    etag: response.headers.etag,
    lastModified: response.headers['last-modified'],
  };
}

/** Requests a page conditionally, and returns `cachedPage` if it has not changed. Rejects with PlanError. */
export async function fetchPage(
  { outboundClient, clock }: Pick<Dependencies, 'outboundClient' | 'clock'>,
  { url, authorization, cachedPage, timeoutMs }: PageRequest,
): Promise<FetchedPage> {
  const headers = { authorization, 'if-none-match': cachedPage?.etag, 'if-modified-since': cachedPage?.lastModified };
  const response = await outboundClient
    .sendRequest({ url, headers, maxBytes: MAX_PLAN_BYTES, timeoutMs })
    .catch(rethrowAsPlanError);
  if (response.status === 304 && cachedPage) {
    return cachedPage;
  }
  if (response.status !== 200) {
    throw new PlanError(
      FAILURES_BY_STATUS[response.status] ?? 'feed_server_error',
      `The feed answered with status ${response.status}, expected 200`,
      parseRetryAfter(response.headers['retry-after'], clock.now()),
    );
  }
  return parseResponse(url, response, clock.now());
}
