// The entry point of the child process in `parseCalendarFile.ts`.
import { serveParser } from '../../parserProcess/serveParser.ts';
import { decodeText } from '../../text/decodeText.ts';
import { parseIcs } from './parseIcs.ts';
import { IcsError, type ParserInput } from './types.ts';

serveParser(({ bytes, options }: ParserInput) => {
  try {
    return parseIcs(decodeText(bytes), options);
  } catch (error) {
    // node-ical throws plain errors for malformed input, and its types do not hold for such input.
    throw error instanceof IcsError ? error : new IcsError('invalid_ics');
  }
});
