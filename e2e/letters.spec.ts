import { expect, test } from './support/fixtures';
import { getVisibleText, pressButton, signIn } from './support/pageActions';
import { createTestClass } from './support/testData';
import { sendTestLetter } from './support/testMessages';

test('a signed-out parent confirms a letter from its link', async ({ server, openApp }) => {
  const { classId, admin, parent } = await createTestClass(server);
  const { id } = await sendTestLetter(admin, classId);
  const page = await openApp(null, `/letters/${id}`);

  await pressButton(page, 'Sign in and read');
  await signIn(page, parent);
  await pressButton(page, 'Confirm');

  await expect(getVisibleText(page, /^Confirmed 8 Jan/)).toBeVisible();
});
