import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { events } from '../../src/events/tables.ts';
import { newTaskSchema } from '../../src/tasks/schemas.ts';
import { createTask } from '../../src/tasks/service.ts';
import { tasks } from '../../src/tasks/tables.ts';
import { startTestServer } from '../../test/testServer.ts';
import { createDemoClass } from './demoClass.ts';
import { rescheduleDemoClass } from './rescheduleDemoClass.ts';
import { seedEvents } from './seedEvents.ts';
import { seedTasks } from './seedTasks.ts';

const server = await startTestServer();
const { dependencies } = server;

async function selectByTitle(table, title) {
  const [row] = await dependencies.db.select().from(table).where(eq(table.title, title));
  return row;
}

describe('six weeks after the seed', () => {
  beforeAll(async () => {
    const demoClass = await createDemoClass(dependencies);
    const { admin, classId, getSubjectId } = demoClass;
    await seedTasks(demoClass);
    await seedEvents(demoClass);
    const ownTask = { type: 'homework', title: 'Own task', dueDate: '2027-01-11', subjectId: getSubjectId('Ma') };
    await createTask(admin, newTaskSchema.parse({ ...ownTask, id: randomUUID(), classId }));

    server.setTime('2027-02-19T10:00:00Z');
    await rescheduleDemoClass(dependencies);
  });

  it('seeded homework moves to the next lesson', async () => {
    expect((await selectByTitle(tasks, 'S. 42, Nr. 3 bis 5')).dueDate).toBe('2027-02-22');
  });

  it('a seeded event moves to the next school day', async () => {
    expect((await selectByTitle(events, 'Bücherbasar')).start).toBe('2027-02-22T08:30:00.000Z');
  });

  it("a developer's own task keeps its due date", async () => {
    expect((await selectByTitle(tasks, 'Own task')).dueDate).toBe('2027-01-11');
  });

  it('nothing moves again while seeded homework is upcoming', async () => {
    server.setTime('2027-02-23T10:00:00Z');

    await rescheduleDemoClass(dependencies);

    expect((await selectByTitle(tasks, 'S. 42, Nr. 3 bis 5')).dueDate).toBe('2027-02-22');
  });
});
