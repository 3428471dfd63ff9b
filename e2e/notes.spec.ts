import { expect, test } from './support/fixtures';
import { fillField, pressButton } from './support/pageActions';
import { createTestClass, pullUserChanges } from './support/testData';

test('a reload directly after typing keeps the note', async ({ server, openApp }) => {
  const { member } = await createTestClass(server);
  const page = await openApp(member, '/notes');
  await pressButton(page, 'New note');
  await fillField(page, 'Text', 'Locker 12');

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue('Locker 12');
  await expect.poll(async () => (await pullUserChanges(member)).notes).toMatchObject([{ body: 'Locker 12' }]);
});
