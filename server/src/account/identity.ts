import { userCollection } from '../auth/collections.ts';
import { verifyFacebookToken } from '../auth/facebookSignIn.ts';
import { verifyPassword } from '../auth/passwords.ts';
import type { UserRow } from '../auth/tables.ts';
import type { RequestContext } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { limitFailures } from '../rateLimits/rateLimits.ts';
import { getRow } from '../sync/collection.ts';
import type { IdentityProof } from './schemas.ts';

export class WrongPasswordError extends ApiError {
  constructor() {
    super(403, 'wrong_password', "password is not the caller's");
  }
}

/** Guards the actions that someone holding another person's unlocked phone must not be able to take. */
export function confirmIdentity(
  context: RequestContext,
  { password = '', accessToken }: IdentityProof,
): Promise<UserRow> {
  const { db, userId, ipAddress } = context;
  return limitFailures(db, { action: 'confirm-identity', account: userId, ipAddress }, async () => {
    const user = await getRow(db, userCollection, userId);
    if (user.facebookId !== null && accessToken !== undefined) {
      const profile = await verifyFacebookToken(context, accessToken);
      if (profile.id !== user.facebookId) {
        throw new ApiError(403, 'wrong_facebook_account', 'accessToken belongs to another Facebook user');
      }
    } else if (!(await verifyPassword(password, user.passwordHash))) {
      throw new WrongPasswordError();
    }
    return user;
  });
}
