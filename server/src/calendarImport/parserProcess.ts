import { fork, type ChildProcess } from 'node:child_process';
import { extname } from 'node:path';
import { SCHOOL_TIME_ZONE } from '../time/plainDate.ts';
import type { ParserRequest, ParserResponse } from './parser/types.ts';

// The extension is .ts in the source tree and .js in the build.
const PARSER_ENTRY = new URL(`./parser/main${extname(import.meta.url)}`, import.meta.url);
const PARSE_TIMEOUT_MS = 10_000;
const HEAP_MEGABYTES = 512;
// Starting the process takes longer than parsing most files, and an import follows its preview within seconds.
const IDLE_TIMEOUT_MS = 60_000;

let runningParser: ChildProcess | undefined;
let stopTimer: NodeJS.Timeout | undefined;

function startParserProcess(): ChildProcess {
  const parser = fork(PARSER_ENTRY, {
    env: { TZ: SCHOOL_TIME_ZONE, NODE_OPTIONS: `--max-old-space-size=${HEAP_MEGABYTES}` },
    serialization: 'advanced',
    // The warnings of node-ical quote the file, and logs must hold no user text.
    stdio: 'ignore',
  });
  // An idle parser must not keep the server from exiting.
  parser.unref();
  parser.channel?.unref();
  return parser;
}

export function stopParserProcess(): void {
  runningParser?.kill();
  runningParser = undefined;
}

function scheduleStop(delayMs: number): void {
  clearTimeout(stopTimer);
  stopTimer = setTimeout(stopParserProcess, delayMs).unref();
}

function waitForResponse(parser: ChildProcess): Promise<ParserResponse> {
  return new Promise((resolve, reject) => {
    parser.on('message', resolve);
    parser.on('error', reject);
    parser.on('close', (exitCode, signal) => {
      // The timeout and the heap limit each end the process with a signal.
      if (signal) {
        resolve({ failure: 'ics_too_many_events' });
      } else {
        reject(new Error(`The ICS parser exited with code ${exitCode} and without a response`));
      }
    });
  });
}

/** Starts the process if it is not running. Calls must not overlap. */
export async function sendParserRequest(request: ParserRequest): Promise<ParserResponse> {
  const parser = runningParser?.connected ? runningParser : startParserProcess();
  runningParser = parser;
  scheduleStop(PARSE_TIMEOUT_MS);
  const response = waitForResponse(parser);
  parser.send(request);
  try {
    return await response;
  } finally {
    parser.removeAllListeners('message').removeAllListeners('error').removeAllListeners('close');
    scheduleStop(IDLE_TIMEOUT_MS);
  }
}
