import { randomUUID } from 'node:crypto';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import type { TestUser } from './testData';

/** By default a class event on the next school day, from 9:30 to 13:00 in Berlin. */
export function createTestEvent(
  author: TestUser,
  classId: string,
  overrides: Partial<Schemas['NewEvent']> = {},
): Promise<Schemas['Event']> {
  const period = { start: '2027-01-11T08:30:00Z', end: '2027-01-11T12:00:00Z' };
  const body = { id: randomUUID(), classId, title: 'Book fair', ...period, ...overrides };
  return unwrapData(author.api.POST('/events', { body }));
}
