import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import { generateCode, normalizeCode } from '../crypto/codes.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Job } from '../jobs/job.ts';
import { enqueueJob } from '../jobs/jobQueue.ts';
import { consumeAttempt, limitFailures, MAX_ATTEMPTS_PER_IP_ADDRESS } from '../rateLimits/rateLimits.ts';
import { runWrite } from '../sync/runWrite.ts';
import { findUserByEmail, issueSession } from './accounts.ts';
import { userCollection } from './collections.ts';
import { buildPasswordResetMail } from './mailTexts.ts';
import { deleteMailTokens, getUserByMailToken, InvalidMailTokenError, saveMailToken } from './mailTokens.ts';
import { hashPassword } from './passwords.ts';
import type { AuthResult, PasswordResetInput } from './schemas.ts';
import { sessions, users } from './tables.ts';

const CODE_VALID_MINUTES = 30;
const MAX_MAIL_REQUESTS = 3;

export const sendPasswordResetMailJob: Job<{ userId: string | null }> = {
  name: 'send-password-reset-mail',
  async run({ db, clock, mailer }, { userId }) {
    const [user] = userId === null ? [] : await db.select().from(users).where(eq(users.id, userId));
    if (!user?.email || user.authProvider !== 'email') {
      return;
    }
    const code = generateCode();
    const expiresAt = addMinutes(clock.now(), CODE_VALID_MINUTES);
    await saveMailToken(db, code, { purpose: 'resetPassword', userId: user.id, email: user.email, expiresAt });
    await mailer.sendMail({ to: user.email, ...buildPasswordResetMail(user.locale, code, CODE_VALID_MINUTES) });
  },
};

/** Does the same work for an unknown `email`, so neither the response nor its timing reveals an account. */
export async function requestPasswordReset(
  { db, jobQueue }: Dependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  await consumeAttempt(db, { key: `reset-mail:account:${email}`, maxAttempts: MAX_MAIL_REQUESTS });
  await consumeAttempt(db, { key: `reset-mail:ip:${ipAddress}`, maxAttempts: MAX_ATTEMPTS_PER_IP_ADDRESS });
  const user = await findUserByEmail(db, email);
  await enqueueJob(jobQueue, db, sendPasswordResetMailJob, { userId: user?.id ?? null });
}

/** Sets the password, ends every session of the account and starts a new one. */
export function resetPassword(
  dependencies: Dependencies,
  input: PasswordResetInput,
  ipAddress: string,
): Promise<AuthResult> {
  const { db, clock, changeBus } = dependencies;
  const code = normalizeCode(input.code);
  return limitFailures(db, { action: 'reset-password', account: input.email, ipAddress }, async () => {
    const { id: userId, email } = await getUserByMailToken(db, 'resetPassword', code, clock.now());
    if (email !== input.email) {
      throw new InvalidMailTokenError();
    }
    const passwordHash = await hashPassword(input.password);
    const authResult = await runWrite(dependencies, [userId], async (write) => {
      // Checked again under the lock, so that concurrent requests cannot both use the code.
      const user = await getUserByMailToken(write.tx, 'resetPassword', code, write.now);
      await deleteMailTokens(write.tx, 'resetPassword', userId);
      await write.tx.delete(sessions).where(eq(sessions.userId, userId));
      const emailVerifiedAt = user.emailVerifiedAt ?? write.now;
      return issueSession(
        write,
        await write.update(userCollection, user, { passwordHash, emailVerifiedAt }),
        input.deviceName,
      );
    });
    changeBus.invalidateScope(userId);
    return authResult;
  });
}
