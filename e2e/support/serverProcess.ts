import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import sirv from 'sirv';
import { getApiPort } from '@/dev/ports';
import type { ServerUrls } from '@/services/serverUrls';

// Below the range that the system assigns to outgoing connections.
const PORT_RANGE = [20_000, 30_000] as const;

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface ServerProcess extends ServerUrls {
  sentMails: Mail[];
  /** The time on the server's injected clock, which keeps running after `setTime`. */
  getTime(): Date;
  setTime(instant: string): Promise<void>;
  seedDemoClass(): Promise<void>;
  stop(): Promise<void>;
}

/** Resolves to undefined when `port` is taken. */
function tryListen(port: number, listener?: RequestListener): Promise<Server | undefined> {
  const server = createServer(listener).listen(port, '127.0.0.1');
  return once(server, 'listening').then(
    () => server,
    () => undefined,
  );
}

/** Serves the web export on a random port whose API port is free as well. */
async function serveWebExport(): Promise<{ webServer: Server; appPort: number }> {
  const appPort = randomInt(...PORT_RANGE);
  const apiPortProbe = await tryListen(getApiPort(appPort));
  apiPortProbe?.close();
  const webServer = apiPortProbe && (await tryListen(appPort, sirv('dev/dist', { single: true })));
  return webServer ? { webServer, appPort } : serveWebExport();
}

/** Starts the real server on a database of its own. */
export async function startServerProcess(): Promise<ServerProcess> {
  const { webServer, appPort } = await serveWebExport();
  const appUrl = `http://127.0.0.1:${appPort}`;
  const apiUrl = `http://127.0.0.1:${getApiPort(appPort)}`;
  const child = fork('dev/e2eMain.ts', {
    cwd: 'server',
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, APP_URL: appUrl, API_URL: apiUrl },
  });

  const sentMails: Mail[] = [];
  const replies = new EventEmitter();
  child.on('message', (message: { type: 'ready' } | { type: 'mail'; mail: Mail }) =>
    message.type === 'mail' ? sentMails.push(message.mail) : replies.emit('ready'),
  );
  const exit = new AbortController();
  child.on('exit', (exitCode) => exit.abort(new Error(`Server exited with exitCode ${exitCode}`)));

  async function waitUntilReady(): Promise<void> {
    await once(replies, 'ready', { signal: exit.signal });
  }

  function sendCommand(command: object): Promise<void> {
    child.send(command);
    return waitUntilReady();
  }

  await waitUntilReady();
  let clockOffsetMs = 0;
  return {
    appUrl,
    apiUrl,
    sentMails,
    getTime: () => new Date(Date.now() + clockOffsetMs),
    setTime(instant) {
      clockOffsetMs = Date.parse(instant) - Date.now();
      return sendCommand({ type: 'setTime', instant });
    },
    seedDemoClass: () => sendCommand({ type: 'seedDemoClass' }),
    async stop() {
      webServer.close();
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
