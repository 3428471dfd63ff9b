import type { Adapters } from '../src/dependencies.ts';
import { createLogger } from '../src/logging/logger.ts';
import type { Mailer } from '../src/mail/mailer.ts';
import { syncPushGateway } from '../src/notifications/pushGateway.ts';
import { createOutboundClient } from '../src/outbound/outboundClient.ts';
import { systemClock, type Clock } from '../src/time/clock.ts';
import { DEV_CONFIG } from './devConfig.ts';
import { fakeFacebookClient } from './fakeFacebookClient.ts';
import { addFakeFeed } from './fakeFeed.ts';

const consoleMailer: Mailer = {
  sendMail({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
    return Promise.resolve();
  },
};

export function createDevAdapters(clock: Clock = systemClock): Adapters {
  return {
    clock,
    logger: createLogger(DEV_CONFIG.LOG_LEVEL),
    mailer: consoleMailer,
    outboundClient: addFakeFeed(createOutboundClient(['127.0.0.1']), clock),
    pushGateway: syncPushGateway,
    facebookClient: fakeFacebookClient,
    // The dev web app is opened by host name and by LAN IP address alike.
    corsOrigins: [/^http:\/\//],
  };
}
