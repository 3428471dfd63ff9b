import { chooseCalendarFile } from './support/calendarFiles';
import { expect, test } from './support/fixtures';
import { getVisibleText, pressButton } from './support/pageActions';
import { createTestClass, pullClassChanges } from './support/testData';

async function openImport(server, openApp) {
  const { classId, member } = await createTestClass(server);
  const page = await openApp(member, '/calendar/import');
  return {
    page,
    chooseFile: (name) => chooseCalendarFile(page, 'Choose an ICS file', name),
    async listTitles() {
      const { events } = await pullClassChanges(member, classId);
      return events.flatMap(({ deleted, title }) => (deleted ? [] : title)).sort();
    },
  };
}

test('acceptance check 9: importing a file with 3 events twice leaves 3 events', async ({ server, openApp }) => {
  const { page, chooseFile, listTitles } = await openImport(server, openApp);
  await chooseFile('nextcloud-three-events.ics');
  await pressButton(page, 'Import 3 events');
  await expect(getVisibleText(page, '3 events imported')).toBeVisible();

  await page.goto('/calendar/import');
  await chooseFile('nextcloud-three-events.ics');

  await expect(getVisibleText(page, '3 already there')).toBeVisible();
  expect(await listTitles()).toEqual(['Klassenfahrt', 'Lesenacht', 'Zeugnisausgabe']);
});

test('Undo removes the imported events', async ({ server, openApp }) => {
  const { page, chooseFile, listTitles } = await openImport(server, openApp);
  await chooseFile('nextcloud-three-events.ics');
  await pressButton(page, 'Import 3 events');

  await pressButton(page, 'Undo');

  await expect(getVisibleText(page, 'Import undone')).toBeVisible();
  expect(await listTitles()).toEqual([]);
});

test('a truncated file shows "File could not be read"', async ({ server, openApp }) => {
  const { page, chooseFile } = await openImport(server, openApp);

  await chooseFile('invalid-truncated.ics');

  await expect(page.getByRole('heading', { name: 'File could not be read' })).toBeVisible();
});
