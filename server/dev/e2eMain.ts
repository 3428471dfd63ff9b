import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import { startServer } from '../src/server.ts';
import { createDevAdapters } from './devAdapters.ts';
import { DEV_CONFIG } from './devConfig.ts';
import { dropDatabase, ensureDatabase, exitOnSetupError } from './localDatabase.ts';
import { hasDemoAccounts } from './seed/demoClass.ts';
import { seedDemoClass } from './seed/seedDemoClass.ts';

// The server of one end-to-end test worker, which controls it over the IPC channel.

const commandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setTime'), instant: z.string() }),
  z.object({ type: z.literal('seedDemoClass') }),
]);

const { APP_URL, API_URL } = z.object({ APP_URL: z.url(), API_URL: z.url() }).parse(process.env);
const databaseName = `ranzen_e2e_${randomUUID()}`;
const config = {
  ...DEV_CONFIG,
  APP_URL,
  API_URL,
  PORT: Number(new URL(API_URL).port),
  DATABASE_URL: await ensureDatabase(databaseName).catch(exitOnSetupError),
  FILE_DIRECTORY: await mkdtemp(join(tmpdir(), 'ranzen-files-')),
};
await migrateDatabase(config.DATABASE_URL);

let clockOffsetMs = 0;
const server = await startServer(config, {
  ...createDevAdapters({ now: () => new Date(Date.now() + clockOffsetMs) }),
  mailer: { sendMail: (mail) => Promise.resolve(void process.send?.({ type: 'mail', mail })) },
});
await server.startBackgroundWork();

async function runCommand(command: z.infer<typeof commandSchema>): Promise<void> {
  if (command.type === 'setTime') {
    clockOffsetMs = Date.parse(command.instant) - Date.now();
  } else if (!(await hasDemoAccounts(server.dependencies))) {
    await seedDemoClass(server.dependencies);
  }
  process.send?.({ type: 'ready' });
}

async function stopServer(): Promise<void> {
  await server.stop();
  await dropDatabase(databaseName);
  await rm(config.FILE_DIRECTORY, { recursive: true });
  process.exit();
}

process.on('message', (message) => void runCommand(commandSchema.parse(message)));
process.on('disconnect', () => void stopServer());
process.send?.({ type: 'ready' });
