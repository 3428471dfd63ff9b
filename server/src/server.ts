import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { promisify } from 'node:util';
import { createApp } from './app.ts';
import type { Config } from './config.ts';
import type { Adapters, Dependencies } from './dependencies.ts';
import { startJobWorkers, startSweep } from './jobs/workers.ts';
import { closeDependencies, openDependencies, SHUTDOWN_TIMEOUT_MS } from './openDependencies.ts';
import { attachSocketServer, type SocketServer } from './sync/socketServer.ts';

const HEARTBEAT_INTERVAL_MS = 25_000;
// Exceeds the 2 minutes for which Caddy reuses an idle connection; closing it first could reset a request.
const KEEP_ALIVE_TIMEOUT_MS = 130_000;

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
  // `close` ends only the connections that are idle now. These two settings end the others after their response.
  httpServer.keepAliveTimeout = 1;
  httpServer.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await promisify(httpServer.close.bind(httpServer))();
  clearTimeout(timer);
}

export async function startServer(config: Config, adapters: Adapters): Promise<RunningServer> {
  const dependencies = await openDependencies(config, adapters);
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(dependencies));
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
      sweepStopFunctions = [heartbeat, ...dependencies.registry.sweeps].map((sweep) => startSweep(dependencies, sweep));
      await startJobWorkers(dependencies);
    },
    async stop() {
      socketServer.close();
      await closeHttpServer(httpServer);
      await Promise.all(sweepStopFunctions.map((stopSweep) => stopSweep()));
      await closeDependencies(dependencies);
    },
  };
}
