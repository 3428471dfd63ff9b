import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer.ts';
import { pullUserChanges } from '../../test/testSync.ts';
import { createTestUser } from '../../test/testUsers.ts';

const server = await startTestServer();

function postNote(user, overrides = {}) {
  return user.api.post('/notes').send({ id: randomUUID(), title: 'Locker', body: 'Number 12', ...overrides });
}

async function createUserWithNote(overrides) {
  const user = await createTestUser(server);
  const { body } = await postNote(user, overrides).expect(201);
  return { user, notePath: `/notes/${body.id}` };
}

it('stores the text exactly as typed', async () => {
  const { user } = await createUserWithNote({ title: 'Ideas for ', body: '  one\n\n' });

  expect((await pullUserChanges(user)).notes).toMatchObject([{ title: 'Ideas for ', body: '  one\n\n' }]);
});

it.each([
  [20_000, 201],
  [20_001, 400],
])('answers a body of %i characters with %i', async (length, expectedStatus) => {
  const user = await createTestUser(server);

  expect((await postNote(user, { body: 'ü'.repeat(length) })).status).toBe(expectedStatus);
});

it('answers a stale version with the current text', async () => {
  const { user, notePath } = await createUserWithNote();
  await user.api.patch(notePath).send({ version: 1, body: 'From the tablet' }).expect(200);

  const response = await user.api.patch(notePath).send({ version: 1, body: 'From the phone' });

  expect(response).toMatchObject({ status: 409, body: { currentRecord: { body: 'From the tablet' } } });
});

it("answers another user's stale edit with 404 instead of the current text", async () => {
  const { notePath } = await createUserWithNote();
  const otherUser = await createTestUser(server);

  expect((await otherUser.api.patch(notePath).send({ version: 9, body: '' })).status).toBe(404);
});

it('erases the text 30 days after the deletion', async () => {
  const { user, notePath } = await createUserWithNote();
  await user.api.delete(notePath).query({ version: 1 }).expect(200);
  server.setTime('2027-02-08T10:00:00Z');

  await server.runPeriodicWork('purge-notes');

  expect((await pullUserChanges(user)).notes).toMatchObject([{ title: '', body: '', purged: true }]);
});
