import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Request } from 'express';
import { generateToken, hashToken } from '../crypto/tokens.ts';
import { defineBatchedLookup } from '../database/batchedLookup.ts';
import type { Queryable } from '../database/database.ts';
import { definePreparedQuery, matchAny } from '../database/preparedQuery.ts';
import type { Dependencies, RequestContext } from '../dependencies.ts';
import { NotFoundError, UnauthorizedError } from '../http/errors.ts';
import { getIpAddress, parseInput } from '../http/requestInput.ts';
import { idSchema } from '../http/schemas.ts';
import { defineCronJob } from '../jobs/job.ts';
import { sessions } from './tables.ts';

const SESSION_IDLE_DAYS = 90;
// Limits the sliding expiry to one write per session and hour.
const RENEWAL_INTERVAL_HOURS = 1;

const idempotencyKeySchema = idSchema.optional();

type ActiveSession = Pick<typeof sessions.$inferSelect, 'id' | 'userId'>;

const getSessionsQuery = definePreparedQuery((db) =>
  db
    .select({
      id: sessions.id,
      userId: sessions.userId,
      tokenHash: sessions.tokenHash,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .where(matchAny(sessions.tokenHash, 'tokenHashes'))
    .prepare('select_sessions'),
);

const findSessionByTokenHash = defineBatchedLookup(async (db, tokenHashes) => {
  const rows = await getSessionsQuery(db).execute({ tokenHashes });
  return new Map(rows.map((row) => [row.tokenHash, row]));
});

const getActiveSessionsQuery = definePreparedQuery((db) =>
  db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(matchAny(sessions.id, 'sessionIds'), gt(sessions.lastUsedAt, sql.placeholder('expiryCutoff'))))
    .prepare('select_active_sessions'),
);

function getExpiryCutoff(now: Date): Date {
  return subDays(now, SESSION_IDLE_DAYS);
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(db: Queryable, userId: string, now: Date, deviceName?: string): Promise<string> {
  const token = generateToken();
  await db
    .insert(sessions)
    .values({ userId, deviceName, tokenHash: hashToken(token), createdAt: now, lastUsedAt: now });
  return token;
}

export function parseBearerToken(authorizationHeader: string | undefined): string | undefined {
  return authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
}

/** Looks up an active session and extends its expiry. */
export async function findSession(
  { db, clock }: Dependencies,
  token: string | undefined,
): Promise<ActiveSession | undefined> {
  if (token === undefined) {
    return undefined;
  }
  const now = clock.now();
  const session = await findSessionByTokenHash(db, hashToken(token));
  if (!session || session.lastUsedAt <= getExpiryCutoff(now)) {
    return undefined;
  }
  if (session.lastUsedAt < subHours(now, RENEWAL_INTERVAL_HOURS)) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.id));
  }
  return session;
}

export async function authenticateRequest(dependencies: Dependencies, request: Request): Promise<RequestContext> {
  const session = await findSession(dependencies, parseBearerToken(request.headers.authorization));
  if (!session) {
    throw new UnauthorizedError();
  }
  return {
    ...dependencies,
    userId: session.userId,
    sessionId: session.id,
    ipAddress: getIpAddress(request),
    idempotencyKey: parseInput('Idempotency-Key', idempotencyKeySchema, request.get('Idempotency-Key')),
  };
}

export async function selectActiveSessionIds({ db, clock }: Dependencies, sessionIds: string[]): Promise<Set<string>> {
  const rows = await getActiveSessionsQuery(db).execute({ sessionIds, expiryCutoff: getExpiryCutoff(clock.now()) });
  return new Set(rows.map(({ id }) => id));
}

export async function endSession({ db, changeBus, userId }: RequestContext, sessionId: string): Promise<void> {
  const { rowCount } = await db.delete(sessions).where(and(eq(sessions.id, sessionId), eq(sessions.userId, userId)));
  if (rowCount === 0) {
    throw new NotFoundError('Session');
  }
  changeBus.invalidateScope(userId);
}

export const purgeSessionsJob = defineCronJob('purge-sessions', '10 3 * * *', async ({ db, clock }) => {
  await db.delete(sessions).where(lte(sessions.lastUsedAt, getExpiryCutoff(clock.now())));
});
