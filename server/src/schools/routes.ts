import { classSchema, inviteCodeSchema } from '../classes/schemas.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { classParamsSchema, idSchema } from '../http/schemas.ts';
import { linkSchool, regenerateSchoolCode, removeLinkedClass, unlinkSchool } from './linking.ts';
import { linkedClassSchema, schoolSchema } from './schemas.ts';

export const schoolRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/school-link',
    operationId: 'linkSchool',
    summary: 'Link a class to the school that a school code stands for',
    params: classParamsSchema,
    body: inviteCodeSchema,
    response: classSchema,
    handle: ({ context, params, body }) => linkSchool(context, params.classId, body.code, context.ipAddress),
  }),
  defineRoute({
    method: 'delete',
    path: '/classes/{classId}/school-link',
    operationId: 'unlinkSchool',
    summary: "Separate a class from its school's other classes",
    params: classParamsSchema,
    response: classSchema,
    handle: ({ context, params }) => unlinkSchool(context, params.classId),
  }),
  defineRoute({
    method: 'delete',
    path: '/classes/{classId}/linked-classes/{linkedClassId}',
    operationId: 'removeLinkedClass',
    summary: 'Unlink a class that was linked to the school later, and replace the school code',
    params: classParamsSchema.extend({ linkedClassId: idSchema }),
    response: linkedClassSchema,
    handle: ({ context, params }) => removeLinkedClass(context, params.classId, params.linkedClassId),
  }),
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/school-code',
    operationId: 'regenerateSchoolCode',
    summary: "Replace the code of a class's school; linked classes stay linked",
    params: classParamsSchema,
    response: schoolSchema,
    handle: ({ context, params }) => regenerateSchoolCode(context, params.classId),
  }),
];
