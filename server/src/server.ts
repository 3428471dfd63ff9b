import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { promisify } from 'node:util';
import { createApp } from './app.ts';
import { createFileStorage } from './attachments/storage/createFileStorage.ts';
import type { Config } from './config.ts';
import { connectDatabase } from './database/database.ts';
import type { Adapters, Dependencies } from './dependencies.ts';
import { startJobQueue } from './jobs/jobQueue.ts';
import { startJobWorkers, startSweep } from './jobs/workers.ts';
import { registry } from './registry.ts';
import { startChangeBus } from './sync/changeBus.ts';
import { attachSocketServer, type SocketServer } from './sync/socketServer.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 25_000;

export interface RunningServer {
  dependencies: Dependencies;
  httpServer: Server;
  socketServer: SocketServer;
  /** Starts job workers, sweeps and heartbeats. Tests omit this call and run each explicitly. */
  startBackgroundWork(): Promise<void>;
  /** Finishes open requests and running jobs, then closes every connection. */
  stop(): Promise<void>;
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await promisify(httpServer.close.bind(httpServer))();
  clearTimeout(timer);
}

export async function startServer(config: Config, adapters: Adapters): Promise<RunningServer> {
  const fileStorage = await createFileStorage(config);
  const db = connectDatabase(config.DATABASE_URL, adapters.logger);
  const jobQueue = await startJobQueue(config.DATABASE_URL, registry.jobs, adapters.logger);
  const changeBus = await startChangeBus(db, config.DATABASE_URL, adapters.logger);
  const dependencies: Dependencies = { ...adapters, config, db, fileStorage, jobQueue, changeBus, registry };

  const httpServer = createServer(createApp(dependencies));
  const socketServer = attachSocketServer(httpServer, dependencies);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');

  let sweepStopFunctions: (() => Promise<void>)[] = [];
  return {
    dependencies,
    httpServer,
    socketServer,
    async startBackgroundWork() {
      const heartbeat = {
        name: 'heartbeat',
        intervalMs: HEARTBEAT_INTERVAL_MS,
        run: () => socketServer.sendHeartbeats(),
      };
      sweepStopFunctions = [heartbeat, ...registry.sweeps].map((sweep) => startSweep(dependencies, sweep));
      await startJobWorkers(dependencies);
    },
    async stop() {
      socketServer.close();
      await closeHttpServer(httpServer);
      await Promise.all(sweepStopFunctions.map((stopSweep) => stopSweep()));
      await jobQueue.stop({ timeout: SHUTDOWN_TIMEOUT_MS });
      await changeBus.stop();
      await db.$client.end();
    },
  };
}
