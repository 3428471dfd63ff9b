import { unwrapData } from '@/services/api/apiClient';
import { expect, test } from './support/fixtures';
import { fillField, getVisibleText, pressButton } from './support/pageActions';
import { createTestClass } from './support/testData';
import { sendTestMessage } from './support/testMessages';

const FIELD_LABEL = 'Message to 7b';

const getMessage = (page, number) => getVisibleText(page, `Message ${number}`, { exact: true });

async function sendNumberedMessages({ admin, classId }, firstNumber, lastNumber) {
  for (let number = firstNumber; number <= lastNumber; number++) {
    await sendTestMessage(admin, classId, `Message ${number}`);
  }
}

function markChatRead({ api, classId }, lastReadSequence) {
  return api.PUT('/classes/{classId}/chat/read-state', { params: { path: { classId } }, body: { lastReadSequence } });
}

function setVisibilityState(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

async function sendPicture(page) {
  await pressButton(page, 'Attach');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose file/);
  await (await fileChooser).setFiles('assets/icon.png');
  const response = page.waitForResponse('**/chat');
  await pressButton(page, 'Send');
  await response;
}

/** Scrolls up until the first message shows, and returns the numbers of the messages rendered on the way. */
async function collectNumbersToTop(page) {
  const numbers = new Set();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -300);
    for (const text of await getVisibleText(page, /^Message \d+$/).allTextContents()) {
      numbers.add(Number(text.replace('Message ', '')));
    }
    expect(numbers).toContain(1);
  }).toPass({ intervals: [50] });
  return numbers;
}

test('two browsers chat live', async ({ server, openApp }) => {
  const { admin, member } = await createTestClass(server);
  const adminPage = await openApp(admin, '/chat');
  const memberPage = await openApp(member, '/chat');

  await fillField(adminPage, FIELD_LABEL, 'Who has the sheet?');
  await pressButton(adminPage, 'Send');
  await expect(getVisibleText(memberPage, 'Who has the sheet?')).toBeVisible();
  await fillField(memberPage, FIELD_LABEL, 'I do');
  await pressButton(memberPage, 'Send');

  await expect(getVisibleText(adminPage, 'I do')).toBeVisible();
});

test('two browsers exchange a picture', async ({ server, openApp }) => {
  const { admin, member } = await createTestClass(server);
  const adminPage = await openApp(admin, '/chat');
  const memberPage = await openApp(member, '/chat');

  await sendPicture(memberPage);

  const picture = adminPage.getByRole('button', { name: /^Open icon/ }).locator('img');
  await expect.poll(() => picture.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
});

test('the list keeps its position while a picture is open', async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  await sendNumberedMessages(testClass, 1, 20);
  const page = await openApp(testClass.admin, '/chat');
  await sendPicture(page);
  await sendNumberedMessages(testClass, 21, 32);
  await expect(getMessage(page, 32)).toBeInViewport();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -500);
  await expect(page.getByRole('button', { name: /^Jump to latest/ })).toBeVisible();

  await pressButton(page, /^Open icon/);
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Open icon/ })).toBeInViewport();
  await expect(page.getByRole('button', { name: /^Jump to latest/ })).toBeVisible();
});

test('Enter sends from a hardware keyboard', async ({ server, openApp }) => {
  const { classId, admin } = await createTestClass(server);
  const page = await openApp(admin, '/chat', { hasTouch: false, isMobile: false });
  await fillField(page, FIELD_LABEL, 'First line');
  await expect(page.getByRole('button', { name: 'Send' })).toBeEnabled();

  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('Second line');
  await page.keyboard.press('Enter');

  await expect
    .poll(() => unwrapData(admin.api.GET('/chat', { params: { query: { classId } } })))
    .toMatchObject({ messages: [{ text: 'First line\nSecond line' }] });
});

test('paging back keeps the visible message in place', async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  await sendNumberedMessages(testClass, 1, 110);
  await markChatRead(testClass.admin, 110);
  const page = await openApp(testClass.admin, '/chat');
  await expect(getMessage(page, 110)).toBeInViewport();
  const { promise: pageRoute, resolve: holdRoute } = Promise.withResolvers();
  await page.route(/\/chat\?.*before=/, holdRoute, { times: 1 });
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -300);
    await expect(page.getByRole('button', { name: 'Load earlier messages' })).toBeInViewport({
      ratio: 1,
      timeout: 100,
    });
  }).toPass({ intervals: [50] });
  await expect(getMessage(page, 61)).toBeInViewport();
  const { y } = await getMessage(page, 61).boundingBox();

  await (await pageRoute).continue();

  await expect(getMessage(page, 60)).toBeAttached();
  await expect.poll(async () => Math.abs((await getMessage(page, 61).boundingBox()).y - y)).toBeLessThan(2);
});

test('scrolling back reaches all 175 messages', async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  await sendNumberedMessages(testClass, 1, 175);
  await markChatRead(testClass.admin, 175);
  const page = await openApp(testClass.admin, '/chat');
  await expect(getMessage(page, 175)).toBeInViewport();

  expect((await collectNumbersToTop(page)).size).toBe(175);
});

test('the chat opens at the first unread message', async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  const { member } = testClass;
  await sendNumberedMessages(testClass, 1, 45);
  await markChatRead(member, 10);

  const page = await openApp(member, '/chat');

  await expect(getVisibleText(page, '35 new', { exact: true })).toBeInViewport();
  await expect(getMessage(page, 11)).toBeInViewport();
});

test("jumping to the latest message clears the count on the user's other device", async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  await sendNumberedMessages(testClass, 1, 40);
  const otherPage = await openApp(testClass.member);
  await expect(otherPage.getByRole('tab', { name: 'Chat, 40 unread' })).toBeVisible();
  const page = await openApp(testClass.member, '/chat');

  await pressButton(page, /^Jump to latest/);

  await expect(getMessage(page, 40)).toBeInViewport();
  await expect(otherPage.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
});

/** Opens the chat with one message, and reconnects after messages 2 to 70 were sent. */
async function reconnectAfterMessages(server, openApp) {
  const testClass = await createTestClass(server);
  await sendNumberedMessages(testClass, 1, 1);
  const page = await openApp(testClass.member, '/chat');
  await expect(getMessage(page, 1)).toBeVisible();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'You can send again when you are back online.')).toBeVisible();
  await sendNumberedMessages(testClass, 2, 70);
  await page.context().setOffline(false);
  return page;
}

test('after a reconnect the chat shows the first missed message', async ({ server, openApp }) => {
  const page = await reconnectAfterMessages(server, openApp);

  await expect(page.getByRole('button', { name: /^Jump to latest/ })).toBeVisible();
  await expect(getMessage(page, 2)).toBeInViewport();
});

test('after a reconnect no message is missing', async ({ server, openApp }) => {
  const page = await reconnectAfterMessages(server, openApp);

  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 2000);
    await expect(getMessage(page, 70)).toBeInViewport({ timeout: 200 });
  }).toPass();

  expect((await collectNumbersToTop(page)).size).toBe(70);
});

test('after a hidden browser tab the chat shows the first missed message', async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  await sendNumberedMessages(testClass, 1, 1);
  const page = await openApp(testClass.member, '/chat');
  await expect(getMessage(page, 1)).toBeVisible();
  await setVisibilityState(page, 'hidden');
  await sendNumberedMessages(testClass, 2, 30);
  await expect(page.getByRole('tab', { name: /^Chat, (29|30) unread/ })).toBeVisible();

  await setVisibilityState(page, 'visible');

  await expect(getMessage(page, 2)).toBeInViewport();
});

test('after a reconnect a deleted message is gone', async ({ server, openApp }) => {
  const { classId, admin, member } = await createTestClass(server);
  const { id } = await sendTestMessage(admin, classId, 'Oops');
  const page = await openApp(member, '/chat');
  await expect(getVisibleText(page, 'Oops')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'You can send again when you are back online.')).toBeVisible();
  await admin.api.DELETE('/chat/{id}', { params: { path: { id } } });

  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Nothing here yet')).toBeVisible();
});

test('the Tab key follows the order of the messages after scrolling back', async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  await sendNumberedMessages(testClass, 1, 45);
  const page = await openApp(testClass.admin, '/chat');
  await expect(getMessage(page, 45)).toBeInViewport();
  await collectNumbersToTop(page);
  await getMessage(page, 1).locator('..').getByRole('button').focus();

  const focusedTexts = [];
  for (let pressCount = 0; pressCount < 11; pressCount++) {
    await page.keyboard.press('Tab');
    focusedTexts.push(await page.evaluate(() => document.activeElement.previousSibling?.textContent));
  }

  expect(focusedTexts).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12].map((number) => `Message ${number}`));
});

test('the list survives shrinking before a resize is reported', async ({ server, openApp }) => {
  const testClass = await createTestClass(server);
  const { classId, admin } = testClass;
  const { id } = await sendTestMessage(admin, classId, 'Oops');
  await sendNumberedMessages(testClass, 1, 3);
  const page = await openApp(admin, '/chat');
  await expect(page.getByRole('button', { name: 'Attach' })).toBeEnabled();
  await expect(getVisibleText(page, 'Oops')).toBeVisible();

  // React Native Web reports a resize after a timeout, which the paused clock holds back. A screenshot forces a frame.
  await page.clock.pauseAt(server.getTime().getTime() + 10_000);
  await page.setViewportSize({ width: 320, height: 640 });
  await page.screenshot();
  // Reports the list's new width. That resizes the cells, whose own reports stay pending.
  await page.clock.runFor(1);
  await page.screenshot();
  await admin.api.DELETE('/chat/{id}', { params: { path: { id } } });
  await expect(getVisibleText(page, 'Oops')).toBeHidden();
  await page.clock.runFor(100);

  await expect(getMessage(page, 3)).toBeVisible();
});
