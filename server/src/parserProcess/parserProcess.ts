import { fork, type ChildProcess } from 'node:child_process';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { ApiError } from '../http/errors.ts';
import { SCHOOL_TIME_ZONE } from '../time/plainDate.ts';
import type { ParserResponse } from './serveParser.ts';

const HEAP_MEGABYTES = 512;
// Starting the process takes longer than parsing most files, and an import follows its preview within seconds.
const IDLE_TIMEOUT_MS = 60_000;

interface ParserOptions {
  /** The module that calls `serveParser`, without its extension, which is .ts in the source and .js in the build. */
  entryUrl: URL;
  timeoutMs: number;
  /** Builds the error for an input that exceeds the timeout, the heap or the stack. */
  createLimitError: () => ApiError;
}

function startChild(entryUrl: URL): ChildProcess {
  const child = fork(fileURLToPath(entryUrl) + extname(import.meta.url), {
    env: { TZ: SCHOOL_TIME_ZONE, NODE_OPTIONS: `--max-old-space-size=${HEAP_MEGABYTES}` },
    serialization: 'advanced',
    // The warnings of parser libraries quote the file, and logs must hold no user text.
    stdio: 'ignore',
  });
  // An idle child must not keep the server from exiting.
  child.unref();
  child.channel?.unref();
  return child;
}

function waitForResponse<Output>(child: ChildProcess): Promise<ParserResponse<Output>> {
  const response = new Promise<ParserResponse<Output>>((resolve, reject) => {
    child.on('message', resolve);
    child.on('error', reject);
    child.on('close', (exitCode, signal) => {
      // The timeout and the heap limit each end the process with a signal.
      if (signal) {
        resolve({ type: 'limitExceeded' });
      } else {
        reject(new Error(`The parser process exited with code ${exitCode} and without a response`));
      }
    });
  });
  return response.finally(() => ['message', 'error', 'close'].forEach((event) => child.removeAllListeners(event)));
}

/**
 * Parses users' files in a child process, which has the school's time zone, cannot stall other requests and is ended
 * on a timeout. It parses one input at a time, so that each parser takes at most one core.
 */
export class ParserProcess<Input extends object, Output> {
  private child: ChildProcess | undefined;
  private stopTimer: NodeJS.Timeout | undefined;
  private lastRequest: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: ParserOptions) {}

  /** Rejects with an ApiError of the same status, code and message if the parser throws one. */
  async parse(input: Input): Promise<Output> {
    const request = this.lastRequest.then(() => this.sendRequest(input));
    this.lastRequest = Promise.allSettled([request]).then(() => undefined);
    const response = await request;
    switch (response.type) {
      case 'output':
        return response.output;
      case 'apiError':
        throw new ApiError(response.status, response.code, response.message);
      case 'limitExceeded':
        throw this.options.createLimitError();
      case 'unexpectedError':
        throw new Error('The parser threw an unexpected error', { cause: response.error });
    }
  }

  /** Ends the child process. The next input starts a new one. */
  stop(): void {
    this.child?.kill();
    this.child = undefined;
  }

  private scheduleStop(delayMs: number): NodeJS.Timeout {
    clearTimeout(this.stopTimer);
    this.stopTimer = setTimeout(() => this.stop(), delayMs);
    return this.stopTimer;
  }

  private async sendRequest(input: Input): Promise<ParserResponse<Output>> {
    const child = this.child?.connected ? this.child : startChild(this.options.entryUrl);
    this.child = child;
    this.scheduleStop(this.options.timeoutMs);
    const response = waitForResponse<Output>(child);
    // A write fails only if the child has ended, which `response` reports with the cause.
    child.send(input, () => undefined);
    try {
      return await response;
    } finally {
      this.scheduleStop(IDLE_TIMEOUT_MS).unref();
    }
  }
}
