import { createTransport } from 'nodemailer';
import { isLocalUrl } from '../config.ts';

/** Mail is plain text only, so user text can never become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, senderEmail: string): Mailer {
  const url = new URL(smtpUrl);
  if (isLocalUrl(smtpUrl)) {
    // The certificate of a local mail server is self-signed or names its public host.
    url.searchParams.set('tls.rejectUnauthorized', 'false');
  } else {
    url.searchParams.set('requireTLS', 'true');
  }
  const transport = createTransport(url.href, {
    from: { name: 'Ranzen', address: senderEmail },
    // Suppresses out-of-office replies (RFC 3834).
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
