import type { Feature } from '../feature.ts';
import { defineInternalData } from '../userData/handlers.ts';
import { createCaldavRouter } from './caldav/router.ts';
import { calendarExportRoutes } from './routes.ts';
import { revokeOnLeaveTrigger, revokeOnPasswordChangeTrigger } from './subscriptions.ts';
import { calendarSubscriptions } from './tables.ts';

export const calendarExportFeature: Feature = {
  routes: calendarExportRoutes,
  routerFactories: [createCaldavRouter],
  triggers: [revokeOnLeaveTrigger, revokeOnPasswordChangeTrigger],
  userData: [defineInternalData(calendarSubscriptions)],
};
