import { parseTrustedJson } from '../storage';
import type { SocketFactory, SocketMessage } from './types';

export function createSocketFactory(
  apiUrl: string,
  openWebSocket: (url: string, token: string) => WebSocket,
): SocketFactory {
  return {
    connect({ classId, token, onMessage, onClose }) {
      const socket = openWebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws?classId=${classId}`, token);
      socket.onmessage = (event: MessageEvent<string>) => onMessage(parseTrustedJson<SocketMessage>(event.data));
      socket.onclose = (event) => onClose(event.code);
      return () => {
        socket.onmessage = null;
        socket.onclose = null;
        // Closing during the handshake logs a warning in browsers and does nothing on Android.
        if (socket.readyState === socket.CONNECTING) {
          socket.onopen = () => socket.close();
        } else {
          socket.close();
        }
      };
    },
  };
}
