import { eq } from 'drizzle-orm';
import type { Queryable } from '../database/database.ts';
import type { UserContext } from '../dependencies.ts';
import { deleteSchoolIfEmpty } from '../schools/deleteSchoolIfEmpty.ts';
import { loadAccess, requireRole } from '../sync/access.ts';
import { getRow } from '../sync/collection.ts';
import { runWriteOnSelectedScopes } from '../sync/runWriteOnSelectedScopes.ts';
import { scopes } from '../sync/tables.ts';
import type { Write } from '../sync/write.ts';
import { classCollection, membershipCollection } from './collections.ts';
import { selectClassMemberships } from './members.ts';

/** The scopes that `eraseClass` writes to. */
export async function selectErasureScopeIds(db: Queryable, classId: string, schoolId: string): Promise<string[]> {
  const memberships = await selectClassMemberships(db, classId);
  return [classId, schoolId, ...memberships.map(({ userId }) => userId)];
}

/** Deletes the class's scope with all of its rows. The membership tombstones make every device drop its copy. */
export async function eraseClass(write: Write, classId: string): Promise<void> {
  const schoolClass = await getRow(write.tx, classCollection, classId);
  const userIds = (await selectClassMemberships(write.tx, classId)).map(({ userId }) => userId);
  await write.updateInScopes(membershipCollection, userIds, eq(membershipCollection.table.classId, classId), {
    deleted: true,
  });
  // Runs the triggers that remove the class's data outside its scope.
  await write.update(classCollection, schoolClass, { deleted: true });
  await write.tx.delete(scopes).where(eq(scopes.id, classId));
  await deleteSchoolIfEmpty(write, schoolClass.schoolId);
}

export function deleteClass(context: UserContext, classId: string): Promise<void> {
  // Runs before and under the locks, so only an admin can make the server lock every member's scope.
  async function selectScopeIdsAsAdmin(db: Queryable): Promise<string[]> {
    const { schoolId } = requireRole(await loadAccess(db, context.userId), classId, ['admin']);
    return selectErasureScopeIds(db, classId, schoolId);
  }
  return runWriteOnSelectedScopes(context, selectScopeIdsAsAdmin, (write) => eraseClass(write, classId));
}
