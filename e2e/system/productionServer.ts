import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { ServerUrls } from '@/services/serverUrls';
import { findFreePort } from './freePort';
import { runProgram } from './runProgram';

export interface ProductionServer extends ServerUrls {
  port: number;
  logLines: string[];
  /** Resolves to the exit code, or null when `signal` ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runProgram(process.execPath, ['server/dist/migrate.js'], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

/** Runs the built production entry on loopback. No SMTP server listens, so its mail jobs fail and wait for a retry. */
export async function startProductionServer(
  databaseUrl: string,
  port: number,
  variables: Record<string, string>,
): Promise<ProductionServer> {
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    APP_URL: 'https://app.example.org',
    API_URL: 'https://api.example.org',
    ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
    SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
    MAIL_FROM: 'ranzen@example.org',
    OPERATOR_NAME: 'Operator',
    OPERATOR_POSTAL_ADDRESS: 'Street 1',
    OPERATOR_EMAIL: 'operator@example.org',
    ...variables,
  };
  const child = spawn(process.execPath, ['server/dist/main.js'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exitCode = new Promise<number | null>((resolve) => child.on('exit', resolve));
  const logLines: string[] = [];
  await new Promise<void>((resolve, reject) => {
    child.on('exit', (code) => reject(new Error(`Server exited with exitCode ${code} before it started`)));
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('Server started')) {
        resolve();
      }
    });
  });
  return {
    port,
    logLines,
    appUrl: env.APP_URL,
    apiUrl: `http://127.0.0.1:${port}`,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
