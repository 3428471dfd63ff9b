import { randomUUID } from 'node:crypto';
import { createApiClient, unwrapData, type ApiClient } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { systemClock } from '@/services/clock';
import type { Credentials } from '@/services/credentials/types';
import type { ServerUrls } from '@/services/serverUrls';

export interface TestUser extends Credentials {
  email: string;
  password: string;
  api: ApiClient;
  /** The class that the app opens on. */
  classId?: string;
}

export interface TestClass {
  classId: string;
  schoolId: string;
  inviteCode: string;
  parentInviteCode: string;
  subjects: Schemas['Subject'][];
  /** The id of Maths. */
  subjectId: string;
  admin: TestUser;
  member: TestUser;
  parent: TestUser;
}

export function createTestApi({ apiUrl }: ServerUrls, token?: string): ApiClient {
  return createApiClient({ apiUrl, token, fetch, clock: systemClock });
}

export async function createTestUser(server: ServerUrls, displayName: string): Promise<TestUser> {
  const login = { email: `${randomUUID()}@example.org`, password: 'correct horse battery' };
  const { token, user } = await unwrapData(
    createTestApi(server).POST('/auth/sign-up', { body: { ...login, displayName, acceptedTerms: true, locale: 'en' } }),
  );
  return { ...login, token, userId: user.id, api: createTestApi(server, token) };
}

/** Signs in to an existing account. */
export async function createTestSession(
  server: ServerUrls,
  { email, password }: Pick<TestUser, 'email' | 'password'>,
): Promise<TestUser> {
  const { token, user } = await unwrapData(createTestApi(server).POST('/auth/sign-in', { body: { email, password } }));
  return { email, password, token, userId: user.id, api: createTestApi(server, token) };
}

export async function createJoinedUser(server: ServerUrls, displayName: string, code: string): Promise<TestUser> {
  const user = await createTestUser(server, displayName);
  const { classId } = await unwrapData(user.api.POST('/memberships', { body: { code } }));
  return { ...user, classId };
}

/** Creates class 7b with the admin Lena, the member Jonas and the parent Katrin. */
export async function createTestClass(
  server: ServerUrls,
  federalState: Schemas['FederalState'] = 'DE-NW',
): Promise<TestClass> {
  const admin = await createTestUser(server, 'Lena');
  const body = {
    name: '7b',
    schoolName: 'Test school',
    schoolYear: '2026/27',
    federalState,
    town: 'Köln',
    lat: 50.93,
    lon: 6.95,
  };
  const {
    id: classId,
    schoolId,
    inviteCode,
    parentInviteCode,
  } = await unwrapData(admin.api.POST('/classes', { body }));
  const { subjects } = await pullClassChanges(admin, classId);
  const subjectId = subjects.find(({ name }) => name === 'Maths')?.id;
  if (!inviteCode || !parentInviteCode || !subjectId) {
    throw new Error('The new class lacks inviteCode, parentInviteCode or the subject Maths');
  }
  const member = await createJoinedUser(server, 'Jonas', inviteCode);
  const parent = await createJoinedUser(server, 'Katrin', parentInviteCode);
  return {
    classId,
    schoolId,
    inviteCode,
    parentInviteCode,
    subjects,
    subjectId,
    admin: { ...admin, classId },
    member,
    parent,
  };
}

export function createTestTask(
  author: TestUser,
  { classId, subjectId }: Pick<TestClass, 'classId' | 'subjectId'>,
  overrides: Partial<Schemas['NewTask']> = {},
): Promise<Schemas['Task']> {
  const body: Schemas['NewTask'] = {
    id: randomUUID(),
    classId,
    subjectId,
    type: 'homework',
    title: 'p. 42',
    dueDate: '2027-01-11',
    ...overrides,
  };
  return unwrapData(author.api.POST('/tasks', { body }));
}

export function pullClassChanges({ api }: TestUser, classId: string): Promise<Schemas['ClassChanges']> {
  return unwrapData(api.GET('/classes/{classId}/changes', { params: { path: { classId } } }));
}

export function pullUserChanges({ api }: Pick<TestUser, 'api'>): Promise<Schemas['UserChanges']> {
  return unwrapData(api.GET('/me/changes'));
}
