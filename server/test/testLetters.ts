import { randomUUID } from 'node:crypto';
import { letterSchema, type Letter } from '../src/letters/schemas.ts';
import type { TestUser } from './testUsers.ts';

export function buildLetterInput(classId: string, overrides: object = {}): object {
  return {
    id: randomUUID(),
    classId,
    title: 'Museum trip',
    body: 'We meet at 8:00.',
    needsConfirm: true,
    ...overrides,
  };
}

export async function sendTestLetter(admin: TestUser, classId: string, overrides: object = {}): Promise<Letter> {
  const response = await admin.api.post('/letters').send(buildLetterInput(classId, overrides)).expect(201);
  return letterSchema.parse(response.body);
}
