import type { Feature } from '../feature.ts';
import { periodScheduleCollection, timetableSlotCollection } from './collections.ts';
import { timetableRoutes } from './routes.ts';

export const timetableFeature: Feature = {
  routes: timetableRoutes,
  collections: [timetableSlotCollection, periodScheduleCollection],
};
