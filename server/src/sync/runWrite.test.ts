import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { buildTaskInput } from '../../test/testTasks.ts';
import { classCollection } from '../classes/collections.ts';
import { updateMembership } from '../classes/members.ts';
import { getRow } from './collection.ts';
import { runWrite } from './runWrite.ts';
import { scopes } from './tables.ts';

const server = await startTestServer();
const { db } = server.dependencies;

const countBlockedQueries = () =>
  db.$count(sql`pg_stat_activity`, sql`datname = current_database() and wait_event_type = 'Lock'`);

it('reads permissions after it has waited for the lock', async () => {
  const testClass = await createTestClass(server);
  const { id: classId, member } = testClass;

  const { pendingStatus } = await runWrite(server.dependencies, [classId, member.id], async (write) => {
    const request = member.api.post('/tasks').set('Idempotency-Key', randomUUID()).send(buildTaskInput(testClass));
    const pendingStatus = request.then(({ status }) => status);
    await expect.poll(countBlockedQueries).toBe(1);
    await updateMembership(write, { classId, userId: member.id }, { deleted: true });
    return { pendingStatus };
  });

  expect(await pendingStatus).toBe(404);
});

it('rolls back when a deferred query fails', async () => {
  const testClass = await createTestClass(server);

  const result = runWrite(server.dependencies, [testClass.id], async (write) => {
    await write.update(classCollection, testClass, { name: '8b' });
    write.deferQuery(write.tx.insert(scopes).values({ id: testClass.id }).prepare('insert_duplicate_scope'), {});
  });

  await expect(result).rejects.toThrow();
  expect((await getRow(db, classCollection, testClass.id)).name).toBe('7b');
});

it('does not deadlock when writes name their scopes in opposite orders', async () => {
  const { id, schoolId } = await createTestClass(server);
  const scopeIdLists = Array.from({ length: 20 }, (_, index) => (index % 2 ? [id, schoolId] : [schoolId, id]));

  const results = scopeIdLists.map((scopeIds) => runWrite(server.dependencies, scopeIds, async () => 'committed'));

  expect(new Set(await Promise.all(results))).toEqual(new Set(['committed']));
});
