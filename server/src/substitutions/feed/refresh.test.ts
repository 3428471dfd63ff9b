import { describe, expect, it } from 'vitest';
import { renderMonitorDay } from '../../../dev/fakeFeed.ts';
import {
  buildPlanCsv,
  CANCELLED_MATHS_ROW,
  createClassWithFeed,
  OTHER_CLASS_ROW,
  pullSubstitutions,
  runFeedSchedule,
} from '../../../test/testFeeds.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { openTestSocket, pullClassChanges } from '../../../test/testSync.ts';
import { createOutboundClient } from '../../outbound/outboundClient.ts';

const server = await startTestServer({ outboundClient: createOutboundClient(['127.0.0.1']) });

describe('refreshing', () => {
  it('sends a changed entry to an open socket', async () => {
    const { id, member, feedServer } = await createClassWithFeed(server);
    const socket = await openTestSocket(server, member, id);

    feedServer.setResponse(buildPlanCsv('11.01.2027;7b;1;M;Olt;211;Vertretung'));
    await runFeedSchedule(server);

    expect((await socket.waitForMessage('substitution.updated')).record).toMatchObject({
      kind: 'teacher',
      teacher: 'Olt',
      deleted: false,
    });
  });

  it.each([
    ['the same page', buildPlanCsv(CANCELLED_MATHS_ROW, OTHER_CLASS_ROW)],
    ['a page that changed for another class', buildPlanCsv(CANCELLED_MATHS_ROW)],
  ])('writes nothing to the class for %s', async (_page, response) => {
    const { id, member, feedServer, refreshFeed } = await createClassWithFeed(server);
    const { revision } = await pullClassChanges(member, id);

    feedServer.setResponse(response);
    await refreshFeed();

    expect((await pullClassChanges(member, id)).revision).toBe(revision);
  });

  it('sends the validators of the last response', async () => {
    const validators = { ETag: '"v1"', 'Last-Modified': 'Fri, 08 Jan 2027 06:00:00 GMT' };
    const { feedServer, refreshFeed } = await createClassWithFeed(server, {
      response: (_request, response) => response.set(validators).send(buildPlanCsv()),
    });

    await refreshFeed();

    expect(feedServer.requests).toMatchObject([
      { headers: { 'if-none-match': '"v1"', 'if-modified-since': 'Fri, 08 Jan 2027 06:00:00 GMT' } },
    ]);
  });

  it('counts 304 as a successful fetch', async () => {
    const { feedServer, refreshFeed } = await createClassWithFeed(server);
    feedServer.setResponse((_request, response) => response.sendStatus(304));
    server.setTime('2027-01-08T10:15:00Z');

    expect(await refreshFeed()).toMatchObject({ fetchedAt: '2027-01-08T10:15:00.000Z', failure: null });
  });

  it.each(['12.01.2027', '08.01.2027'])('removes the withdrawn entry of %s', async (date) => {
    const testClass = await createClassWithFeed(server, {
      response: buildPlanCsv(CANCELLED_MATHS_ROW, `${date};7b;2;D;;;Entfall`),
    });

    testClass.feedServer.setResponse(buildPlanCsv(CANCELLED_MATHS_ROW));
    await testClass.refreshFeed();

    expect(await pullSubstitutions(testClass)).toMatchObject([{ subject: 'M' }]);
  });

  it.each(['2027-01-07', '2027-01-08'])(
    'keeps the entries of %s when a monitor moves on to a later day',
    async (date) => {
      const testClass = await createClassWithFeed(server, { response: renderMonitorDay(date, ['7b|6|Olt|M']) });

      testClass.feedServer.setResponse(renderMonitorDay('2027-01-11', []));
      await testClass.refreshFeed();

      expect(await pullSubstitutions(testClass)).toMatchObject([{ date }]);
    },
  );

  it('keeps manual entries', async () => {
    const testClass = await createClassWithFeed(server);
    const change = { date: '2027-01-11', periods: [1], subjectId: testClass.subjectId, kind: 'cancelled' };
    await testClass.admin.api.put(`/classes/${testClass.id}/lesson-changes`).send(change).expect(200);

    testClass.feedServer.setResponse(buildPlanCsv());
    await testClass.refreshFeed();

    expect(await pullSubstitutions(testClass)).toMatchObject([{ source: 'manual' }]);
  });
});

it.each([
  ['a school day', '2027-01-08', 1],
  ['a Saturday', '2027-01-09', 0],
  ['the eve of a school day', '2027-01-10', 1],
  ['a day of the Easter holidays', '2027-03-24', 0],
])('on %s, %s, the schedule sends %i requests', async (_day, date, expectedCount) => {
  const { feedServer } = await createClassWithFeed(server);

  server.setTime(`${date}T12:00:00Z`);
  await runFeedSchedule(server);

  expect(feedServer.requests).toHaveLength(expectedCount);
});
