import { randomUUID } from 'node:crypto';
import { test as base } from '@playwright/test';
import { startPostgresCluster, type PostgresCluster } from './postgresCluster';
import { findFreePort, migrateDatabase, startProductionServer, type ProductionServer } from './productionServer';

interface ServerOptions {
  databaseUrl?: string;
  port?: number;
  variables?: Record<string, string>;
}

interface SystemFixtures {
  databaseUrl: string;
  /** Starts a server process that ends with the test. */
  startServer: (options?: ServerOptions) => Promise<ProductionServer>;
}

export const test = base.extend<SystemFixtures, { cluster: PostgresCluster }>({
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

  startServer: async ({ databaseUrl }, provide) => {
    const servers: ProductionServer[] = [];
    await provide(async (options = {}) => {
      const server = await startProductionServer(
        options.databaseUrl ?? databaseUrl,
        options.port ?? (await findFreePort()),
        options.variables,
      );
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  },
});
