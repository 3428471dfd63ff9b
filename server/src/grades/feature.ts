import type { Feature } from '../feature.ts';
import { definePurgeJob } from '../sync/purge.ts';
import { definePersonalData } from '../userData/handlers.ts';
import { gradeCollection, gradeSettingsCollection } from './collections.ts';
import { gradeRoutes } from './routes.ts';

export const gradesFeature: Feature = {
  routes: gradeRoutes,
  collections: [gradeCollection, gradeSettingsCollection],
  jobs: [definePurgeJob(gradeCollection, { subject: '', label: '', value: 0, weight: 1 })],
  userData: [definePersonalData(gradeCollection), definePersonalData(gradeSettingsCollection)],
};
