import { expect, it } from 'vitest';
import { sendTestMessage } from '../../../test/testChat.ts';
import { createTestClass } from '../../../test/testClasses.ts';
import { startNotificationTestServer } from '../../../test/testNotifications.ts';
import { pullUserChanges } from '../../../test/testSync.ts';

const { server, deliverTexts } = await startNotificationTestServer();

async function createSubscribedClass() {
  const testClass = await createTestClass(server);
  for (const user of [testClass.admin, testClass.member, testClass.parent]) {
    await user.api.put('/me/notification-settings').send({ chat: true }).expect(200);
  }
  return testClass;
}

function deliverDelayedTexts(user) {
  server.setTime('2027-01-08T10:00:05Z');
  return deliverTexts(user);
}

it('is off by default', async () => {
  const { id, admin, member } = await createTestClass(server);

  await sendTestMessage(admin, id);

  expect(await deliverDelayedTexts(member)).toEqual([]);
});

it.each([
  ['member', ['7b · Chat, Lena: Hello']],
  ['parent', []],
  ['admin', []],
])("gives the %s %j for the admin's message", async (role, expectedTexts) => {
  const testClass = await createSubscribedClass();

  await sendTestMessage(testClass.admin, testClass.id);

  expect(await deliverDelayedTexts(testClass[role])).toEqual(expectedTexts);
});

it('merges a burst of messages', async () => {
  const { id, admin, member } = await createSubscribedClass();

  for (const text of ['One', 'Two', 'Three']) {
    await sendTestMessage(admin, id, { text });
  }

  expect(await deliverDelayedTexts(member)).toEqual(['7b · Chat, Lena: Three (+2 more)']);
});

it('shortens a long message between characters', async () => {
  const { id, admin, member } = await createSubscribedClass();

  await sendTestMessage(admin, id, { text: `${'x'.repeat(99)}😀 and more` });

  expect(await deliverDelayedTexts(member)).toEqual([`7b · Chat, Lena: ${'x'.repeat(99)}…`]);
});

it('leaves out a message that the user has read', async () => {
  const { id, admin, member } = await createSubscribedClass();
  await sendTestMessage(admin, id);

  await member.api.put(`/classes/${id}/chat/read-state`).send({ lastReadSequence: 1 }).expect(200);

  expect(await deliverDelayedTexts(member)).toEqual([]);
});

it('leaves out a hidden member', async () => {
  const { id, admin, member } = await createSubscribedClass();
  await member.api.put(`/classes/${id}/chat/hidden-users/${admin.id}`).send({ hidden: true }).expect(200);

  await sendTestMessage(admin, id);

  expect(await deliverDelayedTexts(member)).toEqual([]);
});

it.each([
  ['the message is deleted', (author, message) => author.api.delete(`/chat/${message.id}`).expect(200)],
  [
    "the author's account is deleted",
    (author) => author.api.delete('/me').send({ password: author.password }).expect(204),
  ],
])('erases the text when %s', async (_, eraseMessage) => {
  const { id, admin, member } = await createSubscribedClass();
  const { cursor } = await pullUserChanges(admin);
  const message = await sendTestMessage(member, id);
  await deliverDelayedTexts(admin);

  await eraseMessage(member, message);
  await server.runEnqueuedJobs();

  expect((await pullUserChanges(admin, cursor)).notifications).toMatchObject([{ deleted: true, text: '' }]);
});
