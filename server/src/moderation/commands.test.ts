import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { PDF_BYTES, requestContent, uploadAttachment } from '../../test/testAttachments.ts';
import { fetchChatPage, sendTestMessage } from '../../test/testChat.ts';
import { createTestClass } from '../../test/testClasses.ts';
import { linkTestNextcloud } from '../../test/testNextcloud.ts';
import { startTestServer } from '../../test/testServer.ts';
import { openTestSocket } from '../../test/testSync.ts';
import { chatReports } from '../chat/tables.ts';
import { runModerationCommand } from './commands.ts';

const server = await startTestServer();

const runCommand = (...args) => runModerationCommand(server.dependencies, args);

async function createReport(storage = 'cloud') {
  const { id: classId, admin, member: author } = await createTestClass(server);
  if (storage === 'nextcloud') {
    await linkTestNextcloud(author);
  }
  const { id: attachmentId } = await uploadAttachment(author, classId, { storage });
  const { id: messageId } = await sendTestMessage(author, classId, { attachmentId });
  await admin.api.post(`/chat/${messageId}/reports`).send({ reason: 'inappropriate' }).expect(204);
  const [report] = await server.dependencies.db.select().from(chatReports).where(eq(chatReports.messageId, messageId));
  return { classId, admin, author, attachmentId, messageId, reportId: report.id };
}

async function createReportOfDeletedMessage() {
  const report = await createReport();
  await report.author.api.delete(`/chat/${report.messageId}`).expect(200);
  return report;
}

async function saveAfterCleanup(reportId) {
  const outputPath = join(server.dependencies.config.FILE_DIRECTORY, reportId);
  await server.runPeriodicWork('purge-attachments');
  await runCommand('save-attachment', reportId, outputPath);
  return readFile(outputPath);
}

describe('save-attachment', () => {
  it.each(['cloud', 'nextcloud'])('writes a reported file from the storage %s', async (storage) => {
    const { reportId } = await createReport(storage);

    expect(await saveAfterCleanup(reportId)).toEqual(PDF_BYTES);
  });

  it('writes the file after its author has deleted the message', async () => {
    const { reportId } = await createReportOfDeletedMessage();

    expect(await saveAfterCleanup(reportId)).toEqual(PDF_BYTES);
  });

  it("is the only way to a deleted message's file", async () => {
    const { admin, attachmentId } = await createReportOfDeletedMessage();

    await requestContent(admin, attachmentId).expect(404);
  });

  it("finds no deleted message's file 90 days after the report", async () => {
    const { reportId } = await createReportOfDeletedMessage();

    server.setTime('2027-04-09T10:00:00Z');

    await expect(saveAfterCleanup(reportId)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('does not overwrite a file', async () => {
    const { reportId } = await createReport();
    await saveAfterCleanup(reportId);

    await expect(saveAfterCleanup(reportId)).rejects.toMatchObject({ code: 'EEXIST' });
  });
});

describe('delete-message', () => {
  it("sends a tombstone to the class's sockets", async () => {
    const { classId, admin, messageId } = await createReport();
    const socket = await openTestSocket(server, admin, classId);

    await runCommand('delete-message', messageId);

    expect(await socket.waitForMessage('chat.message')).toMatchObject({ record: { deleted: true, text: '' } });
  });

  it('erases the file that the report has retained', async () => {
    const { messageId, reportId } = await createReportOfDeletedMessage();

    await runCommand('delete-message', messageId);

    await expect(saveAfterCleanup(reportId)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('delete-account', () => {
  it("ends the user's sessions", async () => {
    const { author } = await createReport();

    await runCommand('delete-account', author.id);

    await author.api.get('/me/changes').expect(401);
  });

  it("anonymizes the user's messages", async () => {
    const { classId, admin, author } = await createReport();

    await runCommand('delete-account', author.id);

    expect((await fetchChatPage(admin, classId)).messages).toMatchObject([{ authorId: null, attachment: null }]);
  });

  it('rejects the id of a class', async () => {
    const { id } = await createTestClass(server);

    await expect(runCommand('delete-account', id)).rejects.toMatchObject({ code: 'not_found' });
  });
});

it.each([[[]], [['delete-account', 'Jonas']], [['save-attachment', randomUUID()]]])(
  'answers incomplete arguments with the usage (%#)',
  async (args) => {
    await expect(runCommand(...args)).rejects.toThrow('Usage:');
  },
);
