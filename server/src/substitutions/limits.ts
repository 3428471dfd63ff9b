import { PlanError } from './planError.ts';

export const MAX_PLAN_BYTES = 5 * 1024 * 1024;
export const MAX_NOTE_LENGTH = 500;
export const PARSE_TIMEOUT_MS = 20_000;

export function createParseLimitError(): PlanError {
  return new PlanError('plan_too_large', `Parsing exceeds the heap, the stack or PARSE_TIMEOUT_MS ${PARSE_TIMEOUT_MS}`);
}
