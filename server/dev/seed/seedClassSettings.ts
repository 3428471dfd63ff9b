import { minutesInDay } from 'date-fns/constants';
import { findUserByEmail } from '../../src/auth/accounts.ts';
import { classCollection } from '../../src/classes/collections.ts';
import { createClass } from '../../src/classes/createClass.ts';
import { joinClass } from '../../src/classes/invites.ts';
import type { MemberPatch } from '../../src/classes/schemas.ts';
import { updateMember } from '../../src/classes/updateMember.ts';
import { getFirstRow } from '../../src/database/database.ts';
import type { UserContext } from '../../src/dependencies.ts';
import { schoolCollection } from '../../src/schools/collections.ts';
import { linkSchool } from '../../src/schools/linking.ts';
import { selectClassAccess } from '../../src/sync/access.ts';
import { getRow } from '../../src/sync/collection.ts';
import { backdateContext, createVerifiedUser, SEED_IP_ADDRESS, type DemoClass } from './demoClass.ts';

const SIBLING_CLASS_ADMIN = { displayName: 'Frau Albers', email: 'albers@example.org' };
const SIBLING_CLASS_AGE_MINUTES = 60 * minutesInDay;

const MEMBER_PATCHES: Record<string, MemberPatch> = {
  Mia: { responsibilities: ['homework'] },
  Jonas: { responsibilities: ['homework'] },
  Elif: { role: 'admin', responsibilities: ['exams'] },
  Noah: { responsibilities: ['events'] },
};

/** Creates class 5a, which is linked to the demo school and has the demo parent's second child. */
async function createSiblingClass({ admin, parent, classId, schoolId }: DemoClass): Promise<void> {
  const { db } = admin;
  const { schoolYear } = await getRow(db, classCollection, classId);
  const { name: schoolName, federalState, schoolCode } = await getRow(db, schoolCollection, schoolId);
  const creator = backdateContext(await createVerifiedUser(admin, SIBLING_CLASS_ADMIN), SIBLING_CLASS_AGE_MINUTES);

  const { id } = await createClass(creator, { name: '5a', schoolName, schoolYear, federalState });
  await linkSchool(creator, id, schoolCode, SEED_IP_ADDRESS);
  const { parentInviteCode } = await getRow(db, classCollection, id);
  await joinClass(backdateContext(parent, SIBLING_CLASS_AGE_MINUTES), parentInviteCode, SEED_IP_ADDRESS);
}

/** For seeds that run after `seedClassSettings`. */
export async function getSiblingClass({ admin }: DemoClass): Promise<{ classId: string; admin: UserContext }> {
  const user = await findUserByEmail(admin.db, SIBLING_CLASS_ADMIN.email);
  if (!user) {
    throw new Error('getSiblingClass was called before seedClassSettings');
  }
  const { classId } = getFirstRow(await selectClassAccess(admin.db, [user.id]));
  return { classId, admin: { ...admin, userId: user.id } };
}

export async function seedClassSettings(demoClass: DemoClass): Promise<void> {
  for (const [displayName, patch] of Object.entries(MEMBER_PATCHES)) {
    await updateMember(demoClass.admin, demoClass.classId, demoClass.getUser(displayName).userId, patch);
  }
  await createSiblingClass(demoClass);
}
