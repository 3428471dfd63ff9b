import { readFile } from 'node:fs/promises';
import { startFakeNextcloud } from '../server/dev/nextcloud/fakeNextcloud';
import { choosePdf } from './support/fileActions';
import { test as base, expect } from './support/fixtures';
import { chooseOption, fillField, getVisibleText, pressButton } from './support/pageActions';
import { createTestClass } from './support/testData';

const test = base.extend({
  nextcloud: async ({}, provide) => {
    const nextcloud = await startFakeNextcloud();
    await provide(nextcloud);
    await nextcloud.stop();
  },
});

async function saveHomework(page) {
  await fillField(page, 'Title', 'Fractions');
  await chooseOption(page, 'Maths');
  await pressButton(page, 'Save');
}

async function downloadFromHomework(page, fileName) {
  await pressButton(page, /^Fractions/);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: fileName }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('acceptance check 10: a 25 MB file is rejected before any upload', async ({ server, openApp }) => {
  const page = await openApp((await createTestClass(server)).member, '/tasks/new');
  const uploadedNames = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/attachments') {
      uploadedNames.push(searchParams.get('name'));
    }
  });

  await choosePdf(page, 'File', 'large.pdf', 25 * 1024 * 1024);
  await expect(getVisibleText(page, '“large.pdf” is 25 MB. A file can be at most 20 MB.')).toBeVisible();
  // The second file proves that the listener sees uploads.
  await choosePdf(page, 'File', 'small.pdf');
  await expect(page.getByRole('button', { name: 'Remove small.pdf' })).toBeVisible();

  expect(uploadedNames).toEqual(['small.pdf']);
});

test('a classmate downloads the file of new homework', async ({ server, openApp }) => {
  const { admin, member } = await createTestClass(server);
  const page = await openApp(admin, '/tasks/new');

  await choosePdf(page, 'File', 'Übung "1" & 2.pdf', 8);
  await saveHomework(page);

  expect(await downloadFromHomework(await openApp(member, '/tasks'), 'Übung "1" & 2.pdf')).toBe('%PDF-1.4');
});

test('cancelling aborts the upload request', async ({ server, openApp }) => {
  const page = await openApp((await createTestClass(server)).member, '/tasks/new');
  await page.route(/\/attachments\?/, () => {});
  const uploadRequest = page.waitForRequest(/\/attachments\?/);
  await choosePdf(page, 'File', 'worksheet.pdf');
  const request = await uploadRequest;

  await pressButton(page, 'Cancel upload of worksheet.pdf');

  await expect.poll(() => request.failure()?.errorText).toBe('net::ERR_ABORTED');
});

test('a classmate downloads a file from a Nextcloud linked by its login page', async ({
  server,
  openApp,
  nextcloud,
}) => {
  const { admin, member } = await createTestClass(server);
  nextcloud.tree.putEntry('/School/notes.txt', Buffer.from('1/2 + 1/4'));
  const page = await openApp(admin, '/tasks/new');

  await pressButton(page, 'Nextcloud');
  await pressButton(page, 'Connect Nextcloud');
  await fillField(page, 'Address', nextcloud.credentials.serverUrl);
  const loginPage = page.context().waitForEvent('page');
  await pressButton(page, 'Connect');
  await pressButton(await loginPage, 'Grant access');
  await expect(getVisibleText(page, 'Connected', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Nextcloud');
  await pressButton(page, 'School');
  await pressButton(page, /^notes\.txt/);
  await saveHomework(page);

  expect(await downloadFromHomework(await openApp(member, '/tasks'), 'notes.txt')).toBe('1/2 + 1/4');
});
