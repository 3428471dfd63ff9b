import { describe, expect, it } from 'vitest';
import { uploadAttachment } from '../../test/testAttachments.ts';
import { sendTestMessage } from '../../test/testChat.ts';
import { createTestClass } from '../../test/testClasses.ts';
import { sendTestLetter } from '../../test/testLetters.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullClassChanges } from '../../test/testSync.ts';

const server = await startTestServer();

async function createClassWithActivity() {
  const testClass = await createTestClass(server);
  const { id, admin, member, parent } = testClass;
  const upload = await uploadAttachment(member, id);
  const message = await sendTestMessage(member, id, { text: 'From Jonas', attachmentId: upload.id });
  await admin.api.post(`/chat/${message.id}/reports`).send({ reason: 'spam' }).expect(204);
  await sendTestMessage(admin, id, { text: 'From Lena' });
  const letter = await sendTestLetter(admin, id, { title: 'Museum trip' });
  await parent.api.post(`/letters/${letter.id}/confirmation`).expect(200);
  await parent.api
    .put(`/classes/${id}/parent-profile`)
    .send({ childNames: ['Mia'] })
    .expect(200);
  return testClass;
}

describe('deleting an account', () => {
  async function pullAfterDeletion(deletedRole, viewerRole) {
    const testClass = await createClassWithActivity();
    const { cursor } = await pullClassChanges(testClass[viewerRole], testClass.id);
    const { api, password } = testClass[deletedRole];
    await api.delete('/me').send({ password }).expect(204);
    return pullClassChanges(testClass[viewerRole], testClass.id, cursor);
  }

  it("anonymizes its chat messages in classmates' caches", async () => {
    expect((await pullAfterDeletion('member', 'admin')).chatMessages).toMatchObject([
      { text: 'From Jonas', authorId: null, attachment: null },
    ]);
  });

  it("anonymizes its letters in parents' caches", async () => {
    expect((await pullAfterDeletion('admin', 'parent')).letters).toMatchObject([
      { title: 'Museum trip', authorId: null },
    ]);
  });

  it("erases a parent's records in admins' caches", async () => {
    expect(await pullAfterDeletion('parent', 'admin')).toMatchObject({
      letterReceipts: [{ deleted: true, parentUserId: null, confirmedAt: null }],
      parentProfiles: [{ deleted: true, childNames: [] }],
    });
  });
});

describe('the export', () => {
  async function fetchExport(role) {
    const testClass = await createClassWithActivity();
    return (await testClass[role].api.get('/me/export').expect(200)).body;
  }

  it("holds only the user's own chat messages", async () => {
    expect((await fetchExport('member')).chatMessages).toMatchObject([{ text: 'From Jonas' }]);
  });

  it("holds a parent's records", async () => {
    expect(await fetchExport('parent')).toMatchObject({
      letterReceipts: [{ confirmedAt: '2027-01-08T10:00:00.000Z' }],
      parentProfiles: [{ childNames: ['Mia'] }],
    });
  });

  it('holds the reports that the user made', async () => {
    expect((await fetchExport('admin')).chatReports).toMatchObject([{ reason: 'spam' }]);
  });

  it('holds no report about the user', async () => {
    expect((await fetchExport('member')).chatReports).toEqual([]);
  });
});
