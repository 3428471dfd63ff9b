import { z } from 'zod';
import { defineRoute, type Route } from '../http/route.ts';
import { classParamsSchema } from '../http/schemas.ts';
import { setPeriodTimes } from './periodTimes.ts';
import { periodScheduleInputSchema, periodScheduleSchema, slotEditsSchema, timetableSlotSchema } from './schemas.ts';
import { editSlots } from './service.ts';

export const timetableRoutes: Route[] = [
  defineRoute({
    method: 'patch',
    path: '/classes/{classId}/timetable-slots',
    operationId: 'editTimetableSlots',
    summary: "Create, change and delete slots of a class's timetable, all or none",
    params: classParamsSchema,
    body: slotEditsSchema,
    response: z.object({ timetableSlots: z.array(timetableSlotSchema).describe('The edited slots') }),
    handle: async ({ context, params, body }) => ({
      timetableSlots: await editSlots(context, params.classId, body.edits),
    }),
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
