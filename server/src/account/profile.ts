import { and, eq, ne } from 'drizzle-orm';
import { requireAvailableEmail } from '../auth/accounts.ts';
import { userCollection } from '../auth/collections.ts';
import { sendVerificationMailJob } from '../auth/emailVerification.ts';
import { deleteMailTokens } from '../auth/mailTokens.ts';
import { hashPassword } from '../auth/passwords.ts';
import type { User } from '../auth/schemas.ts';
import { sessions } from '../auth/tables.ts';
import { renameMember, selectMemberListScopeIds } from '../classes/memberNames.ts';
import type { RequestContext, UserContext } from '../dependencies.ts';
import { consumeAttempt } from '../rateLimits/rateLimits.ts';
import { getRow } from '../sync/collection.ts';
import { runWrite, writeRecord } from '../sync/runWrite.ts';
import { confirmIdentity } from './identity.ts';
import type { EmailChange, PasswordChange, ProfilePatch } from './schemas.ts';

const MAX_EMAIL_CHANGES = 5;

export async function updateProfile(context: UserContext, patch: ProfilePatch): Promise<User> {
  const { db, userId } = context;
  const classIds = patch.displayName === undefined ? [] : await selectMemberListScopeIds(db, userId);
  return writeRecord(context, userCollection, [userId, ...classIds], async (write) => {
    if (patch.displayName !== undefined) {
      await renameMember(write, userId, patch.displayName);
    }
    return write.update(userCollection, await getRow(write.tx, userCollection, userId), patch);
  });
}

export async function changeEmail(context: RequestContext, { email, ...proof }: EmailChange): Promise<User> {
  const { db, userId } = context;
  await confirmIdentity(context, proof);
  await consumeAttempt(db, { key: `change-email:${userId}`, maxAttempts: MAX_EMAIL_CHANGES });
  return writeRecord(context, userCollection, [userId], async (write) => {
    const user = await getRow(write.tx, userCollection, userId);
    if (user.email === email) {
      return user;
    }
    await requireAvailableEmail(write.tx, email);
    await write.enqueueJob(sendVerificationMailJob, { userId });
    return write.update(userCollection, user, { email, emailVerifiedAt: null });
  });
}

/** Also ends the account's other sessions. */
export async function changePassword(
  context: RequestContext,
  { password, newPassword }: PasswordChange,
): Promise<void> {
  const { userId, sessionId } = context;
  await confirmIdentity(context, { password });
  const passwordHash = await hashPassword(newPassword);
  await runWrite(context, [userId], async (write) => {
    await write.update(userCollection, await getRow(write.tx, userCollection, userId), { passwordHash });
    await deleteMailTokens(write.tx, 'resetPassword', userId);
    await write.tx.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.id, sessionId)));
  });
  context.changeBus.invalidateScope(userId);
}
