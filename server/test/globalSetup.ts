import { randomUUID } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { dropDatabase, ensureDatabase, exitOnSetupError } from '../dev/localDatabase.ts';
import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import { startJobQueue } from '../src/jobs/jobQueue.ts';
import { createLogger } from '../src/logging/logger.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Builds the migrated template database that each test file clones. */
export default async function createTemplateDatabase(project: TestProject): Promise<() => Promise<void>> {
  const databaseName = `ranzen_template_${randomUUID()}`;
  const databaseUrl = await ensureDatabase(databaseName).catch(exitOnSetupError);
  await migrateDatabase(databaseUrl);
  const jobQueue = await startJobQueue(databaseUrl, [], createLogger('error'));
  await jobQueue.stop();
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseName);
}
