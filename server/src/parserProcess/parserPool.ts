import { ApiError } from '../http/errors.ts';
import { ParserProcess, type ProcessOptions } from './parserProcess.ts';
import type { ParserResponse } from './serveParser.ts';

const MAX_PROCESS_COUNT = 2;

interface PoolOptions extends ProcessOptions {
  /** Builds the error for an input that exceeds the timeout, the heap or the stack. */
  createLimitError: () => ApiError;
}

/** Parses users' files in up to MAX_PROCESS_COUNT child processes, so that a slow file does not delay other users. */
export class ParserPool<Input extends object, Output> {
  /** A stack: the process used last is the most likely to be still running. */
  private readonly idleProcesses: ParserProcess<Input, Output>[];
  private readonly waitingRequests: ((parserProcess: ParserProcess<Input, Output>) => void)[] = [];
  private readonly lastRequestsBySource = new Map<string, Promise<unknown>>();

  constructor(private readonly options: PoolOptions) {
    this.idleProcesses = Array.from({ length: MAX_PROCESS_COUNT }, () => new ParserProcess(options));
  }

  /**
   * Rejects with an ApiError of the same status, code and message if the parser throws one.
   * Inputs with the same `sourceKey`, such as a user id, are parsed in sequence, so one source cannot fill the pool.
   */
  async parse(input: Input, sourceKey: string): Promise<Output> {
    const previousRequest = this.lastRequestsBySource.get(sourceKey);
    const request = Promise.allSettled([previousRequest]).then(() => this.sendRequest(input));
    this.lastRequestsBySource.set(sourceKey, request);
    try {
      return this.unwrapResponse(await request);
    } finally {
      if (this.lastRequestsBySource.get(sourceKey) === request) {
        this.lastRequestsBySource.delete(sourceKey);
      }
    }
  }

  private async acquireProcess(): Promise<ParserProcess<Input, Output>> {
    return this.idleProcesses.pop() ?? new Promise((resolve) => this.waitingRequests.push(resolve));
  }

  private releaseProcess(parserProcess: ParserProcess<Input, Output>): void {
    const resumeRequest = this.waitingRequests.shift();
    if (resumeRequest) {
      resumeRequest(parserProcess);
    } else {
      this.idleProcesses.push(parserProcess);
    }
  }

  private async sendRequest(input: Input): Promise<ParserResponse<Output>> {
    const parserProcess = await this.acquireProcess();
    return parserProcess.sendRequest(input).finally(() => this.releaseProcess(parserProcess));
  }

  private unwrapResponse(response: ParserResponse<Output>): Output {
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
}
