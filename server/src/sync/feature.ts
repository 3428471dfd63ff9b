import { z } from 'zod';
import type { Feature } from '../feature.ts';
import { defineRoute } from '../http/route.ts';
import { classParamsSchema, idSchema } from '../http/schemas.ts';
import { defineInternalData } from '../userData/handlers.ts';
import type { Collection, ScopeType } from './collection.ts';
import { cursorSchema, INITIAL_CURSOR } from './cursor.ts';
import type { ScopeContents } from './pagePlan.ts';
import { pullChanges, type ChangesPage } from './pull.ts';
import { idempotencyKeys } from './tables.ts';

const changesQuerySchema = z.strictObject({ since: cursorSchema.default(INITIAL_CURSOR) });

function getScopeContents(scopeType: ScopeType, collections: Collection[]): ScopeContents {
  return { scopeType, collections: collections.filter(({ scopeTypes }) => scopeTypes.includes(scopeType)) };
}

function buildChangesSchema(id: string, { collections }: ScopeContents): z.ZodType<ChangesPage> {
  const recordSchemas = Object.fromEntries(collections.map(({ name, schema }) => [name, z.array(schema)]));
  return z
    .object({ ...recordSchemas, cursor: z.string(), revision: z.int(), hasMore: z.boolean(), reset: z.boolean() })
    .meta({ id });
}

/** Declares the pull routes, whose responses have one array for each of `collections`. */
export function createSyncFeature(collections: Collection[]): Feature {
  const userContents = getScopeContents('user', collections);
  const classContents = getScopeContents('class', collections);
  const schoolContents = getScopeContents('school', collections);
  return {
    userData: [defineInternalData(idempotencyKeys)],
    routes: [
      defineRoute({
        method: 'get',
        path: '/me/changes',
        operationId: 'getUserChanges',
        summary: "Pull the changes of the caller's own scope",
        query: changesQuerySchema,
        response: buildChangesSchema('UserChanges', userContents),
        handle: ({ context, query }) => pullChanges(context, userContents, context.userId, query.since),
      }),
      defineRoute({
        method: 'get',
        path: '/classes/{classId}/changes',
        operationId: 'getClassChanges',
        summary: 'Pull the changes of a class',
        params: classParamsSchema,
        query: changesQuerySchema,
        response: buildChangesSchema('ClassChanges', classContents),
        handle: ({ context, params, query }) => pullChanges(context, classContents, params.classId, query.since),
      }),
      defineRoute({
        method: 'get',
        path: '/schools/{schoolId}/changes',
        operationId: 'getSchoolChanges',
        summary: 'Pull the changes of a school',
        params: z.strictObject({ schoolId: idSchema }),
        query: changesQuerySchema,
        response: buildChangesSchema('SchoolChanges', schoolContents),
        handle: ({ context, params, query }) => pullChanges(context, schoolContents, params.schoolId, query.since),
      }),
    ],
  };
}
