import { eq } from 'drizzle-orm';
import { classCollection } from '../../../src/classes/collections.ts';
import { schoolCollection } from '../../../src/schools/collections.ts';
import { linkedClasses } from '../../../src/schools/tables.ts';
import { getRow } from '../../../src/sync/collection.ts';
import { buildClassInput, createClassAs } from '../../testClasses.ts';
import { linkTestClass } from '../../testSchools.ts';
import {
  ADMINS,
  ALL_ROLES,
  allowEveryone,
  allowRoles,
  allowSignedInUsers,
  buildClassRequest,
  type OperationTable,
  type Scenario,
} from '../operationCase.ts';

const LOCATION = { town: 'Köln', lat: 50.94, lon: 6.96 };

async function getClassVersion({ server, classId }: Scenario): Promise<number> {
  return (await getRow(server.dependencies.db, classCollection, classId)).version;
}

export const classCases: OperationTable = {
  createClass: { statuses: allowSignedInUsers(201), buildRequest: () => ({ body: buildClassInput(LOCATION) }) },
  searchTowns: { statuses: allowSignedInUsers(200), buildRequest: () => ({ query: { query: 'Köln' } }) },
  previewInvite: {
    statuses: allowEveryone(200),
    buildRequest: ({ testClass }) => ({ body: { code: testClass.inviteCode } }),
  },
  joinClass: {
    statuses: allowSignedInUsers(201),
    buildRequest: ({ testClass }) => ({ body: { code: testClass.inviteCode } }),
  },
  getClassChanges: {
    statuses: allowRoles(ALL_ROLES, 200),
    buildRequest: ({ classId }) => ({ params: { classId }, query: { since: '0' } }),
  },
  getSchoolChanges: {
    statuses: allowRoles(ALL_ROLES, 200),
    buildRequest: ({ testClass: { schoolId } }) => ({ params: { schoolId }, query: { since: '0' } }),
  },
  updateClass: {
    statuses: allowRoles(ADMINS, 200),
    buildRequest: async (scenario) => ({
      ...buildClassRequest(scenario),
      body: buildClassInput({ ...LOCATION, joiningClosed: true, version: await getClassVersion(scenario) }),
    }),
  },
  startSchoolYear: {
    statuses: allowRoles(ADMINS, 200),
    buildRequest: async (scenario) => ({
      ...buildClassRequest(scenario),
      body: { name: '8b', schoolYear: '2027/28', clearsTimetable: true, version: await getClassVersion(scenario) },
    }),
  },
  regenerateInviteCode: {
    statuses: allowRoles(ADMINS, 200),
    buildRequest: ({ classId }) => ({ params: { classId }, body: { role: 'member' } }),
  },
  deleteClass: { statuses: allowRoles(ADMINS, 204), buildRequest: buildClassRequest },
  updateMember: {
    statuses: allowRoles(ADMINS, 200),
    buildRequest: ({ classId, testClass }) => ({
      params: { classId, userId: testClass.member.id },
      body: { role: 'admin', responsibilities: ['homework'] },
    }),
  },
  removeMember: {
    statuses: allowRoles(ADMINS, 204),
    // Names another user, because anyone may leave.
    buildRequest: ({ classId, user, testClass: { member, parent } }) => ({
      params: { classId, userId: user === member ? parent.id : member.id },
    }),
  },
  readmitMember: {
    statuses: allowRoles(ADMINS, 200),
    buildRequest: ({ classId, testClass }) => ({ params: { classId, userId: testClass.member.id } }),
  },
  linkSchool: {
    statuses: allowRoles(ADMINS, 200),
    async buildRequest({ server, classId, testClass }) {
      const { schoolId } = await createClassAs(testClass.admin);
      const { schoolCode } = await getRow(server.dependencies.db, schoolCollection, schoolId);
      return { params: { classId }, body: { code: schoolCode } };
    },
  },
  unlinkSchool: { statuses: allowRoles(ADMINS, 200), buildRequest: buildClassRequest },
  removeLinkedClass: {
    statuses: allowRoles(ADMINS, 200),
    async buildRequest({ server, classId, testClass }) {
      const { id } = await createClassAs(testClass.admin);
      await linkTestClass({ id, admin: testClass.admin }, testClass);
      // The test clock is fixed, and only a class that was linked later can be removed.
      const linkedAt = new Date(server.dependencies.clock.now().getTime() + 1);
      await server.dependencies.db.update(linkedClasses).set({ linkedAt }).where(eq(linkedClasses.id, id));
      return { params: { classId, linkedClassId: id } };
    },
  },
  regenerateSchoolCode: { statuses: allowRoles(ADMINS, 200), buildRequest: buildClassRequest },
};
