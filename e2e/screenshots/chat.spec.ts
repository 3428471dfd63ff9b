import { chooseOption, fillField, getVisibleText, pressButton } from '../support/pageActions';
import { expect, test } from '../support/screenshotFixtures';
import { createTestClass } from '../support/testData';
import { sendTestMessage } from '../support/testMessages';

test('chat', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/chat');
  await expect(getVisibleText(page, /die Ballade üben/)).toBeInViewport();
  await captureScreen(page, 'chat');
  await getVisibleText(page, 'Oh nein').click();
  await captureScreen(page, 'chat-message-options');
  await pressButton(page, t('chat.report'));
  await chooseOption(page, t('chat.reasons.bullying'));
  await captureScreen(page, 'chat-report');
  await pressButton(page, t('common.close'));
  await page.mouse.move(200, 400);
  // The last change of the viewport can still scroll the list back to its end.
  await expect(async () => {
    await page.mouse.wheel(0, -550);
    await expect(getVisibleText(page, t('chat.jumpToLatest'))).toBeVisible({ timeout: 2000 });
  }).toPass();
  await captureScreen(page, 'chat-history');
});

test('chat states', async ({ server, openApp, captureScreen, t }) => {
  const { classId, admin, member } = await createTestClass(server);
  const page = await openApp(member, '/chat');
  await expect(getVisibleText(page, t('chat.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'chat-empty');

  await sendTestMessage(admin, classId, `https://example.org/${'sehr-lange-adresse'.repeat(6)}`);
  await page.route('**/chat', (route) => route.abort());
  await fillField(page, t('chat.messageTo', { name: '7b' }), 'Bin gleich da');
  await pressButton(page, t('chat.send'));
  await page.context().setOffline(true);
  await fillField(page, t('chat.messageTo', { name: '7b' }), 'Der Bus steht im Stau, fangt ruhig schon ohne mich an.');
  await expect(getVisibleText(page, t('chat.offline'))).toBeVisible();
  await captureScreen(page, 'chat-offline');

  const path = { classId, userId: member.userId };
  await admin.api.PUT('/classes/{classId}/chat/mutes/{userId}', { params: { path }, body: { muted: true } });
  await page.context().setOffline(false);
  await expect(getVisibleText(page, t('chat.mutedNotice'))).toBeVisible();
  await captureScreen(page, 'chat-muted');

  await pressButton(page, t('chat.safetyTitle'));
  await member.api.PUT('/classes/{classId}/chat/hidden-users/{userId}', {
    params: { path: { classId, userId: admin.userId } },
    body: { hidden: true },
  });
  await expect(getVisibleText(page, t('chat.unhide'))).toBeVisible();
  await captureScreen(page, 'chat-safety');
});

test('signing out with a draft', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('member'), '/chat');
  await page.getByRole('textbox').fill('Wer hat meinen Stift?');
  await page.getByRole('tab', { name: t('shell.tabs.More') }).click();
  await pressButton(page, t('auth.signOut'));
  await expect(getVisibleText(page, t('auth.signOutDraftWarning'))).toBeVisible();
  await captureScreen(page, 'sign-out-draft');
});
