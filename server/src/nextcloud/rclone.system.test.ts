import { randomBytes } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, vi } from 'vitest';
import { findFreePorts, startSystemProgram } from '../../test/systemPrograms.ts';
import { attachToNewTask, PDF_BYTES, requestContent, uploadAttachment } from '../../test/testAttachments.ts';
import { createTestClass } from '../../test/testClasses.ts';
import { referenceFile } from '../../test/testNextcloud.ts';
import { startTestServer } from '../../test/testServer.ts';
import { createTestUser } from '../../test/testUsers.ts';
import { saveLink } from './links.ts';

const [port] = await findFreePorts(1);
const serverUrl = `http://127.0.0.1:${port}/school/nextcloud`;
const davDirectory = await startSystemProgram('rclone', [
  ...['serve', 'webdav', '.', `--addr=127.0.0.1:${port}`, '--dir-cache-time=0s'],
  ...['--baseurl=/school/nextcloud/remote.php/dav/files/u123', '--user=lena', '--pass=app-password'],
]);
await vi.waitFor(() => fetch(serverUrl), { timeout: 60_000 });

const server = await startTestServer();
const testClass = await createTestClass(server);
const { id: classId, admin: owner, member: classmate } = testClass;

/** rclone has no OCS API, so the link is stored without the account check. */
function linkRclone(user, appPassword) {
  return saveLink({ ...server.dependencies, userId: user.id }, { serverUrl, username: 'lena', appPassword }, 'u123');
}

await linkRclone(owner, 'app-password');

it('browses a directory whose names need encoding', async () => {
  await mkdir(join(davDirectory, 'Übungen & Lösungen', '2027'), { recursive: true });
  await writeFile(join(davDirectory, 'Übungen & Lösungen', '100% #1+?.pdf'), 'abc');

  const { body } = await owner.api.get('/nextcloud/entries').query({ path: '/Übungen & Lösungen' });

  expect(body.entries).toEqual([
    { name: '2027', path: '/Übungen & Lösungen/2027', isDirectory: true, sizeBytes: 0 },
    { name: '100% #1+?.pdf', path: '/Übungen & Lösungen/100% #1+?.pdf', isDirectory: false, sizeBytes: 3 },
  ]);
});

it('uploads 20 MB', async () => {
  const bytes = Buffer.concat([PDF_BYTES, randomBytes(20_971_520)], 20_971_520);

  await uploadAttachment(owner, classId, { name: 'Größe.pdf', bytes, storage: 'nextcloud' });

  expect(bytes.equals(await readFile(join(davDirectory, 'Ranzen', 'Größe.pdf')))).toBe(true);
});

it('keeps an existing file of the same name', async () => {
  await uploadAttachment(owner, classId, { name: 'a.txt', bytes: Buffer.from('first'), storage: 'nextcloud' });

  await uploadAttachment(owner, classId, { name: 'a.txt', bytes: Buffer.from('second'), storage: 'nextcloud' });

  expect(await readFile(join(davDirectory, 'Ranzen', 'a.txt'), 'utf8')).toBe('first');
});

it('downloads an attached file for a classmate', async () => {
  await writeFile(join(davDirectory, 'Brüche #2.pdf'), PDF_BYTES);
  const { id } = await referenceFile(owner, classId, '/Brüche #2.pdf');
  await attachToNewTask(owner, testClass, id);

  const { body } = await requestContent(classmate, id).responseType('blob');

  expect(body).toEqual(PDF_BYTES);
});

it('reports a deleted file as gone', async () => {
  await writeFile(join(davDirectory, 'old.pdf'), PDF_BYTES);
  const { id } = await referenceFile(owner, classId, '/old.pdf');

  await rm(join(davDirectory, 'old.pdf'));

  expect((await requestContent(owner, id)).body.code).toBe('nextcloud_file_gone');
});

it('asks for a relink when the password is rejected', async () => {
  const user = await createTestUser(server);
  await linkRclone(user, 'revoked');

  expect((await user.api.get('/nextcloud/entries')).body.code).toBe('nextcloud_relink_required');
});
