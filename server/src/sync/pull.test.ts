import { expect, it } from 'vitest';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullClassChanges } from '../../test/testSync.ts';
import { buildTaskInput, createTestTask } from '../../test/testTasks.ts';
import { createTestUser } from '../../test/testUsers.ts';
import { taskCollection } from '../tasks/collections.ts';
import { buildAuthorship } from './editable.ts';
import { runWrite } from './runWrite.ts';

const server = await startTestServer();

function buildTaskRow(testClass, overrides) {
  const fields = {
    scopeId: testClass.id,
    visibility: 'class',
    details: '',
    ...buildAuthorship(testClass.admin.id, new Date()),
  };
  return buildTaskInput(testClass, { ...fields, ...overrides });
}

function insertTasksInOneRevision(testClass, taskCount) {
  const rows = Array.from({ length: taskCount }, () => buildTaskRow(testClass));
  return runWrite(server.dependencies, [testClass.id], (write) => write.insertMany(taskCollection, rows));
}

it('returns only the rows changed after the cursor', async () => {
  const testClass = await createTestClass(server);
  await createTestTask(testClass.admin, testClass, { title: 'Before' });
  const { cursor } = await pullClassChanges(testClass.member, testClass.id);
  await createTestTask(testClass.admin, testClass, { title: 'After' });

  expect(await pullClassChanges(testClass.member, testClass.id, cursor)).toMatchObject({
    tasks: [{ title: 'After' }],
    subjects: [],
  });
});

it('returns a write that commits after a concurrent pull', async () => {
  const testClass = await createTestClass(server);
  const { cursor } = await runWrite(server.dependencies, [testClass.id], async (write) => {
    await write.insert(taskCollection, buildTaskRow(testClass, { title: 'Late commit' }));
    return pullClassChanges(testClass.member, testClass.id);
  });

  expect((await pullClassChanges(testClass.member, testClass.id, cursor)).tasks).toMatchObject([
    { title: 'Late commit' },
  ]);
});

it('ends a page between revisions, never inside one', async () => {
  const testClass = await createTestClass(server);
  await insertTasksInOneRevision(testClass, 2600);
  await insertTasksInOneRevision(testClass, 5);

  const firstPage = await pullClassChanges(testClass.member, testClass.id);
  const secondPage = await pullClassChanges(testClass.member, testClass.id, firstPage.cursor);

  expect([firstPage, secondPage].map(({ tasks, hasMore }) => [tasks.length, hasMore])).toEqual([
    [2600, true],
    [5, false],
  ]);
});

it('starts over with reset after a rejoin', async () => {
  const { id, member, inviteCode } = await createTestClass(server);
  const { cursor } = await pullClassChanges(member, id);
  await member.api.delete(`/classes/${id}/members/${member.id}`);
  await member.api.post('/memberships').send({ code: inviteCode });

  expect(await pullClassChanges(member, id, cursor)).toMatchObject({ reset: true, classes: [{ id }] });
});

it('answers a removed user with 404', async () => {
  const { id, admin, member } = await createTestClass(server);
  await admin.api.delete(`/classes/${id}/members/${member.id}`);

  expect((await member.api.get(`/classes/${id}/changes`)).status).toBe(404);
});

it("answers a non-member's school pull with 404", async () => {
  const { schoolId } = await createTestClass(server);
  const nonMember = await createTestUser(server);

  expect((await nonMember.api.get(`/schools/${schoolId}/changes`)).status).toBe(404);
});

it("does not serve another user's scope under the class route", async () => {
  const { admin, member } = await createTestClass(server);

  expect((await admin.api.get(`/classes/${member.id}/changes`)).status).toBe(404);
});
