import type { Request, Response } from 'express';
import { z } from 'zod';
import { authenticateRequest } from '../auth/sessions.ts';
import type { Dependencies, RequestContext } from '../dependencies.ts';
import { parseInput, readJsonBody } from './requestInput.ts';
import { sendJson } from './sendJson.ts';

export interface RouteContract<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An OpenAPI path template, such as /tasks/{id}. */
  path: string;
  operationId: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Declares a binary request body, which the handler takes from `readRawBody` or streams from `request`. */
  acceptsBytes?: boolean;
  /** The JSON response. Without `response` or `responseMediaType` the route answers 204. */
  response?: z.ZodType<Result>;
  /** Declares a response other than JSON, which the handler writes to `response` itself. */
  responseMediaType?: string;
  status?: 200 | 201;
}

interface RouteDefinition<Context, Params, Query, Body, Result> extends RouteContract<Params, Query, Body, Result> {
  handle(input: {
    context: Context;
    params: Params;
    query: Query;
    body: Body;
    request: Request;
    response: Response;
  }): Promise<NoInfer<Result>> | NoInfer<Result>;
}

export interface Route extends RouteContract {
  isPublic: boolean;
  serve(dependencies: Dependencies, request: Request, response: Response): Promise<void>;
}

// Stands for a request part that the route does not declare and therefore cannot read.
const undeclaredSchema = z.custom<never>();

async function serveRequest<Context, Params, Query, Body, Result>(
  definition: RouteDefinition<Context, Params, Query, Body, Result>,
  context: Context,
  request: Request,
  response: Response,
): Promise<void> {
  const jsonBody = definition.body && (await readJsonBody(request, response));
  const result = await definition.handle({
    context,
    params: parseInput('params', definition.params ?? undeclaredSchema, request.params),
    query: parseInput('query', definition.query ?? undeclaredSchema, request.query),
    body: parseInput('body', definition.body ?? undeclaredSchema, jsonBody),
    request,
    response,
  });
  if (definition.response) {
    await sendJson(response.status(definition.status ?? 200), result);
  } else if (!definition.responseMediaType) {
    response.status(204).end();
  }
}

/** Declares a route that requires a session. One declaration gives validation, handler types and the OpenAPI entry. */
export function defineRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<RequestContext, Params, Query, Body, Result>,
): Route {
  return {
    ...definition,
    isPublic: false,
    serve: async (dependencies, request, response) =>
      serveRequest(definition, await authenticateRequest(dependencies, request), request, response),
  };
}

export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<Dependencies, Params, Query, Body, Result>,
): Route {
  return {
    ...definition,
    isPublic: true,
    serve: (dependencies, request, response) => serveRequest(definition, dependencies, request, response),
  };
}
