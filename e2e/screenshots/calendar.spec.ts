import { chooseOption, fillField, getVisibleText, pressButton } from '../support/pageActions';
import { expect, test } from '../support/screenshotFixtures';
import { createTestClass } from '../support/testData';
import { createTestEvent } from '../support/testEvents';

test('month view', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/calendar');
  await expect(getVisibleText(page, t('calendar.emptyDay'))).toBeVisible();
  await captureScreen(page, 'calendar-empty-day');
  await chooseOption(page, /Elternabend/);
  await captureScreen(page, 'calendar');
  await pressButton(page, t('calendar.nextMonth'));
  await page
    .getByRole('radio', { name: /Klassenfahrt/ })
    .first()
    .click();
  await captureScreen(page, 'calendar-multi-day');
});

test('calendar of a parent', async ({ openApp, getDemoUser, captureScreen }) => {
  const page = await openApp(await getDemoUser('parent'), '/calendar?date=2027-03-26');
  await expect(page.getByRole('radio', { name: /Karfreitag|Good Friday/ })).toBeVisible();
  await captureScreen(page, 'calendar-holidays');
  await page.goto('/calendar');
  await pressButton(page, /^Bücherbasar/);
  await captureScreen(page, 'event-read-only');
});

test('event detail and editor', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/calendar?date=2027-01-21');
  await pressButton(page, /^Elternabend/);
  await captureScreen(page, 'event-detail');
  await page.goto('/events/new');
  await fillField(page, t('calendar.fields.title'), 'Spieleabend');
  await captureScreen(page, 'event-editor');
  await page.getByLabel(t('calendar.fields.endTime')).fill('14:00');
  await page.context().setOffline(true);
  await expect(getVisibleText(page, t('calendar.needsConnection'))).toBeVisible();
  await captureScreen(page, 'event-editor-errors');
});

test('event conflict and deletion', async ({ server, openApp, captureScreen, t }) => {
  const { classId, admin, member } = await createTestClass(server);
  const title = 'Informationsveranstaltung zur Wahlpflichtfachentscheidung für die Jahrgangsstufen sieben und acht';
  const { id } = await createTestEvent(admin, classId, { title, end: '2027-01-13T14:00:00Z' });
  const page = await openApp(admin, `/events/${id}`);
  await expect(getVisibleText(page, title).last()).toBeVisible();
  await captureScreen(page, 'event-long-title');
  await pressButton(page, t('common.edit'));
  await page.getByLabel(t('calendar.fields.startTime')).fill('10:00');
  await member.api.DELETE('/events/{id}', { params: { path: { id }, query: { version: 1 } } });
  await pressButton(page, t('common.save'));
  await expect(getVisibleText(page, t('sync.applyMine'))).toBeVisible();
  await captureScreen(page, 'event-conflict');
  await pressButton(page, t('sync.keepTheirs'));
  await expect(getVisibleText(page, t('calendar.deletedTitle'))).toBeVisible();
  await captureScreen(page, 'event-deleted');
});

test('holidays', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/holidays');
  await expect(getVisibleText(page, t('holidays.next'))).toBeVisible();
  await captureScreen(page, 'holidays');
  await pressButton(page, t('holidays.add'));
  await captureScreen(page, 'school-free-day-editor');
});

for (const [role, name] of [
  ['admin', 'route'],
  ['member', 'school'],
]) {
  test(`weather of the ${name}`, async ({ openApp, getDemoUser, captureScreen, t }) => {
    const page = await openApp(await getDemoUser(role));
    await expect(getVisibleText(page, t('weather.attribution'))).toBeVisible();
    await captureScreen(page, `weather-strip-${name}`);
    await getVisibleText(page, t('weather.attribution')).click();
    await captureScreen(page, `weather-${name}`);
  });
}
