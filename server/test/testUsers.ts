import { randomUUID } from 'node:crypto';
import supertest, { type Agent } from 'supertest';
import { createUser, issueSession } from '../src/auth/accounts.ts';
import { hashPassword } from '../src/auth/passwords.ts';
import { authResultSchema } from '../src/auth/schemas.ts';
import { runWrite } from '../src/sync/runWrite.ts';
import type { TestServer } from './testServer.ts';

const PASSWORD = 'correct horse battery';
const PASSWORD_HASH = await hashPassword(PASSWORD);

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
    password: PASSWORD,
    displayName: 'Mia',
    acceptedTerms: true,
    locale: 'en',
    ...overrides,
  };
  const response = await server.anonymous.post('/auth/sign-up').send(input).expect(201);
  const { token, user } = authResultSchema.parse(response.body);
  return { id: user.id, email: input.email, password: input.password, token, api: createApiAgent(server.url, token) };
}

/** Skips the sign-up route and its password hashing, for suites that need hundreds of users. */
export async function insertTestUser(server: TestServer, overrides: object = {}): Promise<TestUser> {
  const email = `${randomUUID()}@example.org`;
  const fields = { email, passwordHash: PASSWORD_HASH, displayName: 'Mia', ...overrides };
  const { token, user } = await runWrite(server.dependencies, [], async (write) =>
    issueSession(write, await createUser(write, { authProvider: 'email', locale: 'en', ...fields })),
  );
  return { id: user.id, email, password: PASSWORD, token, api: createApiAgent(server.url, token) };
}
