import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import type { Config } from '../src/config.ts';
import { startServer, type RunningServer } from '../src/server.ts';
import { createDevAdapters } from './devAdapters.ts';
import { DEV_CONFIG } from './devConfig.ts';
import { ensureDatabase, exitOnSetupError, getDevDatabaseName } from './localDatabase.ts';
import { hasDemoAccounts } from './seed/demoClass.ts';
import { rescheduleDemoClass } from './seed/rescheduleDemoClass.ts';
import { seedDemoClass } from './seed/seedDemoClass.ts';

/** Creates and migrates the dev database, starts the server with fakes, and seeds or reschedules the demo class. */
export async function startDevServer(configOverrides: Partial<Config>): Promise<RunningServer> {
  const databaseUrl = await ensureDatabase(getDevDatabaseName()).catch(exitOnSetupError);
  await migrateDatabase(databaseUrl);
  const server = await startServer(
    { ...DEV_CONFIG, DATABASE_URL: databaseUrl, ...configOverrides },
    createDevAdapters(),
  );
  if (await hasDemoAccounts(server.dependencies)) {
    await rescheduleDemoClass(server.dependencies);
  } else {
    await seedDemoClass(server.dependencies);
  }
  return server;
}
