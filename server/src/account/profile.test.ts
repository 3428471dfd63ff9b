import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { commitDuringRequest } from '../../test/scopeLocks.ts';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullClassChanges } from '../../test/testSync.ts';
import { createApiAgent, createTestUser } from '../../test/testUsers.ts';
import { userCollection } from '../auth/collections.ts';
import { addMember } from '../classes/members.ts';

const server = await startTestServer();

const signIn = (email, password) =>
  server.anonymous.post('/auth/sign-in').send({ email, password, deviceName: 'iPad' });

async function createUserWithSecondDevice() {
  const user = await createTestUser(server);
  const secondDevice = createApiAgent(server.url, (await signIn(user.email, user.password)).body.token);
  const { body } = await user.api.get('/me/sessions');
  return { ...user, secondDevice, secondSession: body.sessions.find(({ current }) => !current) };
}

it('lists the current device first', async () => {
  const { secondDevice } = await createUserWithSecondDevice();

  const { body } = await secondDevice.get('/me/sessions');

  expect(body.sessions).toMatchObject([{ current: true }, { current: false }]);
});

it('shows a changed name to classmates', async () => {
  const { id, admin, member } = await createTestClass(server);

  await member.api.patch('/me').send({ displayName: 'Jo' });

  expect((await pullClassChanges(admin, id)).members).toContainEqual(expect.objectContaining({ displayName: 'Jo' }));
});

it('keeps a changed name from a class that has removed the user', async () => {
  const { id, admin, member } = await createTestClass(server);
  await admin.api.delete(`/classes/${id}/members/${member.id}`).expect(204);

  await member.api.patch('/me').send({ displayName: 'Jo' }).expect(200);

  expect((await pullClassChanges(admin, id)).members).toContainEqual(expect.objectContaining({ displayName: 'Jonas' }));
});

it('shows a changed name to a class that the user joins at the same moment', async () => {
  const { id, admin } = await createTestClass(server);
  const user = await createTestUser(server);

  await commitDuringRequest(server, user.api.patch('/me').send({ displayName: 'Jo' }), [id, user.id], (write) =>
    addMember(write, id, { id: user.id, displayName: 'Mia' }, 'member'),
  );

  expect((await pullClassChanges(admin, id)).members).toContainEqual(expect.objectContaining({ displayName: 'Jo' }));
});

it.each([
  ['/me/password', { newPassword: 'another long password' }],
  ['/me/email', { email: 'other@example.org' }],
])('rejects a change of %s whose password is reset at the same moment', async (path, change) => {
  const { id, api, password } = await createTestUser(server);

  const response = await commitDuringRequest(server, api.put(path).send({ ...change, password }), [id], (write) =>
    write.updateWhere(userCollection, id, undefined, { passwordHash: 'reset' }),
  );

  expect(response.body.code).toBe('wrong_password');
});

describe('changing the e-mail address', () => {
  it('mails a verification link to the new one', async () => {
    const { api, password } = await createTestUser(server);
    await server.runEnqueuedJobs();
    const email = `${randomUUID()}@example.org`;

    await api.put('/me/email').send({ email, password });
    await server.runEnqueuedJobs();

    expect(server.sentMails.filter(({ to }) => to === email)).toHaveLength(1);
  });

  it('requires the password', async () => {
    const { api } = await createTestUser(server);

    expect((await api.put('/me/email').send({ email: 'new@example.org' })).body.code).toBe('wrong_password');
  });

  it('rejects one that is taken', async () => {
    const { api, password } = await createTestUser(server);
    const { email } = await createTestUser(server);

    expect((await api.put('/me/email').send({ email, password })).body.code).toBe('email_taken');
  });
});

describe('changing the password', () => {
  it('sets the new one', async () => {
    const { api, email, password } = await createTestUser(server);

    await api.put('/me/password').send({ password, newPassword: 'new password' });

    expect((await signIn(email, 'new password')).status).toBe(200);
  });

  it('ends only the other sessions', async () => {
    const { api, password, secondDevice } = await createUserWithSecondDevice();

    await api.put('/me/password').send({ password, newPassword: 'new password' });

    expect([await api.get('/me/changes'), await secondDevice.get('/me/changes')]).toMatchObject([
      { status: 200 },
      { status: 401 },
    ]);
  });
});

describe('devices', () => {
  it('lists a device under its name', async () => {
    expect((await createUserWithSecondDevice()).secondSession.deviceName).toBe('iPad');
  });

  it("ends another device's session", async () => {
    const { api, secondDevice, secondSession } = await createUserWithSecondDevice();

    await api.delete(`/me/sessions/${secondSession.id}`);

    expect((await secondDevice.get('/me/changes')).status).toBe(401);
  });

  it("does not end another user's session", async () => {
    const { secondSession } = await createUserWithSecondDevice();
    const { api } = await createTestUser(server);

    expect((await api.delete(`/me/sessions/${secondSession.id}`)).status).toBe(404);
  });
});
