import type { Feature } from '../feature.ts';
import { defineInternalData, definePersonalData } from '../userData/handlers.ts';
import { notificationCollection, settingsCollection } from './collections.ts';
import { deliverNotificationsSweep } from './delivery.ts';
import { chatTrigger } from './kinds/chat.ts';
import { sendLetterMailJob } from './kinds/letterMail.ts';
import { letterTrigger } from './kinds/letters.ts';
import { substitutionTrigger } from './kinds/substitutionTrigger.ts';
import { taskTrigger } from './kinds/tasks.ts';
import { pushDeviceData } from './pushDevices.ts';
import { lostAccessTrigger, purgeNotificationsJob, retractNotificationsJob } from './retraction.ts';
import { notificationRoutes } from './routes.ts';
import { pendingNotifications } from './tables.ts';

export const notificationsFeature: Feature = {
  routes: notificationRoutes,
  collections: [notificationCollection, settingsCollection],
  triggers: [taskTrigger, substitutionTrigger, letterTrigger, chatTrigger, lostAccessTrigger],
  jobs: [sendLetterMailJob, retractNotificationsJob, purgeNotificationsJob],
  sweeps: [deliverNotificationsSweep],
  userData: [
    definePersonalData(notificationCollection),
    definePersonalData(settingsCollection),
    defineInternalData(pendingNotifications),
    pushDeviceData,
  ],
};
