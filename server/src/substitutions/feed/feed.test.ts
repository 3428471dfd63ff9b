import { readFileSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';
import { renderMonitorDay } from '../../../dev/fakeFeed.ts';
import { commitDuringRequest } from '../../../test/scopeLocks.ts';
import { createTestClass } from '../../../test/testClasses.ts';
import {
  buildPlanCsv,
  connectTestFeed,
  PLAN_FIXTURE_DIRECTORY,
  pullSubstitutions,
  startTestFeedServer,
} from '../../../test/testFeeds.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { openTestSocket, pullClassChanges, pullSchoolChanges } from '../../../test/testSync.ts';
import { createOutboundClient } from '../../outbound/outboundClient.ts';
import { scopes } from '../../sync/tables.ts';
import samples from '../fixtures/expected.json' with { type: 'json' };
import { findFeed } from './feedRows.ts';

const CANCELLED_MATHS = '11.01.2027;7b;1;M;;;Entfall';
const CANCELLED_GERMAN = '12.01.2027;7b;2;D;;;Entfall';
const OTHER_CLASS_ROW = '11.01.2027;8a;3;E;;;Entfall';
const LOGIN = { username: 'schule', password: 'geheim' };
const AUTHORIZATION = 'Basic c2NodWxlOmdlaGVpbQ==';

const loopbackClient = createOutboundClient(['127.0.0.1']);
let requestOverrides = {};
const server = await startTestServer({
  outboundClient: {
    ...loopbackClient,
    sendRequest: (request) => loopbackClient.sendRequest({ ...request, ...requestOverrides }),
  },
});

async function createClassWithFeed(response = buildPlanCsv(CANCELLED_MATHS, OTHER_CLASS_ROW), inputOverrides = {}) {
  const testClass = await createTestClass(server);
  const site = await startTestFeedServer(response);
  await connectTestFeed(testClass, site.url, inputOverrides);
  const feedPath = `/classes/${testClass.id}/substitution-feed`;
  const refreshFeed = async () => (await testClass.admin.api.post(`${feedPath}/refresh`).expect(200)).body;
  site.requests.length = 0;
  return { ...testClass, site, feedPath, refreshFeed };
}

async function runSchedule() {
  await server.runPeriodicWork('schedule-substitution-feeds');
  await server.runEnqueuedJobs();
}

async function linkClass({ id, admin }, { admin: schoolAdmin, schoolId }) {
  const [{ schoolCode }] = (await pullSchoolChanges(schoolAdmin, schoolId)).schools;
  await admin.api.post(`/classes/${id}/school-link`).send({ code: schoolCode }).expect(200);
  await server.runEnqueuedJobs();
}

describe('samples', async () => {
  const { id, admin } = await createTestClass(server);

  async function previewSample(path, fetchDate) {
    const site = await startTestFeedServer(express.static(PLAN_FIXTURE_DIRECTORY));
    server.setTime(`${fetchDate}T08:00:00Z`);
    const { body } = await server.anonymous
      .post('/auth/sign-in')
      .send({ email: admin.email, password: admin.password });
    return server.anonymous
      .post(`/classes/${id}/substitution-feed/preview`)
      .auth(body.token, { type: 'bearer' })
      .send({ url: `${site.url}/${path}`, className: samples.className });
  }

  const readableSamples = Object.entries(samples.files).filter(([, { expected }]) => expected !== 'error');

  it.each(readableSamples)('reads %s', async (path, { format, fetchDate, expected }) => {
    const response = await previewSample(path, fetchDate);

    expect(response.body).toMatchObject({
      format,
      substitutions: expected.map((entry) => ({ room: '', teacher: '', ...entry })),
    });
  });

  it('rejects login-page.html', async () => {
    expect((await previewSample('login-page.html', '2027-04-12')).body.code).toBe('plan_login_page');
  });
});

describe('setting up', () => {
  it('stores nothing for a preview', async () => {
    const { id, admin } = await createTestClass(server);
    const site = await startTestFeedServer(buildPlanCsv(CANCELLED_MATHS));

    await admin.api
      .post(`/classes/${id}/substitution-feed/preview`)
      .send({ url: site.url, className: '7b' })
      .expect(200);

    expect((await pullClassChanges(admin, id)).substitutions).toEqual([]);
  });

  it("stores the entries under the class's name in the feed", async () => {
    const testClass = await createClassWithFeed(undefined, { className: '08A' });

    expect(await pullSubstitutions(testClass)).toMatchObject([{ subject: 'E', source: 'feed' }]);
  });

  it('keeps a working feed when the new URL fails', async () => {
    const { admin, schoolId, feedPath, site } = await createClassWithFeed();
    const brokenSite = await startTestFeedServer('<p>Willkommen</p>');

    await admin.api.put(feedPath).send({ url: brokenSite.url, className: '7b' }).expect(422);

    expect((await pullSchoolChanges(admin, schoolId)).substitutionFeeds).toMatchObject([
      { url: `${site.url}/`, failure: null },
    ]);
  });

  it.each(['', 'not a url', 'ftp://school.example/plan', 'https://schule:geheim@school.example/'])(
    'rejects the URL "%s"',
    async (url) => {
      const { id, admin } = await createTestClass(server);

      const response = await admin.api.put(`/classes/${id}/substitution-feed`).send({ url, className: '7b' });

      expect(response.body.code).toBe('feed_invalid_url');
    },
  );

  it.each([
    ['put', ''],
    ['post', '/preview'],
    ['post', '/refresh'],
    ['delete', ''],
  ])("answers a member's %s %s with 403", async (method, suffix) => {
    const { member, feedPath, site } = await createClassWithFeed();

    const response = await member.api[method](feedPath + suffix).send({ url: site.url, className: '7b' });

    expect(response.status).toBe(403);
  });

  it.each(['member', 'parent'])('hides URL and user name from a %s', async (role) => {
    const testClass = await createClassWithFeed(undefined, { login: LOGIN });

    expect((await pullSchoolChanges(testClass[role], testClass.schoolId)).substitutionFeeds).toMatchObject([
      { url: null, username: null, fetchedAt: '2027-01-08T10:00:00.000Z' },
    ]);
  });

  it('removes upcoming entries with the feed', async () => {
    const testClass = await createClassWithFeed();

    await testClass.admin.api.delete(testClass.feedPath).expect(200);

    expect(await pullSubstitutions(testClass)).toEqual([]);
  });
});

describe('the login', () => {
  it('is stored encrypted', async () => {
    const { schoolId } = await createClassWithFeed(undefined, { login: LOGIN });

    expect(JSON.stringify(await findFeed(server.dependencies.db, schoolId))).not.toContain('geheim');
  });

  it('does not return its password to an admin', async () => {
    const { refreshFeed } = await createClassWithFeed(undefined, { login: LOGIN });

    expect(JSON.stringify(await refreshFeed())).not.toMatch(/password/i);
  });

  it('is kept for another path of the same origin', async () => {
    const testClass = await createClassWithFeed(undefined, { login: LOGIN });

    await connectTestFeed(testClass, `${testClass.site.url}/other.csv`);

    expect(testClass.site.requests.map(({ headers }) => headers.authorization)).toEqual([AUTHORIZATION]);
  });

  it('is cleared when the origin changes', async () => {
    const testClass = await createClassWithFeed(undefined, { login: LOGIN });
    const otherSite = await startTestFeedServer(buildPlanCsv());

    await connectTestFeed(testClass, otherSite.url);
    await testClass.refreshFeed();

    expect(otherSite.requests.map(({ headers }) => headers.authorization)).toEqual([undefined, undefined]);
  });
});

describe('refreshing', () => {
  it('sends a changed entry to an open socket', async () => {
    const { id, member, site } = await createClassWithFeed();
    const socket = await openTestSocket(server, member, id);

    site.setResponse(buildPlanCsv('11.01.2027;7b;1;M;Olt;211;Vertretung'));
    await runSchedule();

    expect((await socket.waitForMessage('substitution.updated')).record).toMatchObject({
      kind: 'teacher',
      teacher: 'Olt',
      deleted: false,
    });
  });

  it.each([
    ['the same page', buildPlanCsv(CANCELLED_MATHS, OTHER_CLASS_ROW)],
    ['a page that changed for another class', buildPlanCsv(CANCELLED_MATHS)],
  ])('writes nothing to the class for %s', async (_page, response) => {
    const { id, member, site, refreshFeed } = await createClassWithFeed();
    const { revision } = await pullClassChanges(member, id);

    site.setResponse(response);
    await refreshFeed();

    expect((await pullClassChanges(member, id)).revision).toBe(revision);
  });

  it('sends the validators of the last response', async () => {
    const validators = { ETag: '"v1"', 'Last-Modified': 'Fri, 08 Jan 2027 06:00:00 GMT' };
    const { site, refreshFeed } = await createClassWithFeed((_request, response) =>
      response.set(validators).send(buildPlanCsv()),
    );

    await refreshFeed();

    expect(site.requests).toMatchObject([
      { headers: { 'if-none-match': '"v1"', 'if-modified-since': 'Fri, 08 Jan 2027 06:00:00 GMT' } },
    ]);
  });

  it('counts 304 as a successful fetch', async () => {
    const { site, refreshFeed } = await createClassWithFeed();
    site.setResponse((_request, response) => response.sendStatus(304));
    server.setTime('2027-01-08T10:15:00Z');

    expect(await refreshFeed()).toMatchObject({ fetchedAt: '2027-01-08T10:15:00.000Z', failure: null });
  });

  it.each(['12.01.2027', '08.01.2027'])('removes the withdrawn entry of %s', async (date) => {
    const testClass = await createClassWithFeed(buildPlanCsv(CANCELLED_MATHS, `${date};7b;2;D;;;Entfall`));

    testClass.site.setResponse(buildPlanCsv(CANCELLED_MATHS));
    await testClass.refreshFeed();

    expect(await pullSubstitutions(testClass)).toMatchObject([{ subject: 'M' }]);
  });

  it.each(['2027-01-07', '2027-01-08'])(
    'keeps the entries of %s when a monitor moves on to a later day',
    async (date) => {
      const testClass = await createClassWithFeed(renderMonitorDay(date, ['7b|6|Olt|M']));

      testClass.site.setResponse(renderMonitorDay('2027-01-11', []));
      await testClass.refreshFeed();

      expect(await pullSubstitutions(testClass)).toMatchObject([{ date }]);
    },
  );

  it('keeps manual entries', async () => {
    const testClass = await createClassWithFeed();
    const change = { date: '2027-01-11', periods: [1], subjectId: testClass.subjectId, kind: 'cancelled' };
    await testClass.admin.api.put(`/classes/${testClass.id}/lesson-changes`).send(change).expect(200);

    testClass.site.setResponse(buildPlanCsv());
    await testClass.refreshFeed();

    expect(await pullSubstitutions(testClass)).toMatchObject([{ source: 'manual' }]);
  });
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
    ['an oversized page', 'plan_too_large', buildPlanCsv(CANCELLED_GERMAN).padEnd(5 * 1024 * 1024 + 1)],
    ['a frame that holds itself', 'plan_unrecognized', '<frameset><frame src="/subst_001.htm"></frameset>'],
    ['endless frames', 'feed_too_many_pages', '<frameset><frame src="f1/subst_001.htm"></frameset>'],
  ])('keeps the old data after %s and reports %s', async (_cause, failure, response) => {
    const testClass = await createClassWithFeed();

    testClass.site.setResponse(response);

    await expectOldDataWithFailure(testClass, failure);
  });

  it('keeps the old data after a timeout', async () => {
    const testClass = await createClassWithFeed();
    requestOverrides = { timeoutMs: 50 };
    onTestFinished(() => void (requestOverrides = {}));

    testClass.site.setResponse(() => {});

    await expectOldDataWithFailure(testClass, 'feed_timeout');
  });

  it('is cleared by the next success', async () => {
    const { site, refreshFeed } = await createClassWithFeed();
    site.setResponse('');
    await refreshFeed();

    site.setResponse(buildPlanCsv());

    expect((await refreshFeed()).failure).toBeNull();
  });

  it.each([
    ['3600', '10:45', 1],
    ['3600', '11:00', 2],
    ['Fri, 08 Jan 2027 11:00:00 GMT', '10:45', 1],
  ])('after Retry-After %s has sent, by %s, %i requests', async (retryAfter, time, expectedCount) => {
    const { site } = await createClassWithFeed();
    site.setResponse((_request, response) => response.set('Retry-After', retryAfter).sendStatus(429));
    await runSchedule();

    server.setTime(`2027-01-08T${time}:00Z`);
    await runSchedule();

    expect(site.requests).toHaveLength(expectedCount);
  });
});

it.each([
  ['a school day', '2027-01-08', 1],
  ['a Saturday', '2027-01-09', 0],
  ['the eve of a school day', '2027-01-10', 1],
  ['a day of the Easter holidays', '2027-03-24', 0],
])('on %s, %s, the schedule sends %i requests', async (_day, date, expectedCount) => {
  const { site } = await createClassWithFeed();

  server.setTime(`${date}T12:00:00Z`);
  await runSchedule();

  expect(site.requests).toHaveLength(expectedCount);
});

it("reads a renamed class's entries under its new name", async () => {
  const testClass = await createClassWithFeed(undefined, { className: '07B' });

  await testClass.admin.api.patch(`/classes/${testClass.id}`).send({ version: 1, name: '8a' }).expect(200);
  await server.runEnqueuedJobs();

  expect(await pullSubstitutions(testClass)).toMatchObject([{ subject: 'E' }]);
});

describe('linked classes', () => {
  async function createLinkedClasses() {
    const firstClass = await createClassWithFeed();
    const linkedClass = await createTestClass(server, { name: '8a' });
    await linkClass(linkedClass, firstClass);
    firstClass.site.requests.length = 0;
    return { firstClass, linkedClass };
  }

  it('get their own entries from the feed of the school', async () => {
    const { linkedClass } = await createLinkedClasses();

    expect(await pullSubstitutions(linkedClass)).toMatchObject([{ subject: 'E' }]);
  });

  it('share one request', async () => {
    const { firstClass } = await createLinkedClasses();

    await runSchedule();

    expect(firstClass.site.requests).toHaveLength(1);
  });

  it('lose the upcoming entries on unlinking', async () => {
    const { linkedClass } = await createLinkedClasses();

    await linkedClass.admin.api.delete(`/classes/${linkedClass.id}/school-link`).expect(200);

    expect(await pullSubstitutions(linkedClass)).toEqual([]);
  });

  it('can disconnect the feed while one of them is deleted', async () => {
    const { firstClass, linkedClass } = await createLinkedClasses();
    const request = firstClass.admin.api.delete(firstClass.feedPath);

    const response = await commitDuringRequest(server, request, [linkedClass.id], (write) =>
      write.tx.delete(scopes).where(eq(scopes.id, linkedClass.id)),
    );

    expect(response.status).toBe(200);
  });

  it('bring their feed to a school that has none', async () => {
    const classWithFeed = await createClassWithFeed();
    const otherClass = await createTestClass(server, { name: '8a' });

    await linkClass(classWithFeed, otherClass);

    expect(await pullSubstitutions(otherClass)).toMatchObject([{ subject: 'E' }]);
  });
});
