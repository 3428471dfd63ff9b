import { expect, it } from 'vitest';
import { createClassWithFeed } from '../../../test/testFeeds.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { createOutboundClient } from '../../outbound/outboundClient.ts';

const server = await startTestServer({ outboundClient: createOutboundClient(['127.0.0.1']) });

it("starts the schools' scheduled refreshes one second apart", async () => {
  await Promise.all([createClassWithFeed(server), createClassWithFeed(server), createClassWithFeed(server)]);

  await server.runPeriodicWork('schedule-substitution-feeds');

  const jobs = await server.dependencies.jobQueue.findJobs('refresh-substitution-feed', {
    data: { isScheduled: true },
  });
  expect(jobs.map(({ startAfter, createdOn }) => startAfter - createdOn).sort()).toEqual([0, 1000, 2000]);
});
