import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullUserChanges } from '../../test/testSync.ts';

const server = await startTestServer();

const createSubject = (user, classId, name) => user.api.post('/subjects').send({ id: randomUUID(), classId, name });
const updateSubject = (user, subjectId, patch) =>
  user.api.patch(`/subjects/${subjectId}`).send({ version: 1, ...patch });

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

it("does not let a member set a new subject's other fields", async () => {
  const { id, member } = await createTestClass(server);
  const body = { id: randomUUID(), classId: id, name: 'Latin', feedNames: ['Ma'] };

  expect((await member.api.post('/subjects').send(body)).status).toBe(403);
});

it('lets an admin change every field of a subject', async () => {
  const { admin, subjectId } = await createTestClass(server);
  const patch = {
    name: 'Algebra',
    shortName: 'Al',
    colorIndex: 11,
    icon: 'cpu',
    teacher: 'Falk',
    room: 'A 104',
    feedNames: ['M'],
  };

  expect((await updateSubject(admin, subjectId, patch)).body).toMatchObject({ ...patch, version: 2 });
});

it('does not let a member change a subject', async () => {
  const { member, subjectId } = await createTestClass(server);

  expect((await updateSubject(member, subjectId, { room: 'B 12' })).status).toBe(403);
});

it('answers a stale version with the current subject', async () => {
  const { admin, subjectId } = await createTestClass(server);
  await updateSubject(admin, subjectId, { room: 'B 12' });

  const { body } = await updateSubject(admin, subjectId, { room: 'C 3' });

  expect(body).toMatchObject({ code: 'version_conflict', currentRecord: { room: 'B 12' } });
});

it("rejects renaming a subject to another one's name", async () => {
  const { admin, subjectId } = await createTestClass(server);

  expect((await updateSubject(admin, subjectId, { name: 'GERMAN' })).body.code).toBe('subject_name_taken');
});

it('unarchives a subject that is added again', async () => {
  const { id, admin, member, subjectId } = await createTestClass(server);
  await updateSubject(admin, subjectId, { archived: true }).expect(200);

  expect((await createSubject(member, id, 'Maths')).body).toMatchObject({ id: subjectId, archived: false });
});

describe('a new school year', () => {
  async function startYearWithHiddenSubject(clearsTimetable) {
    const testClass = await createTestClass(server);
    const { id, admin, member, subjectId } = testClass;
    const slot = { id: randomUUID(), subjectId, weekday: 1, period: 1 };
    const year = { version: 1, name: '8b', schoolYear: '2027/28', clearsTimetable };
    await admin.api
      .patch(`/classes/${id}/timetable-slots`)
      .send({ edits: [slot] })
      .expect(200);
    await member.api.put(`/classes/${id}/subject-selection`).send({ hiddenSubjectIds: [subjectId] });
    await admin.api.post(`/classes/${id}/school-years`).send(year);
    await server.runEnqueuedJobs();
    return testClass;
  }

  it('resets hidden subjects with the timetable', async () => {
    const { member } = await startYearWithHiddenSubject(true);

    expect(
      (await pullUserChanges(member)).subjectSelections.flatMap(({ hiddenSubjectIds }) => hiddenSubjectIds),
    ).toEqual([]);
  });

  it('keeps hidden subjects with the timetable', async () => {
    const { member, subjectId } = await startYearWithHiddenSubject(false);

    expect((await pullUserChanges(member)).subjectSelections).toMatchObject([{ hiddenSubjectIds: [subjectId] }]);
  });

  it('lets a user choose again', async () => {
    const { id, member } = await startYearWithHiddenSubject(true);

    await member.api.put(`/classes/${id}/subject-selection`).send({ hiddenSubjectIds: [] });

    expect((await pullUserChanges(member)).subjectSelections).toMatchObject([{ deleted: false }]);
  });
});
