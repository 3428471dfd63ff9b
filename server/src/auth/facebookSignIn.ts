import { eq } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.ts';
import { ApiError, NotFoundError } from '../http/errors.ts';
import { limitFailures } from '../rateLimits/rateLimits.ts';
import { runWrite } from '../sync/runWrite.ts';
import type { Write } from '../sync/write.ts';
import { createUser, findUserByEmail, issueSession } from './accounts.ts';
import type { FacebookProfile } from './facebookClient.ts';
import { emailSchema, MAX_DISPLAY_NAME_LENGTH, type AuthResult, type FacebookSignInInput } from './schemas.ts';
import { users, type UserRow } from './tables.ts';

export function verifyFacebookToken({ facebookClient }: Dependencies, accessToken: string): Promise<FacebookProfile> {
  if (!facebookClient) {
    throw new NotFoundError('Facebook sign-in');
  }
  return facebookClient.verifyToken(accessToken);
}

async function createFacebookUser(
  write: Write,
  profile: FacebookProfile,
  input: FacebookSignInInput,
): Promise<UserRow> {
  if (!input.acceptedTerms) {
    throw new ApiError(403, 'terms_required', 'acceptedTerms must be true to create an account');
  }
  // Accounts are never merged by e-mail address, so a taken one is left out.
  const email = emailSchema.safeParse(profile.email).data;
  const isEmailAvailable = email !== undefined && !(await findUserByEmail(write.tx, email));
  return createUser(write, {
    authProvider: 'facebook',
    facebookId: profile.id,
    displayName: profile.name.slice(0, MAX_DISPLAY_NAME_LENGTH),
    email: isEmailAvailable ? email : null,
    locale: input.locale,
  });
}

export async function signInWithFacebook(
  dependencies: Dependencies,
  input: FacebookSignInInput,
  ipAddress: string,
): Promise<AuthResult> {
  const profile = await limitFailures(dependencies.db, { action: 'facebook', ipAddress }, () =>
    verifyFacebookToken(dependencies, input.accessToken),
  );
  return runWrite(dependencies, [], async (write) => {
    const [user] = await write.tx.select().from(users).where(eq(users.facebookId, profile.id));
    return issueSession(write, user ?? (await createFacebookUser(write, profile, input)), input.deviceName);
  });
}
