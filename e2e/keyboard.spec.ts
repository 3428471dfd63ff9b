import { expect, test } from './support/fixtures';
import { getVisibleText } from './support/pageActions';
import { createTestClass, createTestTask } from './support/testData';

const WIDE_WINDOW = { viewport: { width: 1280, height: 800 }, hasTouch: false };
const MAX_TAB_PRESSES = 80;

async function focusByTabKey(locator) {
  await locator.waitFor();
  for (
    let index = 0;
    index < MAX_TAB_PRESSES && !(await locator.evaluate((element) => element === document.activeElement));
    index++
  ) {
    await locator.page().keyboard.press('Tab');
  }
  await expect(locator).toBeFocused();
}

async function pressByKeyboard(locator, key) {
  await focusByTabKey(locator);
  await locator.page().keyboard.press(key);
}

test('homework can be added by keyboard alone', async ({ server, openApp }) => {
  const page = await openApp((await createTestClass(server)).member, '/', WIDE_WINDOW);

  await pressByKeyboard(page.getByRole('button', { name: 'Add homework' }), 'Enter');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.keyboard.type('p. 42');
  await pressByKeyboard(page.getByRole('radio', { name: 'German' }), 'Space');
  await pressByKeyboard(page.getByRole('button', { name: 'Save' }), 'Enter');

  await expect(page.getByRole('button', { name: 'p. 42 German' })).toBeVisible();
});

test('the space key toggles a checkbox', async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  await createTestTask(testClass.admin, testClass);
  const page = await openApp(testClass.member, '/', WIDE_WINDOW);

  await pressByKeyboard(page.getByRole('checkbox'), 'Space');

  await expect(page.getByRole('checkbox')).toBeChecked();
});

test('going back returns the focus to the row that was opened', async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  await createTestTask(testClass.admin, testClass);
  const page = await openApp(testClass.member, '/', WIDE_WINDOW);
  const taskRow = page.getByRole('button', { name: /^p\. 42/ });
  await pressByKeyboard(taskRow, 'Enter');

  await pressByKeyboard(page.getByRole('button', { name: 'Back', exact: true }), 'Enter');

  await expect(taskRow).toBeFocused();
});

test('the escape key closes a sheet', async ({ server, openApp }) => {
  const page = await openApp((await createTestClass(server)).member, '/', WIDE_WINDOW);
  await page.getByRole('button', { name: /^Switch class/ }).press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet with a text field focuses that field', async ({ server, openApp }) => {
  const page = await openApp((await createTestClass(server)).member, '/tasks/new', WIDE_WINDOW);

  await page.getByRole('button', { name: 'Other subject' }).press('Enter');

  await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
});

test('closing a sheet returns the focus to the control that opened it', async ({ server, openApp }) => {
  const page = await openApp((await createTestClass(server)).member, '/tasks/new', WIDE_WINDOW);
  const openingButton = page.getByRole('button', { name: 'Other subject' });
  await openingButton.press('Enter');

  await pressByKeyboard(page.getByRole('button', { name: 'Close' }), 'Enter');

  await expect(openingButton).toBeFocused();
});

test('a typed date is shown in the format of the app', async ({ server, openApp }) => {
  const page = await openApp((await createTestClass(server)).member, '/events/new', WIDE_WINDOW);

  await focusByTabKey(page.getByLabel('Start date'));
  // Day and month are equal, because their order depends on the browser's language.
  await page.keyboard.type('0303');
  await focusByTabKey(page.getByRole('button', { name: 'Save' }));

  await expect(getVisibleText(page, 'Wed, 3 Mar 2027').first()).toBeVisible();
});
