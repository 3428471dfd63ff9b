import { describe, expect, it } from 'vitest';
import { createJoinedUser, createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullClassChanges, pullUserChanges } from '../../test/testSync.ts';
import { selectClassMemberships } from './members.ts';

const server = await startTestServer();

const updateMember = ({ id, admin }, user, patch, caller = admin) =>
  caller.api.patch(`/classes/${id}/members/${user.id}`).send(patch);
const removeMember = ({ id, admin }, user, caller = admin) => caller.api.delete(`/classes/${id}/members/${user.id}`);

async function pullMember(viewer, testClass, user, since) {
  return (await pullClassChanges(viewer, testClass.id, since)).members.find(({ id }) => id === user.id);
}

async function createClassWithTwoAdmins() {
  const testClass = await createTestClass(server);
  await updateMember(testClass, testClass.member, { role: 'admin' }).expect(200);
  return { ...testClass, secondAdmin: testClass.member };
}

describe('changing a role', () => {
  it.each(['admin', 'parent'])('gives a member the role %s', async (role) => {
    const testClass = await createTestClass(server);

    await updateMember(testClass, testClass.member, { role });

    expect((await pullUserChanges(testClass.member)).memberships).toMatchObject([{ role }]);
  });

  it.each([
    ['parent', 'admin', 'invalid_role_change'],
    ['parent', 'member', 'invalid_role_change'],
    ['admin', 'parent', 'invalid_role_change'],
    ['admin', 'member', 'last_admin'],
  ])('answers a change of the only %s to %s with %s', async (currentRole, role, expectedCode) => {
    const testClass = await createTestClass(server);

    expect((await updateMember(testClass, testClass[currentRole], { role })).body.code).toBe(expectedCode);
  });

  it("takes the parent code out of a demoted admin's cache", async () => {
    const testClass = await createClassWithTwoAdmins();
    const { cursor } = await pullClassChanges(testClass.secondAdmin, testClass.id);

    await updateMember(testClass, testClass.secondAdmin, { role: 'member' });

    const changes = await pullClassChanges(testClass.secondAdmin, testClass.id, cursor);
    expect(changes).toMatchObject({ reset: true, classes: [{ parentInviteCode: null }] });
  });

  it("takes a demoted admin's name out of a parent's cache", async () => {
    const testClass = await createClassWithTwoAdmins();
    const { cursor } = await pullClassChanges(testClass.parent, testClass.id);

    await updateMember(testClass, testClass.secondAdmin, { role: 'member' });

    expect((await pullMember(testClass.parent, testClass, testClass.secondAdmin, cursor)).displayName).toBe('');
  });

  it('rejects a user of another class', async () => {
    const { member: outsider } = await createTestClass(server);

    expect((await updateMember(await createTestClass(server), outsider, { role: 'admin' })).status).toBe(404);
  });
});

describe('two admins at the same moment', () => {
  it.each([
    ['leaving', (testClass, caller) => removeMember(testClass, caller, caller)],
    ['stepping down', (testClass, caller) => updateMember(testClass, caller, { role: 'member' }, caller)],
    ['removing each other', (testClass, caller, other) => removeMember(testClass, other, caller)],
    ['demoting each other', (testClass, caller, other) => updateMember(testClass, other, { role: 'member' }, caller)],
  ])('%s leave exactly one admin', { repeats: 4 }, async (_description, sendRequest) => {
    const testClass = await createClassWithTwoAdmins();
    const { admin, secondAdmin } = testClass;

    await Promise.all([sendRequest(testClass, admin, secondAdmin), sendRequest(testClass, secondAdmin, admin)]);

    const memberships = await selectClassMemberships(server.dependencies.db, testClass.id);
    expect(memberships.filter(({ role }) => role === 'admin')).toHaveLength(1);
  });
});

describe('a removed user', () => {
  it('can join again after readmission', async () => {
    const testClass = await createTestClass(server);
    const { id, admin, member, inviteCode } = testClass;
    await removeMember(testClass, member).expect(204);

    await admin.api.post(`/classes/${id}/members/${member.id}/readmission`);

    expect((await member.api.post('/memberships').send({ code: inviteCode })).status).toBe(201);
  });

  it('cannot readmit themselves', async () => {
    const testClass = await createTestClass(server);
    const { id, member } = testClass;
    await removeMember(testClass, member).expect(204);

    expect((await member.api.post(`/classes/${id}/members/${member.id}/readmission`)).status).toBe(404);
  });

  it.each([
    ['admin', 'removed'],
    ['member', 'left'],
  ])('appears to the %s as %s', async (role, expectedStatus) => {
    const testClass = await createTestClass(server);
    const user = await createJoinedUser(server, testClass.inviteCode);

    await removeMember(testClass, user);

    expect((await pullMember(testClass[role], testClass, user)).status).toBe(expectedStatus);
  });
});

describe('a responsibility', () => {
  async function createClassWithResponsibleMember() {
    const testClass = await createTestClass(server);
    await updateMember(testClass, testClass.member, { responsibilities: ['homework'] }).expect(200);
    return testClass;
  }

  it('is visible to classmates', async () => {
    const testClass = await createClassWithResponsibleMember();
    const classmate = await createJoinedUser(server, testClass.inviteCode);

    expect((await pullMember(classmate, testClass, testClass.member)).responsibilities).toEqual(['homework']);
  });

  it('grants no rights', async () => {
    const testClass = await createClassWithResponsibleMember();

    expect((await updateMember(testClass, testClass.member, { role: 'admin' }, testClass.member)).status).toBe(403);
  });

  it('is rejected for a parent', async () => {
    const testClass = await createTestClass(server);

    expect((await updateMember(testClass, testClass.parent, { responsibilities: ['events'] })).status).toBe(400);
  });

  it.each([
    ['leaves', (testClass) => removeMember(testClass, testClass.member, testClass.member)],
    ['becomes a parent', (testClass) => updateMember(testClass, testClass.member, { role: 'parent' })],
  ])('ends when the member %s', async (_description, sendRequest) => {
    const testClass = await createClassWithResponsibleMember();

    await sendRequest(testClass);

    expect((await pullMember(testClass.admin, testClass, testClass.member)).responsibilities).toEqual([]);
  });
});
