import { runInNewContext } from 'node:vm';
import { z } from 'zod';
import { PlanError } from '../planError.ts';

export const MAX_PLAN_BYTES = 5 * 1024 * 1024;
const PARSE_TIMEOUT_MS = 5000;

const timeoutErrorSchema = z.object({ code: z.literal('ERR_SCRIPT_EXECUTION_TIMEOUT') });

/**
 * Runs the synchronous `parse` with a timeout. Deeply nested HTML takes quadratic time and overflows the stack well
 * within MAX_PLAN_BYTES, and only `node:vm` can interrupt synchronous code.
 */
export function parseWithinLimits<Result>(parse: () => Result): Result {
  try {
    // The script's value is the return value of `parse`.
    return runInNewContext('parse()', { parse }, { timeout: PARSE_TIMEOUT_MS }) as Result;
  } catch (error) {
    if (error instanceof RangeError || timeoutErrorSchema.safeParse(error).success) {
      throw new PlanError('plan_too_large', `Parsing exceeds the stack size or PARSE_TIMEOUT_MS ${PARSE_TIMEOUT_MS}`);
    }
    throw error;
  }
}
