import { describe, expect, it } from 'vitest';
import { uploadAttachment } from '../../test/testAttachments.ts';
import { buildMessageInput, sendTestMessage } from '../../test/testChat.ts';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { openTestSocket, pullClassChanges } from '../../test/testSync.ts';

const server = await startTestServer();

const removeMember = ({ id, admin, member }) => admin.api.delete(`/classes/${id}/members/${member.id}`).expect(204);

async function sendMessageWithFile({ id, admin }) {
  const upload = await uploadAttachment(admin, id, { name: 'secret.pdf' });
  return sendTestMessage(admin, id, { text: 'secret', attachmentId: upload.id });
}

describe.each([
  { description: 'a parent', role: 'parent', revokeAccess: () => {}, status: 403 },
  { description: 'a removed member', role: 'member', revokeAccess: removeMember, status: 404 },
])('$description', ({ role, revokeAccess, status }) => {
  it.each([
    ['page through the chat', (api, { classId }) => api.get('/chat').query({ classId })],
    ['send a message', (api, { classId }) => api.post('/chat').send(buildMessageInput(classId))],
    ['delete a message', (api, { id }) => api.delete(`/chat/${id}`)],
    ['report a message', (api, { id }) => api.post(`/chat/${id}/reports`).send({ reason: 'spam' })],
    ['download a chat file', (api, { attachmentId }) => api.get(`/attachments/${attachmentId}/content`)],
    [
      'set a read marker',
      (api, { classId }) => api.put(`/classes/${classId}/chat/read-state`).send({ lastReadSequence: 1 }),
    ],
  ])('cannot %s', async (_action, sendRequest) => {
    const testClass = await createTestClass(server);
    const message = await sendMessageWithFile(testClass);
    await revokeAccess(testClass);

    await sendRequest(testClass[role].api, message).expect(status);
  });

  it('gets nothing of a message by pull', async () => {
    const testClass = await createTestClass(server);
    const { cursor } = await pullClassChanges(testClass[role], testClass.id);
    await revokeAccess(testClass);
    await sendMessageWithFile(testClass);

    const response = await testClass[role].api.get(`/classes/${testClass.id}/changes`).query({ since: cursor });

    expect(response.text).not.toContain('secret');
  });

  it('gets nothing of a message by socket', async () => {
    const testClass = await createTestClass(server);
    const socket = await openTestSocket(server, testClass[role], testClass.id);
    await revokeAccess(testClass);

    await sendMessageWithFile(testClass);

    expect(await socket.collectMessages('chat.message')).toEqual([]);
    expect(JSON.stringify(socket.messages)).not.toContain('secret');
  });
});

it('lets a classmate download a chat file', async () => {
  const testClass = await createTestClass(server);
  const { attachmentId } = await sendMessageWithFile(testClass);

  await testClass.member.api.get(`/attachments/${attachmentId}/content`).expect(200);
});

it('does not replay a message to its removed author', async () => {
  const testClass = await createTestClass(server);
  const input = buildMessageInput(testClass.id);
  const sendMessage = () => testClass.member.api.post('/chat').set('Idempotency-Key', input.id).send(input);
  await sendMessage().expect(201);

  await removeMember(testClass);

  await sendMessage().expect(404);
});
