import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest, { type Agent } from 'supertest';
import { afterAll, beforeEach, expect, inject } from 'vitest';
import { createDevAdapters } from '../dev/devAdapters.ts';
import { DEV_CONFIG } from '../dev/devConfig.ts';
import { dropDatabase, ensureDatabase } from '../dev/localDatabase.ts';
import { getListeningPort } from '../dev/loopbackServer.ts';
import type { Config } from '../src/config.ts';
import type { Adapters, Dependencies } from '../src/dependencies.ts';
import type { Mail } from '../src/mail/mailer.ts';
import { startServer, type RunningServer } from '../src/server.ts';
import { createLogAudit } from './logAudit.ts';

/** A Friday; the next school day in DE-NW is Monday, 2027-01-11. */
export const INITIAL_TIME = '2027-01-08T10:00:00Z';

export interface TestServer extends RunningServer {
  url: string;
  /** Sends requests without a session. */
  anonymous: Agent;
  sentMails: Mail[];
  /** Sets the injected clock, which stands still and returns to INITIAL_TIME before each test. */
  setTime(instant: string): void;
  /** Runs enqueued jobs until none is left. */
  runEnqueuedJobs(): Promise<void>;
  /** Runs a cron job or sweep once. */
  runPeriodicWork(name: string): Promise<void>;
  /** Starts another server instance on the same database, with the same clock and adapters. */
  startSecondInstance(): Promise<RunningServer & { url: string }>;
}

async function runEnqueuedJobs(dependencies: Dependencies): Promise<void> {
  const { jobQueue, registry } = dependencies;
  let hasRunJob = false;
  for (const job of registry.jobs) {
    for (const { id, data } of await jobQueue.fetch<object>(job.name, { batchSize: 1000, ignoreStartAfter: true })) {
      await job.run(dependencies, data);
      await jobQueue.complete(job.name, id);
      hasRunJob = true;
    }
  }
  if (hasRunJob) {
    await runEnqueuedJobs(dependencies);
  }
}

function runPeriodicWork(dependencies: Dependencies, name: string): Promise<void> {
  const { jobs, sweeps } = dependencies.registry;
  const work = [...jobs, ...sweeps].find((candidate) => candidate.name === name);
  if (!work) {
    throw new Error(`No job or sweep has the name ${name}`);
  }
  return work.run(dependencies, {});
}

/**
 * Starts the real server on a database of its own. Call it at the top level of a test file.
 * The file fails if the server has logged a secret or user text.
 */
export async function startTestServer(
  adapterOverrides: Partial<Adapters> = {},
  configOverrides: Partial<Config> = {},
): Promise<TestServer> {
  const databaseName = `ranzen_test_${randomUUID()}`;
  const config: Config = {
    ...DEV_CONFIG,
    PORT: 0,
    DATABASE_URL: await ensureDatabase(databaseName, inject('templateDatabaseName')),
    FILE_DIRECTORY: await mkdtemp(join(tmpdir(), 'ranzen-files-')),
    ...configOverrides,
  };
  let now = new Date(INITIAL_TIME);
  const sentMails: Mail[] = [];
  const logAudit = createLogAudit();
  const adapters: Adapters = {
    ...createDevAdapters({ now: () => now }),
    logger: logAudit.logger,
    mailer: { sendMail: (mail) => Promise.resolve(void sentMails.push(mail)) },
    ...adapterOverrides,
  };

  const instances: RunningServer[] = [];
  async function startInstance(): Promise<RunningServer & { url: string }> {
    const instance = await startServer(config, adapters);
    instances.push(instance);
    logAudit.watchRequests(instance.httpServer);
    return { ...instance, url: `http://127.0.0.1:${getListeningPort(instance.httpServer)}` };
  }

  function setTime(instant: string): void {
    now = new Date(instant);
  }

  beforeEach(() => setTime(INITIAL_TIME));
  afterAll(async () => {
    await Promise.all(instances.map((instance) => instance.stop()));
    await dropDatabase(databaseName);
    await rm(config.FILE_DIRECTORY, { recursive: true });
    expect(logAudit.findLeaks(), 'secrets or user text in the log').toEqual([]);
  });

  const server = await startInstance();
  return {
    ...server,
    anonymous: supertest.agent(server.url),
    sentMails,
    setTime,
    runEnqueuedJobs: () => runEnqueuedJobs(server.dependencies),
    runPeriodicWork: (name) => runPeriodicWork(server.dependencies, name),
    startSecondInstance: startInstance,
  };
}
