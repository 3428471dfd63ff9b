import { ApiError } from '../http/errors.ts';
import { OutboundError, type OutboundClient, type OutboundFailure } from '../outbound/outboundClient.ts';

export const MAX_ICS_BYTES = 5 * 1024 * 1024;

const FETCH_TIMEOUT_MS = 30_000;

// Subscription URLs hold access tokens, so no message repeats the URL.
function convertFailure(failure: OutboundFailure): ApiError {
  switch (failure) {
    case 'forbidden_url':
      return new ApiError(422, 'ics_url_invalid', 'url must be a public https:// or webcal:// URL');
    case 'too_large':
      return new ApiError(413, 'ics_too_large', `The file at url exceeds the limit of ${MAX_ICS_BYTES} bytes`);
    default:
      return new ApiError(422, 'ics_url_unreachable', `The request to url failed with code ${failure}`);
  }
}

export async function fetchCalendar(outboundClient: OutboundClient, url: string): Promise<Buffer> {
  const { status, body } = await outboundClient
    .sendRequest({ url: url.replace(/^webcals?:/i, 'https:'), maxBytes: MAX_ICS_BYTES, timeoutMs: FETCH_TIMEOUT_MS })
    .catch((error: unknown) => {
      throw error instanceof OutboundError ? convertFailure(error.code) : error;
    });
  if (status !== 200) {
    throw new ApiError(422, 'ics_url_unreachable', `The server at url answered with status ${status}`);
  }
  return body;
}
