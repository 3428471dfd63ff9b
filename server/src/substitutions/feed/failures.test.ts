import { readFileSync } from 'node:fs';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  buildPlanCsv,
  createClassWithFeed,
  PLAN_FIXTURE_DIRECTORY,
  pullSubstitutions,
  runFeedSchedule,
} from '../../../test/testFeeds.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { createOutboundClient } from '../../outbound/outboundClient.ts';

const loopbackClient = createOutboundClient(['127.0.0.1']);
let requestOverrides = {};
const server = await startTestServer({
  outboundClient: {
    ...loopbackClient,
    sendRequest: (request) => loopbackClient.sendRequest({ ...request, ...requestOverrides }),
  },
});

describe('a failed fetch', () => {
  async function expectOldDataWithFailure(testClass, failure) {
    server.setTime('2027-01-08T10:15:00Z');
    expect(await testClass.refreshFeed()).toMatchObject({ failure, fetchedAt: '2027-01-08T10:00:00.000Z' });
    expect(await pullSubstitutions(testClass)).toMatchObject([{ subject: 'M', kind: 'cancelled' }]);
  }

  it.each([
    ['401', 'feed_login_rejected', (_request, response) => response.sendStatus(401)],
    ['500', 'feed_server_error', (_request, response) => response.sendStatus(500)],
    ['a login page', 'plan_login_page', readFileSync(`${PLAN_FIXTURE_DIRECTORY}/login-page.html`, 'utf8')],
    ['an empty page', 'plan_unrecognized', ''],
    ['an oversized page', 'plan_too_large', buildPlanCsv('12.01.2027;7b;2;D;;;Entfall').padEnd(5 * 1024 * 1024 + 1)],
    ['a frame that holds itself', 'plan_unrecognized', '<frameset><frame src="/subst_001.htm"></frameset>'],
    ['endless frames', 'feed_too_many_pages', '<frameset><frame src="f1/subst_001.htm"></frameset>'],
  ])('keeps the old data after %s and reports %s', async (_cause, failure, response) => {
    const testClass = await createClassWithFeed(server);

    testClass.feedServer.setResponse(response);

    await expectOldDataWithFailure(testClass, failure);
  });

  it('keeps the old data after a timeout', async () => {
    const testClass = await createClassWithFeed(server);
    requestOverrides = { timeoutMs: 50 };
    onTestFinished(() => void (requestOverrides = {}));

    testClass.feedServer.setResponse(() => {});

    await expectOldDataWithFailure(testClass, 'feed_timeout');
  });

  it('is cleared by the next success', async () => {
    const { feedServer, refreshFeed } = await createClassWithFeed(server);
    feedServer.setResponse('');
    await refreshFeed();

    feedServer.setResponse(buildPlanCsv());

    expect((await refreshFeed()).failure).toBeNull();
  });

  it.each([
    ['3600', '10:45', 1],
    ['3600', '11:00', 2],
    ['Fri, 08 Jan 2027 11:00:00 GMT', '10:45', 1],
  ])('after Retry-After %s has sent, by %s, %i requests', async (retryAfter, time, expectedCount) => {
    const { feedServer } = await createClassWithFeed(server);
    feedServer.setResponse((_request, response) => response.set('Retry-After', retryAfter).sendStatus(429));
    await runFeedSchedule(server);

    server.setTime(`2027-01-08T${time}:00Z`);
    await runFeedSchedule(server);

    expect(feedServer.requests).toHaveLength(expectedCount);
  });
});
