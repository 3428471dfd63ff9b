import type { Feature } from '../feature.ts';
import { definePersonalData } from '../userData/handlers.ts';
import { subjectCollection, subjectSelectionCollection } from './collections.ts';
import { subjectRoutes } from './routes.ts';
import { newSchoolYearTrigger, resetSelectionsJob } from './selectionReset.ts';

export const subjectsFeature: Feature = {
  routes: subjectRoutes,
  collections: [subjectCollection, subjectSelectionCollection],
  triggers: [newSchoolYearTrigger],
  jobs: [resetSelectionsJob],
  userData: [definePersonalData(subjectSelectionCollection)],
};
