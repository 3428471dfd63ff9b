import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer.ts';
import { createTestUser } from '../../test/testUsers.ts';
import { sessions, users } from './tables.ts';

const server = await startTestServer();

const signIn = (email, password) => server.anonymous.post('/auth/sign-in').send({ email, password });
const signUp = (overrides) =>
  server.anonymous.post('/auth/sign-up').send({
    email: `${randomUUID()}@example.org`,
    password: 'long enough',
    displayName: 'Mia',
    acceptedTerms: true,
    ...overrides,
  });
const selectUserRow = async (id) => (await server.dependencies.db.select().from(users).where(eq(users.id, id)))[0];

describe('sign-up', () => {
  it('gives a session that works before the e-mail address is verified', async () => {
    const user = await createTestUser(server);

    const response = await user.api.get('/me/changes');

    expect(response.body.users).toMatchObject([{ id: user.id, emailVerified: false }]);
  });

  it('records when the terms were accepted', async () => {
    const user = await createTestUser(server);

    expect((await selectUserRow(user.id)).termsAcceptedAt).toEqual(new Date('2027-01-08T10:00:00Z'));
  });

  it('stores the password as an Argon2id hash', async () => {
    const user = await createTestUser(server);

    expect((await selectUserRow(user.id)).passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('never returns the password hash', async () => {
    expect((await signUp()).text).not.toContain('argon2');
  });

  it.each([
    ['declined terms', { acceptedTerms: false }],
    ['a password of 7 characters', { password: '1234567' }],
    ['a malformed e-mail address', { email: 'mia@' }],
    ['a blank name', { displayName: '  ' }],
    ['a NUL character in the name', { displayName: 'Mi\0a' }],
    ['an unknown field', { role: 'admin' }],
  ])('rejects %s', async (_description, overrides) => {
    expect((await signUp(overrides)).body.code).toBe('invalid_request');
  });

  it('rejects an e-mail address that is taken in another case', async () => {
    const { email } = await createTestUser(server);

    expect((await signUp({ email: email.toUpperCase() })).body.code).toBe('email_taken');
  });

  it('accepts 30 simultaneous sign-ups from one IP address', async () => {
    const responses = await Promise.all(Array.from({ length: 30 }, () => signUp()));

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([201]));
  });
});

describe('sign-in', () => {
  it('matches the e-mail address ignoring case', async () => {
    const user = await createTestUser(server);

    expect((await signIn(user.email.toUpperCase(), user.password)).body.user.id).toBe(user.id);
  });

  it('answers an unknown e-mail address exactly like a wrong password', async () => {
    const user = await createTestUser(server);

    const responses = [await signIn(user.email, 'wrong'), await signIn('unknown@example.org', 'wrong')];

    const expected = {
      status: 401,
      body: { code: 'invalid_credentials', message: 'email and password match no account' },
    };
    expect(responses).toMatchObject([expected, expected]);
  });

  it('blocks an account after 10 failures', async () => {
    const user = await createTestUser(server);
    await Promise.all(Array.from({ length: 10 }, () => signIn(user.email, 'wrong')));

    expect((await signIn(user.email, user.password)).status).toBe(429);
  });

  it('does not count successful attempts', async () => {
    const user = await createTestUser(server);
    for (let index = 0; index < 10; index++) {
      await signIn(user.email, user.password);
    }

    expect((await signIn(user.email, user.password)).status).toBe(200);
  });
});

describe('sessions', () => {
  it('does not store the token', async () => {
    const user = await createTestUser(server);

    expect(JSON.stringify(await server.dependencies.db.select().from(sessions))).not.toContain(user.token);
  });

  it('rejects the token after sign-out', async () => {
    const user = await createTestUser(server);
    await user.api.post('/auth/sign-out');

    expect((await user.api.get('/me/changes')).status).toBe(401);
  });

  it('expires after 90 days without use', async () => {
    const user = await createTestUser(server);
    server.setTime('2027-04-09T10:00:00Z');

    expect((await user.api.get('/me/changes')).status).toBe(401);
  });

  it('extends the expiry on use', async () => {
    const user = await createTestUser(server);
    server.setTime('2027-03-01T10:00:00Z');
    await user.api.get('/me/changes');
    server.setTime('2027-05-01T10:00:00Z');

    expect((await user.api.get('/me/changes')).status).toBe(200);
  });
});
