import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { buildTaskInput, createTestTask } from '../../test/testTasks.ts';

const server = await startTestServer();

const createTask = (user, key, input) => user.api.post('/tasks').set('Idempotency-Key', key).send(input);

it('answers simultaneous requests with one key alike', async () => {
  const testClass = await createTestClass(server);
  const [key, input] = [randomUUID(), buildTaskInput(testClass)];

  const responses = await Promise.all([1, 2, 3].map(() => createTask(testClass.member, key, input)));

  expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
});

it('reports the version of the first attempt after the record has changed again', async () => {
  const testClass = await createTestClass(server);
  const task = await createTestTask(testClass.admin, testClass);
  const key = randomUUID();
  const sendEdit = () =>
    testClass.member.api.patch(`/tasks/${task.id}`).set('Idempotency-Key', key).send({ version: 1, title: 'First' });
  await sendEdit();
  await testClass.admin.api.patch(`/tasks/${task.id}`).send({ version: 2, title: 'Second' });

  expect(await sendEdit()).toMatchObject({ status: 200, body: { version: 2 } });
});

it('keeps the keys of different users apart', async () => {
  const testClass = await createTestClass(server);
  const key = randomUUID();
  await createTask(testClass.admin, key, buildTaskInput(testClass, { title: 'First' }));

  expect((await createTask(testClass.member, key, buildTaskInput(testClass, { title: 'Second' }))).body.title).toBe(
    'Second',
  );
});

it('does not replay a record to a user who has been removed', async () => {
  const testClass = await createTestClass(server);
  const [key, input] = [randomUUID(), buildTaskInput(testClass)];
  await createTask(testClass.member, key, input);
  await testClass.admin.api.delete(`/classes/${testClass.id}/members/${testClass.member.id}`);

  expect((await createTask(testClass.member, key, input)).status).toBe(404);
});
