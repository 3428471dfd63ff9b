// React Native's WebSocket takes request headers in a third parameter that the DOM typings lack.
const NativeWebSocket: new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket = WebSocket;

export function openWebSocket(url: string, token: string): WebSocket {
  return new NativeWebSocket(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
}
