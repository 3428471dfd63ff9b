import createClient, { type Client } from 'openapi-fetch';
import type { Clock } from '../clock';
import { parseTrustedJson } from '../storage';
import { ApiError, NetworkError } from './errors';
import type { paths } from './schema.generated';
import type { SyncedRecord } from './types';

const REQUEST_TIMEOUT_MS = 15_000;
// A mobile plan that is throttled to 32 kbit/s loads only 60 kB in 15 s, less than a full page of a pull.
const DOWNLOAD_TIMEOUT_MS = 120_000;

export type Fetch = (request: Request, init: { signal: AbortSignal }) => Promise<Response>;

interface ApiClientOptions {
  apiUrl: string;
  fetch: Fetch;
  clock: Clock;
  token?: string;
  /** Called when the server rejects `token`. */
  onUnauthorized?: () => void;
}

/** A write whose method and path come from the offline queue instead of from source code. */
export interface QueuedRequest {
  method: 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  path: string;
  body?: object;
  idempotencyKey: string;
}

/** Every call rejects with ApiError or NetworkError. */
export interface ApiClient extends Client<paths> {
  sendQueuedRequest(request: QueuedRequest): Promise<SyncedRecord>;
}

/** Narrows an API call's result to its body. A route that answers 204 needs no unwrapping. */
export async function unwrapData<Data>(call: Promise<{ data?: Data; response: Response }>): Promise<Data> {
  const { data, response } = await call;
  if (data === undefined) {
    throw new Error(`Response with status ${response.status} has no body`);
  }
  return data;
}

export function parseApiError({ status, headers }: Response, body: string): ApiError {
  if (!headers.get('Content-Type')?.startsWith('application/json')) {
    return new ApiError(status, undefined);
  }
  const { code, currentRecord } = parseTrustedJson<{ code?: string; currentRecord?: SyncedRecord }>(body);
  return new ApiError(status, code, currentRecord);
}

export function createApiClient({ apiUrl, fetch, clock, token, onUnauthorized }: ApiClientOptions): ApiClient {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};

  /** A body can stall after the headers have arrived. That of a GET can be large, so it has a timeout of its own. */
  async function fetchWithTimeout(request: Request): Promise<{ response: Response; body: string }> {
    const controller = new AbortController();
    let cancelTimer = clock.startTimer(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(request, { signal: controller.signal });
      if (request.method === 'GET') {
        cancelTimer();
        cancelTimer = clock.startTimer(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
      }
      return { response, body: await response.text() };
    } catch (error) {
      throw new NetworkError(error);
    } finally {
      cancelTimer();
    }
  }

  async function sendRequest(request: Request): Promise<Response> {
    const { response, body } = await fetchWithTimeout(request);
    if (response.ok) {
      return new Response(body === '' ? null : body, { status: response.status });
    }
    const error = parseApiError(response, body);
    if (error.code === 'unauthorized') {
      onUnauthorized?.();
    }
    throw error;
  }

  return {
    ...createClient<paths>({ baseUrl: apiUrl, headers, fetch: sendRequest }),
    async sendQueuedRequest({ method, path, body, idempotencyKey }) {
      const requestHeaders = { ...headers, 'Content-Type': 'application/json', 'Idempotency-Key': idempotencyKey };
      const response = await sendRequest(
        new Request(apiUrl + path, { method, headers: requestHeaders, body: JSON.stringify(body) }),
      );
      return parseTrustedJson<SyncedRecord>(await response.text());
    },
  };
}
