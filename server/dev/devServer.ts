import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import type { Config } from '../src/config.ts';
import { startServer, type RunningServer } from '../src/server.ts';
import { createDevAdapters } from './devAdapters.ts';
import { DEV_CONFIG } from './devConfig.ts';
import { ensureDatabase, exitOnSetupError, getDevDatabaseName } from './localDatabase.ts';
import { seedDemoClass } from './seed/seedDemoClass.ts';
import { hasDemoAccounts } from './seed/demoClass.ts';

/** Creates and migrates the dev database, starts the server with fakes, and seeds the demo class once. */
export async function startDevServer(configOverrides: Partial<Config>): Promise<RunningServer> {
  const databaseUrl = await ensureDatabase(getDevDatabaseName()).catch(exitOnSetupError);
  await migrateDatabase(databaseUrl);
  const server = await startServer(
    { ...DEV_CONFIG, DATABASE_URL: databaseUrl, ...configOverrides },
    createDevAdapters(),
  );
  if (!(await hasDemoAccounts(server.dependencies))) {
    await seedDemoClass(server.dependencies);
  }
  return server;
}
