import type { Locale } from '../../auth/tables.ts';
import type { LetterRow } from '../../letters/tables.ts';
import { PHRASES } from '../phrases.ts';

export function describeLetter(locale: Locale, { title, needsConfirm }: LetterRow, isReminder: boolean): string {
  const phrases = PHRASES[locale];
  if (!isReminder) {
    return phrases.letter(title);
  }
  return needsConfirm ? phrases.unconfirmedLetter(title) : phrases.unreadLetter(title);
}

/** Leaves out the letter's body: a mail can neither be withdrawn nor kept from the recipient's mail provider. */
export function buildLetterMailText(
  locale: Locale,
  className: string,
  { title, needsConfirm }: LetterRow,
  url: string,
): string {
  const paragraphs: Record<Locale, string[]> = {
    de: [
      'Guten Tag,',
      `in der Klasse ${className} wartet ein Elternbrief auf Sie: „${title}“`,
      needsConfirm ? 'Bitte lesen und bestätigen Sie ihn in Ranzen:' : 'Sie können ihn in Ranzen lesen:',
      url,
      'Diese E-Mails können Sie in Ranzen unter Mehr > Mitteilungen > Elternbriefe abbestellen.',
    ],
    en: [
      'Hello,',
      `A parent letter is waiting for you in class ${className}: “${title}”`,
      needsConfirm ? 'Please read and confirm it in Ranzen:' : 'You can read it in Ranzen:',
      url,
      'To stop these e-mails, switch off More > Notifications > Parent letters in Ranzen.',
    ],
  };
  return paragraphs[locale].join('\n\n');
}
