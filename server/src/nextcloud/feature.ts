import { lt } from 'drizzle-orm';
import type { Feature } from '../feature.ts';
import { defineCronJob } from '../jobs/job.ts';
import { defineInternalData, definePersonalData, type UserDataHandler } from '../userData/handlers.ts';
import { nextcloudLinkCollection } from './collections.ts';
import { findLink, revokeAppPassword } from './links.ts';
import { nextcloudRoutes } from './routes.ts';
import { nextcloudLoginFlows, nextcloudSuspensions } from './tables.ts';

const purgeJob = defineCronJob('purge-nextcloud-state', '20 * * * *', async ({ db, clock }) => {
  await db.delete(nextcloudLoginFlows).where(lt(nextcloudLoginFlows.expiresAt, clock.now()));
  await db.delete(nextcloudSuspensions).where(lt(nextcloudSuspensions.expiresAt, clock.now()));
});

const linkData: UserDataHandler = {
  ...definePersonalData(nextcloudLinkCollection),
  revokeExternalAccess: async (dependencies, userId) =>
    revokeAppPassword(dependencies, await findLink(dependencies.db, userId)),
};

export const nextcloudFeature: Feature = {
  routes: nextcloudRoutes,
  collections: [nextcloudLinkCollection],
  jobs: [purgeJob],
  userData: [linkData, defineInternalData(nextcloudLoginFlows)],
};
