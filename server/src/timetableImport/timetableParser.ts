import { ParserPool } from '../parserProcess/parserPool.ts';
import { createParseLimitError, PARSE_TIMEOUT_MS } from '../substitutions/limits.ts';
import type { ParsedTimetable } from './schemas.ts';

export interface TimetableParserInput {
  bytes: Buffer;
  className: string;
}

/** Runs `parseTimetable` in a child process. */
export const timetableParser = new ParserPool<TimetableParserInput, ParsedTimetable>({
  entryUrl: new URL('./parserMain', import.meta.url),
  timeoutMs: PARSE_TIMEOUT_MS,
  createLimitError: createParseLimitError,
});
