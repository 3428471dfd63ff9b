import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { useToastStore } from '@/stores/toast';
import { buildSyncedFields, CLASS_ID, CLASSMATE_ID, USER_ID } from '@/test/builders';
import { createChatDevice, FIELD_LABEL, renderChat, sendFailingMessage } from '@/test/chatActions';
import { buildChatMessage } from '@/test/chatBuilders';
import { actAndSettle, pressButton, pressControl, renderApp } from '@/test/renderApp';

it("deletes the user's own message after asking", async () => {
  const { server } = await renderChat([{ authorId: USER_ID, text: 'Oops' }]);
  server.stubRoute('DELETE', '/chat/{id}', () => server.putRecord('chatMessages', buildChatMessage({ deleted: true })));

  await pressButton(/options for your message/);
  await pressButton('Delete for everyone');
  await pressButton('Delete');

  expect(screen.queryByText('Oops')).toBeNull();
});

it("offers a member no moderation of another's message", async () => {
  await renderChat([{}]);

  await pressButton(/message options/);

  expect(screen.queryByText(/Delete for everyone|Mute/)).toBeNull();
});

it("keeps a message's options open when missed messages arrive", async () => {
  const { server } = await renderChat([{}]);
  await pressButton(/message options/);

  await actAndSettle(() =>
    [2, 3, 4].forEach((sequence) => server.putRecord('chatMessages', buildChatMessage({ sequence }))),
  );

  expect(screen.getByRole('button', { name: /^Hide Jonas/ })).toBeOnTheScreen();
});

it("hides a member's messages", async () => {
  await renderChat([{ text: 'Annoying' }]);

  await pressButton(/message options/);
  await pressButton(/^Hide Jonas/);

  expect(screen.queryByText('Annoying')).toBeNull();
});

it('shows a hidden member again', async () => {
  const device = createChatDevice([{ text: 'Annoying' }]);
  device.server.putRecord('chatHiddenUsers', buildSyncedFields(USER_ID, CLASSMATE_ID));
  await renderApp(device, '/chat');

  await pressButton('Safety in the chat');
  await pressButton('Show');

  expect(await screen.findByText('Annoying')).toBeOnTheScreen();
});

it('reports a message with its reason', async () => {
  const { server } = await renderChat([{}]);
  server.stubRoute('POST', '/chat/{id}/reports', () => undefined);

  await pressButton(/message options/);
  await pressButton('Report message');
  await pressControl('radio', 'Insults or bullying');
  await pressButton('Send report');

  expect(server.requests.find(({ path }) => path === '/chat/message-1/reports').body).toEqual({ reason: 'bullying' });
});

it('lets an admin mute the author', async () => {
  const { server } = await renderChat([{}], 'admin');
  server.stubRoute('PUT', '/classes/{classId}/chat/mutes/{userId}', ({ body }, classId, userId) =>
    server.putRecord('chatMutes', { ...buildSyncedFields(classId, userId), deleted: !body.muted }),
  );

  await pressButton(/message options/);
  await pressControl('switch', 'Mute Jonas');

  expect(screen.getByRole('switch', { name: 'Mute Jonas' })).toBeChecked();
});

it('explains a rejected mute inside the sheet, which would cover a toast', async () => {
  const { server } = await renderChat([{ text: 'Spam' }], 'admin');
  server.stubRoute('PUT', '/classes/{classId}/chat/mutes/{userId}', () =>
    buildErrorResponse(409, 'chat_mute_invalid_role'),
  );

  await pressButton(/^Jonas/);
  await pressControl('switch', /^Mute Jonas/);

  expect(screen.getByText(/cannot be muted/)).toBeOnTheScreen();
  expect(useToastStore.getState().toast).toBeUndefined();
});

it("disables the retry of a muted member's failed message", async () => {
  const device = await renderChat();
  await sendFailingMessage(device, 'Hello');

  await actAndSettle(() => device.server.putRecord('chatMutes', buildSyncedFields(CLASS_ID, USER_ID)));

  expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
});

it("replaces a muted member's composer with the reason", async () => {
  const { server } = await renderChat();

  await actAndSettle(() => server.putRecord('chatMutes', buildSyncedFields(CLASS_ID, USER_ID)));

  expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull();
  expect(screen.getByText(/An admin has muted you/)).toBeOnTheScreen();
});
