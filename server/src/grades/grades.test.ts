import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createJoinedUser, createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { openTestSocket, pullUserChanges } from '../../test/testSync.ts';
import { createTestUser } from '../../test/testUsers.ts';

const server = await startTestServer();
const testClass = await createTestClass(server);

const createStudent = () => createJoinedUser(server, testClass.inviteCode);

function postGrade(user, overrides = {}) {
  const grade = { id: randomUUID(), classId: testClass.id, subject: 'Maths', value: 2, weight: 1, date: '2027-01-08' };
  return user.api.post('/grades').send({ ...grade, ...overrides });
}

async function createStudentWithGrade(overrides) {
  const student = await createStudent();
  const { body } = await postGrade(student, overrides).expect(201);
  return { student, gradePath: `/grades/${body.id}` };
}

describe('creating a grade', () => {
  it('uses the scale 1-6 by default', async () => {
    const { student } = await createStudentWithGrade({ value: 1.75 });

    expect((await pullUserChanges(student)).grades).toMatchObject([{ value: 1.75, scale: '1-6', label: '' }]);
  });

  it.each([
    [{ value: 0.75 }, 201],
    [{ value: 6 }, 201],
    [{ value: 0.5 }, 400],
    [{ value: 6.25 }, 400],
    [{ value: 0, scale: '0-15' }, 201],
    [{ value: 16, scale: '0-15' }, 400],
    [{ weight: 0.1 }, 201],
    [{ weight: 0 }, 400],
    [{ weight: 10.5 }, 400],
    [{ subject: ' ' }, 400],
    [{ date: '2027-02-30' }, 400],
  ])('answers %j with %i', async (overrides, expectedStatus) => {
    expect((await postGrade(testClass.member, overrides)).status).toBe(expectedStatus);
  });

  it('answers a parent with 403', async () => {
    expect((await postGrade(testClass.parent)).status).toBe(403);
  });

  it('answers a non-member with 404', async () => {
    expect((await postGrade(await createTestUser(server))).status).toBe(404);
  });
});

describe('switching the scale', () => {
  it('changes the default for new grades', async () => {
    const student = await createStudent();
    await student.api.put('/me/grade-settings').send({ scale: '0-15' }).expect(200);

    expect((await postGrade(student, { value: 12 })).body.scale).toBe('0-15');
  });

  it('leaves existing grades on their scale', async () => {
    const { student } = await createStudentWithGrade();

    await student.api.put('/me/grade-settings').send({ scale: '0-15' }).expect(200);

    expect((await pullUserChanges(student)).grades).toMatchObject([{ value: 2, scale: '1-6' }]);
  });
});

describe('privacy', () => {
  it("sends nothing to an admin's socket", async () => {
    const socket = await openTestSocket(server, testClass.admin, testClass.id);

    await postGrade(testClass.member).expect(201);

    expect(await socket.collectMessages('grade.changed')).toEqual([]);
  });

  it("answers an admin's stale edit with 404 instead of the current grade", async () => {
    const { gradePath } = await createStudentWithGrade();

    expect((await testClass.admin.api.patch(gradePath).send({ version: 9, value: 6 })).status).toBe(404);
  });
});

describe('editing a grade', () => {
  it("checks the value against the grade's own scale", async () => {
    const { student, gradePath } = await createStudentWithGrade();

    expect((await student.api.patch(gradePath).send({ version: 1, value: 12 })).status).toBe(400);
  });

  it('works after leaving the class', async () => {
    const { student, gradePath } = await createStudentWithGrade();
    await student.api.delete(`/classes/${testClass.id}/members/${student.id}`).expect(204);

    await student.api.patch(gradePath).send({ version: 1, value: 3 });

    expect((await pullUserChanges(student)).grades).toMatchObject([{ subject: 'Maths', value: 3 }]);
  });

  it('erases the content 30 days after the deletion', async () => {
    const { student, gradePath } = await createStudentWithGrade({ value: 5, label: 'Fractions' });
    await student.api.delete(gradePath).query({ version: 1 }).expect(200);
    server.setTime('2027-02-08T10:00:00Z');

    await server.runPeriodicWork('purge-grades');

    expect((await pullUserChanges(student)).grades).toMatchObject([{ subject: '', label: '', value: 0, purged: true }]);
  });
});
