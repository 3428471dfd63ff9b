import { chooseOption, fillField, getVisibleText, pressButton } from '../support/pageActions';
import { expect, test } from '../support/screenshotFixtures';
import { createTestClass, createTestTask } from '../support/testData';

for (const role of ['admin', 'parent']) {
  test(`Overview of the ${role}`, async ({ openApp, getDemoUser, captureScreen }) => {
    const page = await openApp(await getDemoUser(role));
    await expect(getVisibleText(page, 'Vokabeln Unit 3')).toBeVisible();
    await captureScreen(page, `overview-${role}`);
  });
}

test('task lists', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/tasks');
  await expect(getVisibleText(page, t('tasks.overdue'))).toBeVisible();
  await captureScreen(page, 'tasks');
  await chooseOption(page, t('tasks.segments.exam'));
  await captureScreen(page, 'exams');
  await pressButton(page, t('common.search'));
  await page.getByRole('searchbox').fill('Xylofon');
  await captureScreen(page, 'tasks-no-results');
  await page.goto('/recently-deleted');
  await expect(getVisibleText(page, 'Seite 42 (doppelt eingetragen)')).toBeVisible();
  await captureScreen(page, 'recently-deleted');
});

test('task detail', async ({ openApp, getDemoUser, captureScreen }) => {
  const page = await openApp(await getDemoUser('admin'), '/tasks');
  await pressButton(page, /^S\. 42/);
  await captureScreen(page, 'task-detail');
});

test('task editor', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/tasks');
  await pressButton(page, t('tasks.add.homework'));
  await fillField(page, t('tasks.title'), 'Arbeitsblatt zur Bruchrechnung');
  await chooseOption(page, 'Mathe');
  await captureScreen(page, 'task-editor');
  await page.context().setOffline(true);
  await pressButton(page, t('common.save'));
  await expect(getVisibleText(page, t('sync.offline', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'tasks-offline');
});

test('conflict', async ({ server, openApp, captureScreen, t }) => {
  const testClass = await createTestClass(server);
  const { id } = await createTestTask(testClass.admin, testClass);
  const page = await openApp(testClass.admin, `/tasks/${id}/edit`);
  await fillField(page, t('tasks.title'), 'p. 42, no. 3 to 5');
  await testClass.member.api.PATCH('/tasks/{id}', {
    params: { path: { id } },
    body: { version: 1, title: 'p. 42, no. 3 and 4' },
  });
  await pressButton(page, t('common.save'));
  await expect(getVisibleText(page, t('sync.applyMine'))).toBeVisible();
  await captureScreen(page, 'task-conflict');
});

test('a title of 120 characters', async ({ server, openApp, captureScreen }) => {
  const testClass = await createTestClass(server);
  const title = 'Bruchrechnungsübungsaufgaben im Heft fertig rechnen, '.repeat(3).slice(0, 120);
  await createTestTask(testClass.admin, testClass, { title });
  await createTestTask(testClass.admin, testClass, { title, type: 'exam' });
  const page = await openApp(testClass.member);
  await expect(getVisibleText(page, title)).toHaveCount(2);
  await captureScreen(page, 'task-long-title');
});

test('a deleted task', async ({ server, openApp, captureScreen, t }) => {
  const testClass = await createTestClass(server);
  const { id } = await createTestTask(testClass.admin, testClass);
  await testClass.admin.api.DELETE('/tasks/{id}', { params: { path: { id }, query: { version: 1 } } });
  const page = await openApp(testClass.member, `/tasks/${id}`);
  await expect(getVisibleText(page, t('tasks.deletedTitle'))).toBeVisible();
  await captureScreen(page, 'task-deleted');
});

test('an edit that is rejected after removal from the class', async ({ server, openApp, captureScreen, t }) => {
  const { classId, admin, member } = await createTestClass(server);
  const page = await openApp(member, '/tasks/new');
  await page.context().setOffline(true);
  await fillField(page, t('tasks.title'), 'p. 42');
  await chooseOption(page, 'Maths');
  await pressButton(page, t('common.save'));
  await admin.api.DELETE('/classes/{classId}/members/{userId}', {
    params: { path: { classId, userId: member.userId } },
  });
  await page.context().setOffline(false);
  await expect(getVisibleText(page, t('sync.discardChange'))).toBeVisible();
  await captureScreen(page, 'task-rejected');
});

test("today's overview", async ({ openApp, getDemoUser, captureScreen }) => {
  const page = await openApp(await getDemoUser('member'), '/today');
  await expect(page.getByRole('heading', { name: /8\.? Jan/ })).toBeVisible();
  await captureScreen(page, 'overview-today');
});
