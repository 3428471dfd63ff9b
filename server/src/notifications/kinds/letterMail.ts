import { and, eq } from 'drizzle-orm';
import { users } from '../../auth/tables.ts';
import { classes } from '../../classes/tables.ts';
import type { Job } from '../../jobs/job.ts';
import { selectWaitingParentIds } from '../../letters/recipients.ts';
import { letters } from '../../letters/tables.ts';
import { formatNotificationText } from '../pushGateway.ts';
import { buildLetterMailText, describeLetter } from './letterTexts.ts';

export const sendLetterMailJob: Job<{ userId: string; letterId: string; isReminder: boolean }> = {
  name: 'send-letter-mail',
  async run({ db, config, mailer }, { userId, letterId, isReminder }) {
    const [user] = await db.select().from(users).where(eq(users.id, userId));
    if (!user?.email || !user.emailVerifiedAt) {
      return;
    }
    // A retry can run hours later, when the letter is withdrawn or the parent has confirmed or left.
    const [row] = await db
      .select({ letter: letters, className: classes.name })
      .from(letters)
      .innerJoin(classes, eq(classes.id, letters.scopeId))
      .where(and(eq(letters.id, letterId), eq(letters.deleted, false)));
    if (!row || !(await selectWaitingParentIds(db, row.letter)).includes(userId)) {
      return;
    }
    await mailer.sendMail({
      to: user.email,
      subject: formatNotificationText(row.className, describeLetter(user.locale, row.letter, isReminder)),
      text: buildLetterMailText(user.locale, row.className, row.letter, `${config.APP_URL}/letters/${letterId}`),
    });
  },
};
