import { expect, test } from './support/fixtures';
import { chooseOption, fillField, pressButton } from './support/pageActions';
import { createTestClass, createTestTask } from './support/testData';

const TEST_TEXT = '7b · Test: notifications are working';

/** Keeps each notification that the page creates with the browser's own constructor. */
function recordNotifications() {
  window.createdNotifications = [];
  window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      window.createdNotifications.push(this);
    }
  };
}

async function openAppWithPermission(openApp, user, path = '/') {
  const page = await openApp(user, path, { permissions: ['notifications'] });
  await page.context().addInitScript(recordNotifications);
  await page.evaluate(recordNotifications);
  return page;
}

function listShownTexts(page) {
  return page.evaluate(() => window.createdNotifications.map(({ body }) => body));
}

function clickNotification(page) {
  return page.evaluate(() => window.createdNotifications[0].dispatchEvent(new Event('click')));
}

test('acceptance check 7: a letter notifies the parent, whose confirmation reaches the admin', async ({
  server,
  openApp,
}) => {
  const { admin, parent } = await createTestClass(server);
  const parentPage = await openAppWithPermission(openApp, parent);
  const adminPage = await openApp(admin, '/letters/new');

  await fillField(adminPage, 'Title', 'Museum trip');
  await fillField(adminPage, 'Text', 'We meet at 8:00.');
  await pressButton(adminPage, 'Check and send');
  await pressButton(adminPage, 'Send now');
  await expect.poll(() => listShownTexts(parentPage)).toEqual(['7b · Parent letter: Museum trip']);
  await clickNotification(parentPage);
  await pressButton(parentPage, 'Confirm');

  await expect(adminPage.getByRole('group', { name: /Katrin, Confirmed 8 Jan, 11:\d\d/ })).toBeVisible();
});

test('acceptance check 8: a reminder for 18:00 arrives and becomes sent', async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  const task = await createTestTask(testClass.admin, testClass);
  const page = await openAppWithPermission(openApp, testClass.member, `/tasks/${task.id}`);
  await pressButton(page, 'Remind me');
  await chooseOption(page, 'The evening before, Sun, 18:00');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Sun, 18:00', exact: true })).toBeVisible();

  await server.setTime('2027-01-10T17:59:59+01:00');

  await expect.poll(() => listShownTexts(page)).toEqual(['7b · Homework: Maths p. 42 due tomorrow']);
  await expect(page.getByRole('button', { name: 'Sun, 18:00, Sent' })).toBeVisible();
});

test('a reload does not show a notification again', async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  const page = await openAppWithPermission(openApp, testClass.member, '/notifications');
  await createTestTask(testClass.admin, testClass, { type: 'exam' });
  await expect.poll(() => listShownTexts(page)).toEqual(['7b · Exam: Maths p. 42 on Mon 11 Jan']);

  await page.reload();
  await pressButton(page, 'Send a test');

  await expect.poll(() => listShownTexts(page)).toEqual([TEST_TEXT]);
});

test('without the permission, a toast opens the item', async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  const page = await openApp(testClass.member, '/more');

  await createTestTask(testClass.admin, testClass, { type: 'exam', details: 'Adding fractions' });
  await pressButton(page, 'Open');

  await expect(page).toHaveURL(/\/tasks\/[\w-]+$/);
});
