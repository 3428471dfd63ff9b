import { lt } from 'drizzle-orm';
import type { Feature } from '../feature.ts';
import { defineCronJob } from '../jobs/job.ts';
import { defineInternalData, definePersonalData } from '../userData/handlers.ts';
import { nextcloudLinkCollection } from './collections.ts';
import { nextcloudRoutes } from './routes.ts';
import { nextcloudLoginFlows, nextcloudSuspensions } from './tables.ts';

const purgeJob = defineCronJob('purge-nextcloud-state', '20 * * * *', async ({ db, clock }) => {
  await db.delete(nextcloudLoginFlows).where(lt(nextcloudLoginFlows.expiresAt, clock.now()));
  await db.delete(nextcloudSuspensions).where(lt(nextcloudSuspensions.expiresAt, clock.now()));
});

export const nextcloudFeature: Feature = {
  routes: nextcloudRoutes,
  collections: [nextcloudLinkCollection],
  jobs: [purgeJob],
  userData: [definePersonalData(nextcloudLinkCollection), defineInternalData(nextcloudLoginFlows)],
};
