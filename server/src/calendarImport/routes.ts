import { z } from 'zod';
import { readRawBody } from '../http/requestInput.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { classParamsSchema, idSchema } from '../http/schemas.ts';
import { fetchCalendar, MAX_ICS_BYTES } from './fetchCalendar.ts';
import { importCalendar } from './importCalendar.ts';
import {
  calendarImportSchema,
  importQuerySchema,
  importResultSchema,
  importUrlSchema,
  undoResultSchema,
} from './schemas.ts';
import { listUndoableImports, undoImport } from './undoImport.ts';

export const calendarImportRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/calendar-imports',
    operationId: 'importCalendar',
    summary: 'Import or preview an ICS file, sent as bytes or named by its URL',
    params: classParamsSchema,
    query: importQuerySchema,
    body: importUrlSchema.optional(),
    acceptsBytes: true,
    response: importResultSchema,
    handle: ({ context, params, query, body, request, response }) =>
      importCalendar(context, params.classId, query, () =>
        body ? fetchCalendar(context.outboundClient, body.url) : readRawBody(request, response, MAX_ICS_BYTES),
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/classes/{classId}/calendar-imports',
    operationId: 'listCalendarImports',
    summary: 'List the imports of the last 30 days that the caller can undo',
    params: classParamsSchema,
    response: z.object({ imports: z.array(calendarImportSchema) }),
    handle: async ({ context, params }) => ({ imports: await listUndoableImports(context, params.classId) }),
  }),
  defineRoute({
    method: 'delete',
    path: '/classes/{classId}/calendar-imports/{importId}',
    operationId: 'undoCalendarImport',
    summary: 'Undo an import, except for events that were changed since',
    params: classParamsSchema.extend({ importId: idSchema }),
    response: undoResultSchema,
    handle: ({ context, params }) => undoImport(context, params.classId, params.importId),
  }),
];
