import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocketServer, type WebSocket } from 'ws';
import { findSession, parseBearerToken } from '../auth/sessions.ts';
import type { Dependencies } from '../dependencies.ts';
import { loadAccess } from './access.ts';
import { createBroadcaster } from './broadcaster.ts';
import { CloseCode, enforceBufferLimit, refreshSubscribers, type Subscriber, type Subscription } from './subscriber.ts';

const SUBPROTOCOL = 'ranzen.v1';
// Clients send no messages.
const MAX_PAYLOAD_BYTES = 1024;
// Spreads a heartbeat to thousands of sockets over seconds, so that it does not delay the delivery of changes.
const HEARTBEAT_BATCH_SIZE = 100;
const HEARTBEAT_PAUSE_MS = 75;

export interface SocketServer {
  sendHeartbeats(): Promise<void>;
  close(): void;
}

type Handshake = { subscription: Subscription } | { closeCode: number };

/** Browsers cannot set headers on a WebSocket, so they offer the token as the subprotocol `bearer.<token>`. */
function findToken({ headers }: IncomingMessage): string | undefined {
  return parseBearerToken(headers.authorization) ?? headers['sec-websocket-protocol']?.match(/\bbearer\.([\w-]+)/)?.[1];
}

async function authorizeHandshake(dependencies: Dependencies, request: IncomingMessage): Promise<Handshake> {
  const url = URL.parse(request.url ?? '', dependencies.config.API_URL);
  if (url?.pathname !== '/ws') {
    return { closeCode: CloseCode.invalidRequest };
  }
  const session = await findSession(dependencies, findToken(request));
  if (!session) {
    return { closeCode: CloseCode.unauthorized };
  }
  const access = await loadAccess(dependencies.db, session.userId);
  const classAccess = access.classes.find(({ classId }) => classId === url.searchParams.get('classId'));
  if (!classAccess) {
    return { closeCode: CloseCode.notFound };
  }
  const { userId, classId, schoolId } = classAccess;
  return { subscription: { sessionId: session.id, classId, scopeIds: [userId, classId, schoolId], access } };
}

/** Disconnects a client that has not answered the previous ping. */
function checkLiveness(subscriber: Subscriber): void {
  if (subscriber.isAwaitingPong) {
    subscriber.socket.terminate();
  } else {
    subscriber.isAwaitingPong = true;
    subscriber.socket.ping();
  }
}

export function attachSocketServer(httpServer: Server, dependencies: Dependencies): SocketServer {
  const { logger } = dependencies;
  const broadcaster = createBroadcaster(dependencies);
  const webSocketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_PAYLOAD_BYTES,
    handleProtocols: (protocols) => protocols.has(SUBPROTOCOL) && SUBPROTOCOL,
  });

  function logSocketError(error: Error): void {
    logger.debug({ error }, 'Socket error');
  }

  function handleConnection(socket: WebSocket, handshake: Handshake): void {
    socket.on('error', logSocketError);
    if ('closeCode' in handshake) {
      // A rejected upgrade is indistinguishable from a network failure, so accept it and close with a code.
      socket.close(handshake.closeCode);
      return;
    }
    const subscriber: Subscriber = { ...handshake.subscription, socket, isAwaitingPong: false };
    // Each ping is answered with a pong, which also fills the send buffer.
    socket.on('ping', () => enforceBufferLimit(socket));
    socket.on('pong', () => (subscriber.isAwaitingPong = false));
    socket.on('close', () => broadcaster.removeSubscriber(subscriber));
    broadcaster.addSubscriber(subscriber);
  }

  async function handleUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    stream.on('error', logSocketError);
    try {
      const handshake = await authorizeHandshake(dependencies, request);
      webSocketServer.handleUpgrade(request, stream, head, (socket) => handleConnection(socket, handshake));
    } catch (error) {
      logger.error({ error }, 'Socket handshake failed');
      stream.destroy();
    }
  }

  httpServer.on('upgrade', (request, stream, head) => void handleUpgrade(request, stream, head));

  return {
    async sendHeartbeats() {
      const remainingSubscribers = [...broadcaster.subscribers];
      while (remainingSubscribers.length > 0) {
        const batch = remainingSubscribers.splice(0, HEARTBEAT_BATCH_SIZE);
        batch.forEach(checkLiveness);
        await refreshSubscribers(dependencies, batch);
        if (remainingSubscribers.length > 0) {
          await sleep(HEARTBEAT_PAUSE_MS);
        }
      }
    },
    close() {
      webSocketServer.close();
      for (const socket of webSocketServer.clients) {
        socket.terminate();
      }
    },
  };
}
