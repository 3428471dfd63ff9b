import { expect, test } from './support/fixtures';
import { fillField, getVisibleText, pressButton } from './support/pageActions';
import { createTestClass } from './support/testData';

test('the last admin hands the class over before stepping down', async ({ server, openApp }) => {
  const { admin, member } = await createTestClass(server);
  const memberPage = await openApp(member, '/class');
  const adminPage = await openApp(admin, '/class/members');

  await pressButton(adminPage, 'Jonas');
  await pressButton(adminPage, /^Make admin,/);
  await pressButton(adminPage, 'Make admin');
  await pressButton(adminPage, /^Lena/);
  await pressButton(adminPage, /^Step down as admin,/);
  await pressButton(adminPage, 'Step down as admin');

  await expect(memberPage.getByRole('button', { name: 'Edit class' })).toBeVisible();
  await expect(getVisibleText(adminPage, 'You are now a member')).toBeVisible();
  await expect(adminPage.getByRole('button', { name: 'Jonas' })).toBeHidden();
});

test("a deleted class disappears from a parent's device", async ({ server, openApp }) => {
  const { classId, admin, parent } = await createTestClass(server);
  const parentPage = await openApp(parent);
  const adminPage = await openApp(admin, '/class');

  await pressButton(adminPage, 'Delete class');
  await fillField(adminPage, 'Class', '7b');
  await pressButton(adminPage, 'Delete for good');

  await expect(getVisibleText(parentPage, 'Create or join a class')).toBeVisible();
  await expect.poll(() => parentPage.evaluate(() => Object.keys(localStorage).join())).not.toContain(classId);
});

test('a school code links two classes without a reload', async ({ server, openApp }) => {
  const firstPage = await openApp((await createTestClass(server)).admin, '/class/school');
  const secondPage = await openApp((await createTestClass(server)).admin, '/class/school');
  const schoolCode = await getVisibleText(firstPage, /^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();

  await pressButton(secondPage, 'Enter school code');
  await fillField(secondPage, 'School code', schoolCode);
  await pressButton(secondPage, 'Link class');

  await expect(getVisibleText(secondPage, schoolCode)).toBeVisible();
  await expect(firstPage.getByRole('button', { name: 'Unlink our class' })).toBeVisible();
});
