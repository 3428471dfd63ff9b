import { createFacebookClient } from './auth/facebookClient.ts';
import { parseConfig } from './config.ts';
import { createLogger } from './logging/logger.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { syncPushGateway } from './notifications/pushGateway.ts';
import { createOutboundClient } from './outbound/outboundClient.ts';
import { startServer } from './server.ts';
import { systemClock } from './time/clock.ts';
import { createBrightSkyProvider } from './weather/brightSky.ts';

const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);

const server = await startServer(config, {
  clock: systemClock,
  logger,
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  outboundClient: createOutboundClient(),
  pushGateway: syncPushGateway,
  facebookClient: createFacebookClient(config, systemClock),
  weatherProvider: config.WEATHER_API_URL ? createBrightSkyProvider(config.WEATHER_API_URL) : undefined,
  corsOrigins: [config.APP_URL],
});
await server.startBackgroundWork();
logger.info({ host: config.HOST, port: config.PORT }, 'Server started');
if (!config.WEATHER_API_URL) {
  logger.warn('WEATHER_API_URL is not set: the app leaves weather out');
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.stop().then(() => logger.info({ signal }, 'Server stopped')));
}
