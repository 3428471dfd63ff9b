import { randomUUID } from 'node:crypto';
import supertest, { type Agent } from 'supertest';
import { authResultSchema } from '../src/auth/schemas.ts';
import type { TestServer } from './testServer.ts';

export interface TestUser {
  id: string;
  email: string;
  password: string;
  token: string;
  /** Sends requests with this user's session. */
  api: Agent;
}

export function createApiAgent(serverUrl: string, token: string): Agent {
  return supertest.agent(serverUrl).auth(token, { type: 'bearer' });
}

export async function createTestUser(server: TestServer, overrides: object = {}): Promise<TestUser> {
  const input = {
    email: `${randomUUID()}@example.org`,
    password: 'correct horse battery',
    displayName: 'Mia',
    acceptedTerms: true,
    locale: 'en',
    ...overrides,
  };
  const response = await server.anonymous.post('/auth/sign-up').send(input).expect(201);
  const { token, user } = authResultSchema.parse(response.body);
  return { id: user.id, email: input.email, password: input.password, token, api: createApiAgent(server.url, token) };
}
