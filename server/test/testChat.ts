import { randomUUID } from 'node:crypto';
import { chatMessageSchema, chatPageSchema, type ChatMessage, type ChatPage } from '../src/chat/schemas.ts';
import type { TestUser } from './testUsers.ts';

export function buildMessageInput(classId: string, overrides: object = {}): object {
  return { id: randomUUID(), classId, text: 'Hello', ...overrides };
}

export async function sendTestMessage(author: TestUser, classId: string, overrides: object = {}): Promise<ChatMessage> {
  const response = await author.api.post('/chat').send(buildMessageInput(classId, overrides)).expect(201);
  return chatMessageSchema.parse(response.body);
}

export async function fetchChatPage(user: TestUser, classId: string, query: object = {}): Promise<ChatPage> {
  const response = await user.api
    .get('/chat')
    .query({ classId, ...query })
    .expect(200);
  return chatPageSchema.parse(response.body);
}
