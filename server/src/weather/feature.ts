import type { Feature } from '../feature.ts';
import { definePersonalData } from '../userData/handlers.ts';
import { homeLocationCollection } from './collections.ts';
import { purgeForecastsJob } from './forecastCache.ts';
import { weatherRoutes } from './routes.ts';

export const weatherFeature: Feature = {
  routes: weatherRoutes,
  collections: [homeLocationCollection],
  jobs: [purgeForecastsJob],
  userData: [definePersonalData(homeLocationCollection)],
};
