import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  attachToNewTask,
  buildPhoto,
  PDF_BYTES,
  requestContent,
  sendUpload,
  uploadAttachment,
} from '../../test/testAttachments.ts';
import { createJoinedUser, createTestClass } from '../../test/testClasses.ts';
import { linkTestNextcloud, referenceFile } from '../../test/testNextcloud.ts';
import { startTestServer } from '../../test/testServer.ts';

const server = await startTestServer();
const testClass = await createTestClass(server);
const { id: classId, member: classmate } = testClass;

async function createOwner() {
  const owner = await createJoinedUser(server, testClass.inviteCode);
  const nextcloud = await linkTestNextcloud(owner);
  const saveFile = (input) => sendUpload(owner, classId, { storage: 'nextcloud', ...input });
  const listSavedPaths = () => nextcloud.tree.listChildren('/Ranzen').map(([path]) => path);
  return { owner, nextcloud, saveFile, listSavedPaths };
}

async function shareFile(bytes = PDF_BYTES) {
  const { owner, nextcloud } = await createOwner();
  nextcloud.tree.putEntry('/Scan', bytes);
  const { id } = await referenceFile(owner, classId, '/Scan');
  await attachToNewTask(owner, testClass, id);
  return { owner, nextcloud, requestAsClassmate: () => requestContent(classmate, id) };
}

function interceptPut(nextcloud, handler) {
  nextcloud.interceptRequest = (request, response, next) =>
    request.method === 'PUT' ? handler(request, response, next) : next();
}

describe('browsing', () => {
  it('lists directories first, in natural order, without hidden entries', async () => {
    const { owner, nextcloud } = await createOwner();
    for (const name of ['Blatt 10', 'Blatt 2', '.hidden', 'Übungen 100% #1/a']) {
      nextcloud.tree.putEntry(`/Schule/${name}`, Buffer.from('abc'));
    }

    const { body } = await owner.api.get('/nextcloud/entries').query({ path: '/Schule' });

    expect(body.entries).toEqual([
      { name: 'Übungen 100% #1', path: '/Schule/Übungen 100% #1', isDirectory: true, sizeBytes: 0 },
      { name: 'Blatt 2', path: '/Schule/Blatt 2', isDirectory: false, sizeBytes: 3 },
      { name: 'Blatt 10', path: '/Schule/Blatt 10', isDirectory: false, sizeBytes: 3 },
    ]);
  });

  it.each(['/..', '/a/../../b', 'a', '/a\\..\\b'])('rejects the path %s', async (path) => {
    await classmate.api.get('/nextcloud/entries').query({ path }).expect(400);
  });

  it('reports a malformed listing', async () => {
    const { owner, nextcloud } = await createOwner();
    nextcloud.interceptRequest = (_request, response) => response.status(207).send('<html>');

    expect((await owner.api.get('/nextcloud/entries')).body.code).toBe('nextcloud_invalid_response');
  });
});

describe('an attached file', () => {
  it('reaches a classmate through the server', async () => {
    const { requestAsClassmate } = await shareFile();

    expect((await requestAsClassmate().responseType('blob')).body).toEqual(PDF_BYTES);
  });

  it('loses its location if it is a photo', async () => {
    const { requestAsClassmate } = await shareFile(await buildPhoto());

    const { body } = await requestAsClassmate().expect(200);

    expect(await sharp(body).metadata()).not.toHaveProperty('exif');
  });

  it('is reported as gone after its deletion', async () => {
    const { nextcloud, requestAsClassmate } = await shareFile();

    nextcloud.tree.entries.delete('/Scan');

    expect((await requestAsClassmate()).body.code).toBe('nextcloud_file_gone');
  });

  it('does not expose a new file at the same path', async () => {
    const { nextcloud, requestAsClassmate } = await shareFile();

    nextcloud.tree.entries.delete('/Scan');
    nextcloud.tree.putEntry('/Scan', Buffer.from('private'));

    expect((await requestAsClassmate()).body.code).toBe('nextcloud_file_gone');
  });

  it('does not expose the same path of another account', async () => {
    const { owner, requestAsClassmate } = await shareFile();

    (await linkTestNextcloud(owner)).tree.putEntry('/Scan', Buffer.from('private'));

    expect((await requestAsClassmate()).body.code).toBe('nextcloud_owner_not_linked');
  });

  it("does not ask a classmate to relink when the owner's password is revoked", async () => {
    const { nextcloud, requestAsClassmate } = await shareFile();

    nextcloud.isPasswordRevoked = true;

    expect((await requestAsClassmate()).body.code).toBe('nextcloud_owner_not_linked');
  });

  it('is rejected above 20 MB', async () => {
    const { owner, nextcloud } = await createOwner();
    nextcloud.tree.putEntry('/large', Buffer.alloc(20_971_521));

    await owner.api.post('/nextcloud/attachments').send({ classId, path: '/large' }).expect(413);
  });
});

describe('saving an upload', () => {
  it('stores the bytes in the directory Ranzen', async () => {
    const { nextcloud, saveFile } = await createOwner();

    await saveFile().expect(201);

    expect(nextcloud.tree.entries.get('/Ranzen/worksheet.pdf').bytes).toEqual(PDF_BYTES);
  });

  it('keeps no copy', async () => {
    const { owner } = await createOwner();

    const { id } = await uploadAttachment(owner, classId, { storage: 'nextcloud' });

    expect(await server.dependencies.fileStorage.openFile(`${id}-content`)).toBeUndefined();
  });

  it('declares the length of the body', async () => {
    const { nextcloud, saveFile } = await createOwner();
    interceptPut(nextcloud, (request, response, next) =>
      request.get('Content-Length') ? next() : response.sendStatus(411),
    );

    await saveFile().expect(201);
  });

  it('never overwrites a file', async () => {
    const { saveFile, listSavedPaths } = await createOwner();

    await saveFile();
    await saveFile();

    expect(listSavedPaths()).toEqual(['/Ranzen/worksheet.pdf', expect.stringMatching(/worksheet \(\w+\)\.pdf$/)]);
  });

  it.each([
    ['../7b/"Plan".pdf', '/Ranzen/_._7b__Plan_.pdf'],
    ['.htaccess', '/Ranzen/_htaccess'],
    ['notes.PART', '/Ranzen/notes_PART'],
    [`${'ü'.repeat(200)}.pdf`, `/Ranzen/${'ü'.repeat(100)}.pdf`],
  ])('avoids a name that Nextcloud forbids (%#)', async (name, expectedPath) => {
    const { saveFile, listSavedPaths } = await createOwner();

    await saveFile({ name });

    expect(listSavedPaths()).toEqual([expectedPath]);
  });
});

describe('a rejected upload', () => {
  it.each([
    [400, 'nextcloud_invalid_name'],
    [401, 'nextcloud_relink_required'],
    [403, 'nextcloud_forbidden'],
    [413, 'nextcloud_size_limit'],
    [423, 'nextcloud_locked'],
    [503, 'nextcloud_unavailable'],
    [507, 'nextcloud_quota_exceeded'],
  ])('reports status %i as %s', async (status, expectedCode) => {
    const { nextcloud, saveFile } = await createOwner();
    interceptPut(nextcloud, (_request, response) => response.sendStatus(status));

    // Large enough that the response arrives while the body is still being sent.
    const { body } = await saveFile({ bytes: Buffer.alloc(8_000_000) });

    expect(body.code).toBe(expectedCode);
  });

  it('reports a timeout', async () => {
    const { nextcloud, saveFile } = await createOwner();
    const { outboundClient } = server.dependencies;
    const { sendRequest } = outboundClient;
    const spy = vi
      .spyOn(outboundClient, 'sendRequest')
      .mockImplementation((request) =>
        sendRequest(request.method === 'PUT' ? { ...request, timeoutMs: 100 } : request),
      );
    onTestFinished(() => spy.mockRestore());
    interceptPut(nextcloud, () => {});

    expect((await saveFile()).body.code).toBe('nextcloud_timeout');
  });

  it('reports a success that stored 0 bytes', async () => {
    const { nextcloud, saveFile } = await createOwner();
    interceptPut(nextcloud, (_request, response) => {
      nextcloud.tree.putEntry('/Ranzen/worksheet.pdf', Buffer.alloc(0));
      response.sendStatus(201);
    });

    expect((await saveFile()).body.code).toBe('nextcloud_invalid_response');
  });

  it.each([
    ['suspends the host after status 429', '2027-01-08T10:29:00Z', 424],
    ['resumes 30 minutes after status 429', '2027-01-08T10:31:00Z', 200],
  ])('%s', async (_title, instant, expectedStatus) => {
    const { owner, nextcloud, saveFile } = await createOwner();
    interceptPut(nextcloud, (_request, response) => response.sendStatus(429));
    await saveFile();

    server.setTime(instant);

    await owner.api.get('/nextcloud/entries').expect(expectedStatus);
  });
});
