import { randomUUID } from 'node:crypto';
import { eventSchema, type CalendarEvent } from '../src/events/schemas.ts';
import type { TestUser } from './testUsers.ts';

export function buildEventInput(classId: string, overrides: object = {}): object {
  return {
    id: randomUUID(),
    classId,
    title: 'Book fair',
    start: '2027-01-21T18:00:00Z',
    end: '2027-01-21T19:30:00Z',
    ...overrides,
  };
}

export async function createTestEvent(
  author: TestUser,
  classId: string,
  overrides: object = {},
): Promise<CalendarEvent> {
  const response = await author.api.post('/events').send(buildEventInput(classId, overrides)).expect(201);
  return eventSchema.parse(response.body);
}
