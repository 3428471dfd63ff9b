import { fileURLToPath } from 'node:url';
import express, { type Request, type RequestHandler } from 'express';
import { onTestFinished } from 'vitest';
import { z } from 'zod';
import { startLoopbackServer } from '../dev/loopbackServer.ts';
import { substitutionSchema, type Substitution } from '../src/substitutions/schemas.ts';
import { createTestClass, type TestClass } from './testClasses.ts';
import type { TestServer } from './testServer.ts';
import { pullClassChanges } from './testSync.ts';

export const PLAN_FIXTURE_DIRECTORY = fileURLToPath(new URL('../src/substitutions/fixtures', import.meta.url));
export const CANCELLED_MATHS_ROW = '11.01.2027;7b;1;M;;;Entfall';
export const OTHER_CLASS_ROW = '11.01.2027;8a;3;E;;;Entfall';

const changesSchema = z.object({ substitutions: z.array(substitutionSchema) });

export interface TestFeedServer {
  url: string;
  requests: Pick<Request, 'path' | 'headers'>[];
  /** Replaces the body or handler that answers every path. */
  setResponse(response: string | RequestHandler): void;
}

/** Starts a school's web server on loopback until the test ends. A string body gets an ETag and can answer 304. */
export async function startTestFeedServer(initialResponse: string | RequestHandler): Promise<TestFeedServer> {
  let currentResponse = initialResponse;
  const requests: TestFeedServer['requests'] = [];
  const server = await startLoopbackServer(
    express().use((request, response, next) => {
      requests.push({ path: request.path, headers: request.headers });
      return typeof currentResponse === 'string'
        ? response.send(currentResponse)
        : currentResponse(request, response, next);
    }),
  );
  onTestFinished(() => server.stop());
  return { url: server.url, requests, setResponse: (response) => (currentResponse = response) };
}

/** Each of `rows` is `date;class;period;subject;substitute;room;type`. */
export function buildPlanCsv(...rows: string[]): string {
  return ['Datum;Klasse;Stunde;Fach;Vertreter;Raum;Art', ...rows].join('\n');
}

/** Saves the feed, and removes it when the test ends so that no later scheduled fetch requests a closed port. */
export async function connectTestFeed({ id, admin }: TestClass, url: string, overrides: object = {}): Promise<void> {
  const feedPath = `/classes/${id}/substitution-feed`;
  await admin.api
    .put(feedPath)
    .send({ url, className: '7b', ...overrides })
    .expect(200);
  onTestFinished(async () => void (await admin.api.delete(feedPath)));
}

/** The live substitutions that a member receives, by date and period. */
export async function pullSubstitutions({ id, member }: TestClass): Promise<Substitution[]> {
  const { substitutions } = changesSchema.parse(await pullClassChanges(member, id));
  return substitutions
    .filter(({ deleted }) => !deleted)
    .sort((first, second) => first.date.localeCompare(second.date) || first.period - second.period);
}

export interface TestClassWithFeed extends TestClass {
  feedServer: TestFeedServer;
  feedPath: string;
  /** Resolves to the response body. */
  refreshFeed: () => Promise<unknown>;
}

/** Creates class 7b and connects it to a feed server, whose request log then starts empty. */
export async function createClassWithFeed(
  server: TestServer,
  {
    response = buildPlanCsv(CANCELLED_MATHS_ROW, OTHER_CLASS_ROW),
    ...inputOverrides
  }: { response?: string | RequestHandler } = {},
): Promise<TestClassWithFeed> {
  const testClass = await createTestClass(server);
  const feedServer = await startTestFeedServer(response);
  await connectTestFeed(testClass, feedServer.url, inputOverrides);
  feedServer.requests.length = 0;
  const feedPath = `/classes/${testClass.id}/substitution-feed`;
  const refreshFeed = async (): Promise<unknown> =>
    (await testClass.admin.api.post(`${feedPath}/refresh`).expect(200)).body;
  return { ...testClass, feedServer, feedPath, refreshFeed };
}

export async function runFeedSchedule(server: TestServer): Promise<void> {
  await server.runPeriodicWork('schedule-substitution-feeds');
  await server.runEnqueuedJobs();
}
