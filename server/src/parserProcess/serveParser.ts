import { ApiError } from '../http/errors.ts';

export type ParserResponse<Output> =
  | { type: 'output'; output: Output }
  | { type: 'apiError'; status: number; code: string; message: string }
  | { type: 'unexpectedError'; error: unknown }
  | { type: 'limitExceeded' };

/** An error loses its class and its custom fields on the way to the parent process. */
function serializeError(error: unknown): ParserResponse<never> {
  if (error instanceof ApiError) {
    return { type: 'apiError', status: error.status, code: error.code, message: error.message };
  }
  // Deeply nested input overflows the stack.
  return error instanceof RangeError ? { type: 'limitExceeded' } : { type: 'unexpectedError', error };
}

/** Answers the requests of a `ParserProcess` in its child process, which exits when the parent disconnects. */
export function serveParser<Input, Output>(parseInput: (input: Input) => Output): void {
  process.on('message', (input: Input) => {
    let response: ParserResponse<Output>;
    try {
      response = { type: 'output', output: parseInput(input) };
    } catch (error) {
      response = serializeError(error);
    }
    process.send?.(response);
  });
}
