import type { SocketFactory, SocketMessage, SocketOptions } from '@/services/socket/types';

const ABNORMAL_CLOSE_CODE = 1006;

export interface EchoSocket extends SocketFactory {
  broadcast(message: SocketMessage): void;
  closeAll(code?: number): void;
}

/** Delivers every message to every open connection. */
export function createEchoSocket(isReachable: () => boolean): EchoSocket {
  const connections = new Set<SocketOptions>();

  function completeHandshake(connection: SocketOptions): void {
    if (isReachable()) {
      connection.onMessage({ type: 'heartbeat', revisions: {} });
    } else {
      connection.onClose(ABNORMAL_CLOSE_CODE);
    }
  }

  return {
    connect(connection) {
      connections.add(connection);
      queueMicrotask(() => connections.has(connection) && completeHandshake(connection));
      return () => void connections.delete(connection);
    },
    broadcast: (message) => [...connections].forEach(({ onMessage }) => onMessage(message)),
    closeAll: (code = ABNORMAL_CLOSE_CODE) => [...connections].forEach(({ onClose }) => onClose(code)),
  };
}
