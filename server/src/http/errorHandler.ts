import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { findSqlState } from '../database/database.ts';
import { ApiError, RateLimitError } from './errors.ts';
import { REQUEST_ID_HEADER } from './requestLogger.ts';

const UNIQUE_VIOLATION = '23505';

// The shape of errors that Express and its body parsers raise for a malformed request.
const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  type: z.string().default('url.decode.failed'),
  limit: z.number().optional(),
});

function convertToApiError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) {
    return error;
  }
  if (findSqlState(error) === UNIQUE_VIOLATION) {
    return new ApiError(409, 'already_exists', 'A record with the same id or unique value exists');
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.status === 413) {
    return new ApiError(413, 'payload_too_large', `Request body exceeds the limit of ${clientError.limit} bytes`);
  }
  return clientError && new ApiError(clientError.status, 'invalid_request', `Malformed request: ${clientError.type}`);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const expectedError = convertToApiError(error);
    if (!expectedError) {
      logger.error({ error, requestId: response.get(REQUEST_ID_HEADER) }, 'Unhandled request error');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (expectedError instanceof RateLimitError) {
      response.set('Retry-After', String(expectedError.retryAfterSeconds));
    }
    const { status, code, message, details } =
      expectedError ?? new ApiError(500, 'internal_error', 'Internal server error');
    response.status(status).json({ code, message, ...details });
  };
}
