import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** Logs one line per request. URLs and headers can hold secrets and user text, so it names only the route template. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('close', () => {
      const route: unknown = response.locals.routePath;
      const responseTimeMs = Math.round(performance.now() - startTime);
      // The proxy polls /health every few seconds.
      const level = route === '/health' && response.statusCode === 200 ? 'debug' : 'info';
      logger[level](
        { requestId, method: request.method, route, status: response.statusCode, responseTimeMs },
        response.writableEnded ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
}
