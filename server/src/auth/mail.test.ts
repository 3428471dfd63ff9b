import { afterAll, describe, expect, it } from 'vitest';
import { startSmtpServer } from '../../test/smtpServer.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullUserChanges } from '../../test/testSync.ts';
import { createTestUser } from '../../test/testUsers.ts';
import { createSmtpMailer } from '../mail/mailer.ts';

const smtpServer = await startSmtpServer();
afterAll(() => smtpServer.stop());

const server = await startTestServer({
  mailer: createSmtpMailer(smtpServer.url, 'ranzen@example.org'),
});

async function receiveLatestMail(email) {
  await server.runEnqueuedJobs();
  return smtpServer.receivedMails.findLast((mail) => mail.to === email);
}

const requestReset = (email) => server.anonymous.post('/auth/password-reset-requests').send({ email });
const resetPassword = (email, code) =>
  server.anonymous.post('/auth/password-resets').send({ email, code, password: 'new password' });

async function createUserWithResetCode() {
  const user = await createTestUser(server);
  await requestReset(user.email);
  const [code] = (await receiveLatestMail(user.email)).text.match(/^[A-Z2-9]{8}$/m);
  return { ...user, code };
}

describe('e-mail verification', () => {
  it('verifies the e-mail address with the mailed token', async () => {
    const user = await createTestUser(server);
    const [, token] = (await receiveLatestMail(user.email)).text.match(/verify-email\/(\S+)/);

    await server.anonymous.post('/auth/email-verifications').send({ token });

    expect((await pullUserChanges(user)).users[0].emailVerified).toBe(true);
  });

  it("writes in the user's language", async () => {
    const user = await createTestUser(server, { locale: 'de' });

    expect((await receiveLatestMail(user.email)).subject).toBe('Bitte bestätigen Sie Ihre E-Mail-Adresse');
  });

  it('rejects an unknown token', async () => {
    const response = await server.anonymous.post('/auth/email-verifications').send({ token: 'unknown' });

    expect(response.body.code).toBe('invalid_code');
  });
});

describe('password reset', () => {
  it('sets the new password', async () => {
    const { email, code } = await createUserWithResetCode();

    await resetPassword(email, code.toLowerCase());

    expect((await server.anonymous.post('/auth/sign-in').send({ email, password: 'new password' })).status).toBe(200);
  });

  it('ends the other sessions', async () => {
    const user = await createUserWithResetCode();

    await resetPassword(user.email, user.code);

    expect((await user.api.get('/me/changes')).status).toBe(401);
  });

  it('accepts a code only once', async () => {
    const { email, code } = await createUserWithResetCode();

    const responses = await Promise.all([resetPassword(email, code), resetPassword(email, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('rejects a code after 30 minutes', async () => {
    const { email, code } = await createUserWithResetCode();
    server.setTime('2027-01-08T10:30:00Z');

    expect((await resetPassword(email, code)).body.code).toBe('invalid_code');
  });

  it("rejects another account's code", async () => {
    const { code } = await createUserWithResetCode();
    const otherUser = await createTestUser(server);

    expect((await resetPassword(otherUser.email, code)).body.code).toBe('invalid_code');
  });

  it('blocks the account after 10 wrong codes', async () => {
    const { email, code } = await createUserWithResetCode();
    await Promise.all(Array.from({ length: 10 }, () => resetPassword(email, 'AAAAAAAA')));

    expect((await resetPassword(email, code)).status).toBe(429);
  });

  it('answers 204 for an unknown e-mail address', async () => {
    expect((await requestReset('unknown@example.org')).status).toBe(204);
  });

  it('sends no mail to an unknown e-mail address', async () => {
    await requestReset('absent@example.org');

    expect(await receiveLatestMail('absent@example.org')).toBeUndefined();
  });
});
