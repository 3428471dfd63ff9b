import { chooseCalendarFile } from '../support/calendarFiles';
import { pressButton } from '../support/pageActions';
import { expect, test } from '../support/screenshotFixtures';
import { createTestClass } from '../support/testData';

test('calendar subscription', async ({ server, openApp, captureScreen, t }) => {
  const page = await openApp((await createTestClass(server)).member, '/calendar/connect');
  await expect(page.getByText(t('calendarExchange.subscription.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'calendar-subscription-empty');
  await pressButton(page, t('calendarExchange.subscription.create'));
  await expect(page.getByText(t('calendarExchange.subscription.yourUrl'))).toBeVisible();
  await captureScreen(page, 'calendar-subscription');
});

test('calendar import', async ({ server, openApp, captureScreen, t }) => {
  const page = await openApp((await createTestClass(server)).admin, '/calendar/import');
  const chooseFile = (name) => chooseCalendarFile(page, t('calendarExchange.import.chooseFile'), name);
  await chooseFile('invalid-html.ics');
  await expect(page.getByText(t('calendarExchange.errors.invalid_ics'))).toBeVisible();
  await captureScreen(page, 'calendar-import-invalid');

  await pressButton(page, t('common.back'));
  await chooseFile('google-recurring.ics');
  await expect(page.getByText('Theater-AG (Kostümprobe)')).toBeVisible();
  await captureScreen(page, 'calendar-import-preview');

  await pressButton(page, t('calendarExchange.import.confirm', { count: 5 }));
  await expect(page.getByText(t('calendarExchange.import.done', { count: 5 }))).toBeVisible();
  await page.goto('/calendar/import');
  await expect(page.getByText(t('calendarExchange.import.eventCount', { count: 5 }))).toBeVisible();
  await captureScreen(page, 'calendar-import');
});
