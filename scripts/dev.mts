import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';

const APP_PORT = '8081';

const EXPO_VARIABLES = {
  // These two keep Expo from calling its servers.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Metro cannot serve a lazy bundle for a module outside its project root, dev/.
  EXPO_NO_METRO_LAZY: '1',
};

const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children) {
    child.kill();
  }
}

function startNodeProcess(args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(process.execPath, args, options);
  children.push(child);
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
  return child;
}

if (!existsSync('server/node_modules')) {
  console.error('The server packages are missing: run `npm ci --prefix server` first.');
  process.exit(1);
}
if (existsSync('server/.env')) {
  process.loadEnvFile('server/.env');
}
process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

const server = startNodeProcess(['--import', 'tsx', 'dev/main.ts'], {
  cwd: 'server',
  stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
});
await Promise.race([once(server, 'message'), once(server, 'exit')]);

if (server.connected) {
  // Expo inherits the terminal, which it needs for its QR code.
  startNodeProcess(['node_modules/expo/bin/cli', 'start', '--port', APP_PORT, ...process.argv.slice(2), 'dev'], {
    stdio: 'inherit',
    env: { ...EXPO_VARIABLES, ...process.env },
  });
}
