import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { createTestApi, createTestClass, createTestTask, pullClassChanges } from '../support/testData';
import { runProgram } from './runProgram';
import { test as base } from './systemFixtures';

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
    const backupPath = testInfo.outputPath('ranzen.dump');
    const restoredUrl = await cluster.createDatabase(randomUUID());
    await runProgram('deploy/backup', [databaseUrl, backupPath]);
    await runProgram('deploy/restore', [restoredUrl, backupPath]);
    await provide({ testClass, subscription, server: await startServer({ databaseUrl: restoredUrl }) });
  },
});

test('a restored backup serves old and new writes', async ({ restoredSystem: { testClass, server } }) => {
  const { email, password } = testClass.admin;
  const { data } = await createTestApi(server).POST('/auth/sign-in', { body: { email, password } });
  const admin = { api: createTestApi(server, data.token) };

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

test('a failed backup keeps the previous file', async ({ databaseUrl }, testInfo) => {
  const backupPath = testInfo.outputPath('ranzen.dump');
  await writeFile(backupPath, 'previous backup');
  const missingDatabaseUrl = Object.assign(new URL(databaseUrl), { pathname: '/missing' }).href;

  await expect(runProgram('deploy/backup', [missingDatabaseUrl, backupPath])).rejects.toThrow('"missing"');

  expect(await readFile(backupPath, 'utf8')).toBe('previous backup');
});
