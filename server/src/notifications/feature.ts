import type { Feature } from '../feature.ts';
import { defineInternalData, definePersonalData } from '../userData/handlers.ts';
import { notificationCollection, settingsCollection } from './collections.ts';
import { pushDeviceData } from './pushDevices.ts';
import { notificationRoutes } from './routes.ts';
import { pendingNotifications } from './tables.ts';

export const notificationsFeature: Feature = {
  routes: notificationRoutes,
  collections: [notificationCollection, settingsCollection],
  userData: [
    definePersonalData(notificationCollection),
    definePersonalData(settingsCollection),
    defineInternalData(pendingNotifications),
    pushDeviceData,
  ],
};
