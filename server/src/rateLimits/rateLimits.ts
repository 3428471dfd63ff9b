import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashToken } from '../crypto/tokens.ts';
import type { Database } from '../database/database.ts';
import { RateLimitError } from '../http/errors.ts';
import { defineCronJob } from '../jobs/job.ts';
import { rateLimits } from './tables.ts';

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_ACCOUNT = 10;
// A whole school shares one IP address.
export const MAX_ATTEMPTS_PER_IP_ADDRESS = 500;

export interface RateLimit {
  key: string;
  maxAttempts: number;
}

export interface Attempt {
  action: string;
  /** A user id or an e-mail address; absent for anonymous attempts. */
  account?: string;
  ipAddress: string;
}

function createLimiter(db: Database, maxAttempts: number): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: maxAttempts,
    duration: WINDOW_SECONDS,
  });
}

/** Counts one attempt, and rejects with 429 above `maxAttempts` within WINDOW_SECONDS. Keys are stored hashed. */
export async function consumeAttempt(db: Database, { key, maxAttempts }: RateLimit): Promise<void> {
  try {
    await createLimiter(db, maxAttempts).consume(hashToken(key));
  } catch (error) {
    throw error instanceof RateLimiterRes
      ? new RateLimitError(maxAttempts, Math.ceil(error.msBeforeNext / 1000))
      : error;
  }
}

/** Limits how often `verify` may fail. It counts first and refunds a success, so parallel guesses cannot exceed the limit. */
export async function limitFailures<Result>(
  db: Database,
  attempt: Attempt,
  verify: () => Promise<Result>,
): Promise<Result> {
  const limits: RateLimit[] = [
    { key: `${attempt.action}:ip:${attempt.ipAddress}`, maxAttempts: MAX_ATTEMPTS_PER_IP_ADDRESS },
  ];
  if (attempt.account !== undefined) {
    // Checked first, so that one blocked account does not use up the attempts of its IP address.
    limits.unshift({ key: `${attempt.action}:account:${attempt.account}`, maxAttempts: MAX_FAILURES_PER_ACCOUNT });
  }
  for (const limit of limits) {
    await consumeAttempt(db, limit);
  }
  const result = await verify();
  await Promise.all(limits.map(({ key, maxAttempts }) => createLimiter(db, maxAttempts).reward(hashToken(key))));
  return result;
}

export const purgeRateLimitsJob = defineCronJob('purge-rate-limits', '5 * * * *', async ({ db }) => {
  // The library stamps `expire` from the system clock, not from the injected one.
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
});
