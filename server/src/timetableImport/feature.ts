import type { Feature } from '../feature.ts';
import { timetableImportRoutes } from './routes.ts';

export const timetableImportFeature: Feature = { routes: timetableImportRoutes };
