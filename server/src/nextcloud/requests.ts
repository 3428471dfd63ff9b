import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { OutboundError, type OutboundRequest, type OutboundResponse } from '../outbound/outboundClient.ts';
import { createUnexpectedStatusError, FAILURES_BY_OUTBOUND_CODE, NextcloudError } from './errors.ts';
import type { NextcloudCredentials } from './schemas.ts';
import { nextcloudSuspensions } from './tables.ts';

// Nextcloud delays a 401 by up to 25 s. A shorter timeout would miss the revocation and send the password again.
const TIMEOUT_MS = 30_000;
const MAX_RESPONSE_BYTES = 2 * 1024 * 1024;
const SUSPENSION_MINUTES = 30;

export type NextcloudRequest = Partial<OutboundRequest> & { url: string };

export function buildAuthorization({ username, appPassword }: NextcloudCredentials): string {
  return `Basic ${Buffer.from(`${username}:${appPassword}`).toString('base64')}`;
}

function rethrowAsNextcloudError(error: unknown): never {
  throw error instanceof OutboundError ? new NextcloudError(FAILURES_BY_OUTBOUND_CODE[error.code]) : error;
}

/** Resolves for every status except 429, which suspends all requests to the host. */
export async function sendNextcloudRequest(
  { db, clock, outboundClient }: Dependencies,
  request: NextcloudRequest,
): Promise<OutboundResponse> {
  const { host } = new URL(request.url);
  const isSuspended = and(eq(nextcloudSuspensions.host, host), gt(nextcloudSuspensions.expiresAt, clock.now()));
  if ((await db.$count(nextcloudSuspensions, isSuspended)) > 0) {
    throw new NextcloudError('nextcloud_throttled');
  }

  const response = await outboundClient
    .sendRequest({ timeoutMs: TIMEOUT_MS, maxBytes: MAX_RESPONSE_BYTES, ...request })
    .catch(rethrowAsNextcloudError);
  if (response.status === 429) {
    const expiresAt = addMinutes(clock.now(), SUSPENSION_MINUTES);
    await db
      .insert(nextcloudSuspensions)
      .values({ host, expiresAt })
      .onConflictDoUpdate({ target: nextcloudSuspensions.host, set: { expiresAt } });
    throw new NextcloudError('nextcloud_throttled');
  }
  return response;
}

export function parseJsonResponse<Result>({ status, body }: OutboundResponse, schema: z.ZodType<Result>): Result {
  if (status !== 200) {
    throw createUnexpectedStatusError(status);
  }
  try {
    return schema.parse(JSON.parse(body.toString()));
  } catch {
    throw new NextcloudError('nextcloud_invalid_response');
  }
}
