import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { fetchNotifications } from '@/stores/push/delivery';
import { buildSyncedFields, CLASS_ID, USER_ID } from '@/test/builders';
import { createChatDevice, FIELD_LABEL, renderChat, sendFailingMessage, sendMessage } from '@/test/chatActions';
import { buildChatMessage } from '@/test/chatBuilders';
import { actAndSettle, fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';

const listStoredMessages = ({ storage }) => [...storage.entries.values()].join().match(/"Message \d+"/g);

async function receiveMessages(messageCount) {
  const device = createChatDevice();
  await renderApp(device, '/more');
  await actAndSettle(() => {
    for (let sequence = 1; sequence <= messageCount; sequence++) {
      device.server.putRecord('chatMessages', buildChatMessage({ sequence }));
    }
  });
  return device;
}

async function restartApp(device, path = '/chat') {
  await screen.unmount();
  await renderApp(device, path);
}

describe('the history', () => {
  it('explains an empty chat', async () => {
    await renderChat();

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });

  it('loads the latest page after a retry', async () => {
    const device = createChatDevice();
    device.server.stubRoute('GET', '/chat', () => buildErrorResponse(500, 'internal_error'));
    await renderApp(device, '/chat');
    device.server.stubRoute('GET', '/chat', () => ({ messages: [buildChatMessage()], tombstones: [], hasMore: false }));

    await pressButton('Try again');

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  it('does not repeat a blocked request on its own', async () => {
    const device = createChatDevice();
    device.server.stubRoute('GET', '/chat', () => Promise.reject(new TypeError('Network request failed')));
    await renderApp(device, '/chat');
    const requestCount = device.server.requests.length;

    await actAndSettle();

    expect(device.server.requests).toHaveLength(requestCount);
  });

  it('stays readable after an offline restart', async () => {
    const device = await renderChat([{ text: 'See you' }]);
    await actAndSettle(() => device.server.setReachable(false));

    await restartApp(device);

    expect(await screen.findByText('See you')).toBeOnTheScreen();
  });

  it('keeps 300 messages on the device after a restart', async () => {
    const device = await receiveMessages(320);

    await restartApp(device, '/more');

    expect(listStoredMessages(device)).toHaveLength(300);
  });

  it('keeps 300 messages on the device when the app stays open past midnight', async () => {
    const device = await receiveMessages(320);

    await actAndSettle(() => device.clock.advanceTime(24 * 60 * 60 * 1000));

    expect(listStoredMessages(device)).toHaveLength(300);
  });

  it('keeps 300 messages on the device after a background fetch', async () => {
    const device = await receiveMessages(320);

    await actAndSettle(() => fetchNotifications(device.services));

    expect(listStoredMessages(device)).toHaveLength(300);
  });

  it('opens a link', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderChat([{ text: 'Look at www.example.org!' }]);

    await pressControl('link', 'www.example.org');

    expect(openUrl).toHaveBeenCalledWith('https://www.example.org');
  });

  it('copies a message', async () => {
    const device = await renderChat([{ text: 'p. 42' }]);

    await pressButton(/message options/);
    await pressButton('Copy text');

    expect(device.sharedTexts).toEqual(['p. 42']);
  });
});

describe('sending', () => {
  it('shows the message before the server answers', async () => {
    const device = await renderChat();
    device.server.stubRoute('POST', '/chat', () => new Promise(() => {}));

    await sendMessage('Hello');

    expect(screen.getByText('Hello')).toBeOnTheScreen();
    expect(screen.getByText('Sending')).toBeOnTheScreen();
  });

  it('retries a failed message under the same idempotency key', async () => {
    const device = await renderChat();
    await sendFailingMessage(device, 'Hello');

    await pressButton('Try again');

    const [message] = device.server.listRecords('chatMessages');
    const requests = device.server.requests.filter(({ method, path }) => method === 'POST' && path === '/chat');
    expect(requests.map(({ idempotencyKey }) => idempotencyKey)).toEqual([message.id, message.id]);
  });

  it('keeps a failed message across a restart', async () => {
    const device = await renderChat();
    await sendFailingMessage(device, 'Hello');

    await restartApp(device);

    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  });

  it('discards a failed message', async () => {
    await sendFailingMessage(await renderChat(), 'Hello');

    await pressButton(/options for your message/);
    await pressButton('Discard');

    expect(screen.queryByText('Hello')).toBeNull();
  });

  it('keeps the draft across a restart', async () => {
    const device = await renderChat();
    await fillField(FIELD_LABEL, 'Half a sent');

    await restartApp(device);

    expect(await screen.findByDisplayValue('Half a sent')).toBeOnTheScreen();
  });

  it.each([
    ['offline', (server) => server.setReachable(false), /back online/],
    ['the socket is down', (server) => server.socket.closeAll(), /Connecting to the chat/],
  ])('is disabled with a reason while %s', async (_description, disconnect, reason) => {
    const device = await renderChat();
    await fillField(FIELD_LABEL, 'Hello');

    await actAndSettle(() => disconnect(device.server));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('names the limit of a message that is too long', async () => {
    await renderChat();

    await fillField(FIELD_LABEL, 'a'.repeat(2001));

    expect(screen.getByText(/At most 2,000 characters/)).toBeOnTheScreen();
  });
});

describe('the unread count', () => {
  it('shows on the tab', async () => {
    await renderApp(createChatDevice([{}, {}, { authorId: USER_ID }]), '/more');

    expect(await screen.findByRole('tab', { name: 'Chat, 2 unread' })).toBeOnTheScreen();
  });

  it('leads from the Overview to the new messages', async () => {
    await renderApp(createChatDevice([{}, {}]));

    await pressButton(/2 unread messages/);

    expect(await screen.findByText('2 new')).toBeOnTheScreen();
  });

  it('counts beyond the latest page on a new device', async () => {
    const device = createChatDevice();
    const messages = Array.from({ length: 70 }, (_item, index) => buildChatMessage({ sequence: index + 1 }));
    device.server.stubRoute('GET', '/chat', ({ query }) => ({
      messages: query.has('before') ? messages.slice(0, 20) : messages.slice(20),
      tombstones: [],
    }));

    await renderApp(device, '/more');

    expect(await screen.findByRole('tab', { name: 'Chat, 70 unread' })).toBeOnTheScreen();
  });

  it('follows the marker of another device', async () => {
    const device = createChatDevice([{}, {}, {}]);
    await renderApp(device, '/more');

    const readState = { ...buildSyncedFields(USER_ID, CLASS_ID), lastReadSequence: 2 };
    await actAndSettle(() => device.server.putRecord('chatReadStates', readState));

    expect(screen.getByRole('tab', { name: 'Chat, 1 unread' })).toBeOnTheScreen();
  });

  it('counts a message that arrives after the user has left the tab', async () => {
    const { server } = await renderChat([{}]);
    await pressControl('tab', 'More');

    await actAndSettle(() => server.putRecord('chatMessages', buildChatMessage({ sequence: 2 })));

    expect(await screen.findByRole('tab', { name: 'Chat, 1 unread' })).toBeOnTheScreen();
  });

  it('marks only the messages since the last visit as new', async () => {
    const { server } = await renderChat([{}, {}]);
    await pressControl('tab', 'More');
    await actAndSettle(() => server.putRecord('chatMessages', buildChatMessage({ sequence: 3 })));

    await pressControl('tab', /^Chat/);

    expect(await screen.findByText('1 new')).toBeOnTheScreen();
  });

  it('uploads the marker for messages on the screen', async () => {
    const { server } = await renderChat([{}, {}]);

    await waitFor(() => expect(server.listRecords('chatReadStates')).toMatchObject([{ lastReadSequence: 2 }]));
  });
});
