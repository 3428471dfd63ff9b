import { randomUUID } from 'node:crypto';
import { subscriptionSchema } from '../../../src/calendarExport/schemas.ts';
import { calendarImports } from '../../../src/calendarImport/tables.ts';
import { buildIcs } from '../../testCalendars.ts';
import { buildEventInput, createTestEvent } from '../../testEvents.ts';
import {
  ADMINS,
  ALL_ROLES,
  allowEveryone,
  allowRoles,
  allowSignedInUsers,
  buildClassRequest,
  STUDENTS,
  type OperationTable,
  type Scenario,
} from '../operationCase.ts';

const EVENT_TEXTS = { title: 'Book fair', description: 'Bring money', location: 'Hall' };
const FREE_DAY = { name: 'Staff training', startDate: '2027-02-01', endDate: '2027-02-02' };

async function createEventParams({ classId, testClass }: Scenario): Promise<{ id: string }> {
  const { id } = await createTestEvent(testClass.admin, classId);
  return { id };
}

export const calendarCases: OperationTable = {
  createEvent: {
    statuses: allowRoles(STUDENTS, 201),
    buildRequest: ({ classId }) => ({
      body: buildEventInput(classId, { ...EVENT_TEXTS, allDay: false, visibility: 'class' }),
    }),
  },
  updateEvent: {
    statuses: allowRoles(STUDENTS, 200),
    buildRequest: async (scenario) => ({
      params: await createEventParams(scenario),
      body: { ...EVENT_TEXTS, allDay: true, start: '2027-01-21', end: '2027-01-22', version: 1, deleted: false },
    }),
  },
  deleteEvent: {
    statuses: allowRoles(STUDENTS, 200),
    buildRequest: async (scenario) => ({ params: await createEventParams(scenario), query: { version: 1 } }),
  },
  listHolidays: { statuses: allowEveryone(200), buildRequest: () => ({ query: { federalState: 'DE-NW' } }) },
  getSchoolCalendar: { statuses: allowRoles(ALL_ROLES, 200), buildRequest: buildClassRequest },
  createSchoolFreeDay: {
    statuses: allowRoles(ADMINS, 201),
    buildRequest: ({ classId }) => ({ body: { ...FREE_DAY, id: randomUUID(), classId } }),
  },
  deleteSchoolFreeDay: {
    statuses: allowRoles(ADMINS, 200),
    async buildRequest({ classId, testClass }) {
      const freeDay = { ...FREE_DAY, id: randomUUID(), classId };
      await testClass.admin.api.post('/school-free-days').send(freeDay).expect(201);
      return { params: { id: freeDay.id } };
    },
  },
  importCalendar: {
    statuses: allowRoles(STUDENTS, 200),
    buildRequest: ({ classId }) => ({
      params: { classId },
      query: { visibility: 'class', dryRun: false },
      body: Buffer.from(buildIcs(['UID:book-fair', 'DTSTART:20270121T180000Z', 'SUMMARY:Book fair'])),
    }),
  },
  listCalendarImports: { statuses: allowRoles(STUDENTS, 200), buildRequest: buildClassRequest },
  undoCalendarImport: {
    statuses: allowRoles(STUDENTS, 200),
    // Inserts the member's import directly, because each real one starts a parser process.
    async buildRequest({ server, classId, testClass }) {
      const { db, clock } = server.dependencies;
      const importId = randomUUID();
      await db.insert(calendarImports).values({
        id: importId,
        classId,
        scopeId: classId,
        visibility: 'class',
        calendarName: 'School',
        eventCount: 0,
        undoEntries: [],
        createdBy: testClass.member.id,
        createdAt: clock.now(),
      });
      return { params: { classId, importId } };
    },
  },
  getCalendarSubscription: { statuses: allowRoles(ALL_ROLES, 200), buildRequest: buildClassRequest },
  createCalendarSubscription: { statuses: allowRoles(ALL_ROLES, 200), buildRequest: buildClassRequest },
  revokeCalendarSubscription: { statuses: allowRoles(ALL_ROLES, 204), buildRequest: buildClassRequest },
  getCalendarFeed: {
    // The token is the credential.
    statuses: allowEveryone(200),
    async buildRequest({ classId, testClass }) {
      const response = await testClass.member.api.put(`/classes/${classId}/calendar-subscription`);
      return { params: { token: subscriptionSchema.parse(response.body).caldav.password } };
    },
  },
  getWeatherAvailability: { statuses: allowSignedInUsers(200) },
  getForecast: {
    statuses: allowRoles(ALL_ROLES, 200),
    buildRequest: ({ classId }) => ({ params: { classId }, query: { date: '2027-01-11' } }),
  },
};
