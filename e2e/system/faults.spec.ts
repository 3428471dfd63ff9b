import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect } from '@playwright/test';
import { openWebSocket } from '@/services/socket/openWebSocket.web';
import { createSocketFactory } from '@/services/socket/socketFactory';
import { selectRecords } from '@/stores/sync/selectors';
import {
  createJoinedUser,
  createTestClass,
  createTestTask,
  createTestUser,
  pullClassChanges,
  pullUserChanges,
} from '../support/testData';
import { test } from './systemFixtures';

const CLIENT_COUNT = 30;
const WRITES_PER_CLIENT = 20;
const RECOVERY_OPTIONS = { timeout: 120_000 };

const listConfirmedTasks = (client, classId) =>
  selectRecords(client.store.getState().confirmedScopes, 'tasks', classId);
const listSortedIds = (tasks) => tasks.map(({ id }) => id).sort();

async function enqueueTasks(client, { classId, subjectId }) {
  const ids = Array.from({ length: WRITES_PER_CLIENT }, () => randomUUID());
  for (const id of ids) {
    const body = { id, classId, subjectId, type: 'homework', title: id, dueDate: '2027-01-11' };
    await client.enqueueMutation({
      kind: 'create',
      collection: 'tasks',
      scopeId: classId,
      recordId: id,
      path: '/tasks',
      body,
    });
  }
  return ids;
}

function waitForTaskCount(client, classId, taskCount) {
  return new Promise((resolve) =>
    client.store.subscribe(() => listConfirmedTasks(client, classId).length >= taskCount && resolve()),
  );
}

const FAULTS = {
  'a killed server process': async ({ servers: [server], startServer }) => {
    await server.stop('SIGKILL');
    await startServer({ port: server.port });
  },
  'a PostgreSQL crash': ({ cluster }) => cluster.crashAndRestart(),
};

for (const [faultName, injectFault] of Object.entries(FAULTS)) {
  test(`30 writing clients converge on every write after ${faultName}`, async ({
    cluster,
    startClient,
    startServer,
  }) => {
    const servers = [await startServer(), await startServer()];
    const testClass = await createTestClass(servers[1]);
    const { classId, admin, inviteCode } = testClass;
    const clients = await Promise.all(
      Array.from({ length: CLIENT_COUNT }, async (_, index) =>
        startClient(servers[index % 2], await createJoinedUser(servers[1], 'Mia', inviteCode)),
      ),
    );
    const firstWrites = waitForTaskCount(clients[0], classId, 50);
    const expectedIds = (await Promise.all(clients.map((client) => enqueueTasks(client, testClass)))).flat().sort();
    await firstWrites;

    await injectFault({ servers, cluster, startServer });

    for (const client of clients) {
      await expect
        .poll(() => listSortedIds(listConfirmedTasks(client, classId)), RECOVERY_OPTIONS)
        .toEqual(expectedIds);
      await expect
        .poll(() => client.store.getState(), RECOVERY_OPTIONS)
        .toMatchObject({ mutations: [], connectedClassIds: [classId] });
    }
    expect(listSortedIds((await pullClassChanges(admin, classId)).tasks)).toEqual(expectedIds);
  });
}

test('LISTEN recovers after a PostgreSQL crash', async ({ cluster, startServer }) => {
  const [writingServer, listeningServer] = [await startServer(), await startServer()];
  const testClass = await createTestClass(writingServer);
  const messageTypes = [];
  const onMessage = ({ type }) => messageTypes.push(type);
  createSocketFactory(listeningServer.apiUrl, openWebSocket).connect({
    ...testClass.member,
    onMessage,
    onClose: () => {},
  });
  await expect.poll(() => messageTypes).toContain('heartbeat');

  await cluster.crashAndRestart();

  await expect(async () => {
    await createTestTask(testClass.admin, testClass);
    expect(messageTypes).toContain('task.changed');
  }).toPass(RECOVERY_OPTIONS);
});

test('a removal through one process reaches a client of the other', async ({ startClient, startServer }) => {
  const { classId, admin, member } = await createTestClass(await startServer());
  const client = await startClient(await startServer(), member);

  await admin.api.DELETE('/classes/{classId}/members/{userId}', {
    params: { path: { classId, userId: member.userId } },
  });

  await expect.poll(() => Object.keys(client.store.getState().scopes)).toEqual([member.userId]);
});

test('a sign-out through one process reaches a client of the other', async ({ startClient, startServer }) => {
  const { member } = await createTestClass(await startServer());
  let isSignedOut = false;
  await startClient(await startServer(), member, { onUnauthorized: () => (isSignedOut = true) });

  await member.api.POST('/auth/sign-out');

  await expect.poll(() => isSignedOut).toBe(true);
});

test('two processes send each of 300 reminders due in the same second once', async ({ startServer }) => {
  const [server] = [await startServer(), await startServer()];
  const users = await Promise.all(Array.from({ length: 10 }, () => createTestUser(server, 'Mia')));
  const firstPulls = await Promise.all(users.map((user) => pullUserChanges(user)));
  const texts = Array.from({ length: 30 }, (_, index) => `Reminder ${index}`);
  const fields = { targetType: 'free', repeat: 'none', fireAt: new Date(Date.now() + 15_000).toISOString() };

  await Promise.all(
    users.flatMap(({ api }) =>
      texts.map((text) => api.POST('/reminders', { body: { ...fields, text, id: randomUUID() } })),
    ),
  );

  for (const [index, { api }] of users.entries()) {
    // A first pull leaves out notifications.
    const pullChanges = async () =>
      (await api.GET('/me/changes', { params: { query: { since: firstPulls[index].cursor } } })).data;
    await expect
      .poll(async () => (await pullChanges()).reminders.filter(({ state }) => state === 'sent'), RECOVERY_OPTIONS)
      .toHaveLength(30);
    expect((await pullChanges()).notifications.map(({ text }) => text.match(/Reminder \d+/)[0]).sort()).toEqual(
      texts.toSorted(),
    );
  }
});

test('SIGTERM ends a server with open sockets cleanly', async ({ startClient, startServer }) => {
  const server = await startServer();
  await startClient(server, (await createTestClass(server)).member);

  expect(await server.stop()).toBe(0);
});

test('an upload that is open at SIGTERM completes', async ({ startServer }) => {
  const server = await startServer();
  const { classId, member } = await createTestClass(server);
  const upload = request(`${server.apiUrl}/attachments?classId=${classId}&name=notes.txt`, {
    method: 'POST',
    headers: { authorization: `Bearer ${member.token}`, expect: '100-continue' },
    agent: false,
  });
  await once(upload, 'continue');

  void server.stop();
  await expect(() => expect(fetch(`${server.apiUrl}/health`)).rejects.toThrow()).toPass();
  upload.end('Notes');

  expect((await once(upload, 'response'))[0].statusCode).toBe(201);
});
