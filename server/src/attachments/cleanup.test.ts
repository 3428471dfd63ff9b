import { readdir } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { describe, expect, it } from 'vitest';
import { attachToNewTask, buildPhoto, PDF_BYTES, uploadAttachment } from '../../test/testAttachments.ts';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullClassChanges } from '../../test/testSync.ts';
import { uploadAttachment as storeUpload } from './upload.ts';

const server = await startTestServer();
const { config, fileStorage } = server.dependencies;

/** A photo has two: its content and its thumbnail. */
async function countStoredFiles(keyPrefix) {
  const paths = await readdir(config.FILE_DIRECTORY, { recursive: true });
  return paths.filter((path) => path.includes(keyPrefix)).length;
}

async function uploadPhoto() {
  const testClass = await createTestClass(server);
  const { id } = await uploadAttachment(testClass.member, testClass.id, { bytes: await buildPhoto() });
  return { ...testClass, attachmentId: id };
}

async function attachPhotoToTask(taskOverrides) {
  const setup = await uploadPhoto();
  return { ...setup, taskId: await attachToNewTask(setup.member, setup, setup.attachmentId, taskOverrides) };
}

async function runCleanupAt(instant) {
  server.setTime(instant);
  await server.runPeriodicWork('purge-tasks');
  await server.runPeriodicWork('purge-attachments');
}

/** Uploads a document, and calls `afterPut` between storing its bytes and inserting its row. */
async function uploadWithInterruption(afterPut) {
  const { id: classId, member } = await createTestClass(server);
  const putFile = (key, path) => fileStorage.putFile(key, path).then(() => afterPut(key));
  const context = { ...server.dependencies, userId: member.id, fileStorage: { ...fileStorage, putFile } };
  return storeUpload(context, { classId, name: 'a.pdf', storage: 'cloud' }, new PassThrough().end(PDF_BYTES));
}

describe('uploads', () => {
  it.each([
    ['keeps an unattached upload for 7 days', '2027-01-15T09:59:00Z', 2],
    ['removes an unattached upload after 7 days', '2027-01-15T10:01:00Z', 0],
  ])('%s', async (_title, instant, expectedFileCount) => {
    const { attachmentId } = await uploadPhoto();

    await runCleanupAt(instant);

    expect(await countStoredFiles(attachmentId)).toBe(expectedFileCount);
  });

  it('keeps the bytes of an upload in progress', async () => {
    const { id } = await uploadWithInterruption(() => server.runPeriodicWork('purge-attachments'));

    expect(await countStoredFiles(id)).toBe(1);
  });

  it('removes the bytes of an upload that failed halfway', async () => {
    const key = await uploadWithInterruption((key) => Promise.reject(new Error(key))).catch(({ message }) => message);
    expect(await countStoredFiles(key)).toBe(1);

    await runCleanupAt('2027-01-08T11:01:00Z');

    expect(await countStoredFiles(key)).toBe(0);
  });
});

describe('deleted items', () => {
  it.each([
    ['keeps the files of a task that can be restored', '2027-02-06T10:00:00Z', 2],
    ['removes the files of a purged task', '2027-02-08T10:00:00Z', 0],
  ])('%s', async (_title, instant, expectedFileCount) => {
    const { member, taskId, attachmentId } = await attachPhotoToTask();
    await member.api.delete(`/tasks/${taskId}?version=1`).expect(200);

    await runCleanupAt(instant);

    expect(await countStoredFiles(attachmentId)).toBe(expectedFileCount);
  });

  it.each([
    ['removes the files of a deleted class', 'class', 0],
    ['keeps the files of a private task when its class is deleted', 'private', 2],
  ])('%s', async (_title, visibility, expectedFileCount) => {
    const { id: classId, admin, attachmentId } = await attachPhotoToTask({ visibility });

    await admin.api.delete(`/classes/${classId}`).expect(204);
    await server.runEnqueuedJobs();

    expect(await countStoredFiles(attachmentId)).toBe(expectedFileCount);
  });
});

describe('a deleted account', () => {
  it('loses its files', async () => {
    const { member, attachmentId } = await attachPhotoToTask();

    await member.api.delete('/me').send({ password: member.password }).expect(204);
    await server.runEnqueuedJobs();

    expect(await countStoredFiles(attachmentId)).toBe(0);
  });

  it("loses its file names in classmates' caches", async () => {
    const { id: classId, admin, member } = await attachPhotoToTask();
    const { cursor } = await pullClassChanges(admin, classId);

    await member.api.delete('/me').send({ password: member.password }).expect(204);
    await server.runEnqueuedJobs();

    expect(await pullClassChanges(admin, classId, cursor)).toMatchObject({
      taskAttachments: [{ deleted: true, ownerId: null, attachment: null }],
    });
  });
});
