import { gzipSync } from 'node:zlib';
import { expect, it, onTestFinished } from 'vitest';
import { startLoopbackServer } from '../../dev/loopbackServer.ts';
import { createOutboundClient } from './outboundClient.ts';

const LIMITS = { maxBytes: 1000, timeoutMs: 15_000 };
const loopbackClient = createOutboundClient(['127.0.0.1']);

async function startPeer(listener) {
  const peer = await startLoopbackServer(listener);
  onTestFinished(peer.stop);
  return peer.url;
}

it('resolves for an error status', async () => {
  const url = await startPeer((_request, response) => response.writeHead(401).end('Denied'));

  expect(await loopbackClient.sendRequest({ url, ...LIMITS })).toMatchObject({
    status: 401,
    body: Buffer.from('Denied'),
  });
});

it('sends a POST without a body', async () => {
  const url = await startPeer((request, response) => response.end(request.method));

  expect(String((await loopbackClient.sendRequest({ url, method: 'POST', ...LIMITS })).body)).toBe('POST');
});

it('rejects plain HTTP in production', async () => {
  const url = await startPeer((_request, response) => response.end());

  await expect(createOutboundClient().sendRequest({ url, ...LIMITS })).rejects.toMatchObject({ code: 'forbidden_url' });
});

it.each(['127.0.0.1', 'localhost'])('does not connect to %s in production', async (hostname) => {
  const { port } = new URL(await startPeer((_request, response) => response.end()));

  const request = createOutboundClient().sendRequest({ url: `https://${hostname}:${port}`, ...LIMITS });

  await expect(request).rejects.toMatchObject({ cause: { message: expect.stringContaining('is not allowed') } });
});

it('applies the URL policy to redirects', async () => {
  const url = await startPeer((request, response) =>
    response.writeHead(302, { location: `http://localhost:${request.socket.localPort}` }).end(),
  );

  await expect(loopbackClient.sendRequest({ url, ...LIMITS })).rejects.toMatchObject({ code: 'forbidden_url' });
});

it('counts bytes after decompression', async () => {
  const url = await startPeer((_request, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('a'.repeat(1001))),
  );

  await expect(loopbackClient.sendRequest({ url, ...LIMITS })).rejects.toMatchObject({ code: 'too_large' });
});

it('times out on a body that never ends', async () => {
  const url = await startPeer((_request, response) => response.write('a'));

  await expect(loopbackClient.sendRequest({ url, ...LIMITS, timeoutMs: 200 })).rejects.toMatchObject({
    code: 'timeout',
  });
});
