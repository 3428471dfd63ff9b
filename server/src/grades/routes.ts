import { z } from 'zod';
import { defineRoute, type Route } from '../http/route.ts';
import { idParamsSchema, versionQuerySchema } from '../http/schemas.ts';
import { gradePatchSchema, gradeScaleSchema, gradeSchema, gradeSettingsSchema, newGradeSchema } from './schemas.ts';
import { createGrade, editGrade, setGradeScale } from './service.ts';

export const gradeRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/grades',
    operationId: 'createGrade',
    summary: "Record a grade, by default on the caller's scale",
    body: newGradeSchema,
    response: gradeSchema,
    status: 201,
    handle: ({ context, body }) => createGrade(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/grades/{id}',
    operationId: 'updateGrade',
    summary: 'Change or restore a grade',
    params: idParamsSchema,
    body: gradePatchSchema,
    response: gradeSchema,
    handle: ({ context, params, body }) => editGrade(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/grades/{id}',
    operationId: 'deleteGrade',
    summary: 'Turn a grade into a tombstone that can be restored for 30 days',
    params: idParamsSchema,
    query: versionQuerySchema,
    response: gradeSchema,
    handle: ({ context, params, query }) => editGrade(context, params.id, { version: query.version, deleted: true }),
  }),
  defineRoute({
    method: 'put',
    path: '/me/grade-settings',
    operationId: 'setGradeScale',
    summary: "Set the scale of the caller's new grades",
    body: z.strictObject({ scale: gradeScaleSchema }),
    response: gradeSettingsSchema,
    handle: ({ context, body }) => setGradeScale(context, body.scale),
  }),
];
