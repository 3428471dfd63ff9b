import { expect, test } from './support/fixtures';
import { chooseOption, fillField, getVisibleText, pressButton } from './support/pageActions';
import { createTestClass, createTestTask, pullClassChanges, pullUserChanges } from './support/testData';

/** Takes three taps plus the title. */
async function addHomework(page, title) {
  await pressButton(page, 'Add homework');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.keyboard.type(title);
  await chooseOption(page, 'Maths');
  await pressButton(page, 'Save');
}

async function provokeConflict(server, openApp) {
  const testClass = await createTestClass(server);
  const task = await createTestTask(testClass.admin, testClass);
  const firstPage = await openApp(testClass.admin, `/tasks/${task.id}/edit`);
  const secondPage = await openApp(testClass.member, `/tasks/${task.id}/edit`);
  await fillField(firstPage, 'Details', 'Show your working');
  await fillField(secondPage, 'Title', 'p. 44');
  await pressButton(firstPage, 'Save');
  const pullTask = async () => (await pullClassChanges(testClass.admin, testClass.classId)).tasks[0];
  await expect.poll(pullTask).toMatchObject({ version: 2 });
  await pressButton(secondPage, 'Save');
  return { secondPage, pullTask };
}

test('acceptance check 2: new homework reaches a classmate within 3 s', async ({ server, openApp }) => {
  const { admin, member } = await createTestClass(server);
  const adminPage = await openApp(admin);
  const memberPage = await openApp(member);

  await addHomework(adminPage, 'p. 42');

  await expect(getVisibleText(memberPage, 'p. 42')).toBeVisible({ timeout: 3000 });
});

test('acceptance check 3: the second save gets the conflict message', async ({ server, openApp }) => {
  const { secondPage } = await provokeConflict(server, openApp);

  await expect(secondPage.getByRole('heading', { name: 'Changed by someone else' })).toBeVisible();
});

test("reapplying a change keeps the classmate's other fields", async ({ server, openApp }) => {
  const { secondPage, pullTask } = await provokeConflict(server, openApp);

  await pressButton(secondPage, 'Apply my change');

  await expect.poll(pullTask).toMatchObject({ title: 'p. 44', details: 'Show your working' });
});

for (const [federalState, today, expectedHeading] of [
  ['DE-HE', '2027-05-14', 'Tuesday, 18 May'],
  ['DE-BE', '2027-03-05', 'Tuesday, 9 Mar'],
]) {
  test(`acceptance check 5: on Friday ${today} in ${federalState} the Overview skips Monday's holiday`, async ({
    server,
    openApp,
  }) => {
    await server.setTime(`${today}T14:00:00Z`);

    const page = await openApp((await createTestClass(server, federalState)).member);

    await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });
}

for (const timezoneId of ['America/Los_Angeles', 'Australia/Sydney']) {
  test(`a due date does not shift on a device in ${timezoneId}`, async ({ server, openApp }) => {
    const { classId, member } = await createTestClass(server);
    const page = await openApp(member, '/', { timezoneId });

    await addHomework(page, 'p. 42');
    await pressButton(page, /^p\. 42/);

    await expect(getVisibleText(page, 'Monday, 11 January')).toBeVisible();
    await expect
      .poll(async () => (await pullClassChanges(member, classId)).tasks)
      .toMatchObject([{ dueDate: '2027-01-11' }]);
  });
}

test('a swipe marks homework done', async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  await createTestTask(testClass.admin, testClass);
  const page = await openApp(testClass.member, '/tasks');
  const { x, y } = await getVisibleText(page, 'p. 42').boundingBox();

  await page.mouse.move(x + 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 160, y + 10, { steps: 10 });
  await page.mouse.up();

  await expect(getVisibleText(page, 'Your bag is packed')).toBeVisible();
  await expect.poll(async () => (await pullUserChanges(testClass.member)).taskStatuses).toMatchObject([{ done: true }]);
});

test('Undo restores a deleted task', async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  const task = await createTestTask(testClass.admin, testClass);
  const page = await openApp(testClass.member, `/tasks/${task.id}`);

  await pressButton(page, 'Delete');
  await pressButton(page, 'Undo');

  await expect
    .poll(async () => (await pullClassChanges(testClass.admin, testClass.classId)).tasks)
    .toMatchObject([{ deleted: false, version: 3 }]);
});

test('the task beside the wide list survives a reload', async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  await createTestTask(testClass.admin, testClass, { details: 'Show your working' });
  const page = await openApp(testClass.member, '/', { viewport: { width: 1280, height: 800 } });
  await pressButton(page, 'Tasks');
  await pressButton(page, /^p\. 42/);
  await page.waitForURL(/selected=/);

  await page.reload();

  await expect(getVisibleText(page, 'Show your working')).toBeVisible();
});
