import { randomUUID } from 'node:crypto';
import { buildStorageState, expect, test } from './support/fixtures';
import { chooseOption, fillField, getVisibleText, pressButton } from './support/pageActions';
import { createTestClass } from './support/testData';

async function addMathsGrade(page, grade, weight) {
  await pressButton(page, 'Add grade');
  await pressButton(page, grade);
  await chooseOption(page, 'Maths');
  await fillField(page, 'Weight', weight);
  await pressButton(page, 'Save');
}

test('acceptance check 4: a 2 with weight 1 and a 3 with weight 2 average 2.67', async ({ server, openApp }) => {
  const { member } = await createTestClass(server);
  const page = await openApp(member, '/grades');

  await addMathsGrade(page, '2', '1');
  await addMathsGrade(page, '3', '2');

  await expect(page.getByRole('button', { name: /^Maths/ })).toContainText('2.67');
});

test.describe('the trend', () => {
  const SUMMARY = 'Your average went from 3.00 to 2.50';

  async function createUserWithTrend(server) {
    const { member, classId } = await createTestClass(server);
    for (const grade of [
      { value: 3, date: '2026-10-01' },
      { value: 2, date: '2026-11-01' },
    ]) {
      await member.api.POST('/grades', { body: { ...grade, id: randomUUID(), classId, subject: 'Maths', weight: 1 } });
    }
    return member;
  }

  test('has an axis once the chart library has loaded', async ({ server, openApp }) => {
    const page = await openApp(await createUserWithTrend(server), '/grades');

    await expect(getVisibleText(page.getByRole('img', { name: SUMMARY }), '2.5', { exact: true })).toBeVisible();
  });

  test('is a sentence if the chart library fails to load', async ({ server, browser }) => {
    // React logs the failed import, and `openApp` fails on any console error.
    const storageState = buildStorageState(server.appUrl, await createUserWithTrend(server));
    const page = await browser.newPage({ storageState });
    await page.goto(`${server.appUrl}/more`);
    await page.route('**/*.js', (route) => route.abort());

    await pressButton(page, /^Grades/);

    await expect(getVisibleText(page, SUMMARY)).toBeVisible();
    await page.close();
  });
});
