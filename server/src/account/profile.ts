import { eq } from 'drizzle-orm';
import { userCollection } from '../auth/collections.ts';
import type { User } from '../auth/schemas.ts';
import { memberCollection } from '../classes/collections.ts';
import { members } from '../classes/tables.ts';
import type { Queryable } from '../database/database.ts';
import type { UserContext } from '../dependencies.ts';
import { loadAccess, requireVisibleRecord, selectClassAccess } from '../sync/access.ts';
import { getRow } from '../sync/collection.ts';
import { runWriteOnSelectedScopes } from '../sync/runWriteOnSelectedScopes.ts';
import type { ProfilePatch } from './schemas.ts';

/** Former classes keep the old name, or a removed user could still write to them by renaming. */
export function updateProfile(context: UserContext, patch: ProfilePatch): Promise<User> {
  const { userId } = context;
  const { displayName } = patch;

  async function selectAffectedScopeIds(db: Queryable): Promise<string[]> {
    const classAccess = displayName === undefined ? [] : await selectClassAccess(db, [userId]);
    return [userId, ...classAccess.map(({ classId }) => classId)];
  }

  return runWriteOnSelectedScopes(context, selectAffectedScopeIds, async (write) => {
    const access = await loadAccess(write.tx, userId);
    if (displayName !== undefined) {
      for (const { classId } of access.classes) {
        await write.updateWhere(memberCollection, classId, eq(members.id, userId), { displayName });
      }
    }
    const user = await write.update(userCollection, await getRow(write.tx, userCollection, userId), patch);
    return requireVisibleRecord(access, userCollection, user);
  });
}
