import { expect, test } from './support/fixtures';
import { chooseOption, fillField, pressButton } from './support/pageActions';
import { createTestClass } from './support/testData';
import { createTestEvent } from './support/testEvents';

test("a new event reaches a parent's Overview without a refresh", async ({ server, openApp }) => {
  const { member, parent } = await createTestClass(server);
  const memberPage = await openApp(member, '/calendar');
  const parentPage = await openApp(parent);

  await chooseOption(memberPage, 'Monday, 11 January');
  await pressButton(memberPage, 'Add event');
  await fillField(memberPage, 'Title', 'Class party');
  await memberPage.getByLabel('Start time').fill('19:00');
  await pressButton(memberPage, 'Save');

  await expect(parentPage.getByRole('button', { name: 'Class party, 19:00 – 20:00' })).toBeVisible();
});

test('the Calendar shows the day of a newly saved event', async ({ server, openApp }) => {
  const page = await openApp((await createTestClass(server)).member, '/calendar');

  await pressButton(page, 'Add event');
  await fillField(page, 'Title', 'Class party');
  await page.getByLabel('Start date').fill('2027-06-11');
  await pressButton(page, 'Save');

  await expect(page.getByRole('radio', { name: 'Friday, 11 June, Class party' })).toBeChecked();
});

test('an all-day event keeps its date west of Greenwich', async ({ server, openApp }) => {
  const { classId, admin } = await createTestClass(server);
  await createTestEvent(admin, classId, { allDay: true, start: '2027-01-21', end: '2027-01-22' });

  const page = await openApp(admin, '/calendar', { timezoneId: 'America/Los_Angeles' });

  await expect(page.getByRole('radio', { name: /Book fair/ })).toHaveAccessibleName('Thursday, 21 January, Book fair');
});

test('the selected day survives a reload', async ({ server, openApp }) => {
  const page = await openApp((await createTestClass(server)).member, '/calendar');
  await chooseOption(page, 'Thursday, 21 January');
  await page.waitForURL(/date=/);

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Thursday, 21 January' })).toBeChecked();
});

test('a swipe to the left shows the next month', async ({ server, openApp }) => {
  const page = await openApp((await createTestClass(server)).member, '/calendar');

  await page
    .getByRole('radio', { name: 'Sunday, 17 January' })
    .dragTo(page.getByRole('radio', { name: 'Wednesday, 13 January' }), { steps: 10 });

  await expect(page.getByRole('radio', { name: 'Monday, 1 February' })).toBeChecked();
});

test("a school-free day moves a classmate's Overview to the day after", async ({ server, openApp }) => {
  const { admin, member } = await createTestClass(server);
  const adminPage = await openApp(admin, '/holidays');
  const memberPage = await openApp(member);

  await pressButton(adminPage, 'Add a school-free day');
  await pressButton(adminPage, 'Staff training day');
  await adminPage.getByLabel('First day').fill('2027-01-11');
  await pressButton(adminPage, 'Save');

  await expect(memberPage.getByRole('heading', { name: 'Tuesday, 12 Jan' })).toBeVisible();
});
