import type { Feature } from '../feature.ts';
import { definePersonalData } from '../userData/handlers.ts';
import { reminderCollection } from './collections.ts';
import { fireRemindersSweep } from './firing.ts';
import { refreshRemindersJob, refreshTriggers } from './refresh.ts';
import { retentionJobs } from './retention.ts';
import { reminderRoutes } from './routes.ts';

export const remindersFeature: Feature = {
  routes: reminderRoutes,
  collections: [reminderCollection],
  triggers: refreshTriggers,
  jobs: [refreshRemindersJob, ...retentionJobs],
  sweeps: [fireRemindersSweep],
  userData: [definePersonalData(reminderCollection)],
};
