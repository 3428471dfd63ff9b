import { ApiError } from '../http/errors.ts';
import { ParserPool } from '../parserProcess/parserPool.ts';
import { createParseLimitError, PARSE_TIMEOUT_MS } from './limits.ts';
import type { PlanPage } from './parsers/types.ts';
import { PLAN_FAILURES, PlanError } from './planError.ts';

export interface PlanParserInput {
  bytes: Buffer;
  referenceDate: string;
}

const planParser = new ParserPool<PlanParserInput, PlanPage>({
  entryUrl: new URL('./parserMain', import.meta.url),
  timeoutMs: PARSE_TIMEOUT_MS,
  createLimitError: createParseLimitError,
});

/** A PlanError of the child process arrives as a plain ApiError. */
function restorePlanError(error: ApiError): ApiError {
  const code = PLAN_FAILURES.find((failure) => failure === error.code);
  return code ? new PlanError(code, error.message) : error;
}

/** Runs `parsePlanPage` in a child process. `sourceKey` is the uploader's id or the page's URL. */
export async function parsePlanFile(bytes: Buffer, referenceDate: string, sourceKey: string): Promise<PlanPage> {
  try {
    return await planParser.parse({ bytes, referenceDate }, sourceKey);
  } catch (error) {
    throw error instanceof ApiError ? restorePlanError(error) : error;
  }
}
