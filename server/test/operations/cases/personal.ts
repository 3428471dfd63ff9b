import { randomUUID } from 'node:crypto';
import { createClassAs } from '../../testClasses.ts';
import { createTestTask } from '../../testTasks.ts';
import type { TestUser } from '../../testUsers.ts';
import { ALL_ROLES, allowRoles, allowSignedInUsers, STUDENTS, type OperationTable } from '../operationCase.ts';

const NOTE = { title: 'Ideas', body: 'Volcano poster' };
const GRADE = { subject: 'Maths', value: 2, weight: 1, date: '2027-01-08', label: 'Fractions' };
const REMINDER = { text: 'Gym bag', fireAt: '2027-01-10T17:00:00Z', repeat: 'daily' };
const FREE_REMINDER = { ...REMINDER, targetType: 'free' };
const EDIT = { version: 1, deleted: false };

async function createRecord(user: TestUser, path: string, fields: object): Promise<{ id: string }> {
  const body = { ...fields, id: randomUUID() };
  await user.api.post(path).send(body).expect(201);
  return { id: body.id };
}

/** A grade stays with its user, so editing one from another class takes no role in the scenario's. */
async function createGradeInOwnClass(user: TestUser): Promise<{ id: string }> {
  const { id: classId } = await createClassAs(user);
  return createRecord(user, '/grades', { ...GRADE, classId });
}

export const personalCases: OperationTable = {
  createNote: { statuses: allowSignedInUsers(201), buildRequest: () => ({ body: { ...NOTE, id: randomUUID() } }) },
  updateNote: {
    statuses: allowSignedInUsers(200),
    buildRequest: async ({ user }) => ({
      params: await createRecord(user, '/notes', NOTE),
      body: { ...NOTE, ...EDIT },
    }),
  },
  deleteNote: {
    statuses: allowSignedInUsers(200),
    buildRequest: async ({ user }) => ({ params: await createRecord(user, '/notes', NOTE), query: { version: 1 } }),
  },
  createGrade: {
    statuses: allowRoles(STUDENTS, 201),
    buildRequest: ({ classId }) => ({ body: { ...GRADE, id: randomUUID(), classId, scale: '1-6' } }),
  },
  updateGrade: {
    statuses: allowSignedInUsers(200),
    buildRequest: async ({ user }) => ({ params: await createGradeInOwnClass(user), body: { ...GRADE, ...EDIT } }),
  },
  deleteGrade: {
    statuses: allowSignedInUsers(200),
    buildRequest: async ({ user }) => ({ params: await createGradeInOwnClass(user), query: { version: 1 } }),
  },
  setGradeScale: { statuses: allowSignedInUsers(200), buildRequest: () => ({ body: { scale: '0-15' } }) },
  createReminder: {
    statuses: allowRoles(ALL_ROLES, 201),
    async buildRequest({ classId, testClass }) {
      const { id: targetId } = await createTestTask(testClass.admin, testClass);
      return { body: { ...REMINDER, id: randomUUID(), classId, targetType: 'task', targetId } };
    },
  },
  updateReminder: {
    statuses: allowSignedInUsers(200),
    buildRequest: async ({ user }) => ({
      params: await createRecord(user, '/reminders', FREE_REMINDER),
      body: { ...REMINDER, ...EDIT },
    }),
  },
  deleteReminder: {
    statuses: allowSignedInUsers(200),
    buildRequest: async ({ user }) => ({
      params: await createRecord(user, '/reminders', FREE_REMINDER),
      query: { version: 1 },
    }),
  },
  updateNotificationSettings: {
    statuses: allowSignedInUsers(200),
    buildRequest: () => ({ body: { chat: true, quietHours: false } }),
  },
  registerPushDevice: {
    statuses: allowSignedInUsers(204),
    buildRequest: () => ({ params: { installationId: randomUUID() }, body: { platform: 'ios' } }),
  },
  sendTestNotification: {
    statuses: allowRoles(ALL_ROLES, 204),
    buildRequest: ({ classId }) => ({ body: { classId } }),
  },
  setHomeLocation: {
    statuses: allowSignedInUsers(200),
    buildRequest: () => ({ body: { lat: 50.94, lon: 6.96, town: 'Köln' } }),
  },
  deleteHomeLocation: { statuses: allowSignedInUsers(200) },
};
