import type { Viewer } from '../sync/access.ts';
import { defineCollection, pickSyncedFields } from '../sync/collection.ts';
import { classSchema, memberSchema, membershipSchema, type Member } from './schemas.ts';
import { classes, members, memberships, type MemberRow } from './tables.ts';

export const classCollection = defineCollection({
  name: 'classes',
  eventType: 'class.changed',
  scopeTypes: ['class'],
  table: classes,
  schema: classSchema,
  toRecord: (row, viewer) => ({
    ...row,
    inviteCode: viewer.role === 'parent' ? null : row.inviteCode,
    parentInviteCode: viewer.role === 'admin' ? row.parentInviteCode : null,
    createdAt: row.createdAt.toISOString(),
  }),
});

export const membershipCollection = defineCollection({
  name: 'memberships',
  eventType: 'membership.changed',
  scopeTypes: ['user'],
  table: memberships,
  schema: membershipSchema,
  toRecord: (row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }),
});

function isMemberVisible(member: MemberRow, viewer: Viewer): boolean {
  if (viewer.role === 'admin' || member.role === 'admin' || member.id === viewer.userId) {
    return true;
  }
  return viewer.role === 'member' && member.role === 'member';
}

export const MEMBER_TOMBSTONE_FIELDS = {
  deleted: true,
  displayName: '',
  role: 'member',
  status: 'left',
  responsibilities: [],
  joinedAt: null,
} satisfies Partial<MemberRow>;

/** A role change can hide a member whom the viewer has cached, so hidden members arrive as empty tombstones. */
function buildMemberTombstone(member: MemberRow): Member {
  return { ...pickSyncedFields(member), ...MEMBER_TOMBSTONE_FIELDS };
}

function buildMember(member: MemberRow, viewer: Viewer): Member {
  const hidesRemoval = member.status === 'removed' && viewer.role !== 'admin';
  return { ...member, status: hidesRemoval ? 'left' : member.status, joinedAt: member.joinedAt?.toISOString() ?? null };
}

export const memberCollection = defineCollection({
  name: 'members',
  eventType: 'member.changed',
  scopeTypes: ['class'],
  table: members,
  schema: memberSchema,
  toRecord: (row, viewer) => (isMemberVisible(row, viewer) ? buildMember(row, viewer) : buildMemberTombstone(row)),
});
