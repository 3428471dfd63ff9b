import { fork, type ChildProcess } from 'node:child_process';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { SCHOOL_TIME_ZONE } from '../time/plainDate.ts';
import type { ParserResponse } from './serveParser.ts';

const HEAP_MEGABYTES = 512;
// Starting the process takes longer than parsing most files, and an import follows its preview within seconds.
const IDLE_TIMEOUT_MS = 60_000;

export interface ProcessOptions {
  /** The module that calls `serveParser`, without its extension, which is .ts in the source and .js in the build. */
  entryUrl: URL;
  timeoutMs: number;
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

/** A child process that starts on demand, has the school's time zone and is ended on a timeout or when idle. */
export class ParserProcess<Input extends object, Output> {
  private child: ChildProcess | undefined;
  private stopTimer: NodeJS.Timeout | undefined;

  constructor(private readonly options: ProcessOptions) {}

  /** Ends the child process. The next input starts a new one. */
  private stop(): void {
    this.child?.kill();
    this.child = undefined;
  }

  private scheduleStop(delayMs: number): NodeJS.Timeout {
    clearTimeout(this.stopTimer);
    this.stopTimer = setTimeout(() => this.stop(), delayMs);
    return this.stopTimer;
  }

  /** The caller must wait for the response before it sends the next input. */
  async sendRequest(input: Input): Promise<ParserResponse<Output>> {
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
