import { and, eq, gte } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { taskAttachments } from '../../src/attachments/tables.ts';
import { grades } from '../../src/grades/tables.ts';
import { pendingNotifications } from '../../src/notifications/tables.ts';
import { substitutions } from '../../src/substitutions/tables.ts';
import { startTestServer } from '../../test/testServer.ts';
import { seedDemoClass } from './seedDemoClass.ts';

describe.each([
  ['in the summer holidays', '2027-08-01'],
  ['past the bundled holidays', '2030-09-02'],
])('a demo class seeded %s', async (_description, today) => {
  const server = await startTestServer();
  const { db } = server.dependencies;

  beforeAll(() => {
    server.setTime(`${today}T05:00:00Z`);
    return seedDemoClass(server.dependencies);
  });

  it('has upcoming substitutions from the feed', async () => {
    const isUpcoming = and(eq(substitutions.source, 'feed'), gte(substitutions.date, today));

    expect(await db.$count(substitutions, isUpcoming)).toBe(5);
  });

  it('has grades from twelve different days', async () => {
    expect(await db.selectDistinct({ date: grades.date }).from(grades)).toHaveLength(12);
  });

  it('has every attachment on its task', async () => {
    expect(await db.$count(taskAttachments)).toBe(4);
  });

  it('has no notification to send', async () => {
    expect(await db.$count(pendingNotifications)).toBe(0);
  });
});
