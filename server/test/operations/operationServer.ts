import type { Test } from 'supertest';
import { afterAll } from 'vitest';
import { addFakeFeed } from '../../dev/fakeFeed.ts';
import { startFakeNextcloud } from '../../dev/nextcloud/fakeNextcloud.ts';
import { createOutboundClient, OutboundError, type OutboundClient } from '../../src/outbound/outboundClient.ts';
import type { TestClass } from '../testClasses.ts';
import { INITIAL_TIME, startTestServer, type TestServer } from '../testServer.ts';
import type { TestUser } from '../testUsers.ts';
import type { Operation } from './apiDocument.ts';
import type { OperationRequest } from './operationCase.ts';
import { getOperationCase } from './table.ts';

export interface OperationServer extends TestServer {
  buildValidRequest(operation: Operation, testClass: TestClass, user: TestUser): Promise<OperationRequest>;
}

/** Generated text can look like a host name, so no request may go anywhere but to `allowedUrl`. */
function createRestrictedClient(allowedUrl: string): OutboundClient {
  const client = createOutboundClient(['127.0.0.1']);
  return {
    ...client,
    sendRequest: (request) =>
      request.url.startsWith(allowedUrl)
        ? client.sendRequest(request)
        : Promise.reject(new OutboundError('forbidden_url')),
  };
}

/** Starts a test server with a fake for every external service that an operation uses. */
export async function startOperationServer(): Promise<OperationServer> {
  const nextcloud = await startFakeNextcloud();
  afterAll(nextcloud.stop);
  const server = await startTestServer({
    outboundClient: addFakeFeed(createRestrictedClient(nextcloud.credentials.serverUrl), {
      now: () => new Date(INITIAL_TIME),
    }),
    weatherProvider: { fetchHours: () => Promise.resolve([]) },
  });
  return {
    ...server,
    async buildValidRequest(operation, testClass, user) {
      nextcloud.isPasswordRevoked = false;
      const scenario = { server, nextcloud, testClass, classId: testClass.id, user };
      return (await getOperationCase(operation).buildRequest?.(scenario)) ?? {};
    },
  };
}

/** Returns a user of `testClass` who may call `operation`. */
export function getAllowedUser(operation: Operation, testClass: TestClass): TestUser {
  return getOperationCase(operation).statuses.admin === 403 ? testClass.parent : testClass.admin;
}

function encodeParameter(value: unknown): string {
  return encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));
}

export function sendOperationRequest(api: TestUser['api'], operation: Operation, request: OperationRequest): Test {
  const { params = {}, query = {}, headers = {}, body } = request;
  const path = operation.path.replace(/\{(\w+)\}/g, (_placeholder, name: string) => encodeParameter(params[name]));
  const queryPairs = Object.entries(query).map(([name, value]) => `${name}=${encodeParameter(value)}`);
  const encodedHeaders = Object.entries(headers).map(([name, value]) => [name, encodeParameter(value)] as const);
  const test = api[operation.method](`${path}?${queryPairs.join('&')}`).set(Object.fromEntries(encodedHeaders));
  if (body === undefined) {
    return test;
  }
  return Buffer.isBuffer(body)
    ? test.type('application/octet-stream').send(body)
    : test.type('json').send(JSON.stringify(body));
}
