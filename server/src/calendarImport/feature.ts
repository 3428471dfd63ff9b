import type { Feature } from '../feature.ts';
import { defineInternalData } from '../userData/handlers.ts';
import { calendarImportRoutes } from './routes.ts';
import { calendarImports } from './tables.ts';
import { purgeImportsJob } from './undoImport.ts';

export const calendarImportFeature: Feature = {
  routes: calendarImportRoutes,
  jobs: [purgeImportsJob],
  userData: [defineInternalData(calendarImports)],
};
