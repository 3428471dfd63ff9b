import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { startLoopbackServer } from '../dev/loopbackServer.ts';

export async function findFreePorts(count: number): Promise<string[]> {
  const servers = await Promise.all(Array.from({ length: count }, () => startLoopbackServer(() => {})));
  await Promise.all(servers.map((server) => server.stop()));
  return servers.map(({ url }) => new URL(url).port);
}

/** Runs `command` from PATH in a new directory until the test file ends, and returns that directory. */
export async function startSystemProgram(
  command: string,
  args: string[],
  env: NodeJS.ProcessEnv = {},
): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), `ranzen-${command}-`));
  const child = spawn(command, args, {
    cwd: directory,
    env: { PATH: process.env.PATH, HOME: directory, ...env },
    stdio: 'ignore',
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  afterAll(async () => {
    child.kill('SIGKILL');
    await exit;
    await rm(directory, { recursive: true });
  });
  return directory;
}
