import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

// URLs and headers can hold secrets and user text, so only the route template is logged.
function summarizeRequest(request: Request, response: Response, responseTimeMs: number): object {
  const route: unknown = response.locals.routePath;
  return { method: request.method, route, status: response.statusCode, responseTimeMs };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: { reqId: 'requestId' },
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    customSuccessObject: (request, response, entry: { responseTime: number }) =>
      summarizeRequest(request, response, entry.responseTime),
    customErrorObject: (request, response, _error, entry: { responseTime: number }) =>
      summarizeRequest(request, response, entry.responseTime),
  });
}
