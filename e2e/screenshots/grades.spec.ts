import { randomUUID } from 'node:crypto';
import { chooseOption, fillField, getVisibleText, pressButton } from '../support/pageActions';
import { expect, test } from '../support/screenshotFixtures';
import { createTestClass, createTestTask } from '../support/testData';

function createTestGrade({ api }, classId, overrides = {}) {
  const grade = { id: randomUUID(), classId, subject: 'Maths', value: 2, weight: 1, date: '2027-01-07' };
  return api.POST('/grades', { body: { ...grade, ...overrides } });
}

test('grades', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/grades');
  await expect(getVisibleText(page, t('grades.weightedAverage'))).toBeVisible();
  await captureScreen(page, 'grades');
  await pressButton(page, /^Deutsch/);
  await captureScreen(page, 'grades-subject');
  await page.goto('/grades/subjects/Mathe/target');
  await expect(getVisibleText(page, t('grades.target.goal'))).toBeVisible();
  await captureScreen(page, 'grades-target');
  await fillField(page, t('grades.target.average'), '1');
  await captureScreen(page, 'grades-target-unreachable');
});

test('first grade', async ({ server, openApp, captureScreen, t }) => {
  const page = await openApp((await createTestClass(server)).member, '/grades');
  await expect(getVisibleText(page, t('grades.emptyMessage'))).toBeVisible();
  await captureScreen(page, 'grades-empty');
  await pressButton(page, t('grades.add'));
  await pressButton(page, '2');
  await pressButton(page, '+');
  await captureScreen(page, 'grade-editor');
  await chooseOption(page, t('grades.scales.0-15'));
  await pressButton(page, t('common.save'));
  await captureScreen(page, 'grade-editor-points-invalid');
});

test('points', async ({ server, openApp, captureScreen, t }) => {
  const { member, classId } = await createTestClass(server);
  await member.api.PUT('/me/grade-settings', { body: { scale: '0-15' } });
  for (const [index, value] of [7, 11, 9, 13].entries()) {
    await createTestGrade(member, classId, { value, date: `2026-10-1${index}` });
  }
  const page = await openApp(member, '/grades');
  await expect(getVisibleText(page, t('grades.weightedAverage'))).toBeVisible();
  await captureScreen(page, 'grades-points');
  await pressButton(page, t('grades.periodParts.first'));
  await captureScreen(page, 'grades-periods');
  await chooseOption(page, `${t('grades.periodParts.second')} 2026/27`);
  await pressButton(page, /^German/);
  await pressButton(page, '12');
  await pressButton(page, t('common.save'));
  await expect(page.getByRole('button', { name: t('grades.show') })).toBeVisible();
  await captureScreen(page, 'grades-saved-outside-filter');
});

test('grades without a class', async ({ server, openApp, captureScreen, t }) => {
  const { member, classId } = await createTestClass(server);
  await createTestGrade(member, classId);
  await member.api.DELETE('/classes/{classId}/members/{userId}', {
    params: { path: { classId, userId: member.userId } },
  });
  const page = await openApp(member, '/classes');
  await expect(getVisibleText(page, t('shell.menuGroups.mine'))).toBeVisible();
  await captureScreen(page, 'class-picker-personal-records');
  await getVisibleText(page, t('grades.title'), { exact: true }).click();
  await captureScreen(page, 'grades-without-class');
});

test('grade of an exam', async ({ server, openApp, captureScreen, t }) => {
  const testClass = await createTestClass(server);
  const exam = await createTestTask(testClass.admin, testClass, { type: 'exam', dueDate: '2027-01-07' });
  const page = await openApp(testClass.member, `/tasks/${exam.id}`);
  await expect(getVisibleText(page, t('grades.ownGrade'))).toBeVisible();
  await captureScreen(page, 'exam-grade');
});
