import type { Feature } from '../feature.ts';
import { definePurgeJob } from '../sync/purge.ts';
import { defineAuthoredData, definePersonalData } from '../userData/handlers.ts';
import { taskCollection, taskStatusCollection } from './collections.ts';
import { taskRoutes } from './routes.ts';

export const tasksFeature: Feature = {
  routes: taskRoutes,
  collections: [taskCollection, taskStatusCollection],
  jobs: [definePurgeJob(taskCollection, { title: '', details: '' })],
  userData: [defineAuthoredData(taskCollection), definePersonalData(taskStatusCollection)],
};
