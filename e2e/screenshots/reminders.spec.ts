import { chooseOption, fillField, getVisibleText, pressButton } from '../support/pageActions';
import { expect, test } from '../support/screenshotFixtures';
import { createTestClass } from '../support/testData';

const WITH_PERMISSION = { permissions: ['notifications'] };

test('reminder list', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/reminders', WITH_PERMISSION);
  await expect(getVisibleText(page, t('reminders.later'))).toBeVisible();
  await captureScreen(page, 'reminders');
  await pressButton(page, /Klassenarbeit: Brüche/);
  await captureScreen(page, 'reminder-editor-task');
  await pressButton(page, t('common.back'));
  await pressButton(page, /Klimadiagramm/);
  await captureScreen(page, 'reminder-cancelled');
});

test('reminder editor', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/reminders/new', WITH_PERMISSION);
  await fillField(page, t('reminders.about'), 'Blockflöte mitnehmen');
  await captureScreen(page, 'reminder-editor');
  await chooseOption(page, t('reminders.targetTypes.task'));
  await pressButton(page, `${t('reminders.targetTypes.task')}: ${t('common.choose')}`);
  await captureScreen(page, 'reminder-target-picker');
});

test('empty reminder list', async ({ server, openApp, captureScreen, t }) => {
  const { member } = await createTestClass(server);
  const page = await openApp(member, '/reminders');
  await expect(getVisibleText(page, t('reminders.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'reminders-empty');
});

test('reminders without the permission', async ({ openApp, getDemoUser, captureScreen, t }) => {
  // Granting an empty list denies every permission.
  const page = await openApp(await getDemoUser('member'), '/', { permissions: [] });
  await getVisibleText(page, t('notifications.permission.deniedTitle')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'overview-permission-denied');
  await page.goto('/notifications');
  await expect(getVisibleText(page, t('notifications.quietHours'))).toBeVisible();
  await captureScreen(page, 'notification-settings-denied');
});

test('notification settings', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('parent'), '/notifications', WITH_PERMISSION);
  await expect(getVisibleText(page, t('notifications.quietHours'))).toBeVisible();
  await captureScreen(page, 'notification-settings');
});
