import { defineRoute, type Route } from '../http/route.ts';
import { classParamsSchema, idParamsSchema, versionQuerySchema } from '../http/schemas.ts';
import { setPeriodTimes } from './periodTimes.ts';
import {
  newSlotSchema,
  periodScheduleInputSchema,
  periodScheduleSchema,
  slotPatchSchema,
  timetableSlotSchema,
} from './schemas.ts';
import { clearTimetable, createSlot, editSlot } from './service.ts';

export const timetableRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/timetable-slots',
    operationId: 'createTimetableSlot',
    summary: "Add one period of a subject to a class's timetable",
    body: newSlotSchema,
    response: timetableSlotSchema,
    status: 201,
    handle: ({ context, body }) => createSlot(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/timetable-slots/{id}',
    operationId: 'updateTimetableSlot',
    summary: 'Change or restore a timetable slot',
    params: idParamsSchema,
    body: slotPatchSchema,
    response: timetableSlotSchema,
    handle: ({ context, params, body }) => editSlot(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/timetable-slots/{id}',
    operationId: 'deleteTimetableSlot',
    summary: 'Turn a timetable slot into a tombstone',
    params: idParamsSchema,
    query: versionQuerySchema,
    response: timetableSlotSchema,
    handle: ({ context, params, query }) => editSlot(context, params.id, { version: query.version, deleted: true }),
  }),
  defineRoute({
    method: 'delete',
    path: '/classes/{classId}/timetable-slots',
    operationId: 'clearTimetable',
    summary: "Delete all of a class's timetable slots",
    params: classParamsSchema,
    handle: ({ context, params }) => clearTimetable(context, params.classId),
  }),
  defineRoute({
    method: 'put',
    path: '/classes/{classId}/period-schedule',
    operationId: 'setPeriodTimes',
    summary: "Set the start and end times of a class's periods",
    params: classParamsSchema,
    body: periodScheduleInputSchema,
    response: periodScheduleSchema,
    handle: ({ context, params, body }) => setPeriodTimes(context, params.classId, body.periods),
  }),
];
