import { readRawBody } from '../http/requestInput.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { classParamsSchema } from '../http/schemas.ts';
import { authorizeFileRead } from '../substitutions/classPlan.ts';
import { MAX_PLAN_BYTES } from '../substitutions/limits.ts';
import { timetableImportSchema, timetablePreviewQuerySchema, timetablePreviewSchema } from './schemas.ts';
import { importTimetable, previewTimetable } from './service.ts';

export const timetableImportRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/timetable-imports/preview',
    operationId: 'previewTimetableImport',
    summary: 'Read an Untis GPU001 export or a CSV grid, storing nothing',
    params: classParamsSchema,
    query: timetablePreviewQuerySchema,
    acceptsBytes: true,
    response: timetablePreviewSchema,
    async handle({ context, params, query, request, response }) {
      await authorizeFileRead(context, params.classId);
      const bytes = await readRawBody(request, response, MAX_PLAN_BYTES);
      return previewTimetable(context, params.classId, bytes, query.className);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/timetable-imports',
    operationId: 'importTimetable',
    summary: "Replace a class's timetable with the courses of a preview",
    params: classParamsSchema,
    body: timetableImportSchema,
    handle: ({ context, params, body }) => importTimetable(context, params.classId, body),
  }),
];
