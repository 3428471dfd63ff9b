import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { commitDuringRequest } from '../../../test/scopeLocks.ts';
import { createTestClass } from '../../../test/testClasses.ts';
import { createClassWithFeed, pullSubstitutions, runFeedSchedule } from '../../../test/testFeeds.ts';
import { linkTestClass } from '../../../test/testSchools.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { createOutboundClient } from '../../outbound/outboundClient.ts';
import { scopes } from '../../sync/tables.ts';

const server = await startTestServer({ outboundClient: createOutboundClient(['127.0.0.1']) });

async function linkClass(testClass, hostClass) {
  await linkTestClass(testClass, hostClass);
  await server.runEnqueuedJobs();
}

it("reads a renamed class's entries under its new name", async () => {
  const testClass = await createClassWithFeed(server, { className: '07B' });

  await testClass.admin.api.patch(`/classes/${testClass.id}`).send({ version: 1, name: '8a' }).expect(200);
  await server.runEnqueuedJobs();

  expect(await pullSubstitutions(testClass)).toMatchObject([{ subject: 'E' }]);
});

describe('linked classes', () => {
  async function createLinkedClasses() {
    const firstClass = await createClassWithFeed(server);
    const linkedClass = await createTestClass(server, { name: '8a' });
    server.setTime('2027-01-08T10:05:00Z');
    await linkClass(linkedClass, firstClass);
    firstClass.feedServer.requests.length = 0;
    return { firstClass, linkedClass };
  }

  it('get their own entries from the feed of the school', async () => {
    const { linkedClass } = await createLinkedClasses();

    expect(await pullSubstitutions(linkedClass)).toMatchObject([{ subject: 'E' }]);
  });

  it('share one request', async () => {
    const { firstClass } = await createLinkedClasses();

    await runFeedSchedule(server);

    expect(firstClass.feedServer.requests).toHaveLength(1);
  });

  it('lose the upcoming entries on unlinking', async () => {
    const { linkedClass } = await createLinkedClasses();

    await linkedClass.admin.api.delete(`/classes/${linkedClass.id}/school-link`).expect(200);

    expect(await pullSubstitutions(linkedClass)).toEqual([]);
  });

  it('lose the upcoming entries when they are removed', async () => {
    const { firstClass, linkedClass } = await createLinkedClasses();

    await firstClass.admin.api.delete(`/classes/${firstClass.id}/linked-classes/${linkedClass.id}`).expect(200);
    await runFeedSchedule(server);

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
    const classWithFeed = await createClassWithFeed(server);
    const otherClass = await createTestClass(server, { name: '8a' });

    await linkClass(classWithFeed, otherClass);

    expect(await pullSubstitutions(otherClass)).toMatchObject([{ subject: 'E' }]);
  });
});
