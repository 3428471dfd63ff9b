import { z } from 'zod';
import type { Feature } from '../feature.ts';
import { defineRoute } from '../http/route.ts';
import { classParamsSchema, idSchema } from '../http/schemas.ts';
import { defineInternalData } from '../userData/handlers.ts';
import type { Collection } from './collection.ts';
import { cursorSchema, INITIAL_CURSOR } from './cursor.ts';
import { pullChanges, type ChangesPage } from './pull.ts';
import { idempotencyKeys } from './tables.ts';

const changesQuerySchema = z.strictObject({ since: cursorSchema.default(INITIAL_CURSOR) });

function buildChangesSchema(id: string, collections: Collection[]): z.ZodType<ChangesPage> {
  const recordSchemas = Object.fromEntries(collections.map(({ name, schema }) => [name, z.array(schema)]));
  return z
    .object({ ...recordSchemas, cursor: z.string(), revision: z.int(), hasMore: z.boolean(), reset: z.boolean() })
    .meta({ id });
}

/** Declares the pull routes, whose responses have one array for each of `collections`. */
export function createSyncFeature(collections: Collection[]): Feature {
  const userCollections = collections.filter(({ scopeTypes }) => scopeTypes.includes('user'));
  const classCollections = collections.filter(({ scopeTypes }) => scopeTypes.includes('class'));
  const schoolCollections = collections.filter(({ scopeTypes }) => scopeTypes.includes('school'));
  return {
    userData: [defineInternalData(idempotencyKeys)],
    routes: [
      defineRoute({
        method: 'get',
        path: '/me/changes',
        operationId: 'getUserChanges',
        summary: "Pull the changes of the caller's own scope",
        query: changesQuerySchema,
        response: buildChangesSchema('UserChanges', userCollections),
        handle: ({ context, query }) => pullChanges(context, userCollections, context.userId, query.since),
      }),
      defineRoute({
        method: 'get',
        path: '/classes/{classId}/changes',
        operationId: 'getClassChanges',
        summary: 'Pull the changes of a class',
        params: classParamsSchema,
        query: changesQuerySchema,
        response: buildChangesSchema('ClassChanges', classCollections),
        handle: ({ context, params, query }) => pullChanges(context, classCollections, params.classId, query.since),
      }),
      defineRoute({
        method: 'get',
        path: '/schools/{schoolId}/changes',
        operationId: 'getSchoolChanges',
        summary: 'Pull the changes of a school',
        params: z.strictObject({ schoolId: idSchema }),
        query: changesQuerySchema,
        response: buildChangesSchema('SchoolChanges', schoolCollections),
        handle: ({ context, params, query }) => pullChanges(context, schoolCollections, params.schoolId, query.since),
      }),
    ],
  };
}
