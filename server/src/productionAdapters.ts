import { createFacebookClient } from './auth/facebookClient.ts';
import type { Config } from './config.ts';
import type { Adapters } from './dependencies.ts';
import { createLogger } from './logging/logger.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { syncPushGateway } from './notifications/pushGateway.ts';
import { createOutboundClient } from './outbound/outboundClient.ts';
import { systemClock } from './time/clock.ts';
import { createBrightSkyProvider } from './weather/brightSky.ts';

export function createProductionAdapters(config: Config): Adapters {
  return {
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    outboundClient: createOutboundClient(),
    pushGateway: syncPushGateway,
    facebookClient: createFacebookClient(config, systemClock),
    weatherProvider: config.WEATHER_API_URL ? createBrightSkyProvider(config.WEATHER_API_URL) : undefined,
    corsOrigins: [config.APP_URL],
  };
}
