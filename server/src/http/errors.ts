/** An expected failure. The app translates `code`; `details` are added to the response body. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export class ValidationError extends ApiError {
  constructor(message: string) {
    super(400, 'invalid_request', message);
  }
}

export class UnauthorizedError extends ApiError {
  constructor() {
    super(401, 'unauthorized', 'Bearer token is missing, expired or revoked');
  }
}

export class ForbiddenError extends ApiError {
  constructor(message: string) {
    super(403, 'forbidden', message);
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName: string) {
    super(404, 'not_found', `${resourceName} does not exist or is not visible to the caller`);
  }
}

export class VersionConflictError extends ApiError {
  constructor(currentRecord: unknown) {
    super(409, 'version_conflict', 'Changed by someone else', { currentRecord });
  }
}

export class RateLimitError extends ApiError {
  constructor(
    maxAttempts: number,
    readonly retryAfterSeconds: number,
  ) {
    super(429, 'rate_limited', `Limit of ${maxAttempts} attempts reached; retry after ${retryAfterSeconds} s`);
  }
}
