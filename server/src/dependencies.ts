import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { FileStorage } from './attachments/storage/fileStorage.ts';
import type { FacebookClient } from './auth/facebookClient.ts';
import type { Config } from './config.ts';
import type { Database } from './database/database.ts';
import type { Registry } from './feature.ts';
import type { Mailer } from './mail/mailer.ts';
import type { PushGateway } from './notifications/pushGateway.ts';
import type { OutboundClient } from './outbound/outboundClient.ts';
import type { ChangeBus } from './sync/changeBus.ts';
import type { Clock } from './time/clock.ts';
import type { WeatherProvider } from './weather/weatherProvider.ts';

/** Everything external. The production entry passes real adapters; the dev entry and tests pass fakes. */
export interface Adapters {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  outboundClient: OutboundClient;
  pushGateway: PushGateway;
  /** Null when Facebook sign-in is not configured. */
  facebookClient: FacebookClient | null;
  /** Absent when the operator has set no WEATHER_API_URL. */
  weatherProvider?: WeatherProvider;
  /** Browser origins that may call the API. */
  corsOrigins: (string | RegExp)[];
}

export interface Dependencies extends Adapters {
  config: Config;
  db: Database;
  fileStorage: FileStorage;
  jobQueue: PgBoss;
  changeBus: ChangeBus;
  registry: Registry;
}

export interface UserContext extends Dependencies {
  userId: string;
  idempotencyKey?: string;
}

export interface RequestContext extends UserContext {
  sessionId: string;
  ipAddress: string;
}
