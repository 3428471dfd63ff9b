import { describe, expect, it } from 'vitest';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullClassChanges, pullUserChanges } from '../../test/testSync.ts';
import { buildTaskInput, createTestTask } from '../../test/testTasks.ts';
import { createTestUser } from '../../test/testUsers.ts';

const server = await startTestServer();

async function createClassWithTask(taskOverrides) {
  const testClass = await createTestClass(server);
  const task = await createTestTask(testClass.admin, testClass, taskOverrides);
  return { ...testClass, task, taskPath: `/tasks/${task.id}` };
}

describe('creating a task', () => {
  it('answers with the record as it is stored', async () => {
    const { id, admin, task } = await createClassWithTask();

    expect((await pullClassChanges(admin, id)).tasks).toEqual([task]);
  });

  it.each(['member', 'parent'])('shows it to the %s', async (role) => {
    const testClass = await createClassWithTask({ title: 'p. 42' });

    expect((await pullClassChanges(testClass[role], testClass.id)).tasks).toMatchObject([
      { title: 'p. 42', dueDate: '2027-01-11' },
    ]);
  });

  it('answers a parent with 403', async () => {
    const testClass = await createTestClass(server);

    expect((await testClass.parent.api.post('/tasks').send(buildTaskInput(testClass))).status).toBe(403);
  });

  it('answers a non-member with 404', async () => {
    const testClass = await createTestClass(server);
    const nonMember = await createTestUser(server);

    expect((await nonMember.api.post('/tasks').send(buildTaskInput(testClass))).status).toBe(404);
  });

  it.each([
    ['a title of 121 characters', { title: 'a'.repeat(121) }],
    ['details of 10,001 characters', { details: 'a'.repeat(10_001) }],
    ['an impossible date', { dueDate: '2027-02-30' }],
    ['the year 0', { dueDate: '0000-01-01' }],
  ])('rejects %s', async (_description, overrides) => {
    const testClass = await createTestClass(server);

    expect((await testClass.admin.api.post('/tasks').send(buildTaskInput(testClass, overrides))).status).toBe(400);
  });

  it("rejects another class's subject", async () => {
    const testClass = await createTestClass(server);
    const { subjectId } = await createTestClass(server);

    expect((await testClass.admin.api.post('/tasks').send(buildTaskInput(testClass, { subjectId }))).body.code).toBe(
      'unknown_subject',
    );
  });

  it('rejects an id that exists', async () => {
    const testClass = await createClassWithTask();

    const response = await testClass.member.api
      .post('/tasks')
      .send(buildTaskInput(testClass, { id: testClass.task.id }));

    expect(response.body.code).toBe('already_exists');
  });
});

describe('editing a task', () => {
  it('keeps the fields that the patch omits', async () => {
    const { member, taskPath } = await createClassWithTask({ details: 'Show your working' });

    const response = await member.api.patch(taskPath).send({ version: 1, title: 'p. 43' });

    expect(response.body).toMatchObject({ version: 2, title: 'p. 43', details: 'Show your working' });
  });

  it('records who changed it', async () => {
    const { admin, member, taskPath } = await createClassWithTask();

    expect((await member.api.patch(taskPath).send({ version: 1, title: 'p. 43' })).body).toMatchObject({
      createdBy: admin.id,
      updatedBy: member.id,
    });
  });

  it('answers a stale version with 409 and the current record', async () => {
    const { admin, member, taskPath } = await createClassWithTask();
    await admin.api.patch(taskPath).send({ version: 1, title: 'First' });

    const response = await member.api.patch(taskPath).send({ version: 1, title: 'Second' });

    expect(response).toMatchObject({
      status: 409,
      body: { message: 'Changed by someone else', currentRecord: { title: 'First', version: 2 } },
    });
  });

  it('accepts exactly one of several simultaneous edits', async () => {
    const { member, taskPath } = await createClassWithTask();

    const responses = await Promise.all(
      ['a', 'b', 'c', 'd'].map((title) => member.api.patch(taskPath).send({ version: 1, title })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });
});

describe('deleting a task', () => {
  it('lets another member restore it', async () => {
    const { admin, member, taskPath } = await createClassWithTask();
    await admin.api.delete(taskPath).query({ version: 1 });

    expect((await member.api.patch(taskPath).send({ version: 2, deleted: false })).body).toMatchObject({
      deleted: false,
      title: 'p. 42',
    });
  });

  it('rejects any other edit of the tombstone', async () => {
    const { admin, taskPath } = await createClassWithTask();
    await admin.api.delete(taskPath).query({ version: 1 });

    expect((await admin.api.patch(taskPath).send({ version: 2, title: 'p. 43' })).status).toBe(409);
  });

  it.each([
    ['2027-02-06T10:00:00Z', 'p. 42'],
    ['2027-02-08T10:00:00Z', ''],
  ])('leaves a tombstone from 2027-01-08 whose title at %s is "%s"', async (instant, expectedTitle) => {
    const { id, admin, taskPath } = await createClassWithTask();
    await admin.api.delete(taskPath).query({ version: 1 });
    server.setTime(instant);

    await server.runPeriodicWork('purge-tasks');

    expect((await pullClassChanges(admin, id)).tasks).toMatchObject([{ deleted: true, title: expectedTitle }]);
  });

  it('leaves no authors on a purged tombstone', async () => {
    const { id, admin, taskPath } = await createClassWithTask();
    await admin.api.delete(taskPath).query({ version: 1 });
    server.setTime('2027-02-08T10:00:00Z');

    await server.runPeriodicWork('purge-tasks');

    expect((await pullClassChanges(admin, id)).tasks).toMatchObject([{ createdBy: null, updatedBy: null }]);
  });
});

describe('a private task', () => {
  it("arrives in its author's pull", async () => {
    const { admin, task } = await createClassWithTask({ visibility: 'private' });

    expect((await pullUserChanges(admin)).tasks).toMatchObject([{ id: task.id }]);
  });

  it("is absent from the class's pull", async () => {
    const { id, member } = await createClassWithTask({ visibility: 'private' });

    expect((await pullClassChanges(member, id)).tasks).toEqual([]);
  });

  it('does not reach a classmate through a version conflict', async () => {
    const { member, taskPath } = await createClassWithTask({ visibility: 'private' });

    expect((await member.api.patch(taskPath).send({ version: 9 })).status).toBe(404);
  });
});

describe('done status', () => {
  it('belongs to one user', async () => {
    const { admin, member, task, taskPath } = await createClassWithTask();

    await member.api.put(`${taskPath}/status`).send({ done: true });

    const changes = [await pullUserChanges(member), await pullUserChanges(admin)];
    expect(changes).toMatchObject([{ taskStatuses: [{ taskId: task.id, done: true }] }, { taskStatuses: [] }]);
  });

  it('takes the last write', async () => {
    const { member, taskPath } = await createClassWithTask();

    await member.api.put(`${taskPath}/status`).send({ done: true });
    await member.api.put(`${taskPath}/status`).send({ done: false });

    expect((await pullUserChanges(member)).taskStatuses).toMatchObject([{ done: false }]);
  });

  it('is forbidden to parents', async () => {
    const { parent, taskPath } = await createClassWithTask();

    expect((await parent.api.put(`${taskPath}/status`).send({ done: true })).status).toBe(403);
  });
});
