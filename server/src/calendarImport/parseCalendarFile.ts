import { ApiError } from '../http/errors.ts';
import type { ParsedCalendar, ParseOptions } from './parser/types.ts';
import { sendParserRequest } from './parserProcess.ts';

const FAILURE_MESSAGES = {
  invalid_ics: 'File could not be read',
  ics_too_many_events: 'The file exceeds the limit of 5,000 occurrences or of 5 million description characters',
};

let lastParserRun: Promise<unknown> = Promise.resolve();

/**
 * Parses in a child process, which has its own time zone, cannot stall other requests and is ended on a timeout.
 * One runs at a time, so that imports take at most one core.
 */
export async function parseCalendarFile(bytes: Buffer, options: ParseOptions): Promise<ParsedCalendar> {
  const parserRun = lastParserRun.then(() => sendParserRequest({ bytes, options }));
  lastParserRun = Promise.allSettled([parserRun]);
  const response = await parserRun;
  if ('failure' in response) {
    throw new ApiError(422, response.failure, FAILURE_MESSAGES[response.failure]);
  }
  return response.calendar;
}
