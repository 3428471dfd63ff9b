import { authFeature } from './auth/feature.ts';
import { classesFeature } from './classes/feature.ts';
import { combineFeatures, type Registry } from './feature.ts';
import { healthRoutes } from './health/routes.ts';
import { purgeRateLimitsJob } from './rateLimits/rateLimits.ts';
import { schoolCalendarFeature } from './schoolCalendar/feature.ts';
import { schoolsFeature } from './schools/feature.ts';
import { subjectsFeature } from './subjects/feature.ts';
import { createSyncFeature } from './sync/feature.ts';
import { tasksFeature } from './tasks/feature.ts';

const productFeatures = combineFeatures([
  authFeature,
  classesFeature,
  schoolCalendarFeature,
  schoolsFeature,
  subjectsFeature,
  tasksFeature,
]);

export const registry: Registry = combineFeatures([
  productFeatures,
  createSyncFeature(productFeatures.collections),
  { routes: healthRoutes, jobs: [purgeRateLimitsJob] },
]);
