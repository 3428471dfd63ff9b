import { randomUUID } from 'node:crypto';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import type { TestUser } from './testData';

export function sendTestMessage(author: TestUser, classId: string, text: string): Promise<Schemas['ChatMessage']> {
  return unwrapData(author.api.POST('/chat', { body: { id: randomUUID(), classId, text } }));
}

export function sendTestLetter(
  admin: TestUser,
  classId: string,
  overrides: Partial<Schemas['NewLetter']> = {},
): Promise<Schemas['Letter']> {
  const body = {
    id: randomUUID(),
    classId,
    title: 'Museum trip',
    body: 'We meet at 8:00.',
    needsConfirm: true,
    ...overrides,
  };
  return unwrapData(admin.api.POST('/letters', { body }));
}
