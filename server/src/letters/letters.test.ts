import { describe, expect, it } from 'vitest';
import { uploadAttachment } from '../../test/testAttachments.ts';
import { createJoinedUser, createTestClass } from '../../test/testClasses.ts';
import { buildLetterInput, sendTestLetter } from '../../test/testLetters.ts';
import { startTestServer } from '../../test/testServer.ts';
import { openTestSocket, pullClassChanges } from '../../test/testSync.ts';

const server = await startTestServer();

describe('sending', () => {
  it('reaches a parent by socket', async () => {
    const { id, admin, parent } = await createTestClass(server);
    const socket = await openTestSocket(server, parent, id);

    await sendTestLetter(admin, id, { title: 'Museum trip' });

    expect(await socket.waitForMessage('letter.changed')).toMatchObject({
      record: { title: 'Museum trip', authorId: admin.id },
    });
  });

  it('reaches a parent who joins later', async () => {
    const { id, admin, parentInviteCode } = await createTestClass(server);
    await sendTestLetter(admin, id, { title: 'Museum trip' });

    const lateParent = await createJoinedUser(server, parentInviteCode);

    expect((await pullClassChanges(lateParent, id)).letters).toMatchObject([{ title: 'Museum trip' }]);
  });

  it('reaches no member', async () => {
    const { id, admin, member } = await createTestClass(server);

    await sendTestLetter(admin, id);

    expect((await pullClassChanges(member, id)).letters).toEqual([]);
  });

  it.each(['member', 'parent'])('is forbidden for a %s', async (role) => {
    const testClass = await createTestClass(server);

    await testClass[role].api.post('/letters').send(buildLetterInput(testClass.id)).expect(403);
  });

  it.each([
    ['an empty title', { title: ' ' }],
    ['a title of 121 characters', { title: 'a'.repeat(121) }],
    ['a body of 10,001 characters', { body: 'a'.repeat(10_001) }],
  ])('rejects %s', async (_description, overrides) => {
    const { id, admin } = await createTestClass(server);

    await admin.api.post('/letters').send(buildLetterInput(id, overrides)).expect(400);
  });

  it('cannot overwrite a sent letter', async () => {
    const { id, admin } = await createTestClass(server);
    const letter = await sendTestLetter(admin, id);

    await admin.api
      .post('/letters')
      .send(buildLetterInput(id, { id: letter.id, body: 'Changed' }))
      .expect(409);
  });

  it.each([
    ['parent', 200],
    ['member', 403],
  ])('answers a download of the attachment by a %s with %i', async (role, status) => {
    const testClass = await createTestClass(server);
    const upload = await uploadAttachment(testClass.admin, testClass.id);
    await sendTestLetter(testClass.admin, testClass.id, { attachmentId: upload.id });

    await testClass[role].api.get(`/attachments/${upload.id}/content`).expect(status);
  });
});

describe('withdrawing', () => {
  async function withdrawConfirmedLetter() {
    const testClass = await createTestClass(server);
    const upload = await uploadAttachment(testClass.admin, testClass.id);
    const letter = await sendTestLetter(testClass.admin, testClass.id, { attachmentId: upload.id });
    await testClass.parent.api.post(`/letters/${letter.id}/confirmation`).expect(200);
    await testClass.admin.api.delete(`/letters/${letter.id}`).expect(200);
    return { ...testClass, letter };
  }

  it('leaves only empty tombstones', async () => {
    const { id, parent } = await withdrawConfirmedLetter();

    expect(await pullClassChanges(parent, id)).toMatchObject({
      letters: [{ deleted: true, title: '', body: '', attachment: null }],
      letterReceipts: [{ deleted: true, confirmedAt: null }],
    });
  });

  it('ends access to the attachment', async () => {
    const { parent, letter } = await withdrawConfirmedLetter();

    await parent.api.get(`/attachments/${letter.attachmentId}/content`).expect(404);
  });

  it('rejects a later confirmation', async () => {
    const { parent, letter } = await withdrawConfirmedLetter();

    await parent.api.post(`/letters/${letter.id}/confirmation`).expect(410);
  });

  it('is forbidden for a parent', async () => {
    const { id, admin, parent } = await createTestClass(server);
    const letter = await sendTestLetter(admin, id);

    await parent.api.delete(`/letters/${letter.id}`).expect(403);
  });
});

describe("the children's names", () => {
  const setChildNames = (user, classId, childNames) =>
    user.api.put(`/classes/${classId}/parent-profile`).send({ childNames });

  it('reach the admin', async () => {
    const { id, admin, parent } = await createTestClass(server);

    await setChildNames(parent, id, [' Mia ', 'Paul']).expect(200);

    expect((await pullClassChanges(admin, id)).parentProfiles).toMatchObject([
      { id: parent.id, childNames: ['Mia', 'Paul'] },
    ]);
  });

  it.each(['inviteCode', 'parentInviteCode'])('do not reach a user who joined by %s', async (codeName) => {
    const testClass = await createTestClass(server);
    const user = await createJoinedUser(server, testClass[codeName]);

    await setChildNames(testClass.parent, testClass.id, ['Mia']).expect(200);

    expect((await pullClassChanges(user, testClass.id)).parentProfiles).toEqual([]);
  });

  it('are erased when the parent leaves', async () => {
    const { id, admin, parent } = await createTestClass(server);
    await setChildNames(parent, id, ['Mia']).expect(200);

    await parent.api.delete(`/classes/${id}/members/${parent.id}`).expect(204);

    expect((await pullClassChanges(admin, id)).parentProfiles).toMatchObject([{ deleted: true, childNames: [] }]);
  });

  it.each([[[]], [[' ']], [['a'.repeat(41)]], [['A', 'B', 'C', 'D', 'E']]])('reject %j', async (childNames) => {
    const { id, parent } = await createTestClass(server);

    await setChildNames(parent, id, childNames).expect(400);
  });

  it('cannot be set by a member', async () => {
    const { id, member } = await createTestClass(server);

    await setChildNames(member, id, ['Mia']).expect(403);
  });
});
