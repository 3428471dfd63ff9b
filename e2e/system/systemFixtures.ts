import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { startCaddy, type Caddy } from './caddy';
import { findFreePort } from './freePort';
import { startPostgresCluster, type PostgresCluster } from './postgresCluster';
import { migrateDatabase, startProductionServer, type ProductionServer } from './productionServer';

// An e-mail address, a session token, a URL, or the password of the test users.
const SECRET_PATTERN = /@example\.org|(?<![\w-])[\w-]{43}(?![\w-])|(https?|smtp|postgres):\/\/|correct horse/;

interface ServerOptions {
  databaseUrl?: string;
  port?: number;
  variables?: Record<string, string>;
}

interface SystemFixtures {
  databaseUrl: string;
  /** Starts a server process that ends with the test. The test fails if it has logged a secret. */
  startServer: (options?: ServerOptions) => Promise<ProductionServer>;
  /** Starts Caddy on `httpsPort` until the test ends. */
  startProxy: (upstreamPort: number, variables?: Record<string, string>) => Promise<Caddy>;
}

export const test = base.extend<SystemFixtures, { cluster: PostgresCluster; httpsPort: number }>({
  httpsPort: [async ({}, provide) => provide(await findFreePort()), { scope: 'worker' }],

  cluster: [
    async ({}, provide) => {
      const cluster = await startPostgresCluster();
      await provide(cluster);
      await cluster.stop();
    },
    { scope: 'worker' },
  ],

  databaseUrl: async ({ cluster }, provide) => {
    const databaseUrl = await cluster.createDatabase(randomUUID());
    await migrateDatabase(databaseUrl);
    await provide(databaseUrl);
  },

  startServer: async ({ databaseUrl }, provide, testInfo) => {
    const servers: ProductionServer[] = [];
    await provide(async (options = {}) => {
      const server = await startProductionServer(
        options.databaseUrl ?? databaseUrl,
        options.port ?? (await findFreePort()),
        { FILE_DIRECTORY: testInfo.outputPath('files'), ...options.variables },
      );
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    expect(servers.flatMap(({ logLines }) => logLines).filter((line) => SECRET_PATTERN.test(line))).toEqual([]);
  },

  startProxy: async ({ httpsPort }, provide) => {
    const proxies: Caddy[] = [];
    await provide(async (upstreamPort, variables) => {
      const proxy = await startCaddy(httpsPort, { API_UPSTREAMS: `127.0.0.1:${upstreamPort}`, ...variables });
      proxies.push(proxy);
      return proxy;
    });
    await Promise.all(proxies.map((proxy) => proxy.stop()));
  },
});
