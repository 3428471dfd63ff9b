import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { fillField, getVisibleText, pressButton, signIn } from './support/pageActions';
import { createTestClass, createTestUser } from './support/testData';

async function signUp(page) {
  await pressButton(page, 'Create account');
  await submitSignUpForm(page);
}

async function submitSignUpForm(page) {
  await fillField(page, 'Name', 'Mia');
  await fillField(page, 'E-mail', `${randomUUID()}@example.org`);
  await fillField(page, 'Password', 'correct horse battery');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Create account');
}

async function waitForMailText(server, email, pattern) {
  const findText = () =>
    server.sentMails.findLast(({ to, text }) => to === email && pattern.test(text))?.text.match(pattern)[0];
  await expect.poll(findText).toBeDefined();
  return findText();
}

test('acceptance check 1: a new user creates class 7b', async ({ openApp }) => {
  const page = await openApp(null);
  await signUp(page);
  await expect(getVisibleText(page, 'Create or join a class')).toBeVisible();

  await pressButton(page, 'Create class');
  await fillField(page, 'Class', '7b');
  await fillField(page, 'School', 'Gymnasium am Stadtwald');
  await pressButton(page, 'Town: Search');
  await page.getByRole('searchbox').fill('Koeln');
  await pressButton(page, 'Köln, North Rhine-Westphalia');
  await pressButton(page, 'Create class');

  await expect(getVisibleText(page, 'No exams until then')).toBeVisible();
  await expect(getVisibleText(page, /^[A-Z2-9]{4} [A-Z2-9]{4}$/)).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(getVisibleText(page, 'Mia · admin')).toBeVisible();
});

test('an invite link survives sign-up', async ({ server, openApp }) => {
  const page = await openApp(null, `/join/${(await createTestClass(server)).inviteCode}`);
  await expect(getVisibleText(page, 'You are invited to 7b')).toBeVisible();

  await signUp(page);
  await pressButton(page, 'Join class');

  await expect(page.getByRole('button', { name: 'Switch class, now 7b' })).toBeVisible();
});

test('an invite link survives a reload during sign-up', async ({ server, openApp }) => {
  const page = await openApp(null, `/join/${(await createTestClass(server)).inviteCode}`);
  await pressButton(page, 'Create account');
  await page.waitForURL('/sign-up');
  await page.reload();

  await submitSignUpForm(page);

  await expect(getVisibleText(page, 'You are invited to 7b')).toBeVisible();
});

test('a code in lower case joins the class', async ({ server, openApp }) => {
  const { inviteCode } = await createTestClass(server);
  const page = await openApp(await createTestUser(server, 'Mia'));

  await pressButton(page, 'Join with a code');
  await fillField(page, 'Invite code', inviteCode.toLowerCase());
  await pressButton(page, 'Join class');

  await expect(page.getByRole('button', { name: 'Switch class, now 7b' })).toBeVisible();
});

test('the mailed link confirms the e-mail address', async ({ server, openApp }) => {
  const { email } = await createTestUser(server, 'Mia');

  const page = await openApp(null, await waitForMailText(server, email, /\/verify-email\/\S+/));

  await expect(getVisibleText(page, 'E-mail confirmed')).toBeVisible();
});

test('the mailed code resets the password', async ({ server, openApp }) => {
  const { email } = await createTestUser(server, 'Mia');
  const page = await openApp(null);
  await pressButton(page, 'Forgot password?');
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send code');

  await fillField(page, 'Code', await waitForMailText(server, email, /^[A-Z2-9]{8}$/m));
  await fillField(page, 'New password', 'another password');
  await pressButton(page, 'Save password');

  await expect(getVisibleText(page, 'Hello, Mia')).toBeVisible();
});

test('sign-in leads to the class picker', async ({ server, openApp }) => {
  const { member } = await createTestClass(server);
  const page = await openApp(null);

  await signIn(page, member);

  await expect(page.getByRole('button', { name: '7b, Test school · 2026/27 · member' })).toBeVisible();
});

test('sign-out leaves only the device preferences in storage', async ({ server, openApp }) => {
  const page = await openApp((await createTestClass(server)).member, '/more');

  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['preferences']);
});

test('a removed member loses the cached class', async ({ server, openApp }) => {
  const { classId, admin, member } = await createTestClass(server);
  const page = await openApp(member);

  await admin.api.DELETE('/classes/{classId}/members/{userId}', {
    params: { path: { classId, userId: member.userId } },
  });

  await expect(getVisibleText(page, 'Create or join a class')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).not.toContain(classId);
});
