import { randomUUID } from 'node:crypto';
import { DEMO_FEED_URL } from '../../../dev/fakeFeed.ts';
import { substitutionListSchema } from '../../../src/substitutions/schemas.ts';
import {
  ADMINS,
  ALL_ROLES,
  allowRoles,
  STUDENTS,
  type OperationRequest,
  type OperationTable,
  type Scenario,
} from '../operationCase.ts';

const PERIOD_TIME = { startTime: '08:00', endTime: '08:45' };
const SLOT = { weekday: 1, period: 1, weekType: 'all', room: 'A 1', teacher: 'Roth' };
const WEEK_ROTATION = { mode: 'skipHolidayWeeks', anchorDate: '2027-01-11', anchorWeekType: 'A' };
const FEED = { url: DEMO_FEED_URL, className: '7b', login: { username: 'student', password: 'feed password' } };

function buildLessonChange({ testClass: { subjectId } }: Scenario): object {
  const details = { room: 'A 1', teacher: 'Roth', note: randomUUID(), target: { date: '2027-01-12', period: 2 } };
  return { date: '2027-01-11', periods: [1], subjectId, kind: 'moved', ...details };
}

async function saveFeed({ classId, testClass }: Scenario): Promise<OperationRequest> {
  await testClass.admin.api.put(`/classes/${classId}/substitution-feed`).send(FEED).expect(200);
  return { params: { classId } };
}

export const timetableCases: OperationTable = {
  createSubject: {
    statuses: allowRoles(STUDENTS, 201),
    buildRequest: ({ classId }) => ({ body: { id: randomUUID(), classId, name: randomUUID() } }),
  },
  updateSubject: {
    statuses: allowRoles(ADMINS, 200),
    async buildRequest({ classId, testClass }) {
      const id = randomUUID();
      await testClass.admin.api.post('/subjects').send({ id, classId, name: id }).expect(201);
      const appearance = { name: id, shortName: 'La', colorIndex: 1, icon: 'leaf' };
      const body = { ...appearance, teacher: 'Roth', room: 'A 1', feedNames: ['L'], archived: true, version: 1 };
      return { params: { id }, body };
    },
  },
  setHiddenSubjects: {
    statuses: allowRoles(ALL_ROLES, 200),
    buildRequest: ({ classId, testClass }) => ({
      params: { classId },
      body: { hiddenSubjectIds: [testClass.subjectId] },
    }),
  },
  editTimetableSlots: {
    statuses: allowRoles(ADMINS, 200),
    buildRequest: ({ classId, testClass: { subjectId } }) => ({
      params: { classId },
      body: { edits: [{ ...SLOT, ...PERIOD_TIME, id: randomUUID(), subjectId, deleted: false }] },
    }),
  },
  setPeriodTimes: {
    statuses: allowRoles(ADMINS, 200),
    buildRequest: ({ classId }) => ({ params: { classId }, body: { periods: [PERIOD_TIME] } }),
  },
  setWeekRotation: {
    statuses: allowRoles(ADMINS, 200),
    buildRequest: ({ classId }) => ({ params: { classId }, body: WEEK_ROTATION }),
  },
  deleteWeekRotation: {
    statuses: allowRoles(ADMINS, 200),
    async buildRequest({ classId, testClass }) {
      await testClass.admin.api.put(`/classes/${classId}/week-rotation`).send(WEEK_ROTATION).expect(200);
      return { params: { classId } };
    },
  },
  previewTimetableImport: {
    statuses: allowRoles(ADMINS, 200),
    buildRequest: ({ classId }) => ({
      params: { classId },
      query: { className: '7b' },
      body: Buffer.from('Stunde;Montag;Dienstag;Mittwoch;Donnerstag;Freitag\n1;Mathe;Kunst;Sport;Musik;Latein\n'),
    }),
  },
  importTimetable: {
    statuses: allowRoles(ADMINS, 204),
    buildRequest: ({ classId, testClass: { subjectId } }) => ({
      params: { classId },
      body: { courses: [{ planName: 'M', subjectId, name: 'Maths', slots: [SLOT] }], periodTimes: [PERIOD_TIME] },
    }),
  },
  setLessonChange: {
    statuses: allowRoles(ADMINS, 200),
    buildRequest: (scenario) => ({ params: { classId: scenario.classId }, body: buildLessonChange(scenario) }),
  },
  deleteSubstitution: {
    statuses: allowRoles(ADMINS, 200),
    async buildRequest(scenario) {
      const { id, admin } = scenario.testClass;
      const response = await admin.api.put(`/classes/${id}/lesson-changes`).send(buildLessonChange(scenario));
      return { params: { id: substitutionListSchema.parse(response.body).substitutions[0]?.id } };
    },
  },
  importSubstitutionPlan: {
    statuses: allowRoles(ADMINS, 200),
    buildRequest: ({ classId }) => ({
      params: { classId },
      query: { className: '7b', dryRun: false },
      body: Buffer.from('Datum;Klasse;Stunde;Fach;Art;Bemerkung\n11.01.2027;7b;1;Mathe;Entfall;Aufgaben im Heft\n'),
    }),
  },
  previewSubstitutionFeed: {
    statuses: allowRoles(ADMINS, 200),
    buildRequest: ({ classId }) => ({ params: { classId }, body: FEED }),
  },
  saveSubstitutionFeed: {
    statuses: allowRoles(ADMINS, 200),
    buildRequest: ({ classId }) => ({ params: { classId }, body: FEED }),
  },
  refreshSubstitutionFeed: { statuses: allowRoles(ADMINS, 200), buildRequest: saveFeed },
  deleteSubstitutionFeed: { statuses: allowRoles(ADMINS, 200), buildRequest: saveFeed },
};
