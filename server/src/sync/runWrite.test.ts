import { randomUUID } from 'node:crypto';
import { inArray, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullClassChanges } from '../../test/testSync.ts';
import { buildTaskInput, createTestTask } from '../../test/testTasks.ts';
import { classCollection } from '../classes/collections.ts';
import { updateMembership } from '../classes/members.ts';
import { defineDeferredStatement } from '../database/deferredStatement.ts';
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

it('rolls back when a deferred statement fails', async () => {
  const testClass = await createTestClass(server);
  const duplicateInsert = defineDeferredStatement((db) => db.insert(scopes).values({ id: testClass.id }));

  const result = runWrite(server.dependencies, [testClass.id], async (write) => {
    await write.update(classCollection, testClass, { name: '8b' });
    write.deferStatement(duplicateInsert, {});
  });

  await expect(result).rejects.toThrow();
  expect((await getRow(db, classCollection, testClass.id)).name).toBe('7b');
});

it('runs each of many deferred statements with its own values', async () => {
  const insertStatement = defineDeferredStatement((db) => db.insert(scopes).values({ id: sql.placeholder('id') }));
  const ids = Array.from({ length: 11 }, () => randomUUID());

  await runWrite(server.dependencies, [], async (write) =>
    ids.forEach((id) => write.deferStatement(insertStatement, { id })),
  );

  expect(await db.$count(scopes, inArray(scopes.id, ids))).toBe(11);
});

it('keeps the revision of a scope that it locks without changing', async () => {
  const testClass = await createTestClass(server);
  const task = await createTestTask(testClass.admin, testClass);

  await testClass.member.api.put(`/tasks/${task.id}/status`).send({ done: true }).expect(200);

  expect((await pullClassChanges(testClass.admin, testClass.id)).revision).toBe(task.revision);
});

it('does not deadlock when writes name their scopes in opposite orders', async () => {
  const { id, schoolId } = await createTestClass(server);
  const scopeIdLists = Array.from({ length: 20 }, (_, index) => (index % 2 ? [id, schoolId] : [schoolId, id]));

  const results = scopeIdLists.map((scopeIds) => runWrite(server.dependencies, scopeIds, async () => 'committed'));

  expect(new Set(await Promise.all(results))).toEqual(new Set(['committed']));
});
