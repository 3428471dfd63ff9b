import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEV_DATABASE_NAME = 'ranzen_dev';
// The socket directory of Linux distributions, and that of Homebrew and source builds.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** DATABASE_URL, or else the local PostgreSQL's socket as the current user. */
function getDevDatabaseUrl(): string {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL;
  }
  const host = SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.5432`)) ?? 'localhost';
  const parameters = new URLSearchParams({ host, user: userInfo().username });
  return `postgres:///${DEV_DATABASE_NAME}?${parameters.toString()}`;
}

/** The URL of `databaseName` on the same PostgreSQL server as the dev database. */
function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function getDevDatabaseName(): string {
  return new URL(getDevDatabaseUrl()).pathname.slice(1) || DEV_DATABASE_NAME;
}

class DatabaseSetupError extends Error {
  constructor(cause: unknown) {
    const reason = cause instanceof Error && cause.message !== '' ? cause.message : 'no connection';
    super(
      `PostgreSQL is not usable (${reason}): set DATABASE_URL to postgres://user:password@host/ranzen_dev with a role that has CREATEDB.`,
    );
  }
}

async function runMaintenanceQuery(statement: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: buildDatabaseUrl('postgres'), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    throw new DatabaseSetupError(error);
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string, templateName = 'template0'): Promise<string> {
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [databaseName]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  }
  return buildDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}

/** Prints a DatabaseSetupError as one line, without a stack trace. */
export function exitOnSetupError(error: unknown): never {
  if (!(error instanceof DatabaseSetupError)) {
    throw error;
  }
  console.error(error.message);
  process.exit(1);
}
