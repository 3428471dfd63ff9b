import { expect, it, onTestFinished } from 'vitest';
import { startSmtpServer } from '../../test/smtpServer.ts';
import { createSmtpMailer } from './mailer.ts';

// The mailer treats this address as remote, and Linux routes it to the loopback interface.
const REMOTE_HOST = '127.0.0.2';

it.each([
  ['without STARTTLS', ['STARTTLS'], 'STARTTLS'],
  ['with an untrusted certificate', [], 'certificate'],
])('rejects a remote SMTP server %s', async (_description, disabledCommands, expectedMessage) => {
  const smtpServer = await startSmtpServer(REMOTE_HOST, disabledCommands);
  onTestFinished(() => smtpServer.stop());
  const mailer = createSmtpMailer(smtpServer.url, 'ranzen@example.org');

  await expect(mailer.sendMail({ to: 'katrin@example.org', subject: 'Trip', text: '' })).rejects.toThrow(
    expectedMessage,
  );
});
