import { blockApi, fillField, getVisibleText, pressButton } from '../support/pageActions';
import { expect, test } from '../support/screenshotFixtures';
import { createTestClass, createTestUser } from '../support/testData';

test('a new class', async ({ server, openApp, captureScreen, t }) => {
  const page = await openApp(await createTestUser(server, 'Lena'));
  await expect(getVisibleText(page, t('classes.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'class-picker-empty');
  await pressButton(page, t('classes.create'));
  await fillField(page, t('classes.name'), '7b');
  await fillField(page, t('classes.school'), 'Gymnasium am Stadtwald');
  await pressButton(page, `${t('classes.town')}: ${t('common.search')}`);
  await page.getByRole('searchbox').fill('Frankf');
  await expect(getVisibleText(page, 'Frankfurt (Oder)')).toBeVisible();
  await captureScreen(page, 'town-search');
  await pressButton(page, /^Frankfurt am Main/);
  await captureScreen(page, 'class-create');
  await pressButton(page, t('classes.create'));
  await expect(getVisibleText(page, t('overview.noExams'))).toBeVisible();
  await captureScreen(page, 'overview-empty');
  await page.goto('/tasks');
  await expect(getVisibleText(page, t('tasks.emptyOpenTitle.homework'))).toBeVisible();
  await captureScreen(page, 'tasks-empty');
});

test('joining with an unknown code', async ({ server, openApp, captureScreen, t }) => {
  const page = await openApp(await createTestUser(server, 'Mia'), '/join');
  await fillField(page, t('classes.inviteCode'), 'K7MP 4XRD');
  await pressButton(page, t('classes.join'));
  await expect(getVisibleText(page, t('classes.errors.code_not_found'))).toBeVisible();
  await captureScreen(page, 'class-join');
});

test('an invite link', async ({ server, openApp, captureScreen, t }) => {
  const page = await openApp(null, `/join/${(await createTestClass(server)).inviteCode}`);
  await expect(getVisibleText(page, t('classes.openInApp'))).toBeVisible();
  await captureScreen(page, 'invite');
});

test('a replaced invite link', async ({ openApp, captureScreen, t }) => {
  const page = await openApp(null, '/join/K7MP4XRD');
  await expect(getVisibleText(page, t('classes.inviteNotFoundMessage'))).toBeVisible();
  await captureScreen(page, 'invite-not-found');
});

test('More', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/more');
  await expect(getVisibleText(page, t('shell.language'))).toBeVisible();
  await captureScreen(page, 'more');
  await page.goto('/invite');
  await expect(getVisibleText(page, t('classes.qrCodeHint'))).toBeVisible();
  await captureScreen(page, 'share-invite');
});

test("a parent's class switcher", async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('parent'), '/more');
  await page.getByRole('button', { name: t('classes.switchClass', { name: '' }) }).click();
  await expect(getVisibleText(page.getByRole('dialog'), /5a$/)).toBeVisible();
  await captureScreen(page, 'class-switcher');
});

test('a class that is not stored, offline', async ({ server, openApp, captureScreen, t }) => {
  const { classId, member } = await createTestClass(server);
  const page = await openApp(member, '/classes');
  await blockApi(page, server.apiUrl);
  await page.addInitScript((key) => localStorage.removeItem(key), `cache/scopes/${classId}/cursor`);
  await page.reload();
  await expect(getVisibleText(page, t('classes.notStoredTitle'))).toBeVisible();
  await captureScreen(page, 'class-picker-not-stored');
});
