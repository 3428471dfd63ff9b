import { chooseOption, fillField, pressButton } from '../support/pageActions';
import { expect, test } from '../support/screenshotFixtures';
import { createTestClass } from '../support/testData';

test('grades', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/grades');
  await expect(page.getByText(t('grades.weightedAverage'))).toBeVisible();
  await captureScreen(page, 'grades');
  await pressButton(page, /^Deutsch/);
  await captureScreen(page, 'grades-subject');
  await page.goto('/grades/subjects/Mathe/target');
  await expect(page.getByText(t('grades.target.goal'))).toBeVisible();
  await captureScreen(page, 'grades-target');
  await fillField(page, t('grades.target.average'), '1');
  await captureScreen(page, 'grades-target-unreachable');
});

test('first grade', async ({ server, openApp, captureScreen, t }) => {
  const page = await openApp((await createTestClass(server)).member, '/grades');
  await expect(page.getByText(t('grades.emptyMessage'))).toBeVisible();
  await captureScreen(page, 'grades-empty');
  await pressButton(page, t('grades.add'));
  await pressButton(page, '2');
  await pressButton(page, '+');
  await captureScreen(page, 'grade-editor');
  await chooseOption(page, t('grades.scales.0-15'));
  await pressButton(page, t('common.save'));
  await captureScreen(page, 'grade-editor-points-invalid');
});
