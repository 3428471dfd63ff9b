import { eq } from 'drizzle-orm';
import { users } from '../auth/tables.ts';
import { classes } from '../classes/tables.ts';
import type { Queryable } from '../database/database.ts';
import type { Job } from '../jobs/job.ts';
import { schools } from '../schools/tables.ts';
import type { ReportReason } from './schemas.ts';
import { chatReports, type ChatReportRow } from './tables.ts';

const DELETED_LABEL = 'inzwischen gelöscht';

const REASON_LABELS: Record<ReportReason, string> = {
  bullying: 'Beleidigung oder Mobbing',
  inappropriate: 'Gewalt, Hass oder Nacktheit',
  spam: 'Spam oder Kettenbrief',
  other: 'Etwas anderes',
};

async function describeUser(db: Queryable, userId: string | null): Promise<string> {
  const [user] = userId ? await db.select().from(users).where(eq(users.id, userId)) : [];
  return user ? `${user.displayName} (${user.id})` : DELETED_LABEL;
}

async function describeClass(db: Queryable, classId: string): Promise<string> {
  const [names] = await db
    .select({ className: classes.name, schoolName: schools.name })
    .from(classes)
    .innerJoin(schools, eq(schools.id, classes.schoolId))
    .where(eq(classes.id, classId));
  return names ? `${names.className}, ${names.schoolName} (${classId})` : DELETED_LABEL;
}

async function buildReportText(db: Queryable, report: ChatReportRow): Promise<string> {
  const { attachment } = report;
  return [
    'Eine Chat-Nachricht wurde gemeldet. Bitte prüfen Sie sie. Die Admins der Klasse sehen diese Meldung nicht.',
    '',
    `Grund: ${REASON_LABELS[report.reason]}`,
    `Klasse: ${await describeClass(db, report.classId)}`,
    `Gemeldet von: ${await describeUser(db, report.reporterId)}`,
    `Geschrieben von: ${await describeUser(db, report.authorId)}`,
    `Gesendet: ${report.sentAt.toISOString()}`,
    `Anhang: ${attachment ? `${attachment.name} (${attachment.id})` : 'keiner'}`,
    `Nachricht: ${report.messageId}`,
    `Meldung: ${report.id}`,
    '',
    // Quoting every line keeps the message from imitating the fields above.
    report.text.replace(/^/gm, '> '),
  ].join('\n');
}

export const sendReportMailJob: Job<{ reportId: string }> = {
  name: 'send-chat-report-mail',
  async run({ db, config, mailer }, { reportId }) {
    const [report] = await db.select().from(chatReports).where(eq(chatReports.id, reportId));
    if (!report) {
      return;
    }
    await mailer.sendMail({
      to: config.OPERATOR_EMAIL,
      subject: `Chat-Nachricht gemeldet: ${REASON_LABELS[report.reason]}`,
      text: await buildReportText(db, report),
    });
  },
};
