import { sessions } from '../auth/tables.ts';
import type { Feature } from '../feature.ts';
import { listDeviceSessions } from './deviceSessions.ts';
import { accountRoutes } from './routes.ts';

export const accountFeature: Feature = {
  routes: accountRoutes,
  userData: [
    { table: sessions, exportRecords: async (db, userId) => ({ sessions: await listDeviceSessions(db, userId) }) },
  ],
};
