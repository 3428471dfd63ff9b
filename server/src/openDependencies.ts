import { createFileStorage } from './attachments/storage/createFileStorage.ts';
import type { Config } from './config.ts';
import { connectDatabase } from './database/database.ts';
import type { Adapters, Dependencies } from './dependencies.ts';
import { startJobQueue } from './jobs/jobQueue.ts';
import { registry } from './registry.ts';
import { startChangeBus } from './sync/changeBus.ts';

export const SHUTDOWN_TIMEOUT_MS = 10_000;

export async function openDependencies(config: Config, adapters: Adapters): Promise<Dependencies> {
  const fileStorage = await createFileStorage(config);
  const db = connectDatabase(config.DATABASE_URL, adapters.logger);
  const jobQueue = await startJobQueue(config.DATABASE_URL, registry.jobs, adapters.logger);
  const changeBus = await startChangeBus(db, config.DATABASE_URL, adapters.logger);
  return { ...adapters, config, db, fileStorage, jobQueue, changeBus, registry };
}

/** Finishes running jobs and sends pending notifications, then closes every database connection. */
export async function closeDependencies({ jobQueue, changeBus, db }: Dependencies): Promise<void> {
  await jobQueue.stop({ timeout: SHUTDOWN_TIMEOUT_MS });
  await changeBus.stop();
  await db.$client.end();
}
