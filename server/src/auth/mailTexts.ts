import type { Mail } from '../mail/mailer.ts';
import type { Locale } from './tables.ts';

type MailText = Omit<Mail, 'to'>;

// These mails omit the display name: anyone can sign up with another person's e-mail address and any name.

export function buildVerificationMail(locale: Locale, url: string, validDays: number): MailText {
  const texts: Record<Locale, MailText> = {
    de: {
      subject: 'Bitte bestätigen Sie Ihre E-Mail-Adresse',
      text: [
        'Willkommen bei Ranzen!',
        `Mit diesem Link bestätigen Sie Ihre E-Mail-Adresse. Er gilt ${validDays} Tage:`,
        url,
        'Falls Sie kein Konto angelegt haben, können Sie diese E-Mail ignorieren.',
      ].join('\n\n'),
    },
    en: {
      subject: 'Please confirm your e-mail address',
      text: [
        'Welcome to Ranzen!',
        `Open this link to confirm your e-mail address. It is valid for ${validDays} days:`,
        url,
        'If you did not create an account, you can ignore this e-mail.',
      ].join('\n\n'),
    },
  };
  return texts[locale];
}

export function buildPasswordResetMail(locale: Locale, code: string, validMinutes: number): MailText {
  const texts: Record<Locale, MailText> = {
    de: {
      subject: 'Ihr Code für ein neues Ranzen-Passwort',
      text: [
        `Geben Sie diesen Code in Ranzen ein, um ein neues Passwort festzulegen. Er gilt ${validMinutes} Minuten:`,
        code,
        'Falls Sie keinen Code angefordert haben, können Sie diese E-Mail ignorieren. Ihr Passwort bleibt unverändert.',
      ].join('\n\n'),
    },
    en: {
      subject: 'Your code for a new Ranzen password',
      text: [
        `Enter this code in Ranzen to choose a new password. It is valid for ${validMinutes} minutes:`,
        code,
        'If you did not ask for a code, you can ignore this e-mail. Your password stays the same.',
      ].join('\n\n'),
    },
  };
  return texts[locale];
}
