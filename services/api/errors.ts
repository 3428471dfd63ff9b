import type { SyncedRecord } from './types';

/** The request failed or timed out without a response. The server may still have processed it. */
export class NetworkError extends Error {
  constructor(cause?: unknown) {
    super('Request ended without a response', { cause });
  }
}

export class ApiError extends Error {
  constructor(
    readonly status: number,
    /** Absent when a proxy answered instead of the API. */
    readonly code: string | undefined,
    /** Set on a version conflict. */
    readonly currentRecord?: SyncedRecord,
  ) {
    super(`Request failed with status ${status} and code ${code}`);
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
