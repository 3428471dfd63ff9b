import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullClassChanges } from '../../test/testSync.ts';
import { createApiAgent, createTestUser } from '../../test/testUsers.ts';

const server = await startTestServer();

const signIn = (email, password) =>
  server.anonymous.post('/auth/sign-in').send({ email, password, deviceName: 'iPad' });

async function createUserWithSecondDevice() {
  const user = await createTestUser(server);
  const secondDevice = createApiAgent(server.url, (await signIn(user.email, user.password)).body.token);
  const { body } = await user.api.get('/me/sessions');
  return { ...user, secondDevice, secondSession: body.sessions.find(({ current }) => !current) };
}

it('shows a changed name to classmates', async () => {
  const { id, admin, member } = await createTestClass(server);

  await member.api.patch('/me').send({ displayName: 'Jo' });

  expect((await pullClassChanges(admin, id)).members).toContainEqual(expect.objectContaining({ displayName: 'Jo' }));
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
