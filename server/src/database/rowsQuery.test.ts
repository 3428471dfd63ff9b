import { beforeAll, expect, it } from 'vitest';
import { seedDemoClass } from '../../dev/seed/seedDemoClass.ts';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullClassChanges } from '../../test/testSync.ts';
import { createTestTask } from '../../test/testTasks.ts';
import { defineRowsQuery } from './rowsQuery.ts';

const server = await startTestServer();
const { db, registry } = server.dependencies;

beforeAll(() => seedDemoClass(server.dependencies));

it.each(registry.collections)("decodes the rows of $name like Drizzle's select", async ({ table }) => {
  const selectAll = defineRowsQuery(table);

  expect(await selectAll(db, {}, (row) => row)).toEqual(await db.select().from(table));
});

it.each(['', 'a\tb', 'a\nb', '\\t', '"quoted"', 'null', 'Prüfung 🎒'])('keeps the text %j', async (details) => {
  const testClass = await createTestClass(server);
  await createTestTask(testClass.admin, testClass, { details });

  expect((await pullClassChanges(testClass.admin, testClass.id)).tasks).toMatchObject([
    { details, dueDate: '2027-01-11' },
  ]);
});

it.each(['2027-01-08T10:00:00.001Z', '2027-01-08T10:00:59.999Z'])('keeps the milliseconds of %s', async (createdAt) => {
  const testClass = await createTestClass(server);
  server.setTime(createdAt);
  await createTestTask(testClass.admin, testClass);

  expect((await pullClassChanges(testClass.admin, testClass.id)).tasks).toMatchObject([{ createdAt }]);
});
