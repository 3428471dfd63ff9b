import { chooseCalendarFile } from '../support/calendarFiles';
import { getVisibleText, pressButton } from '../support/pageActions';
import { expect, test } from '../support/screenshotFixtures';
import { createTestClass } from '../support/testData';

test('calendar subscription', async ({ server, openApp, captureScreen, t }) => {
  const page = await openApp((await createTestClass(server)).member, '/calendar/connect');
  await expect(getVisibleText(page, t('calendarExchange.subscription.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'calendar-subscription-empty');
  await pressButton(page, t('calendarExchange.subscription.create'));
  await expect(getVisibleText(page, t('calendarExchange.subscription.yourUrl'))).toBeVisible();
  await captureScreen(page, 'calendar-subscription');
});

test('calendar import', async ({ server, openApp, captureScreen, t }) => {
  const page = await openApp((await createTestClass(server)).admin, '/calendar/import');
  const chooseFile = (name) => chooseCalendarFile(page, t('calendarExchange.import.chooseFile'), name);
  await chooseFile('invalid-html.ics');
  await expect(getVisibleText(page, t('calendarExchange.errors.invalid_ics'))).toBeVisible();
  await captureScreen(page, 'calendar-import-invalid');

  await pressButton(page, t('common.back'));
  await chooseFile('google-recurring.ics');
  await expect(getVisibleText(page, 'Theater-AG (Kostümprobe)')).toBeVisible();
  await captureScreen(page, 'calendar-import-preview');

  await pressButton(page, t('calendarExchange.import.confirm', { count: 5 }));
  await expect(getVisibleText(page, t('calendarExchange.import.done', { count: 5 }))).toBeVisible();
  await page.goto('/calendar/import');
  await expect(getVisibleText(page, t('calendarExchange.import.eventCount', { count: 5 }))).toBeVisible();
  await captureScreen(page, 'calendar-import');
});
