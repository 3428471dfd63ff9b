import { z } from 'zod';
import { definePublicRoute, defineRoute, type Route } from '../http/route.ts';
import { classParamsSchema, idParamsSchema } from '../http/schemas.ts';
import { federalStateSchema } from '../schools/federalStates.ts';
import { listHolidays } from './holidays.ts';
import {
  holidaySchema,
  newSchoolFreeDaySchema,
  schoolCalendarSchema,
  schoolFreeDaySchema,
  weekRotationInputSchema,
  weekRotationSchema,
} from './schemas.ts';
import {
  createSchoolFreeDay,
  deleteSchoolFreeDay,
  deleteWeekRotation,
  getSchoolCalendar,
  setWeekRotation,
} from './service.ts';

export const schoolCalendarRoutes: Route[] = [
  // Public, because the ODbL requires offering a machine-readable copy of the school holiday data.
  definePublicRoute({
    method: 'get',
    path: '/holidays',
    operationId: 'listHolidays',
    summary: 'List the public and school holidays of a federal state',
    query: z.strictObject({ federalState: federalStateSchema }),
    response: z.object({ holidays: z.array(holidaySchema) }),
    handle: ({ query }) => ({ holidays: listHolidays(query.federalState) }),
  }),
  defineRoute({
    method: 'get',
    path: '/classes/{classId}/school-days',
    operationId: 'getSchoolCalendar',
    summary: "List a class's school days and holidays in this school year and the next",
    params: classParamsSchema,
    response: schoolCalendarSchema,
    handle: ({ context, params }) => getSchoolCalendar(context, params.classId),
  }),
  defineRoute({
    method: 'post',
    path: '/school-free-days',
    operationId: 'createSchoolFreeDay',
    summary: 'Mark a date range as school-free for a class',
    body: newSchoolFreeDaySchema,
    response: schoolFreeDaySchema,
    status: 201,
    handle: ({ context, body }) => createSchoolFreeDay(context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/school-free-days/{id}',
    operationId: 'deleteSchoolFreeDay',
    summary: 'Delete a school-free date range',
    params: idParamsSchema,
    response: schoolFreeDaySchema,
    handle: ({ context, params }) => deleteSchoolFreeDay(context, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/classes/{classId}/week-rotation',
    operationId: 'setWeekRotation',
    summary: "Set how a class's A and B weeks alternate",
    params: classParamsSchema,
    body: weekRotationInputSchema,
    response: weekRotationSchema,
    handle: ({ context, params, body }) => setWeekRotation(context, params.classId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/classes/{classId}/week-rotation',
    operationId: 'deleteWeekRotation',
    summary: "Turn off a class's A and B weeks",
    params: classParamsSchema,
    response: weekRotationSchema,
    handle: ({ context, params }) => deleteWeekRotation(context, params.classId),
  }),
];
