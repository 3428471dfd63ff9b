import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss, type SendOptions } from 'pg-boss';
import type { Logger } from 'pino';
import type { Queryable } from '../database/database.ts';
import type { Job } from './job.ts';

// With `notify`, a new job wakes its worker, so that idle workers need not poll.
const QUEUE_OPTIONS = { retryLimit: 10, retryDelay: 15, retryBackoff: true, deleteAfterSeconds: 60 * 60, notify: true };

export async function startJobQueue(connectionString: string, jobs: Job[], logger: Logger): Promise<PgBoss> {
  const jobQueue = new PgBoss({ connectionString, max: 3, useListenNotify: true });
  jobQueue.on('error', (error) => logger.error({ error }, 'Job queue error'));
  await jobQueue.start();
  for (const job of jobs) {
    await jobQueue.createQueue(job.name, QUEUE_OPTIONS);
  }
  return jobQueue;
}

/** Enqueues `job` through `tx`, so that it exists only if the transaction commits. */
export async function enqueueJob<Payload extends object>(
  jobQueue: PgBoss,
  tx: Queryable,
  job: Job<Payload>,
  payload: Payload,
  options?: SendOptions,
): Promise<void> {
  await jobQueue.send(job.name, payload, { ...options, db: fromDrizzle(tx, sql) });
}
