import { expect, it } from 'vitest';
import { startSmtpServer } from '../../test/smtpServer.ts';
import { createSmtpMailer } from './mailer.ts';

const MAIL = { to: 'katrin@example.org', subject: '7b · Römermuseum: 6 €', text: 'Grüße aus der „7b“' };

async function receiveMail(mail) {
  const smtpServer = await startSmtpServer();
  await createSmtpMailer(smtpServer.url, 'ranzen@example.org')
    .sendMail(mail)
    .finally(() => smtpServer.stop());
  return smtpServer.receivedMails[0];
}

it('delivers German text through a local server with a self-signed certificate', async () => {
  expect(await receiveMail(MAIL)).toMatchObject({ ...MAIL, text: 'Grüße aus der „7b“\n' });
});

it('marks the mail as automatic', async () => {
  expect((await receiveMail(MAIL)).headers.get('auto-submitted')).toBe('auto-generated');
});

it('keeps a line break in the subject from starting a header', async () => {
  const { headers } = await receiveMail({ ...MAIL, subject: 'Trip\r\nReply-To: other@example.org' });

  expect(headers.has('reply-to')).toBe(false);
});
