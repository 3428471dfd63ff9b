import { and, eq, gt, lte } from 'drizzle-orm';
import { hashToken } from '../crypto/tokens.ts';
import type { Queryable } from '../database/database.ts';
import { ApiError } from '../http/errors.ts';
import { defineCronJob } from '../jobs/job.ts';
import { mailTokens, users, type UserRow } from './tables.ts';

type MailTokenRow = typeof mailTokens.$inferSelect;
type Purpose = MailTokenRow['purpose'];

export class InvalidMailTokenError extends ApiError {
  constructor() {
    super(400, 'invalid_code', 'Code or token is unknown, expired or already used');
  }
}

export async function saveMailToken(
  db: Queryable,
  token: string,
  fields: Omit<MailTokenRow, 'tokenHash'>,
): Promise<void> {
  await db.insert(mailTokens).values({ ...fields, tokenHash: hashToken(token) });
}

export async function getUserByMailToken(db: Queryable, purpose: Purpose, token: string, now: Date): Promise<UserRow> {
  const [match] = await db
    .select({ user: users })
    .from(mailTokens)
    .innerJoin(users, and(eq(users.id, mailTokens.userId), eq(users.email, mailTokens.email)))
    .where(
      and(eq(mailTokens.tokenHash, hashToken(token)), eq(mailTokens.purpose, purpose), gt(mailTokens.expiresAt, now)),
    );
  if (!match) {
    throw new InvalidMailTokenError();
  }
  return match.user;
}

export async function deleteMailTokens(db: Queryable, purpose: Purpose, userId: string): Promise<void> {
  await db.delete(mailTokens).where(and(eq(mailTokens.userId, userId), eq(mailTokens.purpose, purpose)));
}

export const purgeMailTokensJob = defineCronJob('purge-mail-tokens', '15 3 * * *', async ({ db, clock }) => {
  await db.delete(mailTokens).where(lte(mailTokens.expiresAt, clock.now()));
});
