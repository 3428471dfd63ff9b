import type { FakeNextcloud } from '../../dev/nextcloud/fakeNextcloud.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import type { TestClass } from '../testClasses.ts';
import type { TestServer } from '../testServer.ts';
import type { TestUser } from '../testUsers.ts';

/** `nonMember` is the admin of another class. */
export type Caller = 'anonymous' | 'nonMember' | 'parent' | 'member' | 'admin';
export type ExpectedStatuses = Record<Caller, number>;

export interface Scenario {
  server: Pick<TestServer, 'anonymous'> & { dependencies: Pick<Dependencies, 'db' | 'clock'> };
  nextcloud: FakeNextcloud;
  testClass: TestClass;
  classId: string;
  /** The user whose personal records and credentials the request names. */
  user: TestUser;
}

export interface OperationRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  headers?: Record<string, unknown>;
  /** A Buffer is sent as bytes, anything else as JSON. */
  body?: unknown;
}

export interface OperationCase {
  statuses: ExpectedStatuses;
  /** Creates the records that the request needs, and returns a valid request. Only the fields in it get malformed values. */
  buildRequest?: (scenario: Scenario) => OperationRequest | Promise<OperationRequest>;
}

export type OperationTable = Record<string, OperationCase>;

export function allowEveryone(status: number): ExpectedStatuses {
  return { anonymous: status, nonMember: status, parent: status, member: status, admin: status };
}

export function allowSignedInUsers(status: number): ExpectedStatuses {
  return { ...allowEveryone(status), anonymous: 401 };
}

/** A non-member gets 404, and a member without the right gets 403. */
export function allowRoles(roles: Caller[], status: number): ExpectedStatuses {
  const allowedStatuses = Object.fromEntries(roles.map((role) => [role, status]));
  return { anonymous: 401, nonMember: 404, parent: 403, member: 403, admin: 403, ...allowedStatuses };
}

export const ADMINS: Caller[] = ['admin'];
export const STUDENTS: Caller[] = ['admin', 'member'];
export const ALL_ROLES: Caller[] = ['admin', 'member', 'parent'];

export function buildClassRequest({ classId }: Scenario): OperationRequest {
  return { params: { classId } };
}
