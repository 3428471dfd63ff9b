import type { Feature } from '../feature.ts';
import { classCollection, memberCollection, membershipCollection } from './collections.ts';
import { classRoutes } from './routes.ts';
import { classUserData } from './userData.ts';

export const classesFeature: Feature = {
  routes: classRoutes,
  collections: [classCollection, membershipCollection, memberCollection],
  userData: classUserData,
};
