import { and, eq, or, type SQL } from 'drizzle-orm';
import { userCollection } from '../auth/collections.ts';
import { membershipCollection } from '../classes/collections.ts';
import { ROLES } from '../classes/roles.ts';
import { decryptSecret, encryptSecret } from '../crypto/secrets.ts';
import { generateToken, hashToken } from '../crypto/tokens.ts';
import type { Queryable } from '../database/database.ts';
import type { UserContext } from '../dependencies.ts';
import { loadAccess, requireRole, type ClassAccess } from '../sync/access.ts';
import { runWrite } from '../sync/runWrite.ts';
import { defineTrigger } from '../sync/trigger.ts';
import { ROOT_PATH } from './caldav/resources.ts';
import type { CalendarSubscription } from './schemas.ts';
import { calendarSubscriptions } from './tables.ts';

function matchSubscription(userId: string, classId: string): SQL | undefined {
  return and(eq(calendarSubscriptions.userId, userId), eq(calendarSubscriptions.classId, classId));
}

function describeSubscription({ config }: UserContext, classId: string, token: string): CalendarSubscription {
  // Only the password is checked. Clients store one password per user name, so the name differs between classes.
  const username = `ranzen-${classId.slice(0, 4)}`;
  return {
    icsUrl: `${config.API_URL}/calendar-feeds/${token}/ranzen.ics`,
    caldav: { url: config.API_URL + ROOT_PATH, username, password: token },
  };
}

async function findToken({ config, userId }: UserContext, db: Queryable, classId: string): Promise<string | undefined> {
  requireRole(await loadAccess(db, userId), classId, ROLES);
  const [row] = await db.select().from(calendarSubscriptions).where(matchSubscription(userId, classId));
  return row && decryptSecret(row.encryptedToken, config.ENCRYPTION_KEY);
}

export async function findSubscription(context: UserContext, classId: string): Promise<CalendarSubscription | null> {
  const token = await findToken(context, context.db, classId);
  return token ? describeSubscription(context, classId, token) : null;
}

/** Locks the class, so that a concurrent removal cannot leave a token behind. */
export function ensureSubscription(context: UserContext, classId: string): Promise<CalendarSubscription> {
  const { config, userId } = context;
  return runWrite(context, [classId], async ({ tx }) => {
    const existingToken = await findToken(context, tx, classId);
    const token = existingToken ?? generateToken();
    if (!existingToken) {
      const encryptedToken = encryptSecret(token, config.ENCRYPTION_KEY);
      await tx.insert(calendarSubscriptions).values({ userId, classId, tokenHash: hashToken(token), encryptedToken });
    }
    return describeSubscription(context, classId, token);
  });
}

export async function revokeSubscription({ db, userId }: UserContext, classId: string): Promise<void> {
  requireRole(await loadAccess(db, userId), classId, ROLES);
  await db.delete(calendarSubscriptions).where(matchSubscription(userId, classId));
}

/** Returns the current membership of the token's owner in the token's class. */
export async function authenticateToken(db: Queryable, token: string): Promise<ClassAccess | undefined> {
  const [row] = await db
    .select()
    .from(calendarSubscriptions)
    .where(eq(calendarSubscriptions.tokenHash, hashToken(token)));
  return row && (await loadAccess(db, row.userId)).classes.find(({ classId }) => classId === row.classId);
}

/** A token ends with its membership, so that rejoining does not revive it. */
export const revokeOnLeaveTrigger = defineTrigger(membershipCollection, async ({ tx }, changes) => {
  const conditions = changes
    .filter(({ row }) => row.deleted)
    .map(({ row }) => matchSubscription(row.userId, row.classId));
  if (conditions.length > 0) {
    await tx.delete(calendarSubscriptions).where(or(...conditions));
  }
});

/** Whoever knew the old password could have copied a token. */
export const revokeOnPasswordChangeTrigger = defineTrigger(userCollection, async ({ tx }, changes) => {
  for (const { row, previousRow = row } of changes) {
    if (row.passwordHash !== previousRow.passwordHash) {
      await tx.delete(calendarSubscriptions).where(eq(calendarSubscriptions.userId, row.id));
    }
  }
});
