import { beforeAll, expect, it } from 'vitest';
import { seedDemoClass } from '../../dev/seed/seedDemoClass.ts';
import { startTestServer } from '../../test/testServer.ts';
import { selectTableRows } from './selectTableRows.ts';

const server = await startTestServer();
const { db, registry } = server.dependencies;

beforeAll(() => seedDemoClass(server.dependencies));

it.each(registry.collections)("decodes the rows of $name like Drizzle's select", async ({ table }) => {
  expect(await selectTableRows(db, table)).toEqual(await db.select().from(table));
});
