import { randomUUID } from 'node:crypto';
import { fillField, getVisibleText, pressButton } from '../support/pageActions';
import { expect, test } from '../support/screenshotFixtures';
import { createTestClass, pullUserChanges } from '../support/testData';

test('notes', async ({ openApp, getDemoUser, captureScreen }) => {
  const user = await getDemoUser('admin');
  const note = (await pullUserChanges(user)).notes.find(({ title }) => title.startsWith('Referat'));
  const page = await openApp(user, `/notes?noteId=${note.id}`);
  await expect(getVisibleText(page, 'Brüche addieren')).toBeVisible();
  await captureScreen(page, 'notes');
  await pressButton(page, /^Referat/);
  await captureScreen(page, 'note-editor');
});

test('note conflict', async ({ server, openApp, captureScreen, t }) => {
  const { member } = await createTestClass(server);
  const page = await openApp(member, '/notes');
  await expect(getVisibleText(page, t('notes.emptyMessage'))).toBeVisible();
  await captureScreen(page, 'notes-empty');

  const id = randomUUID();
  await member.api.POST('/notes', { body: { id, title: 'Packliste', body: 'Hausschuhe' } });
  await pressButton(page, /^Packliste/);
  await page.context().setOffline(true);
  await fillField(page, t('notes.fields.body'), 'Hausschuhe\nTaschenlampe');
  await expect(getVisibleText(page, t('sync.offline', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'note-offline');

  await member.api.PATCH('/notes/{id}', {
    params: { path: { id } },
    body: { version: 1, body: 'Hausschuhe\nRegenjacke' },
  });
  await page.context().setOffline(false);
  await expect(getVisibleText(page, t('notes.conflictHint'))).toBeVisible();
  await captureScreen(page, 'note-conflict');
});
