import { expect, test } from './support/fixtures';
import { chooseOption, fillField, pressButton } from './support/pageActions';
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
