import { getVisibleText, pressButton } from '../support/pageActions';
import { expect, test } from '../support/screenshotFixtures';

for (const role of ['admin', 'member', 'parent']) {
  test(`class settings of the ${role}`, async ({ openApp, getDemoUser, captureScreen }) => {
    const page = await openApp(await getDemoUser(role), '/class');
    await expect(getVisibleText(page, 'Gymnasium am Stadtwald', { exact: true })).toBeVisible();
    await captureScreen(page, `class-settings-${role}`);
  });
}

test('class settings sheets', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/class');
  await pressButton(page, /Jonas, Mia$/);
  await captureScreen(page, 'class-responsibility');
  await pressButton(page, t('common.done'));
  await pressButton(page, t('classSettings.deletion.label'));
  await pressButton(page, t('classSettings.deletion.confirm'));
  await expect(getVisibleText(page, t('classSettings.deletion.nameMismatch', { name: '7b' }))).toBeVisible();
  await captureScreen(page, 'class-delete');
});

test('members', async ({ openApp, getDemoUser, captureScreen }) => {
  const page = await openApp(await getDemoUser('admin'), '/class/members');
  await expect(page.getByRole('button', { name: 'Amira', exact: true })).toBeVisible();
  await captureScreen(page, 'class-members');
  await pressButton(page, 'Amira');
  await captureScreen(page, 'class-member');
});

test('removing a linked class', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/class/school');
  await pressButton(page, t('classSettings.school.remove', { name: '5a' }));
  await captureScreen(page, 'class-school-removal');
});

for (const [path, name, buttonKey] of [
  ['/class/edit', 'class-edit', 'common.save'],
  ['/class/school', 'class-school', 'classSettings.school.unlink'],
  ['/class/new-school-year', 'class-new-year', 'classSettings.newYear.start'],
]) {
  test(path, async ({ openApp, getDemoUser, captureScreen, t }) => {
    const page = await openApp(await getDemoUser('admin'), path);
    await expect(page.getByRole('button', { name: t(buttonKey, { schoolYear: '2027/28' }) })).toBeVisible();
    await captureScreen(page, name);
  });
}
