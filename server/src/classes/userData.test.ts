import { describe, expect, it } from 'vitest';
import { createJoinedUser, createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullClassChanges, pullUserChanges } from '../../test/testSync.ts';
import { schoolCollection } from '../schools/collections.ts';
import { selectRowsById } from '../sync/collection.ts';
import { runWriteOnSelectedScopes } from '../sync/runWriteOnSelectedScopes.ts';
import { selectClassMemberships } from './members.ts';
import { classUserData } from './userData.ts';

const server = await startTestServer();
const { db } = server.dependencies;

function deleteAccount({ id: userId }) {
  async function selectScopeIds(tx) {
    const scopeIds = [userId];
    for (const handler of classUserData) {
      scopeIds.push(...(await handler.selectSharedScopeIds(tx, userId)));
    }
    return scopeIds;
  }
  return runWriteOnSelectedScopes(server.dependencies, selectScopeIds, async (write) => {
    for (const handler of classUserData) {
      await handler.erase(write, userId);
    }
  });
}

async function selectAdminIds(classId) {
  const memberships = await selectClassMemberships(db, classId);
  return memberships.filter(({ role }) => role === 'admin').map(({ userId }) => userId);
}

const promoteMember = ({ id, admin }, user) =>
  admin.api.patch(`/classes/${id}/members/${user.id}`).send({ role: 'admin' }).expect(200);
const leaveClass = ({ id }, user) => user.api.delete(`/classes/${id}/members/${user.id}`).expect(204);

describe('deleting an account', () => {
  it("erases the member list entry in a classmate's cache", async () => {
    const { id, admin, member } = await createTestClass(server);
    const { cursor } = await pullClassChanges(admin, id);

    await deleteAccount(member);

    const { members } = await pullClassChanges(admin, id, cursor);
    expect(members).toMatchObject([{ id: member.id, deleted: true, displayName: '', joinedAt: null }]);
  });

  it('erases the name in a class that the user has left', async () => {
    const testClass = await createTestClass(server);
    await leaveClass(testClass, testClass.member);

    await deleteAccount(testClass.member);

    expect(JSON.stringify(await pullClassChanges(testClass.admin, testClass.id))).not.toContain('Jonas');
  });

  it("erases the class's creator in a classmate's cache", async () => {
    const { id, admin, parent } = await createTestClass(server);
    const { cursor } = await pullClassChanges(parent, id);

    await deleteAccount(admin);

    expect((await pullClassChanges(parent, id, cursor)).classes).toMatchObject([{ createdBy: null }]);
  });

  it('makes the longest-standing member the successor of the last admin', async () => {
    const { id, admin, inviteCode } = await createTestClass(server);
    server.setTime('2027-01-07T10:00:00Z');
    const earliestMember = await createJoinedUser(server, inviteCode);

    await deleteAccount(admin);

    expect(await selectAdminIds(id)).toEqual([earliestMember.id]);
  });

  it('promotes nobody while another admin remains', async () => {
    const testClass = await createTestClass(server);
    const secondAdmin = await createJoinedUser(server, testClass.inviteCode);
    await promoteMember(testClass, secondAdmin);

    await deleteAccount(testClass.admin);

    expect(await selectAdminIds(testClass.id)).toEqual([secondAdmin.id]);
  });

  it('finds a successor when both admins are deleted at the same moment', async () => {
    const testClass = await createTestClass(server);
    const secondAdmin = await createJoinedUser(server, testClass.inviteCode);
    await promoteMember(testClass, secondAdmin);

    await Promise.all([deleteAccount(testClass.admin), deleteAccount(secondAdmin)]);

    expect(await selectAdminIds(testClass.id)).toEqual([testClass.member.id]);
  });

  it('deletes a class in which only parents remain', async () => {
    const { admin, member, parent } = await createTestClass(server);

    await Promise.all([deleteAccount(admin), deleteAccount(member)]);

    expect((await pullUserChanges(parent)).memberships).toMatchObject([{ deleted: true }]);
  });

  it('deletes the school with its last class', async () => {
    const testClass = await createTestClass(server);
    await leaveClass(testClass, testClass.member);

    await deleteAccount(testClass.admin);

    expect(await selectRowsById(db, schoolCollection, testClass.schoolId, [testClass.schoolId])).toEqual([]);
  });
});
