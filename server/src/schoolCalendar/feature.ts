import type { Feature } from '../feature.ts';
import { schoolFreeDayCollection, weekRotationCollection } from './collections.ts';
import { schoolCalendarRoutes } from './routes.ts';

export const schoolCalendarFeature: Feature = {
  routes: schoolCalendarRoutes,
  collections: [schoolFreeDayCollection, weekRotationCollection],
};
