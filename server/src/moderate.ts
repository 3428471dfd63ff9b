import { parseConfig } from './config.ts';
import { ApiError } from './http/errors.ts';
import { runModerationCommand } from './moderation/commands.ts';
import { closeDependencies, openDependencies } from './openDependencies.ts';
import { createProductionAdapters } from './productionAdapters.ts';

const config = parseConfig(process.env);
const dependencies = await openDependencies(config, createProductionAdapters(config));
try {
  process.stdout.write(`${await runModerationCommand(dependencies, process.argv.slice(2))}\n`);
} catch (error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
} finally {
  await closeDependencies(dependencies);
}
