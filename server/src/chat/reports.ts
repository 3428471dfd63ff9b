import { addDays } from 'date-fns/addDays';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';
import { setFileRetention } from '../attachments/cleanup.ts';
import { STUDENT_ROLES } from '../classes/roles.ts';
import type { UserContext } from '../dependencies.ts';
import { NotFoundError, ValidationError } from '../http/errors.ts';
import { defineCronJob } from '../jobs/job.ts';
import { consumeAttempt } from '../rateLimits/rateLimits.ts';
import { loadAccess, requireRole } from '../sync/access.ts';
import { getRow } from '../sync/collection.ts';
import { runWrite } from '../sync/runWrite.ts';
import { chatMessageCollection } from './collections.ts';
import { sendReportMailJob } from './reportMail.ts';
import type { ReportReason } from './schemas.ts';
import { chatReports } from './tables.ts';

const MAX_REPORTS_PER_WINDOW = 20;
const REPORT_RETENTION_DAYS = 90;
// The mail is the only way in which the operator learns of a report, so it is retried for as long as the report exists.
const HOURLY_RETRY_OPTIONS = {
  retryBackoff: true,
  retryDelayMax: secondsInHour,
  retryLimit: REPORT_RETENTION_DAYS * 24,
  retentionSeconds: REPORT_RETENTION_DAYS * secondsInDay,
};

/** Keeps the message and its file, and mails the text to the operator. No class admin can see a report. */
export async function reportChatMessage(context: UserContext, messageId: string, reason: ReportReason): Promise<void> {
  const { db, userId: reporterId } = context;
  await consumeAttempt(db, { key: `chat-report:${reporterId}`, maxAttempts: MAX_REPORTS_PER_WINDOW });
  const { scopeId: classId } = await getRow(db, chatMessageCollection, messageId);
  await runWrite(context, [classId], async (write) => {
    requireRole(await loadAccess(write.tx, reporterId), classId, STUDENT_ROLES);
    const { deleted, authorId, text, attachment, sentAt } = await getRow(write.tx, chatMessageCollection, messageId);
    if (deleted) {
      throw new NotFoundError('Message');
    }
    if (authorId === reporterId) {
      throw new ValidationError(`messageId ${messageId} is a message of the caller`);
    }
    const [newReport] = await write.tx
      .insert(chatReports)
      .values({ reporterId, reason, reportedAt: write.now, classId, messageId, authorId, text, attachment, sentAt })
      .onConflictDoNothing()
      .returning();
    if (!newReport) {
      return;
    }
    if (attachment) {
      await setFileRetention(write.tx, attachment.id, addDays(write.now, REPORT_RETENTION_DAYS));
    }
    await write.enqueueJob(sendReportMailJob, { reportId: newReport.id }, HOURLY_RETRY_OPTIONS);
  });
}

export const purgeChatReportsJob = defineCronJob('purge-chat-reports', '40 3 * * *', async ({ db, clock }) => {
  await db.delete(chatReports).where(lt(chatReports.reportedAt, subDays(clock.now(), REPORT_RETENTION_DAYS)));
});
