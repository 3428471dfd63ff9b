import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { uploadAttachment } from '../../test/testAttachments.ts';
import { buildMessageInput, fetchChatPage, sendTestMessage } from '../../test/testChat.ts';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { openTestSocket, pullClassChanges, pullUserChanges } from '../../test/testSync.ts';

const server = await startTestServer();

async function sendNumberedMessages(author, classId, messageCount) {
  const messages = [];
  for (let number = 1; number <= messageCount; number++) {
    // Runs of seven messages share a timestamp, so equal timestamps cross the page boundaries.
    server.setTime(new Date(Date.UTC(2027, 0, 8, 10, Math.floor(number / 7))).toISOString());
    messages.push(await sendTestMessage(author, classId, { text: String(number) }));
  }
  return messages;
}

const listTexts = (messages) => messages.map(({ text }) => text);

describe('sending', () => {
  it('reaches a classmate by socket', async () => {
    const { id, admin, member } = await createTestClass(server);
    const socket = await openTestSocket(server, admin, id);

    await sendTestMessage(member, id, { text: 'Who has the sheet?' });

    expect(await socket.waitForMessage('chat.message')).toMatchObject({
      record: { classId: id, authorId: member.id, text: 'Who has the sheet?', sentAt: '2027-01-08T10:00:00.000Z' },
    });
  });

  it('stores a retried message once', async () => {
    const { id, member } = await createTestClass(server);
    const input = buildMessageInput(id);
    const sendMessage = () => member.api.post('/chat').set('Idempotency-Key', input.id).send(input).expect(201);

    await Promise.all([sendMessage(), sendMessage()]);

    expect((await fetchChatPage(member, id)).messages).toHaveLength(1);
  });

  it('numbers concurrent messages without gaps', async () => {
    const { id, admin, member } = await createTestClass(server);

    await Promise.all([admin, member, admin, member, admin].map((author) => sendTestMessage(author, id)));

    expect((await fetchChatPage(member, id)).messages.map(({ sequence }) => sequence)).toEqual([1, 2, 3, 4, 5]);
  });

  it.each([
    ['2,000 characters', 'a'.repeat(2000), 201],
    ['2,001 characters', 'a'.repeat(2001), 400],
    ['only whitespace', ' \n ', 400],
    ['a NUL character', 'a\0', 400],
  ])('checks a text of %s', async (_description, text, status) => {
    const { id, member } = await createTestClass(server);

    await member.api.post('/chat').send(buildMessageInput(id, { text })).expect(status);
  });

  it('accepts an attachment without text', async () => {
    const { id, member } = await createTestClass(server);
    const upload = await uploadAttachment(member, id, { name: 'sheet.pdf' });

    const message = await sendTestMessage(member, id, { text: '', attachmentId: upload.id });

    expect(message).toMatchObject({ attachmentId: upload.id, attachment: { name: 'sheet.pdf' } });
  });

  it("rejects another user's upload", async () => {
    const { id, admin, member } = await createTestClass(server);
    const upload = await uploadAttachment(admin, id);

    await member.api
      .post('/chat')
      .send(buildMessageInput(id, { attachmentId: upload.id }))
      .expect(404);
  });
});

describe('paging', () => {
  it('gives each of 175 messages once while new ones arrive', async () => {
    const { id, admin, member } = await createTestClass(server);
    const sentMessages = await sendNumberedMessages(admin, id, 175);

    const pages = [await fetchChatPage(member, id)];
    while (pages[0].hasMore) {
      await sendTestMessage(admin, id, { text: 'new' });
      pages.unshift(await fetchChatPage(member, id, { before: pages[0].messages[0].id }));
    }

    expect(pages.map(({ messages }) => messages.length)).toEqual([25, 50, 50, 50]);
    expect(pages.flatMap(({ messages }) => messages)).toEqual(sentMessages);
  });

  it('keeps the order when the clock runs backwards', async () => {
    const { id, member } = await createTestClass(server);
    await sendTestMessage(member, id, { text: 'first' });
    server.setTime('2027-01-08T09:59:00Z');
    await sendTestMessage(member, id, { text: 'second' });

    expect(listTexts((await fetchChatPage(member, id)).messages)).toEqual(['first', 'second']);
  });

  it('continues from a deleted message', async () => {
    const { id, member } = await createTestClass(server);
    const [, second] = await sendNumberedMessages(member, id, 3);
    await member.api.delete(`/chat/${second.id}`).expect(200);

    expect(listTexts((await fetchChatPage(member, id, { before: second.id })).messages)).toEqual(['1']);
  });

  it('fills the gaps of a page with tombstones', async () => {
    const { id, member } = await createTestClass(server);
    const [first, , , fourth] = await sendNumberedMessages(member, id, 5);
    await member.api.delete(`/chat/${first.id}`).expect(200);
    await member.api.delete(`/chat/${fourth.id}`).expect(200);

    expect(await fetchChatPage(member, id, { limit: 2 })).toMatchObject({
      messages: [{ sequence: 3 }, { sequence: 5 }],
      tombstones: [{ sequence: 4 }],
    });
  });

  it("rejects another class's message as `before`", async () => {
    const { id, member } = await createTestClass(server);
    const otherClass = await createTestClass(server);
    const message = await sendTestMessage(otherClass.member, otherClass.id);

    await member.api.get('/chat').query({ classId: id, before: message.id }).expect(404);
  });

  it.each([{ limit: 0 }, { limit: 101 }, { limit: 'all' }, { before: 'yesterday' }])('rejects %o', async (query) => {
    const { member } = await createTestClass(server);

    await member.api
      .get('/chat')
      .query({ classId: randomUUID(), ...query })
      .expect(400);
  });
});

describe('the pull', () => {
  it('leaves the history out of a first pull', async () => {
    const { id, member } = await createTestClass(server);
    await sendTestMessage(member, id);

    expect((await pullClassChanges(member, id)).chatMessages).toEqual([]);
  });

  it('delivers more than one page of missed messages', async () => {
    const { id, admin, member } = await createTestClass(server);
    const { cursor } = await pullClassChanges(member, id);

    await sendNumberedMessages(admin, id, 60);

    expect((await pullClassChanges(member, id, cursor)).chatMessages).toHaveLength(60);
  });

  it('delivers the deletion of a message from the history', async () => {
    const { id, admin, member } = await createTestClass(server);
    const message = await sendTestMessage(admin, id);
    const { cursor } = await pullClassChanges(member, id);

    await admin.api.delete(`/chat/${message.id}`).expect(200);

    expect((await pullClassChanges(member, id, cursor)).chatMessages).toMatchObject([
      { id: message.id, deleted: true, text: '', authorId: null },
    ]);
  });
});

describe('the read marker', () => {
  const markRead = (user, classId, lastReadSequence) =>
    user.api.put(`/classes/${classId}/chat/read-state`).send({ lastReadSequence });

  it("reaches the user's other devices", async () => {
    const { id, admin, member } = await createTestClass(server);
    await sendNumberedMessages(admin, id, 2);

    await markRead(member, id, 2).expect(200);

    expect((await pullUserChanges(member)).chatReadStates).toMatchObject([{ id, lastReadSequence: 2 }]);
  });

  it('never moves back', async () => {
    const { id, admin, member } = await createTestClass(server);
    await sendNumberedMessages(admin, id, 2);
    await markRead(member, id, 2).expect(200);

    expect((await markRead(member, id, 1)).body.lastReadSequence).toBe(2);
  });

  it('cannot pass the latest message', async () => {
    const { id, member } = await createTestClass(server);

    await markRead(member, id, 1).expect(400);
  });
});
