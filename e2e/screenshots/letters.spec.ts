import { fillField, getVisibleText, pressButton } from '../support/pageActions';
import { expect, test } from '../support/screenshotFixtures';
import { createTestClass } from '../support/testData';
import { sendTestLetter } from '../support/testMessages';

for (const role of ['admin', 'parent']) {
  test(`letters of the ${role}`, async ({ openApp, getDemoUser, captureScreen }) => {
    const page = await openApp(await getDemoUser(role), '/letters', { viewport: { width: 1360, height: 850 } });
    await pressButton(page, /^Ausflug ins Museum/);
    await captureScreen(page, `letters-${role}`);
    await pressButton(page, /^Ausflug ins Museum/);
    await captureScreen(page, `letter-${role}`);
  });
}

test('letter composer', async ({ server, openApp, captureScreen, t }) => {
  const page = await openApp((await createTestClass(server)).admin, '/letters');
  await expect(getVisibleText(page, t('letters.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'letters-empty');
  await pressButton(page, t('letters.write'));
  await fillField(page, t('letters.letterTitle'), 'Sportfest');
  await fillField(
    page,
    t('letters.body'),
    'Liebe Eltern,\n\nam Freitag ist Sportfest. Bitte geben Sie Ihrem Kind Sportzeug und genug zu trinken mit.',
  );
  await captureScreen(page, 'letter-composer');
  await pressButton(page, t('letters.review'));
  await captureScreen(page, 'letter-review');
});

test('parent invite', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/letters/invite');
  await expect(getVisibleText(page, t('letters.parentCode'))).toBeVisible();
  await captureScreen(page, 'letters-invite');
});

test('letter link while signed out', async ({ openApp, captureScreen, t }) => {
  const page = await openApp(null, '/letters/any');
  await expect(getVisibleText(page, t('letters.signInTitle'))).toBeVisible();
  await captureScreen(page, 'letter-signed-out');
});

test('letter states', async ({ server, openApp, captureScreen, t }) => {
  const { classId, admin, parent } = await createTestClass(server);
  const title =
    'Einverständniserklärung zur Teilnahme an der Klassenfahrt nach Norderney mit Wattwanderung und Besuch der Seehundstation';
  const { id } = await sendTestLetter(admin, classId, {
    title,
    body: 'Alles Weitere steht auf www.example.org/fahrt.',
  });
  const page = await openApp(parent, `/letters/${id}`);
  await pressButton(page, t('letters.confirm'));
  await expect(getVisibleText(page, t('letters.confirmHint'))).toBeHidden();
  await captureScreen(page, 'letter-confirmed');
  await page.getByRole('button', { name: t('letters.childQuestion') }).click();
  await captureScreen(page, 'letters-child-name');
  await admin.api.DELETE('/letters/{id}', { params: { path: { id } } });
  await expect(getVisibleText(page, t('letters.withdrawnTitle'))).toBeVisible();
  await captureScreen(page, 'letter-withdrawn');
});

test('letter while offline', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('parent'), '/letters');
  await pressButton(page, /^Ausflug ins Museum/);
  await page.context().setOffline(true);
  await expect(getVisibleText(page, t('attachments.offline'))).toBeVisible();
  await captureScreen(page, 'letter-offline');
});
