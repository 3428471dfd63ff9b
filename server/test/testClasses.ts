import { classCollection } from '../src/classes/collections.ts';
import { classSchema, type SchoolClass } from '../src/classes/schemas.ts';
import type { ClassRow } from '../src/classes/tables.ts';
import { getFirstRow } from '../src/database/database.ts';
import { selectClassSubjects } from '../src/subjects/service.ts';
import type { SubjectRow } from '../src/subjects/tables.ts';
import { getRow } from '../src/sync/collection.ts';
import type { TestServer } from './testServer.ts';
import { createTestUser, type TestUser } from './testUsers.ts';

export interface TestClass extends ClassRow {
  admin: TestUser;
  member: TestUser;
  parent: TestUser;
  subjects: SubjectRow[];
  /** The id of Maths. */
  subjectId: string;
}

export function buildClassInput(overrides: object = {}): object {
  return { name: '7b', schoolName: 'Test school', schoolYear: '2026/27', federalState: 'DE-NW', ...overrides };
}

export async function createClassAs(admin: TestUser, overrides: object = {}): Promise<SchoolClass> {
  const response = await admin.api.post('/classes').send(buildClassInput(overrides)).expect(201);
  return classSchema.parse(response.body);
}

export async function createJoinedUser(server: TestServer, code: string, overrides: object = {}): Promise<TestUser> {
  const user = await createTestUser(server, overrides);
  await user.api.post('/memberships').send({ code }).expect(201);
  return user;
}

/** Creates a class with the admin Lena, the member Jonas and the parent Katrin. */
export async function createTestClass(
  server: TestServer,
  overrides: object = {},
  createUser = createTestUser,
): Promise<TestClass> {
  const { db } = server.dependencies;
  const admin = await createUser(server, { displayName: 'Lena' });
  const member = await createUser(server, { displayName: 'Jonas' });
  const parent = await createUser(server, { displayName: 'Katrin' });
  const { id } = await createClassAs(admin, overrides);
  const schoolClass = await getRow(db, classCollection, id);
  await member.api.post('/memberships').send({ code: schoolClass.inviteCode }).expect(201);
  await parent.api.post('/memberships').send({ code: schoolClass.parentInviteCode }).expect(201);
  const subjects = await selectClassSubjects(db, schoolClass.id);
  return { ...schoolClass, admin, member, parent, subjects, subjectId: getFirstRow(subjects).id };
}
