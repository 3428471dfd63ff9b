import { parseConfig } from './config.ts';
import { createProductionAdapters } from './productionAdapters.ts';
import { startServer } from './server.ts';

const config = parseConfig(process.env);
const adapters = createProductionAdapters(config);
const { logger } = adapters;

const server = await startServer(config, adapters);
await server.startBackgroundWork();
logger.info({ host: config.HOST, port: config.PORT }, 'Server started');
if (!config.WEATHER_API_URL) {
  logger.warn('WEATHER_API_URL is not set: the app leaves weather out');
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.stop().then(() => logger.info({ signal }, 'Server stopped')));
}
