import pg from 'pg';
import { z } from 'zod';

const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]', '::1'];
const ENCRYPTION_KEY_BYTES = 32;

const originSchema = z
  .url({ protocol: /^https$/, error: 'must be an https:// URL' })
  .transform((url) => new URL(url).origin);

export const databaseUrlSchema = z
  .string()
  .refine((url) => URL.canParse(url), { error: 'must be a postgres:// URL', abort: true })
  .refine(isLocalOrVerifiedTls, 'must have sslmode=verify-full unless PostgreSQL is local');

const configSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: z.string().default('loopback'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  APP_URL: originSchema,
  API_URL: originSchema,
  ENCRYPTION_KEY: z
    .base64()
    .refine(
      (key) => Buffer.from(key, 'base64').length === ENCRYPTION_KEY_BYTES,
      `must be ${ENCRYPTION_KEY_BYTES} bytes in base64`,
    ),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  OPERATOR_NAME: z.string(),
  OPERATOR_POSTAL_ADDRESS: z.string(),
  OPERATOR_EMAIL: z.email(),
  FILE_DIRECTORY: z.string().default('files'),
  S3_ENDPOINT: z
    .url({ abort: true })
    .refine((url) => url.startsWith('https://') || isLocalUrl(url), 'must be an https:// URL unless it is local')
    .optional(),
  S3_REGION: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  WEATHER_API_URL: z.url().optional(),
  FACEBOOK_APP_ID: z.string().optional(),
  FACEBOOK_APP_SECRET: z.string().optional(),
  FACEBOOK_GRAPH_VERSION: z.string().default('v26.0'),
});

export type Config = z.infer<typeof configSchema>;

export function isLocalUrl(url: string): boolean {
  return LOCAL_HOSTNAMES.includes(new URL(url).hostname);
}

function isLocalOrVerifiedTls(databaseUrl: string): boolean {
  // The `host` parameter and PGHOST can name another host than the URL's own.
  const { host } = new pg.Client(databaseUrl);
  const isLocal = host.startsWith('/') || LOCAL_HOSTNAMES.includes(host);
  return isLocal || new URL(databaseUrl).searchParams.get('sslmode') === 'verify-full';
}

/** Validates the environment. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
