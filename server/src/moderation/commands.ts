import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { eq } from 'drizzle-orm';
import { eraseAccount } from '../account/deletion.ts';
import { setFileRetention } from '../attachments/cleanup.ts';
import { openStoredFile, withContent } from '../attachments/content.ts';
import { attachments } from '../attachments/tables.ts';
import { userCollection } from '../auth/collections.ts';
import { chatMessageCollection } from '../chat/collections.ts';
import { eraseChatMessage } from '../chat/messages.ts';
import { chatMessages, chatReports } from '../chat/tables.ts';
import type { Dependencies } from '../dependencies.ts';
import { NotFoundError, ValidationError } from '../http/errors.ts';
import { idSchema } from '../http/schemas.ts';
import { getRow } from '../sync/collection.ts';
import { runWrite } from '../sync/runWrite.ts';

const USAGE = `Usage: moderate <command>
  save-attachment <report id> <output path>
  delete-message <message id>
  delete-account <user id>`;

const OWNER_ONLY_MODE = 0o600;

async function saveReportedAttachment(
  dependencies: Dependencies,
  reportId: string,
  outputPath: string,
): Promise<string> {
  const { db } = dependencies;
  const [report] = await db.select().from(chatReports).where(eq(chatReports.id, reportId));
  if (!report?.attachment) {
    throw new NotFoundError('Report with an attachment');
  }

  const writeOutput = (body: Readable): Promise<void> =>
    pipeline(body, createWriteStream(outputPath, { flags: 'wx', mode: OWNER_ONLY_MODE }));
  const [attachment] = await db.select().from(attachments).where(eq(attachments.id, report.attachment.id));
  if (attachment) {
    await withContent({ ...dependencies, userId: attachment.ownerId }, attachment, writeOutput);
  } else {
    // The message was deleted after the report.
    await writeOutput(await openStoredFile(dependencies, report.attachment.id, 'content'));
  }
  return `Saved ${outputPath} (${report.attachment.mime})`;
}

/** Also releases the file that a report has retained, even if the message's class no longer exists. */
async function deleteMessage(dependencies: Dependencies, messageId: string): Promise<string> {
  const { db } = dependencies;
  const [message] = await db.select().from(chatMessages).where(eq(chatMessages.id, messageId));
  const [report] = await db
    .select()
    .from(chatReports)
    .where(eq(chatReports.messageId, messageId))
    .orderBy(chatReports.reportedAt);
  if (!message && !report) {
    throw new NotFoundError('Message');
  }

  if (message) {
    await runWrite(dependencies, [message.scopeId], async (write) =>
      eraseChatMessage(write, await getRow(write.tx, chatMessageCollection, messageId)),
    );
  }
  if (report?.attachment) {
    await setFileRetention(db, report.attachment.id, null);
  }
  return `Deleted message ${messageId}`;
}

async function deleteAccount(dependencies: Dependencies, userId: string): Promise<string> {
  // Rejects the id of a class or school, whose scope `eraseAccount` would delete.
  const user = await getRow(dependencies.db, userCollection, userId);
  await eraseAccount(dependencies, user.id);
  return `Deleted account ${user.id}`;
}

/** Runs the command that `args` name and returns its confirmation. */
export async function runModerationCommand(dependencies: Dependencies, args: string[]): Promise<string> {
  const [command, idArgument, outputPath] = args;
  const id = idSchema.safeParse(idArgument).data;
  if (command === 'save-attachment' && id && outputPath && args.length === 3) {
    return saveReportedAttachment(dependencies, id, outputPath);
  }
  if (command === 'delete-message' && id && args.length === 2) {
    return deleteMessage(dependencies, id);
  }
  if (command === 'delete-account' && id && args.length === 2) {
    return deleteAccount(dependencies, id);
  }
  throw new ValidationError(USAGE);
}
