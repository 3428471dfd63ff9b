import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { uploadAttachment } from '../../test/testAttachments.ts';
import { buildMessageInput, fetchChatPage, sendTestMessage } from '../../test/testChat.ts';
import { createJoinedUser, createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullClassChanges, pullUserChanges } from '../../test/testSync.ts';
import { createTestUser } from '../../test/testUsers.ts';
import { chatReports } from './tables.ts';

const server = await startTestServer({}, { OPERATOR_EMAIL: 'operator@example.org' });

describe('deleting', () => {
  it.each([
    ['member', 'member', 200],
    ['admin', 'member', 200],
    ['member', 'admin', 403],
  ])("by the %s of the %s's message answers %i", async (deleterRole, authorRole, status) => {
    const testClass = await createTestClass(server);
    const message = await sendTestMessage(testClass[authorRole], testClass.id);

    await testClass[deleterRole].api.delete(`/chat/${message.id}`).expect(status);
  });

  it('erases the text from the history', async () => {
    const { id, member } = await createTestClass(server);
    const message = await sendTestMessage(member, id, { text: 'insult' });

    await member.api.delete(`/chat/${message.id}`).expect(200);

    expect(JSON.stringify(await fetchChatPage(member, id))).not.toContain('insult');
  });

  it('ends access to the attachment', async () => {
    const { id, admin, member } = await createTestClass(server);
    const upload = await uploadAttachment(member, id);
    const message = await sendTestMessage(member, id, { attachmentId: upload.id });

    await member.api.delete(`/chat/${message.id}`).expect(200);

    await admin.api.get(`/attachments/${upload.id}/content`).expect(404);
  });
});

describe('muting', () => {
  const setMuted = (user, classId, userId, muted) =>
    user.api.put(`/classes/${classId}/chat/mutes/${userId}`).send({ muted });

  async function createClassWithMutedMember() {
    const testClass = await createTestClass(server);
    await setMuted(testClass.admin, testClass.id, testClass.member.id, true).expect(200);
    return testClass;
  }

  it('stops the member from sending', async () => {
    const { id, member } = await createClassWithMutedMember();

    const response = await member.api.post('/chat').send(buildMessageInput(id)).expect(403);

    expect(response.body.code).toBe('chat_muted');
  });

  it('lets the member read on', async () => {
    const { id, admin, member } = await createClassWithMutedMember();
    await sendTestMessage(admin, id);

    expect((await fetchChatPage(member, id)).messages).toHaveLength(1);
  });

  it('ends when an admin lifts it', async () => {
    const { id, admin, member } = await createClassWithMutedMember();

    await setMuted(admin, id, member.id, false).expect(200);

    await member.api.post('/chat').send(buildMessageInput(id)).expect(201);
  });

  it('outlasts a rejoin', async () => {
    const { id, member, inviteCode } = await createClassWithMutedMember();

    await member.api.delete(`/classes/${id}/members/${member.id}`).expect(204);
    await member.api.post('/memberships').send({ code: inviteCode }).expect(201);

    await member.api.post('/chat').send(buildMessageInput(id)).expect(403);
  });

  it('cannot be lifted by the member', async () => {
    const { id, member } = await createClassWithMutedMember();

    await setMuted(member, id, member.id, false).expect(403);
  });

  it('is invisible to other members', async () => {
    const { id, inviteCode } = await createClassWithMutedMember();
    const classmate = await createJoinedUser(server, inviteCode);

    expect((await pullClassChanges(classmate, id)).chatMutes).toEqual([]);
  });

  it('rejects an admin as its target', async () => {
    const { id, admin } = await createTestClass(server);

    await setMuted(admin, id, admin.id, true).expect(409);
  });

  it('rejects a user outside the class', async () => {
    const { id, admin } = await createTestClass(server);

    await setMuted(admin, id, (await createTestUser(server)).id, true).expect(404);
  });
});

describe('hiding', () => {
  const hideUser = (user, classId, userId) =>
    user.api.put(`/classes/${classId}/chat/hidden-users/${userId}`).send({ hidden: true });

  it("reaches the user's other devices", async () => {
    const { id, admin, member } = await createTestClass(server);

    await hideUser(member, id, admin.id).expect(200);

    expect((await pullUserChanges(member)).chatHiddenUsers).toMatchObject([{ id: admin.id, deleted: false }]);
  });

  it('changes nothing in the class', async () => {
    const { id, admin, member } = await createTestClass(server);
    const { cursor } = await pullClassChanges(admin, id);

    await hideUser(member, id, admin.id).expect(200);

    expect((await pullClassChanges(admin, id, cursor)).cursor).toBe(cursor);
  });

  it('rejects a user outside the class', async () => {
    const { id, member } = await createTestClass(server);

    await hideUser(member, id, (await createTestUser(server)).id).expect(404);
  });
});

describe('a report', () => {
  const sendReport = (user, message) => user.api.post(`/chat/${message.id}/reports`).send({ reason: 'bullying' });
  const selectReports = ({ id }) =>
    server.dependencies.db.select().from(chatReports).where(eq(chatReports.messageId, id));

  async function reportAdminMessage() {
    const testClass = await createTestClass(server);
    const message = await sendTestMessage(testClass.admin, testClass.id, { text: 'First line\nSecond line' });
    const { cursor } = await pullClassChanges(testClass.admin, testClass.id);
    await sendReport(testClass.member, message).expect(204);
    return { ...testClass, message, cursor };
  }

  async function deliverReportMails(message) {
    await server.runEnqueuedJobs();
    return server.sentMails.filter(({ text }) => text.includes(message.id));
  }

  it('is mailed to the operator only', async () => {
    const { message } = await reportAdminMessage();

    expect(await deliverReportMails(message)).toMatchObject([
      { to: 'operator@example.org', text: expect.stringMatching(/Klasse: 7b.*Gemeldet von: Jonas.*von: Lena/s) },
    ]);
  });

  it('is mailed after 50 failed attempts', async () => {
    const { jobQueue } = server.dependencies;
    const { message } = await reportAdminMessage();
    for (let attemptIndex = 0; attemptIndex < 50; attemptIndex++) {
      const jobs = await jobQueue.fetch('send-chat-report-mail', { batchSize: 1000, ignoreStartAfter: true });
      await jobQueue.fail(
        'send-chat-report-mail',
        jobs.map(({ id }) => id),
      );
    }

    expect(await deliverReportMails(message)).toHaveLength(1);
  });

  it('keeps the text after the author deletes the message', async () => {
    const { admin, message } = await reportAdminMessage();

    await admin.api.delete(`/chat/${message.id}`).expect(200);

    expect((await deliverReportMails(message))[0].text).toContain('> First line\n> Second line');
  });

  it('is mailed once when it is repeated', async () => {
    const { member, message } = await reportAdminMessage();

    await sendReport(member, message).expect(204);

    expect(await deliverReportMails(message)).toHaveLength(1);
  });

  it('changes nothing that an admin can see', async () => {
    const { id, admin, cursor } = await reportAdminMessage();

    expect((await pullClassChanges(admin, id, cursor)).cursor).toBe(cursor);
  });

  it.each([
    ['2027-04-07T10:00:00Z', 1],
    ['2027-04-09T10:00:00Z', 0],
  ])('is stored for 90 days: on %s, %i is left', async (instant, reportCount) => {
    const { message } = await reportAdminMessage();

    server.setTime(instant);
    await server.runPeriodicWork('purge-chat-reports');

    expect(await selectReports(message)).toHaveLength(reportCount);
  });

  it("is rejected for the caller's own message", async () => {
    const { id, member } = await createTestClass(server);

    await sendReport(member, await sendTestMessage(member, id)).expect(400);
  });
});
