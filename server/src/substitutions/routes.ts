import { readRawBody } from '../http/requestInput.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { classParamsSchema, idParamsSchema } from '../http/schemas.ts';
import { authorizeFileRead } from './classPlan.ts';
import { deleteFeed, previewFeed, refreshFeed, saveFeed } from './feed/service.ts';
import { deleteManualSubstitution, setLessonChange } from './manualChanges.ts';
import { MAX_PLAN_BYTES } from './limits.ts';
import { importPlanFile } from './planImport.ts';
import {
  feedInputSchema,
  feedSchema,
  lessonChangeSchema,
  planImportQuerySchema,
  planPreviewSchema,
  substitutionListSchema,
} from './schemas.ts';

export const substitutionRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/classes/{classId}/lesson-changes',
    operationId: 'setLessonChange',
    summary: 'Cancel or move a lesson, or give it another room or teacher; returns the records written',
    params: classParamsSchema,
    body: lessonChangeSchema,
    response: substitutionListSchema,
    handle: async ({ context, params, body }) => ({
      substitutions: await setLessonChange(context, params.classId, body),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/substitutions/{id}',
    operationId: 'deleteSubstitution',
    summary: 'Withdraw a manual substitution, and the other end of a move',
    params: idParamsSchema,
    response: substitutionListSchema,
    handle: async ({ context, params }) => ({ substitutions: await deleteManualSubstitution(context, params.id) }),
  }),
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/substitution-imports',
    operationId: 'importSubstitutionPlan',
    summary: 'Read one plan file; with dryRun=true, store nothing',
    params: classParamsSchema,
    query: planImportQuerySchema,
    acceptsBytes: true,
    response: planPreviewSchema,
    async handle({ context, params, query, request, response }) {
      await authorizeFileRead(context, params.classId);
      return importPlanFile(context, params.classId, await readRawBody(request, response, MAX_PLAN_BYTES), query);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/substitution-feed/preview',
    operationId: 'previewSubstitutionFeed',
    summary: 'Fetch a feed and return what it holds for the class, storing nothing',
    params: classParamsSchema,
    body: feedInputSchema,
    response: planPreviewSchema,
    handle: ({ context, params, body }) => previewFeed(context, params.classId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/classes/{classId}/substitution-feed',
    operationId: 'saveSubstitutionFeed',
    summary: "Set the feed of the class's school and the class's name in it",
    params: classParamsSchema,
    body: feedInputSchema,
    response: feedSchema,
    handle: ({ context, params, body }) => saveFeed(context, params.classId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/substitution-feed/refresh',
    operationId: 'refreshSubstitutionFeed',
    summary: 'Fetch the feed now; a failure is reported in the returned record',
    params: classParamsSchema,
    response: feedSchema,
    handle: ({ context, params }) => refreshFeed(context, params.classId),
  }),
  defineRoute({
    method: 'delete',
    path: '/classes/{classId}/substitution-feed',
    operationId: 'deleteSubstitutionFeed',
    summary: "Remove the feed of the class's school, its login and its upcoming entries",
    params: classParamsSchema,
    response: feedSchema,
    handle: ({ context, params }) => deleteFeed(context, params.classId),
  }),
];
