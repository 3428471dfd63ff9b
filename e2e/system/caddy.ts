import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { connect } from 'node:tls';
import { expect } from '@playwright/test';
import type { ServerUrls } from '@/services/serverUrls';

/** The origins that the production export under test was built for. */
export const DEPLOYMENT_URLS: ServerUrls = {
  appUrl: 'https://app.ranzen.localhost',
  apiUrl: 'https://api.ranzen.localhost',
};

// Keeps Caddy on loopback, with a certificate of its own and no change to the system's trust store.
const LOOPBACK_OPTIONS = [
  'admin off',
  'default_bind 127.0.0.1',
  'local_certs',
  'skip_install_trust',
  'auto_https disable_redirects',
];

export interface Caddy {
  logLines: string[];
  stop(): Promise<void>;
}

/** Caddy logs a new certificate before it serves it, so only a handshake proves that it is ready. */
function waitForCertificate(port: number, servername: string): Promise<void> {
  return expect(async () => {
    const socket = connect({ host: '127.0.0.1', port, servername, rejectUnauthorized: false });
    await once(socket, 'secureConnect');
    socket.destroy();
  }).toPass();
}

/** Serves the production web export and the API through deploy/Caddyfile. */
export async function startCaddy(httpsPort: number, variables: Record<string, string>): Promise<Caddy> {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'ranzen-caddy-'));
  const env = {
    ...process.env,
    ...variables,
    APP_HOST: new URL(DEPLOYMENT_URLS.appUrl).host,
    API_HOST: new URL(DEPLOYMENT_URLS.apiUrl).host,
    WEB_DIRECTORY: resolve('dist'),
    XDG_DATA_HOME: dataDirectory,
    XDG_CONFIG_HOME: dataDirectory,
  };
  const caddyfile = (await readFile('deploy/Caddyfile', 'utf8')).replace(
    '{',
    ['{', `https_port ${httpsPort}`, ...LOOPBACK_OPTIONS].join('\n'),
  );
  const child = spawn('caddy', ['run', '--adapter', 'caddyfile', '--config', '-'], { env });
  child.stdin.end(caddyfile);
  const logLines: string[] = [];
  createInterface(child.stderr).on('line', (line) => logLines.push(line));
  const origins = [DEPLOYMENT_URLS.appUrl, DEPLOYMENT_URLS.apiUrl];
  await Promise.race([
    Promise.all(origins.map((origin) => waitForCertificate(httpsPort, new URL(origin).host))),
    once(child, 'close').then(() => Promise.reject(new Error(`Caddy exited: ${logLines.at(-1)}`))),
  ]);
  return {
    logLines,
    async stop() {
      child.kill('SIGKILL');
      await once(child, 'exit');
      await rm(dataDirectory, { recursive: true });
    },
  };
}
