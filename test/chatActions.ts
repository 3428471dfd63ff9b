import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import type { Schemas } from '@/services/api/types';
import { buildSyncedFields, CLASS_ID, USER_ID } from './builders';
import { buildChatMessage } from './chatBuilders';
import { fillField, pressButton, renderApp } from './renderApp';
import { createTestDevice, type TestDevice } from './testDevice';

type MessageOverrides = Partial<Schemas['ChatMessage']>;

export const FIELD_LABEL = 'Message to 7b';

export function createChatDevice(
  messageOverrides: MessageOverrides[] = [],
  role: Schemas['Role'] = 'member',
): TestDevice {
  const device = createTestDevice({ role });
  const { server } = device;
  const putMessage = (overrides: MessageOverrides): unknown =>
    server.putRecord(
      'chatMessages',
      buildChatMessage({ sequence: server.listRecords('chatMessages').length + 1, ...overrides }),
    );
  messageOverrides.forEach(putMessage);
  server.stubRoute('POST', '/chat', ({ body }) => putMessage({ ...body, authorId: USER_ID }));
  server.stubRoute('PUT', '/classes/{classId}/chat/read-state', ({ body }) =>
    server.putRecord('chatReadStates', {
      ...buildSyncedFields(USER_ID, CLASS_ID),
      lastReadSequence: Number(body.lastReadSequence),
    }),
  );
  server.stubRoute('PUT', '/classes/{classId}/chat/hidden-users/{userId}', ({ body }, _classId, userId) =>
    server.putRecord('chatHiddenUsers', { ...buildSyncedFields(USER_ID, userId), deleted: !body.hidden }),
  );
  return device;
}

export async function renderChat(messageOverrides?: MessageOverrides[], role?: Schemas['Role']): Promise<TestDevice> {
  const device = createChatDevice(messageOverrides, role);
  await renderApp(device, '/chat');
  return device;
}

export async function sendMessage(text: string): Promise<void> {
  await fillField(FIELD_LABEL, text);
  await pressButton('Send');
}

export async function sendFailingMessage({ server }: TestDevice, text: string): Promise<void> {
  const restoreRoute = server.stubRoute('POST', '/chat', () => buildErrorResponse(500, 'internal_error'));
  await sendMessage(text);
  restoreRoute();
}
