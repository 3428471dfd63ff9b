import { and, eq } from 'drizzle-orm';
import { memberCollection } from '../classes/collections.ts';
import type { UserContext } from '../dependencies.ts';
import { requireRole } from '../sync/access.ts';
import { writeRecord } from '../sync/runWrite.ts';
import { defineTrigger } from '../sync/trigger.ts';
import { parentProfileCollection } from './collections.ts';
import type { ParentProfile } from './schemas.ts';
import { parentProfiles } from './tables.ts';

export const ERASED_PROFILE_FIELDS = { deleted: true, childNames: [] };

export function setChildNames(context: UserContext, classId: string, childNames: string[]): Promise<ParentProfile> {
  return writeRecord(context, parentProfileCollection, [classId], async (write, access) => {
    requireRole(access, classId, ['parent']);
    return write.upsert(parentProfileCollection, { id: context.userId, scopeId: classId, deleted: false, childNames });
  });
}

/** Erases the children's names when their parent leaves the class or is removed from it. */
export const eraseFormerParentProfileTrigger = defineTrigger(memberCollection, async (write, changes) => {
  for (const { row: member } of changes) {
    if (member.role === 'parent' && member.status !== 'active') {
      const isOwnProfile = and(eq(parentProfiles.id, member.id), eq(parentProfiles.deleted, false));
      await write.updateWhere(parentProfileCollection, member.scopeId, isOwnProfile, ERASED_PROFILE_FIELDS);
    }
  }
});
