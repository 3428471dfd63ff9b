import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import type { Route } from './route.ts';
import { idSchema } from './schemas.ts';

const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } } as const;

const errorSchema = z
  .object({ code: z.string(), message: z.string(), currentRecord: z.unknown().optional() })
  .meta({ id: 'Error' });
const idempotencyHeaderSchema = z.object({ 'Idempotency-Key': idSchema.optional() });

function buildRequestContent(route: Route): ZodOpenApiContentObject {
  return {
    ...(route.body && { 'application/json': { schema: route.body } }),
    ...(route.acceptsBytes && { 'application/octet-stream': BINARY_CONTENT }),
  };
}

function buildSuccessResponse(route: Route): ZodOpenApiResponsesObject {
  if (route.response) {
    return {
      [route.status ?? 200]: { description: 'Success', content: { 'application/json': { schema: route.response } } },
    };
  }
  if (route.responseMediaType) {
    return { 200: { description: 'Success', content: { [route.responseMediaType]: BINARY_CONTENT } } };
  }
  return { 204: { description: 'Success' } };
}

function buildOperation(route: Route): ZodOpenApiOperationObject {
  const hasBody = route.body !== undefined || route.acceptsBytes;
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.isPublic ? [] : undefined,
    requestParams: {
      ...(route.params instanceof z.ZodObject && { path: route.params }),
      ...(route.query instanceof z.ZodObject && { query: route.query }),
      ...(!route.isPublic && route.method !== 'get' && { header: idempotencyHeaderSchema }),
    },
    requestBody: hasBody ? { required: true, content: buildRequestContent(route) } : undefined,
    responses: {
      ...buildSuccessResponse(route),
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = { ...paths[route.path], [route.method]: buildOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Ranzen API', version: '1' },
    security: [{ bearerToken: [] }],
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
