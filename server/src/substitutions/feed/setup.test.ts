import { describe, expect, it } from 'vitest';
import { createTestClass } from '../../../test/testClasses.ts';
import {
  buildPlanCsv,
  CANCELLED_MATHS_ROW,
  connectTestFeed,
  createClassWithFeed,
  pullSubstitutions,
  startTestFeedServer,
} from '../../../test/testFeeds.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { pullClassChanges, pullSchoolChanges } from '../../../test/testSync.ts';
import { createOutboundClient } from '../../outbound/outboundClient.ts';
import { findFeed } from './feedRows.ts';

const LOGIN = { username: 'schule', password: 'geheim' };
const AUTHORIZATION = 'Basic c2NodWxlOmdlaGVpbQ==';

const server = await startTestServer({ outboundClient: createOutboundClient(['127.0.0.1']) });

describe('setting up', () => {
  it('stores nothing for a preview', async () => {
    const { id, admin } = await createTestClass(server);
    const feedServer = await startTestFeedServer(buildPlanCsv(CANCELLED_MATHS_ROW));

    await admin.api
      .post(`/classes/${id}/substitution-feed/preview`)
      .send({ url: feedServer.url, className: '7b' })
      .expect(200);

    expect((await pullClassChanges(admin, id)).substitutions).toEqual([]);
  });

  it("stores the entries under the class's name in the feed", async () => {
    const testClass = await createClassWithFeed(server, { className: '08A' });

    expect(await pullSubstitutions(testClass)).toMatchObject([{ subject: 'E', source: 'feed' }]);
  });

  it('keeps a working feed when the new URL fails', async () => {
    const { admin, schoolId, feedPath, feedServer } = await createClassWithFeed(server);
    const brokenServer = await startTestFeedServer('<p>Willkommen</p>');

    await admin.api.put(feedPath).send({ url: brokenServer.url, className: '7b' }).expect(422);

    expect((await pullSchoolChanges(admin, schoolId)).substitutionFeeds).toMatchObject([
      { url: `${feedServer.url}/`, failure: null },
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
    const { member, feedPath, feedServer } = await createClassWithFeed(server);

    const response = await member.api[method](feedPath + suffix).send({ url: feedServer.url, className: '7b' });

    expect(response.status).toBe(403);
  });

  it.each(['member', 'parent'])('hides URL and user name from a %s', async (role) => {
    const testClass = await createClassWithFeed(server, { login: LOGIN });

    expect((await pullSchoolChanges(testClass[role], testClass.schoolId)).substitutionFeeds).toMatchObject([
      { url: null, username: null, fetchedAt: '2027-01-08T10:00:00.000Z' },
    ]);
  });

  it('removes upcoming entries with the feed', async () => {
    const testClass = await createClassWithFeed(server);

    await testClass.admin.api.delete(testClass.feedPath).expect(200);

    expect(await pullSubstitutions(testClass)).toEqual([]);
  });
});

describe('the login', () => {
  it('is stored encrypted', async () => {
    const { schoolId } = await createClassWithFeed(server, { login: LOGIN });

    expect(JSON.stringify(await findFeed(server.dependencies.db, schoolId))).not.toContain('geheim');
  });

  it('does not return its password to an admin', async () => {
    const { refreshFeed } = await createClassWithFeed(server, { login: LOGIN });

    expect(JSON.stringify(await refreshFeed())).not.toMatch(/password/i);
  });

  it('is kept for another path of the same origin', async () => {
    const testClass = await createClassWithFeed(server, { login: LOGIN });

    await connectTestFeed(testClass, `${testClass.feedServer.url}/other.csv`);

    expect(testClass.feedServer.requests.map(({ headers }) => headers.authorization)).toEqual([AUTHORIZATION]);
  });

  it('is cleared when the origin changes', async () => {
    const testClass = await createClassWithFeed(server, { login: LOGIN });
    const otherServer = await startTestFeedServer(buildPlanCsv());

    await connectTestFeed(testClass, otherServer.url);
    await testClass.refreshFeed();

    expect(otherServer.requests.map(({ headers }) => headers.authorization)).toEqual([undefined, undefined]);
  });
});
