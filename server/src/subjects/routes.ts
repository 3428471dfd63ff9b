import { defineRoute, type Route } from '../http/route.ts';
import { classParamsSchema, idParamsSchema } from '../http/schemas.ts';
import {
  newSubjectSchema,
  subjectPatchSchema,
  subjectSchema,
  subjectSelectionInputSchema,
  subjectSelectionSchema,
} from './schemas.ts';
import { setHiddenSubjects } from './selections.ts';
import { createSubject, updateSubject } from './service.ts';

export const subjectRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/subjects',
    operationId: 'createSubject',
    summary: 'Add a subject to a class, or return the one with the same name',
    body: newSubjectSchema,
    response: subjectSchema,
    status: 201,
    handle: ({ context, body }) => createSubject(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/subjects/{id}',
    operationId: 'updateSubject',
    summary: 'Change, archive or unarchive a subject',
    params: idParamsSchema,
    body: subjectPatchSchema,
    response: subjectSchema,
    handle: ({ context, params, body }) => updateSubject(context, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/classes/{classId}/subject-selection',
    operationId: 'setHiddenSubjects',
    summary: 'Set the subjects that the caller does not take',
    params: classParamsSchema,
    body: subjectSelectionInputSchema,
    response: subjectSelectionSchema,
    handle: ({ context, params, body }) => setHiddenSubjects(context, params.classId, body.hiddenSubjectIds),
  }),
];
