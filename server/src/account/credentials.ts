import { and, eq, ne } from 'drizzle-orm';
import { requireAvailableEmail } from '../auth/accounts.ts';
import { userCollection } from '../auth/collections.ts';
import { sendVerificationMailJob } from '../auth/emailVerification.ts';
import { deleteMailTokens } from '../auth/mailTokens.ts';
import { hashPassword } from '../auth/passwords.ts';
import type { User } from '../auth/schemas.ts';
import { sessions, type UserRow } from '../auth/tables.ts';
import type { RequestContext } from '../dependencies.ts';
import { consumeAttempt } from '../rateLimits/rateLimits.ts';
import { getRow } from '../sync/collection.ts';
import { runWrite, writeRecord } from '../sync/runWrite.ts';
import type { Write } from '../sync/write.ts';
import { confirmIdentity, WrongPasswordError } from './identity.ts';
import type { EmailChange, PasswordChange } from './schemas.ts';

const MAX_EMAIL_CHANGES = 5;

/** Reads the user again under the lock: a reset may have committed while the old password was being verified. */
async function reloadConfirmedUser({ tx }: Write, confirmedUser: UserRow): Promise<UserRow> {
  const user = await getRow(tx, userCollection, confirmedUser.id);
  if (user.passwordHash !== confirmedUser.passwordHash) {
    throw new WrongPasswordError();
  }
  return user;
}

export async function changeEmail(context: RequestContext, { email, ...proof }: EmailChange): Promise<User> {
  const { db, userId } = context;
  const confirmedUser = await confirmIdentity(context, proof);
  await consumeAttempt(db, { key: `change-email:${userId}`, maxAttempts: MAX_EMAIL_CHANGES });
  return writeRecord(context, userCollection, [userId], async (write) => {
    const user = await reloadConfirmedUser(write, confirmedUser);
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
  const confirmedUser = await confirmIdentity(context, { password });
  const passwordHash = await hashPassword(newPassword);
  await runWrite(context, [userId], async (write) => {
    await write.update(userCollection, await reloadConfirmedUser(write, confirmedUser), { passwordHash });
    await deleteMailTokens(write.tx, 'resetPassword', userId);
    await write.tx.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.id, sessionId)));
  });
  context.changeBus.invalidateScope(userId);
}
