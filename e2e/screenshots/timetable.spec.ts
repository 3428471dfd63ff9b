import { chooseOption, getVisibleText, pressButton } from '../support/pageActions';
import { expect, test } from '../support/screenshotFixtures';
import { createTestClass, createTestTask } from '../support/testData';
import { createChangedTimetable, createCourseTimetable } from '../support/testTimetable';

test('week grid', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/timetable');
  await expect(getVisibleText(page, /Weihnachtsferien|Christmas/)).toBeVisible();
  await captureScreen(page, 'timetable-today');
  await pressButton(page, t('timetable.nextWeek'));
  await captureScreen(page, 'timetable');
  await pressButton(page, /^Englisch · Mon/);
  await captureScreen(page, 'lesson-sheet');
  await page.goto('/timetable?date=2027-05-06');
  await expect(getVisibleText(page, /Himmelfahrt|Ascension/)).toBeVisible();
  await captureScreen(page, 'timetable-public-holiday');
  await page.goto('/timetable?date=2027-03-22');
  await expect(getVisibleText(page, /Osterferien|Easter/)).toBeVisible();
  await captureScreen(page, 'timetable-holiday-week');
});

test('every kind of change', async ({ server, openApp, captureScreen, t }) => {
  const testClass = await createTestClass(server);
  await createChangedTimetable(testClass);
  await createTestTask(testClass.admin, testClass);
  await createTestTask(testClass.admin, testClass, { type: 'exam' });
  const page = await openApp(testClass.admin);
  await expect(getVisibleText(page, t('timetable.deviations.endsEarly'))).toBeVisible();
  await captureScreen(page, 'overview-changes');
  await page.goto('/timetable?date=2027-01-11');
  await page.getByRole('button', { name: 'Maths' }).first().waitFor();
  await captureScreen(page, 'timetable-changes');
  await pressButton(page, /^Maths · Mon/);
  await captureScreen(page, 'lesson-sheet-changed');
  const parentPage = await openApp(testClass.parent, '/substitutions');
  await expect(getVisibleText(parentPage, 'Geodreieck mitbringen')).toBeVisible();
  await captureScreen(parentPage, 'substitutions-read-only');
});

test('timetable editor', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/timetable/edit');
  await chooseOption(page, 'Mathe');
  await captureScreen(page, 'timetable-editor');
  await chooseOption(page, t('timetable.editor.details'));
  await page
    .getByRole('button', { name: /: Physik/ })
    .first()
    .click();
  await page.getByRole('switch', { name: t('timetable.slot.customTime') }).click();
  await captureScreen(page, 'slot-form');
  await pressButton(page, t('timetable.slot.apply'));
  await pressButton(page, t('timetable.editor.settings'));
  await captureScreen(page, 'timetable-settings');
  await page.getByRole('button', { name: t('timetable.rotation.title') }).click();
  await captureScreen(page, 'week-rotation');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('timetable.editor.settings'));
  await page.getByRole('button', { name: t('timetable.times.title') }).click();
  await captureScreen(page, 'period-times');
});

test('class without a timetable', async ({ server, openApp, captureScreen, t }) => {
  const page = await openApp((await createTestClass(server)).admin, '/timetable');
  await expect(page.getByRole('heading', { name: t('timetable.emptyTitle') })).toBeVisible();
  await captureScreen(page, 'timetable-empty');
  await pressButton(page, t('timetable.create'));
  await captureScreen(page, 'period-presets');
});

test('class with 40 courses', async ({ server, openApp, captureScreen, t }) => {
  const testClass = await createTestClass(server);
  await createCourseTimetable(testClass);
  const page = await openApp(testClass.admin, '/timetable?date=2027-01-11');
  const clusterCell = page.getByRole('button', { name: `4 ${t('timetable.courses')}` }).first();
  await clusterCell.waitFor();
  await captureScreen(page, 'timetable-courses');
  await clusterCell.click();
  await captureScreen(page, 'parallel-lessons');
  await pressButton(page, t('subjects.choice.open'));
  await page.getByRole('checkbox', { name: 'Mathe LK' }).click();
  await captureScreen(page, 'my-subjects');
});

test('subjects', async ({ openApp, getDemoUser, captureScreen }) => {
  const page = await openApp(await getDemoUser('admin'), '/subjects');
  await expect(getVisibleText(page, 'Biologie')).toBeVisible();
  await captureScreen(page, 'subjects');
  await pressButton(page, /^Biologie/);
  await captureScreen(page, 'subject-editor');
});
