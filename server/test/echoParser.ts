// The child process of the ParserPool tests.
import { ApiError } from '../src/http/errors.ts';
import { serveParser } from '../src/parserProcess/serveParser.ts';

function overflowStack(): number {
  return overflowStack() + 1;
}

serveParser(({ text }: { text: string }) => {
  switch (text) {
    case 'reject':
      throw new ApiError(422, 'unreadable', 'The text is unreadable');
    case 'throw':
      throw new TypeError('Parser defect');
    case 'exit':
      return process.exit(3);
    case 'overflow':
      return overflowStack();
    case 'block':
      return Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 60_000);
    default:
      return text;
  }
});
