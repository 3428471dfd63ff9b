import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { CACHE_PREFIX, removeKeys } from '@/services/storage';
import { buildTaskUpdate } from '@/test/testSyncClient';
import {
  createTestApi,
  createTestClass,
  createTestSession,
  createTestTask,
  pullClassChanges,
} from '../support/testData';
import { runProgram } from './runProgram';
import { test as base } from './systemFixtures';

/** Returns the URL of a new database that holds a restored backup of `databaseUrl`. */
async function createRestoredDatabase(cluster, databaseUrl, testInfo) {
  const backupPath = testInfo.outputPath('ranzen.dump');
  const restoredUrl = await cluster.createDatabase(randomUUID());
  await runProgram('deploy/backup', [databaseUrl, backupPath]);
  await runProgram('deploy/restore', [restoredUrl, backupPath]);
  return restoredUrl;
}

const test = base.extend({
  /** A server on the restored backup of a class with one task, a signed-in phone and a calendar subscription. */
  restoredSystem: async ({ cluster, databaseUrl, startServer }, provide, testInfo) => {
    const testClass = await createTestClass(await startServer());
    await createTestTask(testClass.admin, testClass, { title: 'Before' });
    await testClass.admin.api.PUT('/me/push-devices/{installationId}', {
      params: { path: { installationId: randomUUID() } },
      body: { platform: 'ios' },
    });
    const { data: subscription } = await testClass.admin.api.PUT('/classes/{classId}/calendar-subscription', {
      params: { path: { classId: testClass.classId } },
    });
    const restoredUrl = await createRestoredDatabase(cluster, databaseUrl, testInfo);
    await provide({ testClass, subscription, server: await startServer({ databaseUrl: restoredUrl }) });
  },
});

async function sendTitleAndStop(client, taskId, title) {
  await client.enqueueMutation(buildTaskUpdate(taskId, 1, { title }));
  await client.synchronizeScopes();
  await client.stop();
}

test('a restored backup serves old and new writes', async ({ restoredSystem: { testClass, server } }) => {
  const admin = await createTestSession(server, testClass.admin);

  await createTestTask(admin, testClass, { title: 'After' });

  const { tasks } = await pullClassChanges(admin, testClass.classId);
  expect(tasks.map(({ title }) => title).sort()).toEqual(['After', 'Before']);
});

test('a restored backup has no sessions', async ({ restoredSystem: { testClass, server } }) => {
  await expect(createTestApi(server, testClass.admin.token).GET('/me/changes')).rejects.toMatchObject({ status: 401 });
});

test('a restored backup has no calendar subscriptions', async ({ restoredSystem: { subscription, server } }) => {
  const response = await fetch(server.apiUrl + new URL(subscription.icsUrl).pathname);

  expect(response.status).toBe(404);
});

test('a device edits a task again whose earlier edit a restore has undone', async ({
  cluster,
  databaseUrl,
  startClient,
  startServer,
}, testInfo) => {
  const storage = createMemoryStorage();
  const server = await startServer();
  const testClass = await createTestClass(server);
  const task = await createTestTask(testClass.admin, testClass);
  const restoredServer = await startServer({
    databaseUrl: await createRestoredDatabase(cluster, databaseUrl, testInfo),
  });
  await sendTitleAndStop(await startClient(server, testClass.admin, { storage }), task.id, 'After the backup');
  await removeKeys(storage, CACHE_PREFIX);
  const admin = await createTestSession(restoredServer, testClass.admin);

  await sendTitleAndStop(await startClient(restoredServer, admin, { storage }), task.id, 'After the restore');

  expect((await pullClassChanges(admin, testClass.classId)).tasks).toMatchObject([{ title: 'After the restore' }]);
});

test('a failed backup keeps the previous file', async ({ databaseUrl }, testInfo) => {
  const backupPath = testInfo.outputPath('ranzen.dump');
  await writeFile(backupPath, 'previous backup');
  const missingDatabaseUrl = Object.assign(new URL(databaseUrl), { pathname: '/missing' }).href;

  await expect(runProgram('deploy/backup', [missingDatabaseUrl, backupPath])).rejects.toThrow('"missing"');

  expect(await readFile(backupPath, 'utf8')).toBe('previous backup');
});
