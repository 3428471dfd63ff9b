/** Browsers cannot set headers on a WebSocket, so the token travels as a subprotocol. */
export function openWebSocket(url: string, token: string): WebSocket {
  return new WebSocket(url, ['ranzen.v1', `bearer.${token}`]);
}
