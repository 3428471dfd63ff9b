import { expect, test } from './support/fixtures';
import { chooseOption, getVisibleText, pressButton } from './support/pageActions';
import { createTestClass, createTestUser, pullClassChanges } from './support/testData';
import { createTestSlots } from './support/testTimetable';

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];

const findLessonCells = (page) => page.getByRole('button', { name: /day, period/ });

test('entering 30 lessons in 12 subjects takes at most 45 taps', async ({ server, openApp }) => {
  const { admin, classId, subjects } = await createTestClass(server);
  const page = await openApp(admin);
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate(() => document.addEventListener('pointerdown', () => window.countTap(), true));

  await pressButton(page, 'Set it up');
  await chooseOption(page, '8:00, 45 min');
  for (const [subjectIndex, { name }] of subjects.entries()) {
    await chooseOption(page, name);
    for (let cellIndex = subjectIndex; cellIndex < 30; cellIndex += subjects.length) {
      await pressButton(page, `${WEEKDAY_NAMES[cellIndex % 5]}, period ${Math.floor(cellIndex / 5) + 1}: free`);
    }
  }
  await pressButton(page, 'Done');

  await expect(getVisibleText(page, '8:00 – 13:20')).toBeVisible();
  const { timetableSlots } = await pullClassChanges(admin, classId);
  expect(timetableSlots).toHaveLength(30);
  expect(new Set(timetableSlots.map(({ subjectId }) => subjectId)).size).toBe(12);
  expect(tapCount).toBe(45);
});

test('a user who joins a class with parallel lessons sees only the subject they pick', async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  const parallelSubjects = testClass.subjects.filter(({ name }) => ['Art', 'Music'].includes(name));
  await createTestSlots(
    testClass,
    parallelSubjects.map(({ id }) => ({ subjectId: id, weekday: 1, period: 1 })),
  );
  const page = await openApp(await createTestUser(server, 'Mia'), `/join/${testClass.inviteCode}`);

  await pressButton(page, 'Join class');
  await page.getByRole('checkbox', { name: 'Music' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Music' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Art', exact: true })).toBeHidden();
});

test('a lesson entered for week B shows only in B weeks', async ({ server, openApp }) => {
  const page = await openApp((await createTestClass(server)).admin, '/timetable');
  await pressButton(page, 'Enter timetable');
  await chooseOption(page, '8:00, 45 min');

  await chooseOption(page, 'Week B');
  await pressButton(page, 'Save');
  await pressButton(page, 'Friday, period 1: free');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: 'Next week' })).toBeVisible();
  await expect(findLessonCells(page)).toHaveCount(0);
  await pressButton(page, 'Next week');
  await expect(findLessonCells(page)).toHaveCount(1);
});

test('an admin cancels half a double lesson for the class in two taps', async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  const { admin, member, subjectId } = testClass;
  await createTestSlots(
    testClass,
    [1, 2].map((period) => ({ subjectId, weekday: 1, period })),
  );
  const adminPage = await openApp(admin, '/timetable?date=2027-01-11');
  const memberPage = await openApp(member);

  await findLessonCells(adminPage).click();
  await pressButton(adminPage, 'Cancel period 2');

  await expect(getVisibleText(memberPage, 'ends early')).toBeVisible();
});

test('the week reached by a swipe survives a reload', async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  await createTestSlots(testClass, [{ subjectId: testClass.subjectId, weekday: 5, period: 1 }]);
  const page = await openApp(testClass.member, '/timetable');
  const { x, y } = await findLessonCells(page).boundingBox();

  await page.mouse.move(x + 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x - 150, y + 10, { steps: 8 });
  await page.mouse.up();
  await page.waitForURL(/date=/);
  await page.reload();

  await expect(getVisibleText(page, '11 – 15 Jan')).toBeVisible();
});
