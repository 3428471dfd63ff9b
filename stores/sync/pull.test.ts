import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { buildTask, CLASS_ID } from '@/test/builders';
import { buildMembership } from '@/test/classBuilders';
import { createTestDevice } from '@/test/testDevice';
import { flushPromises, listTasks, startSyncClient } from '@/test/testSyncClient';

const CLASS_CHANGES = '/classes/{classId}/changes';
const RESET_PAGE = { cursor: '99', revision: 99, hasMore: false, reset: true };

async function startWithTask() {
  const device = createTestDevice();
  const task = device.server.putRecord('tasks', buildTask({ id: 'a', title: 'Original' }));
  return { ...device, task, client: await startSyncClient(device) };
}

async function restartOffline(device) {
  await device.client.stop();
  device.server.setReachable(false);
  return startSyncClient(device);
}

function stubReset(server) {
  const removeStub = server.stubRoute('GET', CLASS_CHANGES, () => {
    removeStub();
    return RESET_PAGE;
  });
}

const getClassScope = (client) => client.store.getState().scopes[CLASS_ID];

it('starts from the cache without the server', async () => {
  expect(listTasks(await restartOffline(await startWithTask()))).toMatchObject([{ title: 'Original' }]);
});

it('does not advance the cursor for a socket event', async () => {
  const { client, server } = await startWithTask();
  const { cursor } = getClassScope(client);

  server.putRecord('tasks', buildTask());

  expect(getClassScope(client).cursor).toBe(cursor);
});

it('keeps a cached record of higher revision', async () => {
  const { client, server, task } = await startWithTask();

  server.socket.broadcast({
    type: 'task.changed',
    collection: 'tasks',
    record: { ...task, title: 'Older', revision: 1 },
  });

  expect(listTasks(client)).toMatchObject([{ title: 'Original' }]);
});

it('pulls when a heartbeat reports a higher revision', async () => {
  const { client, server, task } = await startWithTask();
  jest.spyOn(server.socket, 'broadcast').mockImplementationOnce(() => {});
  const { revision } = server.putRecord('tasks', { ...task, title: 'Missed' });

  server.socket.broadcast({ type: 'heartbeat', revisions: { [CLASS_ID]: revision } });
  await flushPromises();

  expect(listTasks(client)).toMatchObject([{ title: 'Missed' }]);
});

it('reconnects the socket after a back-off', async () => {
  const { client, server, clock } = await startWithTask();
  server.socket.closeAll();

  clock.advanceTime(1000);
  await flushPromises();

  expect(client.store.getState().connectedClassIds).toEqual([CLASS_ID]);
});

it('clears a scope on a reset', async () => {
  const { client, server } = await startWithTask();
  stubReset(server);

  await client.synchronizeScopes();

  expect(listTasks(client)).toEqual([]);
});

it('keeps a scope complete while the further pages of a reset load', async () => {
  const { client, server } = await startWithTask();
  server.stubRoute('GET', CLASS_CHANGES, ({ query }) =>
    query.get('since') === RESET_PAGE.cursor ? new Promise(() => {}) : { ...RESET_PAGE, hasMore: true },
  );

  void client.synchronizeScopes();
  await flushPromises();

  expect(getClassScope(client).isComplete).toBe(true);
});

it('replaces a scope with all pages of a reset', async () => {
  const { client, server } = await startWithTask();
  const pages = [
    { ...RESET_PAGE, hasMore: true, tasks: [buildTask({ id: 'b' })] },
    { ...RESET_PAGE, reset: false, tasks: [buildTask({ id: 'c' })] },
  ];
  server.stubRoute('GET', CLASS_CHANGES, () => pages.shift() ?? { ...RESET_PAGE, reset: false });

  await client.synchronizeScopes();

  expect(listTasks(client)).toMatchObject([{ id: 'b' }, { id: 'c' }]);
});

it('keeps a class that storage lacks when its tab becomes the leader', async () => {
  const device = createTestDevice();
  const requestLeadership = jest.fn(() => () => {});
  const client = await startSyncClient(device, { tabs: { ...device.services.tabs, requestLeadership } });
  device.server.setReachable(false);

  const [grantLeadership] = requestLeadership.mock.lastCall;
  grantLeadership();
  await flushPromises();

  expect(getClassScope(client).isComplete).toBe(true);
});

it('discards a response that was requested before a reset', async () => {
  const { client, server, task } = await startWithTask();
  stubReset(server);

  await client.cacheResponse(
    'tasks',
    client.synchronizeScopes().then(() => task),
  );

  expect(listTasks(client)).toEqual([]);
});

it.each([
  [
    'the pull answers 404',
    (server) => server.stubRoute('GET', CLASS_CHANGES, () => buildErrorResponse(404, 'not_found')),
  ],
  ['the membership ends', (server) => server.putRecord('memberships', buildMembership({ deleted: true }))],
])('deletes the stored class when %s', async (_description, revokeAccess) => {
  const { client, server, storage } = await startWithTask();
  revokeAccess(server);

  await client.synchronizeScopes();
  await flushPromises();

  expect([...storage.entries.keys()].filter((key) => key.includes(CLASS_ID))).toEqual([]);
});

it('discards a stored cursor whose rows are missing', async () => {
  const device = await startWithTask();
  device.storage.entries.delete(`cache/scopes/${CLASS_ID}/tasks/a`);

  expect(getClassScope(await restartOffline(device)).cursor).toBe('0');
});

it('stores no cursor for a scope that does not fit', async () => {
  const device = await startWithTask();
  device.storage.capacity = 20_000;
  device.server.putRecord('tasks', buildTask({ details: 'a'.repeat(20_000) }));
  await device.client.synchronizeScopes();
  await flushPromises();

  expect(getClassScope(await restartOffline(device))).toBeUndefined();
});
