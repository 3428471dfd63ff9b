import { afterAll, expect, it } from 'vitest';
import { startSmtpServer } from '../../test/smtpServer.ts';
import { sendTestMessage } from '../../test/testChat.ts';
import { createTestClass } from '../../test/testClasses.ts';
import { sendTestLetter } from '../../test/testLetters.ts';
import { startTestServer } from '../../test/testServer.ts';
import { insertTestUser } from '../../test/testUsers.ts';
import { createSmtpMailer } from './mailer.ts';

const smtpServer = await startSmtpServer();
afterAll(() => smtpServer.stop());

const server = await startTestServer(
  { mailer: createSmtpMailer(smtpServer.url, 'ranzen@example.org') },
  { APP_URL: 'https://app.example.org', OPERATOR_EMAIL: 'operator@example.org' },
);

async function receiveMail(email) {
  await server.runPeriodicWork('deliver-notifications');
  await server.runEnqueuedJobs();
  return smtpServer.receivedMails.find(({ to }) => to === email);
}

it("a letter's mail reaches a parent with its whole link", async () => {
  const { id, admin, parentInviteCode } = await createTestClass(server);
  const parent = await insertTestUser(server, { locale: 'de', emailVerifiedAt: new Date() });
  await parent.api.post('/memberships').send({ code: parentInviteCode });

  const letter = await sendTestLetter(admin, id, { title: 'Römermuseum' });

  expect(await receiveMail(parent.email)).toMatchObject({
    subject: '7b · Elternbrief: Römermuseum',
    text: expect.stringContaining(`\nhttps://app.example.org/letters/${letter.id}\n`),
  });
});

it("a report's mail reaches the operator", async () => {
  const { id, admin, member } = await createTestClass(server);
  const message = await sendTestMessage(admin, id, { text: 'Blöde Nachricht' });

  await member.api.post(`/chat/${message.id}/reports`).send({ reason: 'bullying' });

  expect((await receiveMail('operator@example.org')).text).toContain('> Blöde Nachricht');
});
