import { expect, it } from 'vitest';
import { taskAttachments } from '../../src/attachments/tables.ts';
import { startTestServer } from '../../test/testServer.ts';
import { createDemoClass } from './demoClass.ts';
import { seedAttachments } from './seedAttachments.ts';
import { seedTasks } from './seedTasks.ts';

const { dependencies } = await startTestServer();

it('finds the demo task of every demo attachment', async () => {
  const demoClass = await createDemoClass(dependencies);
  await seedTasks(demoClass);

  await seedAttachments(demoClass);

  expect(await dependencies.db.$count(taskAttachments)).toBe(4);
});
