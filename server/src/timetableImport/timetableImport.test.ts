import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullClassChanges } from '../../test/testSync.ts';

const GPU001 = readFileSync(new URL('fixtures/GPU001.TXT', import.meta.url));
const GRID = Buffer.from('Stunde;Zeit;Mo;Di\n1;7:45-8:30;Mathematik;');

const server = await startTestServer();

function previewFile({ id, admin }, bytes, { user = admin, ...query } = {}) {
  return user.api
    .post(`/classes/${id}/timetable-imports/preview`)
    .query(query)
    .type('application/octet-stream')
    .send(bytes);
}

async function buildImport(testClass, bytes) {
  const { courses, periodTimes } = (await previewFile(testClass, bytes).expect(200)).body;
  return { courses, periodTimes };
}

async function importFile(testClass, bytes) {
  const { id, admin, member } = testClass;
  await admin.api
    .post(`/classes/${id}/timetable-imports`)
    .send(await buildImport(testClass, bytes))
    .expect(204);
  return pullClassChanges(member, id);
}

it('stores nothing for a preview', async () => {
  const testClass = await createTestClass(server);

  await previewFile(testClass, GPU001).expect(200);

  expect((await pullClassChanges(testClass.admin, testClass.id)).timetableSlots).toEqual([]);
});

it('previews another class of the file', async () => {
  const response = await previewFile(await createTestClass(server), GPU001, { className: 'Q1' });

  expect(response.body).toMatchObject({ classNames: ['07a', '07b', 'Q1'], courses: [{ planName: 'PH-LK' }] });
});

it('fills in an existing subject', async () => {
  const { subjects } = await importFile(await createTestClass(server), GPU001);

  expect(subjects.find(({ name }) => name === 'Maths')).toMatchObject({
    teacher: 'Fal',
    room: '211',
    feedNames: ['M'],
  });
});

it('creates only the missing subject', async () => {
  const { subjects } = await importFile(await createTestClass(server), GPU001);

  expect(subjects.filter(({ sortIndex }) => sortIndex >= 12)).toMatchObject([{ name: 'Latin', feedNames: ['L'] }]);
});

it('replaces the earlier timetable', async () => {
  const testClass = await createTestClass(server);
  await importFile(testClass, GPU001);

  const { timetableSlots } = await importFile(testClass, GRID);

  expect(timetableSlots.filter(({ deleted }) => !deleted)).toMatchObject([
    { weekday: 1, period: 1, subjectId: testClass.subjectId },
  ]);
});

it("keeps the period times that follow the file's", async () => {
  const testClass = await createTestClass(server);
  const periods = [
    { startTime: '08:00', endTime: '08:45' },
    { startTime: '08:50', endTime: '09:35' },
  ];
  await testClass.admin.api.put(`/classes/${testClass.id}/period-schedule`).send({ periods }).expect(200);

  const { periodSchedules } = await importFile(testClass, GRID);

  expect(periodSchedules).toMatchObject([{ periods: [{ startTime: '07:45' }, { startTime: '08:50' }] }]);
});

it("rejects another class's subject", async () => {
  const { id, admin } = await createTestClass(server);
  const body = await buildImport(await createTestClass(server), GRID);

  expect((await admin.api.post(`/classes/${id}/timetable-imports`).send(body)).body.code).toBe('unknown_subject');
});

it("answers a member's preview with 403", async () => {
  const testClass = await createTestClass(server);

  expect((await previewFile(testClass, GRID, { user: testClass.member })).status).toBe(403);
});

it("answers a member's import with 403", async () => {
  const testClass = await createTestClass(server);
  const body = await buildImport(testClass, GRID);

  expect((await testClass.member.api.post(`/classes/${testClass.id}/timetable-imports`).send(body)).status).toBe(403);
});
