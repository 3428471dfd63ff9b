import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runProgram } from './runProgram';

const NOBODY_ID = 65_534;

export interface PostgresCluster {
  /** Creates an empty database and returns its URL. */
  createDatabase(name: string): Promise<string>;
  /** Stops without a checkpoint, as a crash would, and starts again. */
  crashAndRestart(): Promise<void>;
  stop(): Promise<void>;
}

/** Starts a cluster that listens only on a socket in a temporary directory. */
export async function startPostgresCluster(): Promise<PostgresCluster> {
  const binaryDirectory = (await runProgram('pg_config', ['--bindir'])).stdout.trim();
  const directory = await mkdtemp(join(tmpdir(), 'ranzen-cluster-'));
  await chmod(directory, 0o777);
  // PostgreSQL does not run as root.
  const account = process.getuid?.() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : {};

  async function runTool(name: string, args: string[]): Promise<void> {
    await runProgram(join(binaryDirectory, name), args, { ...account, cwd: directory });
  }

  const controlCluster = (...args: string[]): Promise<void> =>
    runTool('pg_ctl', ['--pgdata=data', '--log=log', `--options=-h '' -k ${directory}`, ...args]);

  await runTool('initdb', ['--pgdata=data', '--auth=trust', '--username=ranzen', '--encoding=UTF8', '--no-locale']);
  await controlCluster('start');
  return {
    async createDatabase(name) {
      await runTool('createdb', [`--host=${directory}`, '--username=ranzen', name]);
      return `postgres:///${name}?host=${directory}&user=ranzen`;
    },
    crashAndRestart: () => controlCluster('restart', '--mode=immediate'),
    async stop() {
      await controlCluster('stop', '--mode=immediate');
      await rm(directory, { recursive: true });
    },
  };
}
