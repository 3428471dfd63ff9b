import type { Feature } from '../feature.ts';
import { definePersonalData } from '../userData/handlers.ts';
import { subjectCollection, subjectSelectionCollection } from './collections.ts';
import { subjectRoutes } from './routes.ts';

export const subjectsFeature: Feature = {
  routes: subjectRoutes,
  collections: [subjectCollection, subjectSelectionCollection],
  userData: [definePersonalData(subjectSelectionCollection)],
};
