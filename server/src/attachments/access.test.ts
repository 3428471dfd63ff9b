import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { attachToNewTask, buildPhoto, requestContent, uploadAttachment } from '../../test/testAttachments.ts';
import { buildClassInput, createJoinedUser, createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullClassChanges } from '../../test/testSync.ts';
import { createTestTask } from '../../test/testTasks.ts';
import { runWrite } from '../sync/runWrite.ts';
import { deleteAttachmentsOf, linkAttachment } from './linking.ts';

const server = await startTestServer();
const testClass = await createTestClass(server);
const { id: classId, admin, member, parent } = testClass;
const removedMember = await createJoinedUser(server, testClass.inviteCode);
await admin.api.delete(`/classes/${classId}/members/${removedMember.id}`);

async function attachPhoto(targetType, targetId = randomUUID()) {
  const { id } = await uploadAttachment(admin, classId, { bytes: await buildPhoto() });
  await runWrite(server.dependencies, [classId], (write) =>
    linkAttachment(write, { attachmentId: id, userId: admin.id, classId, targetType, targetId }),
  );
  return id;
}

async function createTaskAttachment(owner, taskOverrides) {
  const { id } = await uploadAttachment(owner, classId);
  return { id, taskId: await attachToNewTask(owner, testClass, id, taskOverrides) };
}

async function pullTaskAttachment(user, id) {
  return (await pullClassChanges(user, classId)).taskAttachments.find((record) => record.id === id);
}

function sendAttach(user, id, taskId) {
  return user.api.put(`/task-attachments/${id}`).send({ taskId });
}

describe.each(['', '/content', '/thumbnail'])('GET /attachments/{id}%s', (suffix) => {
  it.each([
    ['task', { admin: 200, member: 200, parent: 200, removedMember: 404 }],
    ['chatMessage', { admin: 200, member: 200, parent: 403, removedMember: 404 }],
    ['letter', { admin: 200, member: 403, parent: 200, removedMember: 404 }],
  ])('follows the readers of a %s', async (targetType, expectedStatuses) => {
    const id = await attachPhoto(targetType);

    const statuses = {};
    for (const [role, user] of Object.entries({ admin, member, parent, removedMember })) {
      statuses[role] = (await user.api.get(`/attachments/${id}${suffix}`)).status;
    }

    expect(statuses).toEqual(expectedStatuses);
  });
});

describe('private files', () => {
  it('hides an unattached upload from others', async () => {
    const { id } = await uploadAttachment(member, classId);

    await requestContent(admin, id).expect(404);
  });

  it('hides the file of a private task from others', async () => {
    const { id } = await createTaskAttachment(member, { visibility: 'private' });

    await requestContent(admin, id).expect(404);
  });

  it('keeps the file of a private task out of the class pull', async () => {
    const { id } = await createTaskAttachment(member, { visibility: 'private' });

    expect(await pullTaskAttachment(admin, id)).toBeUndefined();
  });

  it("does not discard another user's upload", async () => {
    const { id } = await uploadAttachment(member, classId);

    await admin.api.delete(`/attachments/${id}`);

    await requestContent(member, id).expect(200);
  });
});

describe('attaching', () => {
  it('sends the file name to classmates', async () => {
    const { id, taskId } = await createTaskAttachment(member);

    expect(await pullTaskAttachment(admin, id)).toMatchObject({ taskId, attachment: { name: 'worksheet.pdf' } });
  });

  it('accepts a repeated request', async () => {
    const { id, taskId } = await createTaskAttachment(member);

    await sendAttach(member, id, taskId).expect(200);
  });

  it("rejects another user's upload", async () => {
    const { id } = await uploadAttachment(member, classId);
    const task = await createTestTask(admin, testClass);

    await sendAttach(admin, id, task.id).expect(404);
  });

  it('rejects an upload for another class', async () => {
    const { body: otherClass } = await admin.api.post('/classes').send(buildClassInput());
    const { id } = await uploadAttachment(admin, otherClass.id);
    const task = await createTestTask(admin, testClass);

    await sendAttach(admin, id, task.id).expect(404);
  });

  it('rejects a file that belongs to another item', async () => {
    const task = await createTestTask(admin, testClass);

    await sendAttach(admin, await attachPhoto('chatMessage'), task.id).expect(404);
  });

  it("rejects another user's private task", async () => {
    const { id } = await uploadAttachment(admin, classId);
    const task = await createTestTask(member, testClass, { visibility: 'private' });

    await sendAttach(admin, id, task.id).expect(404);
  });

  it('rejects the eleventh file of a task', async () => {
    const task = await createTestTask(member, testClass);
    const uploads = await Promise.all(Array.from({ length: 11 }, () => uploadAttachment(member, classId)));

    const responses = await Promise.all(uploads.map(({ id }) => sendAttach(member, id, task.id)));

    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['too_many_attachments']);
  });
});

describe('deleting', () => {
  it.each([
    ['its owner', member],
    ['an admin', admin],
  ])("lets %s delete a task's file", async (_description, user) => {
    const { id } = await createTaskAttachment(member);

    await user.api.delete(`/task-attachments/${id}`).expect(200);

    await requestContent(member, id).expect(404);
  });

  it("forbids a member to delete a classmate's file", async () => {
    const { id } = await createTaskAttachment(admin);

    await member.api.delete(`/task-attachments/${id}`).expect(403);
  });

  it('erases the file name from the tombstone', async () => {
    const { id } = await createTaskAttachment(member);

    await member.api.delete(`/task-attachments/${id}`);

    expect(await pullTaskAttachment(admin, id)).toMatchObject({ deleted: true, attachment: null });
  });

  it("keeps a letter's file when a chat message with the same id is deleted", async () => {
    const sharedId = randomUUID();
    const id = await attachPhoto('letter', sharedId);

    await runWrite(server.dependencies, [classId], (write) => deleteAttachmentsOf(write, 'chatMessage', [sharedId]));

    await requestContent(parent, id).expect(200);
  });
});
