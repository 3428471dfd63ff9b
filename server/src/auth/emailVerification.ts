import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import { generateToken } from '../crypto/tokens.ts';
import type { Dependencies, UserContext } from '../dependencies.ts';
import type { Job } from '../jobs/job.ts';
import { enqueueJob } from '../jobs/jobQueue.ts';
import { consumeAttempt } from '../rateLimits/rateLimits.ts';
import { runWrite } from '../sync/runWrite.ts';
import { userCollection } from './collections.ts';
import { buildVerificationMail } from './mailTexts.ts';
import { getUserByMailToken, saveMailToken } from './mailTokens.ts';
import { users } from './tables.ts';

const TOKEN_VALID_DAYS = 7;
const MAX_MAIL_REQUESTS = 3;

export const sendVerificationMailJob: Job<{ userId: string }> = {
  name: 'send-verification-mail',
  async run({ db, clock, config, mailer }, { userId }) {
    const [user] = await db.select().from(users).where(eq(users.id, userId));
    if (!user?.email || user.emailVerifiedAt) {
      return;
    }
    const token = generateToken();
    const expiresAt = addDays(clock.now(), TOKEN_VALID_DAYS);
    await saveMailToken(db, token, { purpose: 'verifyEmail', userId, email: user.email, expiresAt });
    const url = `${config.APP_URL}/verify-email/${token}`;
    await mailer.sendMail({ to: user.email, ...buildVerificationMail(user.locale, url, TOKEN_VALID_DAYS) });
  },
};

export async function requestVerificationMail({ db, jobQueue, userId }: UserContext): Promise<void> {
  await consumeAttempt(db, { key: `verification-mail:${userId}`, maxAttempts: MAX_MAIL_REQUESTS });
  await enqueueJob(jobQueue, db, sendVerificationMailJob, { userId });
}

/** The token stays valid until it expires, because mail scanners open links before the user does. */
export async function verifyEmail(dependencies: Dependencies, token: string): Promise<void> {
  const { id: userId } = await getUserByMailToken(dependencies.db, 'verifyEmail', token, dependencies.clock.now());
  await runWrite(dependencies, [userId], async (write) => {
    const user = await getUserByMailToken(write.tx, 'verifyEmail', token, write.now);
    await write.update(userCollection, user, { emailVerifiedAt: user.emailVerifiedAt ?? write.now });
  });
}
