import type { ServerResponse } from 'node:http';
import { afterAll, beforeEach } from 'vitest';
import { startLoopbackServer } from '../dev/loopbackServer.ts';

type Responder = (response: ServerResponse, url: URL) => void;

export interface FakeBrightSky {
  url: string;
  /** The requests of the running test. */
  requestUrls: URL[];
  /** Replaces the default answer until the test ends. */
  setResponder(responder: Responder): void;
  setResponse(status: number, body: unknown): void;
}

export function buildBrightSkyRecord(overrides: object = {}): object {
  return {
    timestamp: '2027-01-11T08:00:00+01:00',
    source_id: 1,
    temperature: 2.5,
    precipitation: 0.4,
    precipitation_probability: 70,
    relative_humidity: null,
    condition: 'rain',
    icon: 'rain',
    ...overrides,
  };
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

/** Answers with one hour whose temperature is the requested latitude, which tells the points apart. */
function sendDefaultResponse(response: ServerResponse, { searchParams }: URL): void {
  const record = buildBrightSkyRecord({
    timestamp: `${searchParams.get('date')}T08:00:00+01:00`,
    temperature: Number(searchParams.get('lat')),
  });
  sendJson(response, 200, { weather: [record], sources: [] });
}

/** Starts a local fake of a Bright Sky instance. Call it at the top level of a test file. */
export async function startFakeBrightSky(): Promise<FakeBrightSky> {
  const requestUrls: URL[] = [];
  let currentResponder: Responder = sendDefaultResponse;
  const server = await startLoopbackServer((request, response) => {
    const url = new URL(request.url ?? '', 'http://127.0.0.1');
    requestUrls.push(url);
    currentResponder(response, url);
  });

  function setResponder(responder: Responder): void {
    currentResponder = responder;
  }

  beforeEach(() => {
    requestUrls.length = 0;
    setResponder(sendDefaultResponse);
  });
  afterAll(() => server.stop());

  return {
    url: server.url,
    requestUrls,
    setResponder,
    setResponse: (status, body) => setResponder((response) => sendJson(response, status, body)),
  };
}
