import { accountFeature } from './account/feature.ts';
import { attachmentsFeature } from './attachments/feature.ts';
import { authFeature } from './auth/feature.ts';
import { calendarExportFeature } from './calendarExport/feature.ts';
import { calendarImportFeature } from './calendarImport/feature.ts';
import { chatFeature } from './chat/feature.ts';
import { classesFeature } from './classes/feature.ts';
import { eventsFeature } from './events/feature.ts';
import { combineFeatures, type Registry } from './feature.ts';
import { gradesFeature } from './grades/feature.ts';
import { healthRoutes } from './health/routes.ts';
import { lettersFeature } from './letters/feature.ts';
import { nextcloudFeature } from './nextcloud/feature.ts';
import { notesFeature } from './notes/feature.ts';
import { notificationsFeature } from './notifications/feature.ts';
import { operatorRoutes } from './operator/routes.ts';
import { purgeRateLimitsJob } from './rateLimits/rateLimits.ts';
import { remindersFeature } from './reminders/feature.ts';
import { schoolCalendarFeature } from './schoolCalendar/feature.ts';
import { schoolsFeature } from './schools/feature.ts';
import { subjectsFeature } from './subjects/feature.ts';
import { substitutionsFeature } from './substitutions/feature.ts';
import { createSyncFeature } from './sync/feature.ts';
import { tasksFeature } from './tasks/feature.ts';
import { timetableFeature } from './timetable/feature.ts';
import { timetableImportFeature } from './timetableImport/feature.ts';
import { weatherFeature } from './weather/feature.ts';

// Later features build on earlier ones. Account deletion runs their handlers in reverse.
const productFeatures = combineFeatures([
  authFeature,
  accountFeature,
  classesFeature,
  schoolCalendarFeature,
  schoolsFeature,
  subjectsFeature,
  tasksFeature,
  timetableFeature,
  timetableImportFeature,
  substitutionsFeature,
  eventsFeature,
  calendarImportFeature,
  calendarExportFeature,
  weatherFeature,
  chatFeature,
  attachmentsFeature,
  nextcloudFeature,
  lettersFeature,
  remindersFeature,
  notificationsFeature,
  gradesFeature,
  notesFeature,
]);

export const registry: Registry = combineFeatures([
  productFeatures,
  createSyncFeature(productFeatures.collections),
  { routes: [...healthRoutes, ...operatorRoutes], jobs: [purgeRateLimitsJob] },
]);
