import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildClassInput, createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullClassChanges, pullSchoolChanges, pullUserChanges } from '../../test/testSync.ts';
import { createTestUser } from '../../test/testUsers.ts';

const server = await startTestServer();

const joinClass = (user, code) => user.api.post('/memberships').send({ code });

describe('creating a class', () => {
  it('makes the creator its admin', async () => {
    const { admin, id } = await createTestClass(server);

    expect((await pullUserChanges(admin)).memberships).toMatchObject([{ classId: id, role: 'admin' }]);
  });

  it('returns an invite code without look-alike characters', async () => {
    const user = await createTestUser(server);

    const response = await user.api.post('/classes').send(buildClassInput());

    expect(response.body.inviteCode).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
  });

  it('starts with the common subjects', async () => {
    const { subjects } = await createTestClass(server);

    expect(subjects.slice(0, 3).map(({ name }) => name)).toEqual(['Maths', 'German', 'English']);
  });

  it('creates a separate school for a school name that exists', async () => {
    const firstClass = await createTestClass(server, { schoolName: 'Same school' });
    const secondClass = await createTestClass(server, { schoolName: 'Same school' });

    expect(secondClass.schoolId).not.toBe(firstClass.schoolId);
  });

  it('creates one class for a repeated idempotency key', async () => {
    const user = await createTestUser(server);
    const idempotencyKey = randomUUID();

    await Promise.all(
      [1, 2].map(() => user.api.post('/classes').set('Idempotency-Key', idempotencyKey).send(buildClassInput())),
    );

    expect((await pullUserChanges(user)).memberships).toHaveLength(1);
  });

  it('rejects a school year whose years are not consecutive', async () => {
    const user = await createTestUser(server);

    expect((await user.api.post('/classes').send(buildClassInput({ schoolYear: '2026/29' }))).status).toBe(400);
  });

  it("rejects a user's 31st class", async () => {
    const user = await createTestUser(server);
    await Promise.all(Array.from({ length: 30 }, () => user.api.post('/classes').send(buildClassInput())));

    expect((await user.api.post('/classes').send(buildClassInput())).body.code).toBe('class_limit_reached');
  });
});

describe('joining a class', () => {
  it.each([
    ['lower case', (code) => code.toLowerCase()],
    ['spaces', (code) => ` ${code.slice(0, 4)} ${code.slice(4)} `],
    ['a hyphen', (code) => `${code.slice(0, 4)}-${code.slice(4)}`],
  ])('accepts a code with %s', async (_description, formatCode) => {
    const { id, inviteCode } = await createTestClass(server);

    const response = await joinClass(await createTestUser(server), formatCode(inviteCode));

    expect(response.body).toMatchObject({ classId: id, role: 'member' });
  });

  it.each(['AAAAAAAA', 'A pasted message that holds no invite code at all'])(
    'answers "%s" with "Code not found"',
    async (code) => {
      const response = await joinClass(await createTestUser(server), code);

      expect(response).toMatchObject({ status: 404, body: { message: 'Code not found' } });
    },
  );

  it("keeps a parent's role when they enter the member code", async () => {
    const { parent, inviteCode } = await createTestClass(server);

    expect((await joinClass(parent, inviteCode)).body.role).toBe('parent');
  });

  it('blocks an account after 10 unknown codes', async () => {
    const user = await createTestUser(server);
    await Promise.all(Array.from({ length: 10 }, () => joinClass(user, 'AAAAAAAA')));

    expect((await joinClass(user, 'AAAAAAAA')).status).toBe(429);
  });

  it('names the class of an invite without a session', async () => {
    const { inviteCode } = await createTestClass(server);

    const response = await server.anonymous.post('/invite-previews').send({ code: inviteCode });

    expect(response.body).toEqual({ className: '7b', schoolName: 'Test school', role: 'member' });
  });
});

describe('ending a membership', () => {
  it('does not readmit a removed user by code', async () => {
    const { id, admin, member, inviteCode } = await createTestClass(server);
    await admin.api.delete(`/classes/${id}/members/${member.id}`);

    expect((await joinClass(member, inviteCode)).body.code).toBe('removed_from_class');
  });

  it('readmits a user who left', async () => {
    const { id, member, inviteCode } = await createTestClass(server);
    await member.api.delete(`/classes/${id}/members/${member.id}`);

    expect((await joinClass(member, inviteCode)).body).toMatchObject({ role: 'member', deleted: false });
  });

  it('does not let a member remove another user', async () => {
    const { id, member, parent } = await createTestClass(server);

    expect((await member.api.delete(`/classes/${id}/members/${parent.id}`)).status).toBe(403);
  });

  it('does not let the last admin leave', async () => {
    const { id, admin } = await createTestClass(server);

    expect((await admin.api.delete(`/classes/${id}/members/${admin.id}`)).body.code).toBe('last_admin');
  });
});

describe('visibility', () => {
  it.each([
    ['admin', ['Jonas', 'Katrin', 'Lena']],
    ['member', ['Jonas', 'Lena']],
    ['parent', ['Katrin', 'Lena']],
  ])('gives the %s the names %j', async (role, expectedNames) => {
    const testClass = await createTestClass(server);

    const { members } = await pullClassChanges(testClass[role], testClass.id);

    expect(
      members
        .map(({ displayName }) => displayName)
        .filter(Boolean)
        .sort(),
    ).toEqual(expectedNames);
  });

  it.each([
    ['admin', ['inviteCode', 'parentInviteCode', 'schoolCode']],
    ['member', ['inviteCode']],
    ['parent', []],
  ])('gives the %s the codes %j', async (role, expectedFields) => {
    const testClass = await createTestClass(server);

    const { classes } = await pullClassChanges(testClass[role], testClass.id);
    const { schools } = await pullSchoolChanges(testClass[role], testClass.schoolId);

    const fields = { ...classes[0], ...schools[0] };
    expect(['inviteCode', 'parentInviteCode', 'schoolCode'].filter((name) => fields[name] !== null)).toEqual(
      expectedFields,
    );
  });

  it("never includes a classmate's e-mail address", async () => {
    const { id, admin } = await createTestClass(server);

    expect(JSON.stringify(await pullClassChanges(admin, id))).not.toContain('@example.org');
  });
});
