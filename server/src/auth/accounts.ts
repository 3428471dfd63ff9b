import { eq } from 'drizzle-orm';
import type { Queryable } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { consumeAttempt, limitFailures, MAX_ATTEMPTS_PER_IP_ADDRESS } from '../rateLimits/rateLimits.ts';
import { requireVisibleRecord } from '../sync/access.ts';
import { runWrite } from '../sync/runWrite.ts';
import type { Write } from '../sync/write.ts';
import { userCollection } from './collections.ts';
import { sendVerificationMailJob } from './emailVerification.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import type { AuthResult, SignInInput, SignUpInput } from './schemas.ts';
import { createSession } from './sessions.ts';
import { users, type UserRow } from './tables.ts';

type NewUser = Pick<
  typeof users.$inferInsert,
  'authProvider' | 'displayName' | 'email' | 'passwordHash' | 'facebookId' | 'locale'
>;

class InvalidCredentialsError extends ApiError {
  constructor() {
    super(401, 'invalid_credentials', 'email and password match no account');
  }
}

export async function findUserByEmail(db: Queryable, email: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function requireAvailableEmail(db: Queryable, email: string): Promise<void> {
  if (await findUserByEmail(db, email)) {
    throw new ApiError(409, 'email_taken', 'email belongs to an existing account');
  }
}

export async function createUser(write: Write, fields: NewUser): Promise<UserRow> {
  const userId = await write.createScope();
  await write.enqueueJob(sendVerificationMailJob, { userId });
  return write.insert(userCollection, {
    ...fields,
    id: userId,
    scopeId: userId,
    termsAcceptedAt: write.now,
    createdAt: write.now,
  });
}

export async function issueSession(write: Write, user: UserRow, deviceName?: string): Promise<AuthResult> {
  const token = await createSession(write.tx, user.id, write.now, deviceName);
  return { token, user: requireVisibleRecord({ userId: user.id, classes: [] }, userCollection, user) };
}

export async function signUp(dependencies: Dependencies, input: SignUpInput, ipAddress: string): Promise<AuthResult> {
  await consumeAttempt(dependencies.db, { key: `sign-up:ip:${ipAddress}`, maxAttempts: MAX_ATTEMPTS_PER_IP_ADDRESS });
  const passwordHash = await hashPassword(input.password);
  return runWrite(dependencies, [], async (write) => {
    const { displayName, email, locale, deviceName } = input;
    await requireAvailableEmail(write.tx, email);
    const user = await createUser(write, { authProvider: 'email', displayName, email, passwordHash, locale });
    return issueSession(write, user, deviceName);
  });
}

export function signIn(
  dependencies: Dependencies,
  { email, password, deviceName }: SignInInput,
  ipAddress: string,
): Promise<AuthResult> {
  return limitFailures(dependencies.db, { action: 'sign-in', account: email, ipAddress }, async () => {
    const user = await findUserByEmail(dependencies.db, email);
    const isPasswordValid = await verifyPassword(password, user?.passwordHash);
    if (!user || !isPasswordValid) {
      throw new InvalidCredentialsError();
    }
    return runWrite(dependencies, [user.id], async (write) => {
      // A reset may have committed while the password was being verified.
      const lockedUser = await findUserByEmail(write.tx, email);
      if (lockedUser?.passwordHash !== user.passwordHash) {
        throw new InvalidCredentialsError();
      }
      return issueSession(write, lockedUser, deviceName);
    });
  });
}
