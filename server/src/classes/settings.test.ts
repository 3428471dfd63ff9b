import { describe, expect, it } from 'vitest';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { openTestSocket, pullClassChanges, pullSchoolChanges, pullUserChanges } from '../../test/testSync.ts';
import { createTestTask } from '../../test/testTasks.ts';
import { createTestUser } from '../../test/testUsers.ts';
import { schoolCollection } from '../schools/collections.ts';
import { selectRowsById } from '../sync/collection.ts';
import { runWrite } from '../sync/runWrite.ts';
import { taskCollection } from '../tasks/collections.ts';
import { slotFieldsSchema } from '../timetable/schemas.ts';
import { replaceClassSlots, selectClassSlots } from '../timetable/slots.ts';
import { selectClassMemberships } from './members.ts';

const server = await startTestServer();
const { db } = server.dependencies;

const updateClass = ({ id, admin }, patch) => admin.api.patch(`/classes/${id}`).send({ version: 1, ...patch });
const joinAsNewUser = async (code) => (await createTestUser(server)).api.post('/memberships').send({ code });

describe('editing a class', () => {
  it("sends the new name to a member's socket", async () => {
    const testClass = await createTestClass(server);
    const socket = await openTestSocket(server, testClass.member, testClass.id);

    await updateClass(testClass, { name: '7c' });

    expect((await socket.waitForMessage('class.changed')).record).toMatchObject({ name: '7c', parentInviteCode: null });
  });

  it('changes only the given fields of the school', async () => {
    const testClass = await createTestClass(server);

    await updateClass(testClass, { town: 'Mainz', federalState: 'DE-RP' });

    const { schools } = await pullSchoolChanges(testClass.member, testClass.schoolId);
    expect(schools).toMatchObject([{ name: 'Test school', town: 'Mainz', federalState: 'DE-RP' }]);
  });

  it('answers a stale version with the current class', async () => {
    const testClass = await createTestClass(server);
    await updateClass(testClass, { name: '7c' });

    const response = await updateClass(testClass, { name: '7d' });

    expect(response).toMatchObject({ status: 409, body: { currentRecord: { name: '7c', version: 2 } } });
  });

  it.each([{ name: ' ' }, { schoolYear: '2026' }, { lat: 91 }, { inviteCode: 'AAAAAAAA' }])(
    'rejects %j',
    async (patch) => {
      expect((await updateClass(await createTestClass(server), patch)).status).toBe(400);
    },
  );
});

describe.each([
  ['member', 'inviteCode', 'parentInviteCode'],
  ['parent', 'parentInviteCode', 'inviteCode'],
])('the %s invite code', (role, field, otherField) => {
  const regenerateCode = ({ id, admin }) => admin.api.post(`/classes/${id}/invite-codes`).send({ role }).expect(200);

  it('is void after regenerating', async () => {
    const testClass = await createTestClass(server);

    await regenerateCode(testClass);

    expect((await joinAsNewUser(testClass[field])).body.code).toBe('code_not_found');
  });

  it('is replaced by a code for the same role', async () => {
    const { body } = await regenerateCode(await createTestClass(server));

    expect((await joinAsNewUser(body[field])).body.role).toBe(role);
  });

  it('is regenerated without the other code', async () => {
    const testClass = await createTestClass(server);

    expect((await regenerateCode(testClass)).body[otherField]).toBe(testClass[otherField]);
  });

  it('admits nobody while joining is closed', async () => {
    const testClass = await createTestClass(server);

    await updateClass(testClass, { joiningClosed: true });

    expect((await joinAsNewUser(testClass[field])).body.code).toBe('joining_closed');
  });
});

describe('starting a school year', () => {
  const startSchoolYear = ({ id, admin }, overrides) =>
    admin.api
      .post(`/classes/${id}/school-years`)
      .send({ version: 1, name: '8b', schoolYear: '2027/28', clearsTimetable: true, ...overrides });

  it('renames the class', async () => {
    const response = await startSchoolYear(await createTestClass(server));

    expect(response.body).toMatchObject({ name: '8b', schoolYear: '2027/28' });
  });

  it.each(['members', 'subjects', 'tasks'])('keeps the %s', async (collection) => {
    const testClass = await createTestClass(server);
    await createTestTask(testClass.member, testClass);
    const previousChanges = await pullClassChanges(testClass.admin, testClass.id);

    await startSchoolYear(testClass).expect(200);

    expect((await pullClassChanges(testClass.admin, testClass.id))[collection]).toEqual(previousChanges[collection]);
  });

  it.each([
    [{ clearsTimetable: true }, 0],
    [{ clearsTimetable: false }, 1],
    [{ version: 2 }, 1],
  ])('with %j leaves %i slots', async (overrides, expectedCount) => {
    const testClass = await createTestClass(server);
    const slot = slotFieldsSchema.parse({ weekday: 1, period: 1, subjectId: testClass.subjectId });
    await runWrite(server.dependencies, [testClass.id], (write) => replaceClassSlots(write, testClass.id, [slot]));

    await startSchoolYear(testClass, overrides);

    expect(await selectClassSlots(db, testClass.id)).toHaveLength(expectedCount);
  });

  it('rejects the current school year', async () => {
    const response = await startSchoolYear(await createTestClass(server), { schoolYear: '2026/27' });

    expect(response.body.code).toBe('school_year_not_later');
  });
});

describe('deleting a class', () => {
  const deleteClass = ({ id, admin }) => admin.api.delete(`/classes/${id}`).expect(204);

  it.each(['member', 'parent'])('is forbidden for a %s', async (role) => {
    const testClass = await createTestClass(server);

    expect((await testClass[role].api.delete(`/classes/${testClass.id}`)).status).toBe(403);
  });

  it('ends the membership in the next pull', async () => {
    const testClass = await createTestClass(server);
    const { cursor } = await pullUserChanges(testClass.parent);

    await deleteClass(testClass);

    expect((await pullUserChanges(testClass.parent, cursor)).memberships).toMatchObject([{ deleted: true }]);
  });

  it("closes a member's socket", async () => {
    const testClass = await createTestClass(server);
    const socket = await openTestSocket(server, testClass.member, testClass.id);
    await socket.waitForMessage('heartbeat');

    await deleteClass(testClass);

    expect(await socket.closeCode).toBe(4409);
  });

  it('erases its content', async () => {
    const testClass = await createTestClass(server);
    const task = await createTestTask(testClass.member, testClass);

    await deleteClass(testClass);

    expect(await selectRowsById(db, taskCollection, testClass.id, [task.id])).toEqual([]);
  });

  it('deletes a school that has no other class', async () => {
    const testClass = await createTestClass(server);

    await deleteClass(testClass);

    expect(await selectRowsById(db, schoolCollection, testClass.schoolId, [testClass.schoolId])).toEqual([]);
  });

  it('leaves no membership of users who join at the same moment', async () => {
    const testClass = await createTestClass(server);
    const users = await Promise.all(Array.from({ length: 6 }, () => createTestUser(server)));
    const joins = users.map(async (user) => user.api.post('/memberships').send({ code: testClass.inviteCode }));
    await Promise.race(joins);

    await Promise.all([deleteClass(testClass), ...joins]);

    expect(await selectClassMemberships(db, testClass.id)).toEqual([]);
  });
});
