import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullUserChanges } from '../../test/testSync.ts';

const server = await startTestServer();

const createSubject = (user, classId, name) => user.api.post('/subjects').send({ id: randomUUID(), classId, name });

it('lets a member add a missing subject', async () => {
  const { id, member } = await createTestClass(server);

  expect((await createSubject(member, id, 'Latin')).body).toMatchObject({ name: 'Latin', shortName: 'Lat' });
});

it('returns the existing subject for a name in another case', async () => {
  const { id, member, subjectId } = await createTestClass(server);

  expect((await createSubject(member, id, 'mATHS')).body.id).toBe(subjectId);
});

it('does not let a parent add a subject', async () => {
  const { id, parent } = await createTestClass(server);

  expect((await createSubject(parent, id, 'Latin')).status).toBe(403);
});

it("stores hidden subjects in the user's own scope", async () => {
  const { id, member, subjectId } = await createTestClass(server);

  await member.api.put(`/classes/${id}/subject-selection`).send({ hiddenSubjectIds: [subjectId] });

  expect((await pullUserChanges(member)).subjectSelections).toMatchObject([{ id, hiddenSubjectIds: [subjectId] }]);
});
