import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { openTestSocket } from '../../test/testSync.ts';
import { createTestTask } from '../../test/testTasks.ts';
import { createTestUser } from '../../test/testUsers.ts';
import { classCollection } from '../classes/collections.ts';
import { runWrite } from './runWrite.ts';

const server = await startTestServer();
const secondInstance = await server.startSecondInstance();

async function openBrowserSocket({ id, member }, options) {
  const socket = new WebSocket(`${server.url}/ws?classId=${id}`, [`bearer.${member.token}`, 'ranzen.v1'], options);
  onTestFinished(() => socket.terminate());
  await once(socket, 'message');
  return socket;
}

describe.each([
  ['the same instance', server],
  ['another instance', secondInstance],
])('a socket on %s', (_description, socketInstance) => {
  it('receives a new task', async () => {
    const testClass = await createTestClass(server);
    const socket = await openTestSocket(socketInstance, testClass.member, testClass.id);

    await createTestTask(testClass.admin, testClass, { title: 'p. 42' });

    expect(await socket.waitForMessage('task.changed')).toMatchObject({ record: { title: 'p. 42' } });
  });

  it('closes when its user is removed from the class', async () => {
    const { id, admin, member } = await createTestClass(server);
    const socket = await openTestSocket(socketInstance, member, id);

    await admin.api.delete(`/classes/${id}/members/${member.id}`);

    expect(await socket.closeCode).toBe(4409);
  });

  it('closes when its session signs out', async () => {
    const { id, member } = await createTestClass(server);
    const socket = await openTestSocket(socketInstance, member, id);

    await member.api.post('/auth/sign-out');

    expect(await socket.closeCode).toBe(4401);
  });
});

it("does not send a classmate's private task", async () => {
  const testClass = await createTestClass(server);
  const socket = await openTestSocket(server, testClass.member, testClass.id);

  await createTestTask(testClass.admin, testClass, { visibility: 'private' });

  expect(await socket.collectMessages('task.changed')).toEqual([]);
});

it('sends each socket its own view of a record', async () => {
  const { id, schoolId, admin, member, parentInviteCode } = await createTestClass(server);
  const sockets = [await openTestSocket(server, admin, id), await openTestSocket(server, member, id)];

  await runWrite(server.dependencies, [id, schoolId], (write) =>
    write.updateWhere(classCollection, id, undefined, { name: '8b' }),
  );

  expect(await Promise.all(sockets.map((socket) => socket.waitForMessage('class.changed')))).toMatchObject([
    { record: { parentInviteCode } },
    { record: { parentInviteCode: null } },
  ]);
});

it('keeps delivering after a malformed NOTIFY payload', async () => {
  const testClass = await createTestClass(server);
  const socket = await openTestSocket(secondInstance, testClass.member, testClass.id);
  await server.dependencies.db.$client.query("notify ranzen_changes, 'not JSON'");

  await createTestTask(testClass.admin, testClass, { title: 'p. 42' });

  expect(await socket.waitForMessage('task.changed')).toMatchObject({ record: { title: 'p. 42' } });
});

it('closes with 4401 for an unknown token', async () => {
  const { id } = await createTestClass(server);

  expect(await (await openTestSocket(server, { token: 'unknown' }, id)).closeCode).toBe(4401);
});

it('closes with 4404 for a non-member', async () => {
  const { id } = await createTestClass(server);

  expect(await (await openTestSocket(server, await createTestUser(server), id)).closeCode).toBe(4404);
});

it('accepts the token as a subprotocol without echoing it', async () => {
  const socket = await openBrowserSocket(await createTestClass(server));

  expect(socket.protocol).toBe('ranzen.v1');
});

it('reports the current revisions in a heartbeat', async () => {
  const testClass = await createTestClass(server);
  const socket = await openTestSocket(server, testClass.member, testClass.id);
  await socket.waitForMessage('heartbeat');
  const task = await createTestTask(testClass.admin, testClass);

  await server.socketServer.sendHeartbeats();

  expect((await socket.collectMessages('heartbeat')).at(-1).revisions[testClass.id]).toBe(task.revision);
});

it('disconnects a client that does not answer a heartbeat', async () => {
  const socket = await openBrowserSocket(await createTestClass(server), { autoPong: false });
  const closeEvent = once(socket, 'close');

  await server.socketServer.sendHeartbeats();
  await server.socketServer.sendHeartbeats();

  expect((await closeEvent)[0]).toBe(1006);
});

it("closes a user's 151st socket with 4429", async () => {
  const { id, member } = await createTestClass(server);
  await Promise.all(Array.from({ length: 150 }, () => openTestSocket(server, member, id)));

  expect(await (await openTestSocket(server, member, id)).closeCode).toBe(4429);
});
