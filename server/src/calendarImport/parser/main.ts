// The entry point of the child process in `parserProcess.ts`. It exits when its parent disconnects.
import { decodeText } from '../../text/decodeText.ts';
import { parseIcs } from './parseIcs.ts';
import { IcsError, type ParserRequest, type ParserResponse } from './types.ts';

function handleRequest({ bytes, options }: ParserRequest): ParserResponse {
  try {
    return { calendar: parseIcs(decodeText(bytes), options) };
  } catch (error) {
    // node-ical throws plain errors for malformed input, and its types do not hold for such input.
    return { failure: error instanceof IcsError ? error.code : 'invalid_ics' };
  }
}

process.on('message', (request: ParserRequest) => process.send?.(handleRequest(request)));
