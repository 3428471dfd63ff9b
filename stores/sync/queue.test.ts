import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { CACHE_PREFIX, removeKeys } from '@/services/storage';
import { buildTask, CLASS_ID } from '@/test/builders';
import { buildClass, buildMembership } from '@/test/classBuilders';
import { createTestDevice } from '@/test/testDevice';
import {
  buildDoneStatus,
  buildTaskCreation,
  buildTaskUpdate,
  enqueueMutations,
  flushPromises,
  listTasks,
  startSyncClient,
} from '@/test/testSyncClient';
import { StorageFullError } from './cacheWriter';

async function startWithTask() {
  const device = createTestDevice();
  device.server.putRecord('tasks', buildTask({ id: 'a', title: 'Original' }));
  return { ...device, client: await startSyncClient(device) };
}

async function runRetries(clock, retryCount) {
  for (let index = 0; index < retryCount; index++) {
    clock.advanceTime(30_000);
    await flushPromises();
  }
}

const getMutations = (client) => client.store.getState().mutations;
const listServerTitles = (server) => server.listRecords('tasks').map(({ title }) => title);

it('shows a mutation before the server has it', async () => {
  const { client, server } = await startWithTask();
  server.setReachable(false);

  await enqueueMutations(client, buildTaskUpdate('a', 1, { title: 'Edited' }));

  expect(listTasks(client)).toMatchObject([{ title: 'Edited' }]);
});

it('sends a stored mutation after a restart', async () => {
  const device = await startWithTask();
  device.server.setReachable(false);
  await enqueueMutations(device.client, buildTaskUpdate('a', 1, { title: 'Edited' }));
  await device.client.stop();
  device.server.setReachable(true);

  await startSyncClient(device);

  expect(listServerTitles(device.server)).toEqual(['Edited']);
});

it("does not load another user's queue", async () => {
  const device = await startWithTask();
  device.server.setReachable(false);
  await enqueueMutations(device.client, buildTaskCreation('b'));
  await device.client.stop();

  expect(getMutations(await startSyncClient(device, { userId: 'another-user' }))).toEqual([]);
});

describe('retries', () => {
  it.each([401, 429, 500, 503])('sends a mutation again after status %i', async (status) => {
    const { client, server, clock } = await startWithTask();
    const removeStub = server.stubRoute('POST', '/tasks', () => buildErrorResponse(status, 'failure'));
    await enqueueMutations(client, buildTaskCreation('b'));
    removeStub();

    await runRetries(clock, 1);

    expect(listServerTitles(server)).toEqual(['Original', 'New']);
  });

  it('keeps the idempotency key', async () => {
    const { client, server, clock } = await startWithTask();
    const keys = [];
    server.stubRoute(
      'POST',
      '/tasks',
      ({ idempotencyKey }) => keys.push(idempotencyKey) && buildErrorResponse(503, 'failure'),
    );
    await enqueueMutations(client, buildTaskCreation('b'));

    await runRetries(clock, 1);

    expect(keys).toEqual([keys[0], keys[0]]);
  });

  it.each([
    [0, 'Original'],
    [5, 'Edited'],
  ])('after %i retries of a 500, the next record has the title "%s"', async (retryCount, expectedTitle) => {
    const { client, server, clock } = await startWithTask();
    server.stubRoute('POST', '/tasks', () => buildErrorResponse(500, 'internal_error'));
    await enqueueMutations(client, buildTaskCreation('b'), buildTaskUpdate('a', 1, { title: 'Edited' }));

    await runRetries(clock, retryCount);

    expect(listServerTitles(server)).toEqual([expectedTitle]);
  });
});

describe('versions', () => {
  it("advances across this device's own edits", async () => {
    const { client, server } = await startWithTask();

    await enqueueMutations(
      client,
      buildTaskUpdate('a', 1, { title: 'First' }),
      buildTaskUpdate('a', 1, { title: 'Second' }),
    );

    expect(server.listRecords('tasks')).toMatchObject([{ title: 'Second', version: 3 }]);
  });

  it('advances across an own edit from before a restart', async () => {
    const device = await startWithTask();
    await enqueueMutations(device.client, buildTaskUpdate('a', 1, { title: 'First' }));
    await device.client.stop();

    await enqueueMutations(await startSyncClient(device), buildTaskUpdate('a', 1, { title: 'Second' }));

    expect(listServerTitles(device.server)).toEqual(['Second']);
  });

  it('does not advance across an own edit that a restored backup lacks', async () => {
    const { client, server } = await startWithTask();
    await enqueueMutations(client, buildTaskUpdate('a', 1, { title: 'After the backup' }));
    server.putRecord('tasks', buildTask({ id: 'a', title: 'Original', version: 1 }));

    await enqueueMutations(client, buildTaskUpdate('a', 1, { title: 'After the restore' }));

    expect(listServerTitles(server)).toEqual(['After the restore']);
  });

  it("does not advance across a classmate's edit that reuses a version after a restore", async () => {
    const device = await startWithTask();
    await enqueueMutations(device.client, buildTaskUpdate('a', 1, { title: 'After the backup' }));
    await device.client.stop();
    await removeKeys(device.storage, CACHE_PREFIX);
    device.server.putRecord('tasks', buildTask({ id: 'a', title: 'Classmate', version: 2 }));

    await enqueueMutations(await startSyncClient(device), buildTaskUpdate('a', 1, { title: 'Stale' }));

    expect(listServerTitles(device.server)).toEqual(['Classmate']);
  });

  it("does not advance across a classmate's edit", async () => {
    const { client, server } = await startWithTask();
    server.putRecord('tasks', buildTask({ id: 'a', title: 'Classmate', version: 2 }));

    await enqueueMutations(
      client,
      buildTaskUpdate('a', 2, { details: 'Own' }),
      buildTaskUpdate('a', 1, { title: 'Stale' }),
    );

    expect(getMutations(client)).toMatchObject([{ body: { title: 'Stale' }, rejectionCode: 'version_conflict' }]);
  });
});

describe('a rejected mutation', () => {
  async function startWithConflict(currentFields = {}) {
    const device = await startWithTask();
    const currentRecord = device.server.putRecord(
      'tasks',
      buildTask({ id: 'a', title: 'Classmate', version: 2, ...currentFields }),
    );
    await enqueueMutations(device.client, buildTaskUpdate('a', 1, { title: 'Own' }));
    return { ...device, currentRecord, mutation: getMutations(device.client)[0] };
  }

  it('blocks later mutations of its record', async () => {
    const { client, server } = await startWithConflict();

    await enqueueMutations(client, buildTaskUpdate('a', 2, { title: 'Later' }));

    expect(listServerTitles(server)).toEqual(['Classmate']);
  });

  it('does not block other records', async () => {
    const { client, server } = await startWithConflict();

    await enqueueMutations(client, buildDoneStatus('a'));

    expect(server.listRecords('taskStatuses')).toHaveLength(1);
  });

  it('blocks a mutation that requires the record it would have created', async () => {
    const { client, server } = await startWithTask();
    server.stubRoute('POST', '/tasks', () => buildErrorResponse(403, 'forbidden'));

    await enqueueMutations(client, buildTaskCreation('b'), buildDoneStatus('b'));

    expect(server.listRecords('taskStatuses')).toEqual([]);
  });

  it('is reapplied under a new idempotency key', async () => {
    const { client, server, mutation, currentRecord } = await startWithConflict();

    await client.reapplyMutation(mutation, currentRecord);
    await flushPromises();

    const keys = server.requests.filter(({ method }) => method === 'PATCH').map(({ idempotencyKey }) => idempotencyKey);
    expect(new Set(keys).size).toBe(2);
  });

  it("takes its record's later mutations along when it is reapplied", async () => {
    const { client, server, mutation, currentRecord } = await startWithConflict();
    await enqueueMutations(client, buildTaskUpdate('a', 1, { title: 'Later' }));

    await client.reapplyMutation(mutation, currentRecord);
    await flushPromises();

    expect(listServerTitles(server)).toEqual(['Later']);
  });

  it('restores a deleted record when it is reapplied', async () => {
    const { client, server, mutation, currentRecord } = await startWithConflict({ deleted: true });

    await client.reapplyMutation(mutation, currentRecord);
    await flushPromises();

    expect(server.listRecords('tasks')).toMatchObject([{ title: 'Own', deleted: false }]);
  });

  it('is dequeued when a classmate made the identical change', async () => {
    const { client } = await startWithConflict({ title: 'Own' });

    expect(getMutations(client)).toEqual([]);
  });
});

describe('full storage', () => {
  it('evicts the cache to store a mutation', async () => {
    const device = await startWithTask();
    device.server.setReachable(false);
    device.storage.capacity = 1500;

    await enqueueMutations(device.client, buildTaskCreation('b'));
    await device.client.stop();

    expect(getMutations(await startSyncClient(device))).toMatchObject([{ recordId: 'b' }]);
  });

  it('evicts the cache to store a draft', async () => {
    const { client, storage } = await startWithTask();
    storage.capacity = 1500;

    await client.storeItem('draft', 'Dear parents');

    expect(storage.entries.get('draft')).toBe('Dear parents');
  });

  it('evicts a smaller class before the active one', async () => {
    const device = createTestDevice();
    const { server, storage } = device;
    server.putRecord('classes', buildClass({ id: 'class-5a' }));
    server.putRecord('memberships', buildMembership({ classId: 'class-5a' }));
    const client = await startSyncClient(device, { getActiveClassId: () => CLASS_ID });
    storage.capacity = [...storage.entries.values()].join('').length;

    await client.storeItem('draft', 'Dear parents');

    expect(storage.entries.has(`cache/scopes/${CLASS_ID}/cursor`)).toBe(true);
  });

  it('rejects a mutation that cannot be stored', async () => {
    const { client, storage } = await startWithTask();
    storage.capacity = 0;

    await expect(client.enqueueMutation(buildTaskCreation('b'))).rejects.toThrow(StorageFullError);
  });
});

it('does not send from a tab that is not the leader', async () => {
  const device = createTestDevice();
  const client = await startSyncClient(device, {
    tabs: { ...device.services.tabs, requestLeadership: () => () => {} },
  });

  await enqueueMutations(client, buildTaskCreation('b'));

  expect(device.server.listRecords('tasks')).toEqual([]);
});
