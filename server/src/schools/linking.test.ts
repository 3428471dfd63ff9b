import { describe, expect, it } from 'vitest';
import { createTestClass } from '../../test/testClasses.ts';
import { getSchoolCode } from '../../test/testSchools.ts';
import { startTestServer } from '../../test/testServer.ts';
import { openTestSocket, pullSchoolChanges } from '../../test/testSync.ts';
import { selectRowsById } from '../sync/collection.ts';
import { schoolCollection } from './collections.ts';

const server = await startTestServer();

const linkSchool = ({ id, admin }, code, caller = admin) =>
  caller.api.post(`/classes/${id}/school-link`).send({ code });
const unlinkSchool = ({ id, admin }) => admin.api.delete(`/classes/${id}/school-link`).expect(200);

async function listLinkedClassNames({ member, schoolId }) {
  const { linkedClasses } = await pullSchoolChanges(member, schoolId);
  return linkedClasses
    .filter(({ deleted }) => !deleted)
    .map(({ name }) => name)
    .sort();
}

async function createTwoClasses() {
  const firstClass = await createTestClass(server, { schoolName: 'Shared school' });
  const secondClass = await createTestClass(server, { name: '5a' });
  return { firstClass, secondClass, code: await getSchoolCode(firstClass) };
}

async function createLinkedClasses() {
  const classes = await createTwoClasses();
  await linkSchool(classes.secondClass, classes.code).expect(200);
  return classes;
}

describe('linking a class to a school', () => {
  it('accepts the code in lower case with a hyphen', async () => {
    const { firstClass, secondClass, code } = await createTwoClasses();

    const response = await linkSchool(secondClass, `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());

    expect(response.body.schoolId).toBe(firstClass.schoolId);
  });

  it("adds the class to the school's list", async () => {
    const { firstClass } = await createLinkedClasses();

    expect(await listLinkedClassNames(firstClass)).toEqual(['5a', '7b']);
  });

  it('gives no access to the other class', async () => {
    const { firstClass, secondClass } = await createLinkedClasses();

    expect((await secondClass.admin.api.get(`/classes/${firstClass.id}/changes`)).status).toBe(404);
  });

  it('deletes the previous school if it has no class left', async () => {
    const { schoolId } = (await createLinkedClasses()).secondClass;

    expect(await selectRowsById(server.dependencies.db, schoolCollection, schoolId, [schoolId])).toEqual([]);
  });

  it('closes sockets that follow the previous school', async () => {
    const { secondClass, code } = await createTwoClasses();
    const socket = await openTestSocket(server, secondClass.member, secondClass.id);
    await socket.waitForMessage('heartbeat');

    await linkSchool(secondClass, code);

    expect(await socket.closeCode).toBe(4409);
  });

  it("rejects the code of the class's own school", async () => {
    const { firstClass, code } = await createTwoClasses();

    expect((await linkSchool(firstClass, code)).body.code).toBe('already_linked');
  });

  it('does not accept an invite code', async () => {
    const { firstClass, secondClass } = await createTwoClasses();

    expect((await linkSchool(secondClass, firstClass.inviteCode)).body.message).toBe('Code not found');
  });

  it('does not tell a member whether a code exists', async () => {
    const testClass = await createTestClass(server);

    expect((await linkSchool(testClass, 'AAAAAAAA', testClass.member)).status).toBe(403);
  });

  it('blocks an account after 10 unknown codes', async () => {
    const { secondClass, code } = await createTwoClasses();
    await Promise.all(Array.from({ length: 10 }, () => linkSchool(secondClass, 'AAAAAAAA')));

    expect((await linkSchool(secondClass, code)).status).toBe(429);
  });

  it('rejects a code that was regenerated', async () => {
    const { firstClass, secondClass, code } = await createTwoClasses();

    await firstClass.admin.api.post(`/classes/${firstClass.id}/school-code`);

    expect((await linkSchool(secondClass, code)).body.code).toBe('code_not_found');
  });
});

describe("the school's list of classes", () => {
  it.each([
    ['a rename', ({ id, admin }) => admin.api.patch(`/classes/${id}`).send({ version: 2, name: '6a' }), ['6a', '7b']],
    ['a deletion', ({ id, admin }) => admin.api.delete(`/classes/${id}`), ['7b']],
    ['unlinking', unlinkSchool, ['7b']],
  ])('follows %s', async (_description, sendRequest, expectedNames) => {
    const { firstClass, secondClass } = await createLinkedClasses();

    await sendRequest(secondClass);

    expect(await listLinkedClassNames(firstClass)).toEqual(expectedNames);
  });
});

describe('unlinking a class', () => {
  it('ends its access to the shared school', async () => {
    const { firstClass, secondClass } = await createLinkedClasses();

    await unlinkSchool(secondClass);

    expect((await secondClass.admin.api.get(`/schools/${firstClass.schoolId}/changes`)).status).toBe(404);
  });

  it("keeps the school's name", async () => {
    const { secondClass } = await createLinkedClasses();

    const { body } = await unlinkSchool(secondClass);

    expect((await pullSchoolChanges(secondClass.member, body.schoolId)).schools[0].name).toBe('Shared school');
  });

  it("changes nothing for a school's only class", async () => {
    const testClass = await createTestClass(server);

    expect((await unlinkSchool(testClass)).body.schoolId).toBe(testClass.schoolId);
  });
});

it('voids the school code when an admin is removed', async () => {
  const { firstClass, secondClass, code } = await createTwoClasses();
  const memberPath = `/classes/${firstClass.id}/members/${firstClass.member.id}`;
  await firstClass.admin.api.patch(memberPath).send({ role: 'admin' });

  await firstClass.admin.api.delete(memberPath);
  await server.runEnqueuedJobs();

  expect((await linkSchool(secondClass, code)).status).toBe(404);
});
