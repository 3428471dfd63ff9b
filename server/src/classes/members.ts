import { and, eq } from 'drizzle-orm';
import type { UserRow } from '../auth/tables.ts';
import type { Queryable } from '../database/database.ts';
import type { UserContext } from '../dependencies.ts';
import { ApiError, NotFoundError } from '../http/errors.ts';
import { loadAccess, requireRole } from '../sync/access.ts';
import { selectRowsById } from '../sync/collection.ts';
import { runWrite, writeRecord } from '../sync/runWrite.ts';
import type { Write } from '../sync/write.ts';
import { memberCollection, membershipCollection } from './collections.ts';
import { ROLES, type Role } from './roles.ts';
import type { Member } from './schemas.ts';
import { memberships, type MemberRow, type MembershipRow } from './tables.ts';

const MAX_ACCOUNTS_PER_CLASS = 300;
const MAX_CLASSES_PER_USER = 30;

const isCurrentMembership = eq(memberships.deleted, false);

/** Writes the membership and the member list entry. `write` must hold the class's and the user's scope. */
export async function addMember(write: Write, classId: string, user: UserRow, role: Role): Promise<MembershipRow> {
  const classCount = await write.tx.$count(memberships, and(eq(memberships.userId, user.id), isCurrentMembership));
  if (classCount >= MAX_CLASSES_PER_USER) {
    throw new ApiError(
      409,
      'class_limit_reached',
      `classCount ${classCount} has reached MAX_CLASSES_PER_USER ${MAX_CLASSES_PER_USER}`,
    );
  }
  const accountCount = await write.tx.$count(memberships, and(eq(memberships.classId, classId), isCurrentMembership));
  if (accountCount >= MAX_ACCOUNTS_PER_CLASS) {
    throw new ApiError(
      409,
      'class_full',
      `accountCount ${accountCount} has reached MAX_ACCOUNTS_PER_CLASS ${MAX_ACCOUNTS_PER_CLASS}`,
    );
  }
  await write.upsert(memberCollection, {
    id: user.id,
    scopeId: classId,
    displayName: user.displayName,
    role,
    status: 'active',
    joinedAt: write.now,
  });
  return write.upsert(membershipCollection, {
    id: classId,
    scopeId: user.id,
    deleted: false,
    userId: user.id,
    classId,
    role,
    joinedAt: write.now,
  });
}

/** Returns the current memberships of `classId`, longest-standing first. */
export function selectClassMemberships(db: Queryable, classId: string): Promise<MembershipRow[]> {
  return db
    .select()
    .from(memberships)
    .where(and(eq(memberships.classId, classId), isCurrentMembership))
    .orderBy(memberships.joinedAt, memberships.userId);
}

export async function getActiveMember(db: Queryable, classId: string, userId: string): Promise<MemberRow> {
  const [member] = await selectRowsById(db, memberCollection, classId, [userId]);
  if (member?.status !== 'active') {
    throw new NotFoundError('Member');
  }
  return member;
}

/** `write` must hold the class's scope, so that two admins who step down at once are checked one after the other. */
export async function requireAnotherAdmin(write: Write, classId: string): Promise<void> {
  const isClassAdmin = and(eq(memberships.classId, classId), eq(memberships.role, 'admin'), isCurrentMembership);
  if ((await write.tx.$count(memberships, isClassAdmin)) < 2) {
    throw new ApiError(409, 'last_admin', `classId ${classId} would be left without an admin`);
  }
}

/** `write` must hold the user's scope. */
export async function updateMembership(
  write: Write,
  { classId, userId }: Pick<MembershipRow, 'classId' | 'userId'>,
  patch: { role: Role } | { deleted: true },
): Promise<void> {
  await write.updateWhere(membershipCollection, userId, eq(memberships.classId, classId), patch);
}

/** Ends the membership of `userId`: the caller leaves, or an admin removes another user. */
export function removeMember(context: UserContext, classId: string, userId: string): Promise<void> {
  const isLeaving = userId === context.userId;
  return runWrite(context, [classId, userId], async (write) => {
    requireRole(await loadAccess(write.tx, context.userId), classId, isLeaving ? ROLES : ['admin']);
    const member = await getActiveMember(write.tx, classId, userId);
    if (member.role === 'admin') {
      await requireAnotherAdmin(write, classId);
    }
    await updateMembership(write, { classId, userId }, { deleted: true });
    await write.update(memberCollection, member, { status: isLeaving ? 'left' : 'removed', responsibilities: [] });
  });
}

/** Lets a removed user join by invite code again. */
export function readmitMember(context: UserContext, classId: string, userId: string): Promise<Member> {
  return writeRecord(context, memberCollection, [classId], async (write, access) => {
    requireRole(access, classId, ['admin']);
    const [member] = await selectRowsById(write.tx, memberCollection, classId, [userId]);
    if (!member || member.deleted) {
      throw new NotFoundError('Member');
    }
    return member.status === 'removed' ? write.update(memberCollection, member, { status: 'left' }) : member;
  });
}
