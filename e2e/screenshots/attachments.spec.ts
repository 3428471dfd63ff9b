import { startFakeNextcloud } from '../../server/dev/nextcloud/fakeNextcloud';
import { choosePdf } from '../support/fileActions';
import { chooseOption, fillField, getVisibleText, pressButton } from '../support/pageActions';
import { test as base, expect } from '../support/screenshotFixtures';
import { createTestClass } from '../support/testData';

const test = base.extend({
  nextcloud: async ({}, provide) => {
    const nextcloud = await startFakeNextcloud();
    nextcloud.tree.putEntry('/Schule/Mathe', null);
    nextcloud.tree.putEntry('/Schule/Arbeitsblatt Brüche.pdf', Buffer.alloc(421_000));
    nextcloud.tree.putEntry('/Schule/Referat Mittelalter.pptx', Buffer.alloc(23_000_000));
    await provide(nextcloud);
    await nextcloud.stop();
  },
});

test('attachments of a task', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/tasks');
  await pressButton(page, /^S\. 42/);
  await expect(page.locator('img').filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'attachments-task');
  await pressButton(page, t('attachments.open', { name: 'Tafelbild Brüche.jpg' }));
  await expect(page.getByAltText('Tafelbild Brüche.jpg').filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'attachments-viewer');
  await page.mouse.dblclick(300, 400, { delay: 30 });
  await expect(page.getByRole('button', { name: t('attachments.zoomOut') })).toBeVisible();
  await captureScreen(page, 'attachments-viewer-zoomed');
  await page.goto(`/pictures/${crypto.randomUUID()}`);
  await expect(getVisibleText(page, t('attachments.gone'))).toBeVisible();
  await captureScreen(page, 'attachments-gone');
});

test('attachments while offline', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/tasks');
  await expect(getVisibleText(page, /^S\. 42/)).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, /^S\. 42/);
  await expect(getVisibleText(page, t('attachments.offline'))).toHaveCount(2);
  await captureScreen(page, 'attachments-offline');
});

test('uploads', async ({ server, openApp, nextcloud, captureScreen, t }) => {
  const { admin } = await createTestClass(server);
  await admin.api.PUT('/nextcloud/link', { body: nextcloud.credentials });
  const page = await openApp(admin, '/tasks/new');
  await pressButton(page, t('nextcloud.title'));
  await pressButton(page, 'Schule');
  await expect(getVisibleText(page, 'Referat Mittelalter.pptx')).toBeVisible();
  await captureScreen(page, 'nextcloud-picker');
  await pressButton(page, /^Arbeitsblatt/);
  await expect(getVisibleText(page, '412 kB · Nextcloud')).toBeVisible();

  await pressButton(page, t('attachments.photo'));
  await page.getByRole('switch', { name: t('nextcloud.storesUploads') }).click();
  await expect(page.getByRole('switch', { name: t('nextcloud.storesUploads'), checked: true })).toBeEnabled();
  await captureScreen(page, 'attachments-sources');
  await pressButton(page, t('common.close'));

  nextcloud.interceptRequest = (_request, response) => response.sendStatus(507);
  await choosePdf(page, t('attachments.file'), 'Lösungen.pdf');
  await expect(getVisibleText(page, t('attachments.saveToCloud'))).toBeVisible();
  await page.route(/\/attachments\?/, () => {});
  await choosePdf(page, t('attachments.file'), 'Übungsaufgaben_zur_Klassenarbeit_Bruchrechnung_Teil_2.pdf', 3_500_000);
  await choosePdf(page, t('attachments.file'), 'Schulbuch.pdf', 26_214_400);
  await expect(getVisibleText(page, 'Schulbuch.pdf')).toBeVisible();
  await page.getByRole('button', { name: t('attachments.photo'), exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'attachments-uploads');
});

test('Nextcloud link', async ({ server, openApp, nextcloud, captureScreen, t }) => {
  const { admin } = await createTestClass(server);
  const page = await openApp(admin, '/nextcloud');
  await expect(getVisibleText(page, t('nextcloud.intro'))).toBeVisible();
  await captureScreen(page, 'nextcloud-unlinked');
  await fillField(page, t('nextcloud.serverUrl'), nextcloud.credentials.serverUrl);
  const loginPage = page.context().waitForEvent('page');
  await pressButton(page, t('nextcloud.connect'));
  await expect(getVisibleText(page, t('nextcloud.waitingTitle'))).toBeVisible();
  await captureScreen(page, 'nextcloud-waiting');
  await pressButton(await loginPage, 'Grant access');
  await expect(getVisibleText(page, t('nextcloud.sharingHint'))).toBeVisible();
  await captureScreen(page, 'nextcloud-linked');
  nextcloud.isPasswordRevoked = true;
  await expect(admin.api.GET('/nextcloud/entries')).rejects.toThrow('nextcloud_relink_required');
  await chooseOption(page, t('nextcloud.methods.password'));
  await captureScreen(page, 'nextcloud-relink');
});
