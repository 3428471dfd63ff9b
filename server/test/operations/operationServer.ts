import { afterAll } from 'vitest';
import { addFakeFeed, DEMO_FEED_URL } from '../../dev/fakeFeed.ts';
import { startFakeNextcloud } from '../../dev/nextcloud/fakeNextcloud.ts';
import { createOutboundClient, OutboundError, type OutboundClient } from '../../src/outbound/outboundClient.ts';
import { createTestClass, type TestClass } from '../testClasses.ts';
import { INITIAL_TIME, startTestServer, type TestServer } from '../testServer.ts';
import { insertTestUser, type TestUser } from '../testUsers.ts';
import type { Operation } from './apiDocument.ts';
import type { OperationRequest } from './operationCase.ts';
import { getOperationCase } from './table.ts';

export interface OperationServer extends TestServer {
  createClass(): Promise<TestClass>;
  buildValidRequest(operation: Operation, testClass: TestClass, user: TestUser): Promise<OperationRequest>;
}

/** Generated text can look like a host name, so this client reaches nothing but the two fakes. */
function createRestrictedClient(nextcloudUrl: string): OutboundClient {
  const client = addFakeFeed(createOutboundClient(['127.0.0.1']), { now: () => new Date(INITIAL_TIME) });
  return {
    sendRequest: (request) =>
      [nextcloudUrl, DEMO_FEED_URL].some((url) => request.url.startsWith(url))
        ? client.sendRequest(request)
        : Promise.reject(new OutboundError('forbidden_url')),
  };
}

/** Starts a test server with a fake for every external service that an operation uses. */
export async function startOperationServer(): Promise<OperationServer> {
  const nextcloud = await startFakeNextcloud();
  afterAll(nextcloud.stop);
  const server = await startTestServer({
    outboundClient: createRestrictedClient(nextcloud.credentials.serverUrl),
    weatherProvider: { fetchHours: () => Promise.resolve([]) },
  });
  return {
    ...server,
    createClass: () => createTestClass(server, {}, insertTestUser),
    async buildValidRequest(operation, testClass, user) {
      nextcloud.isPasswordRevoked = false;
      const scenario = { server, nextcloud, testClass, classId: testClass.id, user };
      return (await getOperationCase(operation).buildRequest?.(scenario)) ?? {};
    },
  };
}
