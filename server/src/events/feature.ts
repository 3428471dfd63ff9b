import type { Feature } from '../feature.ts';
import { definePurgeJob } from '../sync/purge.ts';
import { defineAuthoredData } from '../userData/handlers.ts';
import { ERASED_EVENT_FIELDS, eventCollection } from './collections.ts';
import { eventRoutes } from './routes.ts';
import { schoolEventsTrigger } from './schoolEvents.ts';

export const eventsFeature: Feature = {
  routes: eventRoutes,
  collections: [eventCollection],
  triggers: [schoolEventsTrigger],
  jobs: [definePurgeJob(eventCollection, ERASED_EVENT_FIELDS)],
  userData: [defineAuthoredData(eventCollection)],
};
