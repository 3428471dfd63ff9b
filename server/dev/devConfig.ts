import { homedir } from 'node:os';
import { join } from 'node:path';
import type { Config } from '../src/config.ts';

/** The configuration of the dev server, which tests override in part. */
export const DEV_CONFIG: Omit<Config, 'DATABASE_URL'> = {
  HOST: '127.0.0.1',
  PORT: 8082,
  TRUSTED_PROXIES: 'loopback',
  LOG_LEVEL: 'warn',
  APP_URL: 'http://localhost:8081',
  API_URL: 'http://localhost:8082',
  ENCRYPTION_KEY: Buffer.alloc(32, 'dev').toString('base64'),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'ranzen@example.org',
  OPERATOR_NAME: 'Ranzen Demo e. V.',
  OPERATOR_POSTAL_ADDRESS: 'Musterstraße 1, 12345 Musterstadt',
  OPERATOR_EMAIL: 'operator@example.org',
  // Outside the checkout, like the database that refers to these files and that every clone shares.
  FILE_DIRECTORY: join(homedir(), '.ranzen', 'files'),
  FACEBOOK_GRAPH_VERSION: 'v26.0',
};
