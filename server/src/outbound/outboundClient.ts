import type { IncomingHttpHeaders } from 'node:http';
import type { Readable } from 'node:stream';
import got, { RequestError, TimeoutError, type Method, type PlainResponse } from 'got';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';

const MAX_REDIRECTS = 5;

export type OutboundFailure = 'forbidden_url' | 'timeout' | 'too_large' | 'unreachable';

export class OutboundError extends Error {
  constructor(
    readonly code: OutboundFailure,
    message = `Outbound request failed with code ${code}`,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export interface OutboundRequest {
  url: string;
  method?: Method;
  headers?: Record<string, string | undefined>;
  body?: string | Buffer | Readable;
  /** Receives the response body in parts, one at a time. The response's `body` is then empty. */
  onChunk?: (chunk: Buffer) => Promise<unknown>;
  /** Limit on the response body after decompression. */
  maxBytes: number;
  /** Limit on the whole exchange, including redirects. */
  timeoutMs: number;
}

export interface OutboundResponse {
  /** The URL after redirects. */
  url: string;
  status: number;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** The only way to reach a URL that a user supplied. */
export interface OutboundClient {
  /** Resolves for every HTTP status; rejects with OutboundError. */
  sendRequest(request: OutboundRequest): Promise<OutboundResponse>;
}

function convertToOutboundError(error: unknown, timeoutMs: number): OutboundError {
  const cause = error instanceof RequestError ? error.cause : error;
  if (cause instanceof OutboundError) {
    return cause;
  }
  return error instanceof TimeoutError
    ? new OutboundError('timeout', `Request exceeds the timeout of ${timeoutMs} ms`, { cause: error })
    : new OutboundError('unreachable', 'Host is unreachable or not public', { cause: error });
}

/**
 * Requires HTTPS, and rejects private and loopback IP addresses after DNS resolution and on every redirect.
 * `trustedIpAddresses` are exempt from both rules; production passes none.
 */
export function createOutboundClient(trustedIpAddresses: string[] = []): OutboundClient {
  const agentOptions = { allowIPAddressList: trustedIpAddresses };
  const agents = {
    http: new RequestFilteringHttpAgent(agentOptions),
    https: new RequestFilteringHttpsAgent(agentOptions),
  };

  function assertUrlAllowed(url: string): void {
    const parsedUrl = URL.parse(url);
    const isTrustedHttp = parsedUrl?.protocol === 'http:' && trustedIpAddresses.includes(parsedUrl.hostname);
    if (parsedUrl?.protocol !== 'https:' && !isTrustedHttp) {
      throw new OutboundError('forbidden_url');
    }
  }

  async function readResponse({
    url,
    method = 'GET',
    headers,
    body,
    onChunk,
    maxBytes,
    timeoutMs,
  }: OutboundRequest): Promise<OutboundResponse> {
    assertUrlAllowed(url);
    const stream = got.stream(url, {
      method,
      // Without a body, a got stream waits for the caller to write one.
      body: method === 'GET' ? undefined : (body ?? ''),
      headers: { 'user-agent': 'Ranzen', ...headers },
      agent: agents,
      signal: AbortSignal.timeout(timeoutMs),
      maxRedirects: MAX_REDIRECTS,
      throwHttpErrors: false,
      hooks: { beforeRedirect: [(options) => assertUrlAllowed(String(options.url))] },
    });
    const response = await new Promise<PlainResponse>((resolve, reject) => {
      stream.once('response', resolve).once('error', reject);
    });
    const chunkSource: AsyncIterable<Buffer> = stream;
    const chunks: Buffer[] = [];
    let byteCount = 0;
    for await (const chunk of chunkSource) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) {
        throw new OutboundError('too_large', `Response body exceeds the limit of ${maxBytes} bytes`);
      }
      if (onChunk) {
        await onChunk(chunk);
      } else {
        chunks.push(chunk);
      }
    }
    return { url: response.url, status: response.statusCode, headers: response.headers, body: Buffer.concat(chunks) };
  }

  async function sendRequest(request: OutboundRequest): Promise<OutboundResponse> {
    try {
      return await readResponse(request);
    } catch (error) {
      throw convertToOutboundError(error, request.timeoutMs);
    }
  }

  return { sendRequest };
}
