import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';

// The server's limit of 1 MiB, plus the last message.
const MAX_EXPECTED_BUFFER_BYTES = 1_200_000;

const server = await startTestServer();

async function openPausedSocket({ id, member }) {
  const upgrade = once(server.httpServer, 'upgrade');
  const socket = new WebSocket(`${server.url}/ws?classId=${id}`, {
    headers: { authorization: `Bearer ${member.token}` },
  });
  onTestFinished(() => socket.terminate());
  await once(socket, 'message');
  socket.pause();
  const [, serverStream] = await upgrade;
  return { socket, serverStream };
}

function createLongNote({ member }) {
  return member.api
    .post('/notes')
    .send({ id: randomUUID(), title: '', body: '€'.repeat(20_000) })
    .expect(201);
}

function sendPings(_testClass, socket) {
  for (let pingCount = 0; pingCount < 200; pingCount++) {
    socket.ping(Buffer.alloc(125));
  }
  return setImmediate();
}

it.each([
  ['changes arrive', createLongNote],
  ['it sends pings', sendPings],
])('disconnects a client that reads nothing while %s', async (_description, causeTraffic) => {
  const testClass = await createTestClass(server);
  const { socket, serverStream } = await openPausedSocket(testClass);

  while (!serverStream.destroyed && serverStream.writableLength < MAX_EXPECTED_BUFFER_BYTES) {
    await causeTraffic(testClass, socket);
  }

  expect(serverStream.destroyed).toBe(true);
});

it('closes a socket that sends a message above 1 kB', async () => {
  const { socket } = await openPausedSocket(await createTestClass(server));
  socket.resume();

  socket.send(Buffer.alloc(1025));

  expect((await once(socket, 'close'))[0]).toBe(1009);
});
