import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { createApiClient } from '@/services/api/apiClient';
import { systemClock } from '@/services/clock';
import type { Credentials } from '@/services/credentials/types';
import { openWebSocket } from '@/services/socket/openWebSocket.web';
import { createSocketFactory } from '@/services/socket/socketFactory';
import { createTabCoordinator } from '@/services/tabs/tabCoordinator';
import { createSyncClient, type SyncClient, type SyncClientOptions } from '@/stores/sync/syncClient';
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
  /** Starts the app's sync client until the test ends, and waits for the socket of its one class. */
  startClient: (
    server: ProductionServer,
    user: Credentials,
    overrides?: Partial<SyncClientOptions>,
  ) => Promise<SyncClient>;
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

  startClient: async ({}, provide) => {
    const clients: SyncClient[] = [];
    await provide(async ({ apiUrl }, { userId, token }, overrides) => {
      const options = { apiUrl, userId, token, fetch, clock: systemClock, onUnauthorized: () => {}, ...overrides };
      const client = createSyncClient({
        api: createApiClient(options),
        socket: createSocketFactory(apiUrl, openWebSocket),
        storage: createMemoryStorage(),
        tabs: createTabCoordinator(),
        createId: randomUUID,
        ...options,
      });
      clients.push(client);
      await client.start();
      await expect.poll(() => client.store.getState().connectedClassIds).toHaveLength(1);
      return client;
    });
    await Promise.all(clients.map((client) => client.stop()));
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
