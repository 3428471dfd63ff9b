import { fork } from 'node:child_process';
import { extname } from 'node:path';
import { ApiError } from '../http/errors.ts';
import { SCHOOL_TIME_ZONE } from '../time/plainDate.ts';
import type { ParsedCalendar, ParseOptions, ParserRequest, ParserResponse } from './parser/types.ts';

// The extension is .ts in the source tree and .js in the build.
const PARSER_ENTRY = new URL(`./parser/main${extname(import.meta.url)}`, import.meta.url);
const PARSER_TIMEOUT_MS = 10_000;
const PARSER_HEAP_MEGABYTES = 512;

const FAILURE_MESSAGES = {
  invalid_ics: 'File could not be read',
  ics_too_many_events: 'The file exceeds the limit of 5,000 occurrences or of 5 million description characters',
};

let lastParserRun: Promise<unknown> = Promise.resolve();

function runParserProcess(request: ParserRequest): Promise<ParserResponse> {
  return new Promise((resolve, reject) => {
    const parser = fork(PARSER_ENTRY, {
      env: { TZ: SCHOOL_TIME_ZONE, NODE_OPTIONS: `--max-old-space-size=${PARSER_HEAP_MEGABYTES}` },
      serialization: 'advanced',
      timeout: PARSER_TIMEOUT_MS,
      // The warnings of node-ical quote the file, and logs must hold no user text.
      stdio: 'ignore',
    });
    parser.once('message', resolve);
    parser.on('error', reject);
    parser.once('close', (exitCode, signal) => {
      // The timeout and the heap limit each end the process with a signal.
      if (signal) {
        resolve({ failure: 'ics_too_many_events' });
      } else {
        reject(new Error(`The ICS parser exited with code ${exitCode} and without a response`));
      }
    });
    parser.send(request);
  });
}

/**
 * Parses in a child process, which has its own time zone, cannot stall other requests and is ended on a timeout.
 * One runs at a time, so that imports take at most one core.
 */
export async function parseCalendarFile(bytes: Buffer, options: ParseOptions): Promise<ParsedCalendar> {
  const parserRun = lastParserRun.then(() => runParserProcess({ bytes, options }));
  lastParserRun = Promise.allSettled([parserRun]);
  const response = await parserRun;
  if ('failure' in response) {
    throw new ApiError(422, response.failure, FAILURE_MESSAGES[response.failure]);
  }
  return response.calendar;
}
