import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { fillField, getVisibleText, pressButton, signIn } from './support/pageActions';
import { createTestClass, createTestTask, createTestUser } from './support/testData';

test("acceptance check 12: the export contains the user's notes, grades and tasks", async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  const { classId, member } = testClass;
  await createTestTask(member, testClass);
  await member.api.POST('/notes', { body: { id: randomUUID(), title: 'Locker', body: '1234' } });
  await member.api.POST('/grades', {
    body: { id: randomUUID(), classId, subject: 'Maths', value: 2, weight: 1, date: '2027-01-07' },
  });
  const page = await openApp(member, '/account/data');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export my data');

  const dataExport = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(dataExport).toMatchObject({
    notes: [{ title: 'Locker' }],
    grades: [{ value: 2 }],
    tasks: [{ title: 'p. 42' }],
  });
});

test("deleting an account removes its name from a classmate's open app", async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  await createTestTask(testClass.member, testClass);
  const classmatePage = await openApp(testClass.admin, '/tasks');
  await expect(getVisibleText(classmatePage, 'Maths · Jonas')).toBeVisible();
  const page = await openApp(testClass.member, '/account/delete');

  await fillField(page, 'Password', testClass.member.password);
  await pressButton(page, 'Delete for good');

  await expect(getVisibleText(page, 'Your account is deleted')).toBeVisible();
  await expect.poll(() => classmatePage.evaluate(() => JSON.stringify(localStorage))).not.toContain('Jonas');
});

test('a new Facebook user gets an account after consenting', async ({ openApp }) => {
  const page = await openApp(null);

  await pressButton(page, 'Continue with Facebook');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Create account with Facebook');

  await expect(getVisibleText(page, 'Hello, Finn Berger')).toBeVisible();
});

test('signing out another device returns it to Sign-in', async ({ server, openApp }) => {
  const { member } = await createTestClass(server);
  const otherDevice = await openApp(null);
  await signIn(otherDevice, member);
  await pressButton(otherDevice, /^7b/);
  const page = await openApp(member, '/account');

  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out device');

  await expect(getVisibleText(otherDevice, /^Please sign in again/)).toBeVisible();
});

test('a changed e-mail address signs in', async ({ server, openApp }) => {
  const user = await createTestUser(server, 'Mia');
  const email = `${randomUUID()}@example.org`;
  const page = await openApp(user, '/account');
  await pressButton(page, /^E-mail/);
  await fillField(page, 'New e-mail', email);
  await fillField(page, 'Password', user.password);
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: `E-mail, ${email}` })).toBeVisible();

  const otherDevice = await openApp(null);
  await signIn(otherDevice, { ...user, email });

  await expect(getVisibleText(otherDevice, 'Hello, Mia')).toBeVisible();
});

test('a changed password signs in', async ({ server, openApp }) => {
  const user = await createTestUser(server, 'Mia');
  const page = await openApp(user, '/account/password');
  await fillField(page, 'Current password', user.password);
  await fillField(page, 'New password', 'another password');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Password changed')).toBeVisible();

  const otherDevice = await openApp(null);
  await signIn(otherDevice, { ...user, password: 'another password' });

  await expect(getVisibleText(otherDevice, 'Hello, Mia')).toBeVisible();
});
