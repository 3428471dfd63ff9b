import { eq } from 'drizzle-orm';
import type { Queryable } from '../database/database.ts';
import type { Dependencies, UserContext } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { consumeAttempt, limitFailures, MAX_ATTEMPTS_PER_IP_ADDRESS } from '../rateLimits/rateLimits.ts';
import { requireVisibleRecord } from '../sync/access.ts';
import { getRow } from '../sync/collection.ts';
import { runWrite, writeRecord } from '../sync/runWrite.ts';
import type { Write } from '../sync/write.ts';
import { userCollection } from './collections.ts';
import { sendVerificationMailJob } from './emailVerification.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import type { AuthResult, ProfilePatch, SignInInput, SignUpInput, User } from './schemas.ts';
import { createSession } from './sessions.ts';
import { users, type UserRow } from './tables.ts';

class InvalidCredentialsError extends ApiError {
  constructor() {
    super(401, 'invalid_credentials', 'email and password match no account');
  }
}

export async function findUserByEmail(db: Queryable, email: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function issueSession(write: Write, user: UserRow): Promise<AuthResult> {
  const token = await createSession(write.tx, user.id, write.now);
  return { token, user: requireVisibleRecord({ userId: user.id, classes: [] }, userCollection, user) };
}

export async function signUp(dependencies: Dependencies, input: SignUpInput, ipAddress: string): Promise<AuthResult> {
  await consumeAttempt(dependencies.db, { key: `sign-up:ip:${ipAddress}`, maxAttempts: MAX_ATTEMPTS_PER_IP_ADDRESS });
  const passwordHash = await hashPassword(input.password);
  return runWrite(dependencies, [], async (write) => {
    if (await findUserByEmail(write.tx, input.email)) {
      throw new ApiError(409, 'email_taken', 'email belongs to an existing account');
    }
    const userId = await write.createScope();
    const user = await write.insert(userCollection, {
      id: userId,
      scopeId: userId,
      displayName: input.displayName,
      email: input.email,
      authProvider: 'email',
      passwordHash,
      locale: input.locale,
      termsAcceptedAt: write.now,
      createdAt: write.now,
    });
    await write.enqueueJob(sendVerificationMailJob, { userId });
    return issueSession(write, user);
  });
}

export function signIn(
  dependencies: Dependencies,
  { email, password }: SignInInput,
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
      return issueSession(write, lockedUser);
    });
  });
}

export function updateProfile(context: UserContext, patch: ProfilePatch): Promise<User> {
  return writeRecord(context, userCollection, [context.userId], async (write) =>
    write.update(userCollection, await getRow(write.tx, userCollection, context.userId), patch),
  );
}
