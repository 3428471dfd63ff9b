import { once } from 'node:events';
import { simpleParser, type Headers } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { getListeningPort } from '../dev/loopbackServer.ts';
import type { Mail } from '../src/mail/mailer.ts';

interface ReceivedMail extends Partial<Mail> {
  headers: Headers;
}

export interface SmtpServer {
  url: string;
  receivedMails: ReceivedMail[];
  stop(): Promise<void>;
}

/** Receives mail on loopback. Like a default Postfix, it offers STARTTLS with a self-signed certificate. */
export async function startSmtpServer(host = '127.0.0.1', disabledCommands: string[] = []): Promise<SmtpServer> {
  const receivedMails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands,
    disableReverseLookup: true,
    logger: false,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject, text, headers }) => {
        receivedMails.push({ to: envelope.rcptTo[0]?.address, subject, text, headers });
        callback();
      }, callback);
    },
  });
  // A client that rejects the certificate drops the connection, and reports that error itself.
  smtpServer.on('error', () => undefined);
  await once(smtpServer.listen(0, host), 'listening');
  return {
    url: `smtp://${host}:${getListeningPort(smtpServer.server)}`,
    receivedMails,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
