import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../database/database.ts';
import { schools } from '../schools/tables.ts';
import { selectClassAccess, type ClassAccess } from '../sync/access.ts';
import { selectRows, selectScopeIds } from '../sync/collection.ts';
import type { Write } from '../sync/write.ts';
import { definePersonalData, type UserDataHandler } from '../userData/handlers.ts';
import { classCollection, MEMBER_TOMBSTONE_FIELDS, memberCollection, membershipCollection } from './collections.ts';
import { eraseClass, selectErasureScopeIds } from './deleteClass.ts';
import { selectClassMemberships, updateMembership } from './members.ts';
import { classes, members, memberships, type ClassRow } from './tables.ts';
import { applyMemberPatch } from './updateMember.ts';

/** The longest-standing member succeeds a last admin. Without one, the class is deleted. */
async function endMembershipWithSuccession(write: Write, { classId, userId }: ClassAccess): Promise<void> {
  await updateMembership(write, { classId, userId }, { deleted: true });
  const remainingMemberships = await selectClassMemberships(write.tx, classId);
  if (remainingMemberships.some(({ role }) => role === 'admin')) {
    return;
  }
  const successor = remainingMemberships.find(({ role }) => role === 'member');
  if (successor) {
    await applyMemberPatch(write, classId, successor.userId, { role: 'admin' });
  } else {
    await eraseClass(write, classId);
  }
}

const membershipData: UserDataHandler = {
  ...definePersonalData(membershipCollection),
  async selectSharedScopeIds(db, userId) {
    const scopeIds: string[] = [];
    for (const { classId, schoolId, role } of await selectClassAccess(db, [userId])) {
      scopeIds.push(...(role === 'admin' ? await selectErasureScopeIds(db, classId, schoolId) : [classId]));
    }
    return scopeIds;
  },
  async erase(write, userId) {
    for (const classAccess of await selectClassAccess(write.tx, [userId])) {
      await endMembershipWithSuccession(write, classAccess);
    }
  },
};

/** The ids of the current and former classes of `userId`. */
function selectMemberListScopeIds(db: Queryable, userId: string): Promise<string[]> {
  return selectScopeIds(db, members, eq(members.id, userId));
}

const memberListData: UserDataHandler = {
  table: members,
  selectSharedScopeIds: selectMemberListScopeIds,
  async exportRecords(db, userId) {
    const { scopeId: classId, displayName, role, status, responsibilities } = members;
    const columns = { classId, displayName, role, status, responsibilities };
    return { memberListEntries: await db.select(columns).from(members).where(eq(members.id, userId)) };
  },
  async erase(write, userId) {
    for (const classId of await selectMemberListScopeIds(write.tx, userId)) {
      await write.updateWhere(memberCollection, classId, eq(members.id, userId), MEMBER_TOMBSTONE_FIELDS);
    }
  },
};

function selectCreatedClasses(db: Queryable, userId: string): Promise<ClassRow[]> {
  return selectRows(db, classCollection, eq(classes.createdBy, userId));
}

const classData: UserDataHandler = {
  table: classes,
  selectSharedScopeIds: async (db, userId) =>
    (await selectCreatedClasses(db, userId)).flatMap(({ id, schoolId }) => [id, schoolId]),
  exportRecords: async (db, userId) => ({
    classes: await db
      .select({ id: classes.id, name: classes.name, schoolYear: classes.schoolYear, schoolName: schools.name })
      .from(memberships)
      .innerJoin(classes, eq(classes.id, memberships.classId))
      .innerJoin(schools, eq(schools.id, classes.schoolId))
      .where(and(eq(memberships.userId, userId), eq(memberships.deleted, false))),
  }),
  async erase(write, userId) {
    for (const schoolClass of await selectCreatedClasses(write.tx, userId)) {
      await write.update(classCollection, schoolClass, { createdBy: null });
    }
  },
};

export const classUserData: UserDataHandler[] = [membershipData, memberListData, classData];
