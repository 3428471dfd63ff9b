import { expect, test } from './support/fixtures';
import { blockApi, getVisibleText, pressButton, signIn } from './support/pageActions';
import { createTestClass, createTestSession, createTestTask, pullUserChanges } from './support/testData';

async function openClassWithHomework(server, openApp) {
  const testClass = await createTestClass(server);
  const { member } = testClass;
  await createTestTask(testClass.admin, testClass);
  const page = await openApp(member);
  // A second session, which outlives the page's.
  const secondSession = await createTestSession(server, member);
  const pullStatuses = async () => (await pullUserChanges(secondSession)).taskStatuses;
  await expect(getCheckbox(page)).toBeVisible();
  return { page, member, pullStatuses };
}

const getCheckbox = (page) => page.getByRole('checkbox', { name: 'Done: p. 42' });

async function setDoneWhileOffline(page) {
  await getCheckbox(page).click();
  await expect(getVisibleText(page, 'Offline. 1 change will be sent later.')).toBeVisible();
}

test('acceptance check 6: a done status set offline is synced on reconnect', async ({ server, openApp }) => {
  const { page, pullStatuses } = await openClassWithHomework(server, openApp);
  await page.context().setOffline(true);
  await setDoneWhileOffline(page);

  await page.context().setOffline(false);

  await expect.poll(pullStatuses).toMatchObject([{ done: true }]);
  await expect(getVisibleText(page, /^Offline/)).toBeHidden();
  await expect(getCheckbox(page)).toBeChecked();
});

test('a cold start with the API unreachable shows the cached class', async ({ server, openApp }) => {
  const { page } = await openClassWithHomework(server, openApp);
  await blockApi(page, server.apiUrl);

  await page.reload();

  await expect(getVisibleText(page, 'Offline. You see the last saved state.')).toBeVisible();
  await expect(getCheckbox(page)).toBeVisible();
});

test('an offline edit survives closing the app', async ({ server, openApp }) => {
  const { page, pullStatuses } = await openClassWithHomework(server, openApp);
  const context = page.context();
  await context.setOffline(true);
  await setDoneWhileOffline(page);
  await page.close();

  await context.setOffline(false);
  await (await context.newPage()).goto('/');

  await expect.poll(pullStatuses).toMatchObject([{ done: true }]);
});

test('an offline edit survives an expired session', async ({ server, openApp }) => {
  const { page, member, pullStatuses } = await openClassWithHomework(server, openApp);
  await page.context().setOffline(true);
  await setDoneWhileOffline(page);
  await member.api.POST('/auth/sign-out');
  await page.context().setOffline(false);

  await signIn(page, member);

  await expect.poll(pullStatuses).toMatchObject([{ done: true }]);
});

test("the leading tab sends a second tab's edit", async ({ server, openApp }) => {
  const { page, pullStatuses } = await openClassWithHomework(server, openApp);
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');

  await getCheckbox(secondTab).click();

  await expect.poll(pullStatuses).toMatchObject([{ done: true }]);
});

test('a second tab takes over the queue when the first closes', async ({ server, openApp }) => {
  const { page, pullStatuses } = await openClassWithHomework(server, openApp);
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await expect(getCheckbox(secondTab)).toBeVisible();
  await page.context().setOffline(true);
  await setDoneWhileOffline(page);

  await page.close();
  await secondTab.context().setOffline(false);

  await expect.poll(pullStatuses).toMatchObject([{ done: true }]);
});

test('signing out offline also signs out a second tab', async ({ server, openApp }) => {
  const { page } = await openClassWithHomework(server, openApp);
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await expect(getCheckbox(secondTab)).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(secondTab.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});
