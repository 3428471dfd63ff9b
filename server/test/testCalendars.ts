import type { Test } from 'supertest';
import { subscriptionSchema } from '../src/calendarExport/schemas.ts';
import type { TestServer } from './testServer.ts';
import type { TestUser } from './testUsers.ts';

export interface TestSubscription {
  icsPath: string;
  username: string;
  password: string;
  /** Sends a CalDAV request with the subscription's login. */
  sendDavRequest(method: 'propfind' | 'proppatch' | 'report' | 'get' | 'put' | 'delete', path: string): Test;
}

/** Wraps each array of content lines in a VEVENT. */
export function buildIcs(...events: string[][]): string {
  const eventLines = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...eventLines, 'END:VCALENDAR', ''].join('\r\n');
}

export function postIcs(user: TestUser, classId: string, ics: string | Buffer, query: object = {}): Test {
  return user.api.post(`/classes/${classId}/calendar-imports`).query(query).type('text/calendar').send(ics);
}

export async function createTestSubscription(
  server: TestServer,
  user: TestUser,
  classId: string,
): Promise<TestSubscription> {
  const response = await user.api.put(`/classes/${classId}/calendar-subscription`).expect(200);
  const { icsUrl, caldav } = subscriptionSchema.parse(response.body);
  const { username, password } = caldav;
  return {
    icsPath: new URL(icsUrl).pathname,
    username,
    password,
    sendDavRequest: (method, path) => server.anonymous[method](path).auth(username, password).type('xml').buffer(),
  };
}
