import type { Feature } from '../feature.ts';
import { defineAuthoredData } from '../userData/handlers.ts';
import { feedCollection, planSettingsCollection, substitutionCollection } from './collections.ts';
import { classFeedTrigger } from './feed/classTrigger.ts';
import { refreshFeedJob, scheduleFeedsJob } from './feed/refreshFeed.ts';
import { rematchJob, rematchTriggers } from './matching/rematching.ts';
import { purgeSubstitutionsJob } from './retention.ts';
import { substitutionRoutes } from './routes.ts';

export const substitutionsFeature: Feature = {
  routes: substitutionRoutes,
  collections: [substitutionCollection, feedCollection, planSettingsCollection],
  triggers: [classFeedTrigger, ...rematchTriggers],
  jobs: [scheduleFeedsJob, refreshFeedJob, rematchJob, purgeSubstitutionsJob],
  userData: [defineAuthoredData(substitutionCollection)],
};
