import { eq, or } from 'drizzle-orm';
import { userCollection } from '../auth/collections.ts';
import { normalizeCode } from '../crypto/codes.ts';
import type { Queryable } from '../database/database.ts';
import type { Dependencies, UserContext } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { limitFailures } from '../rateLimits/rateLimits.ts';
import { schoolCollection } from '../schools/collections.ts';
import { getRow, selectRowsById } from '../sync/collection.ts';
import { writeRecord } from '../sync/runWrite.ts';
import { memberCollection, membershipCollection } from './collections.ts';
import { addMember } from './members.ts';
import type { Role } from './roles.ts';
import type { InvitePreview, Membership } from './schemas.ts';
import { classes, type ClassRow } from './tables.ts';

interface Invite {
  schoolClass: ClassRow;
  role: Role;
}

async function getInvite(db: Queryable, typedCode: string): Promise<Invite> {
  const code = normalizeCode(typedCode);
  const [schoolClass] = await db
    .select()
    .from(classes)
    .where(or(eq(classes.inviteCode, code), eq(classes.parentInviteCode, code)));
  if (!schoolClass) {
    throw new ApiError(404, 'code_not_found', 'Code not found');
  }
  return { schoolClass, role: schoolClass.inviteCode === code ? 'member' : 'parent' };
}

export async function previewInvite({ db }: Dependencies, code: string, ipAddress: string): Promise<InvitePreview> {
  const { schoolClass, role } = await limitFailures(db, { action: 'invite', ipAddress }, () => getInvite(db, code));
  const school = await getRow(db, schoolCollection, schoolClass.schoolId);
  return { className: schoolClass.name, schoolName: school.name, role };
}

/** Joins with the role that `code` stands for. An existing member keeps their role. */
export async function joinClass(context: UserContext, code: string, ipAddress: string): Promise<Membership> {
  const { db, userId } = context;
  const invite = await limitFailures(db, { action: 'invite', account: userId, ipAddress }, () => getInvite(db, code));
  const classId = invite.schoolClass.id;

  return writeRecord(context, membershipCollection, [classId, userId], async (write) => {
    // Read again under the lock: an admin may have regenerated the code or closed the class.
    const { schoolClass, role } = await getInvite(write.tx, code);
    const [membership] = await selectRowsById(write.tx, membershipCollection, userId, [classId]);
    if (membership && !membership.deleted) {
      return membership;
    }
    const [member] = await selectRowsById(write.tx, memberCollection, classId, [userId]);
    if (member?.status === 'removed') {
      throw new ApiError(
        403,
        'removed_from_class',
        'The caller was removed from this class and has not been readmitted',
      );
    }
    if (schoolClass.joiningClosed) {
      throw new ApiError(403, 'joining_closed', 'joiningClosed is true for this class');
    }
    return addMember(write, classId, await getRow(write.tx, userCollection, userId), role);
  });
}
