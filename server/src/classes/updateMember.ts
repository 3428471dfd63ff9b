import type { UserContext } from '../dependencies.ts';
import { ApiError, ValidationError } from '../http/errors.ts';
import { requireRole } from '../sync/access.ts';
import { writeRecord } from '../sync/runWrite.ts';
import type { Write } from '../sync/write.ts';
import { memberCollection } from './collections.ts';
import { getActiveMember, requireAnotherAdmin, updateMembership } from './members.ts';
import type { Role } from './roles.ts';
import type { Member, MemberPatch } from './schemas.ts';
import type { MemberRow } from './tables.ts';

const ALLOWED_ROLE_CHANGES: Record<Role, Role[]> = { admin: ['member'], member: ['admin', 'parent'], parent: [] };

async function requireAllowedRoleChange(write: Write, member: MemberRow, role: Role): Promise<void> {
  if (!ALLOWED_ROLE_CHANGES[member.role].includes(role)) {
    throw new ApiError(409, 'invalid_role_change', `role cannot change from ${member.role} to ${role}`);
  }
  if (member.role === 'admin') {
    await requireAnotherAdmin(write, member.scopeId);
  }
}

/** `write` must hold the class's and the user's scope. */
export async function applyMemberPatch(
  write: Write,
  classId: string,
  userId: string,
  patch: MemberPatch,
): Promise<MemberRow> {
  const member = await getActiveMember(write.tx, classId, userId);
  const { role = member.role, responsibilities = member.responsibilities } = patch;
  if (role === 'parent' && patch.responsibilities?.length) {
    throw new ValidationError('responsibilities must be empty for role parent');
  }
  if (role !== member.role) {
    await requireAllowedRoleChange(write, member, role);
    await updateMembership(write, { classId, userId }, { role });
  }
  return write.update(memberCollection, member, {
    role,
    responsibilities: role === 'parent' ? [] : [...new Set(responsibilities)],
  });
}

export function updateMember(
  context: UserContext,
  classId: string,
  userId: string,
  patch: MemberPatch,
): Promise<Member> {
  return writeRecord(context, memberCollection, [classId, userId], (write, access) => {
    requireRole(access, classId, ['admin']);
    return applyMemberPatch(write, classId, userId, patch);
  });
}
