import { ApiError } from '../http/errors.ts';

export const PLAN_FAILURES = [
  'plan_unrecognized',
  'plan_login_page',
  'plan_missing_column',
  'plan_unreadable_rows',
  'plan_too_large',
  'feed_invalid_url',
  'feed_unreachable',
  'feed_timeout',
  'feed_login_rejected',
  'feed_not_found',
  'feed_rate_limited',
  'feed_server_error',
  'feed_too_many_pages',
] as const;

export type PlanFailure = (typeof PLAN_FAILURES)[number];

/** A school's plan could not be fetched or read. */
export class PlanError extends ApiError {
  constructor(
    override readonly code: PlanFailure,
    message: string,
    /** From the school server's Retry-After header. */
    readonly retryAt?: Date,
  ) {
    super(422, code, message);
  }
}
