import type { Feature } from '../feature.ts';
import { definePersonalData } from '../userData/handlers.ts';
import { classCollection, memberCollection, membershipCollection } from './collections.ts';
import { classRoutes } from './routes.ts';

export const classesFeature: Feature = {
  routes: classRoutes,
  collections: [classCollection, membershipCollection, memberCollection],
  userData: [definePersonalData(membershipCollection)],
};
