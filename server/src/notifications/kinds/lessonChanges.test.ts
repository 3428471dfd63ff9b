import { expect, it } from 'vitest';
import { createTestClass } from '../../../test/testClasses.ts';
import { NEXT_MORNING, NIGHT, startNotificationTestServer } from '../../../test/testNotifications.ts';

const { server, deliverTexts } = await startNotificationTestServer();

async function changeLesson({ id, admin, subjectId }, overrides = {}) {
  const change = { date: '2027-01-11', periods: [3], subjectId, kind: 'cancelled', ...overrides };
  const response = await admin.api.put(`/classes/${id}/lesson-changes`).send(change).expect(200);
  await server.runPeriodicWork('deliver-notifications');
  return response.body.substitutions[0];
}

async function importCancellation({ id, admin }, note = '') {
  const plan = `Datum;Klasse;Std.;Fach;Vertreter;Raum;Art;Bemerkung\n11.01.2027;7b;3;Maths;;;Entfall;${note}\n`;
  await admin.api
    .post(`/classes/${id}/substitution-imports`)
    .type('application/octet-stream')
    .send(Buffer.from(plan))
    .expect(200);
  await server.runPeriodicWork('deliver-notifications');
}

it.each([
  [{ periods: [3, 4] }, '7b · Timetable for Mon 11 Jan: Maths cancelled (periods 3, 4)'],
  [{ kind: 'room', room: 'B 12' }, '7b · Timetable for Mon 11 Jan: Maths in B 12 (period 3)'],
  [{ kind: 'teacher', teacher: 'Roth' }, '7b · Timetable for Mon 11 Jan: Maths with Roth (period 3)'],
  [{ date: '2027-01-08', periods: [6] }, '7b · Timetable for Fri 8 Jan: Maths cancelled (period 6)'],
])('announces %j', async (overrides, expectedText) => {
  const testClass = await createTestClass(server);

  await changeLesson(testClass, overrides);

  expect(await deliverTexts(testClass.member)).toEqual([expectedText]);
});

it.each(['2027-01-07', '2027-01-12'])('ignores a change on %s', async (date) => {
  const testClass = await createTestClass(server);

  await changeLesson(testClass, { date });

  expect(await deliverTexts(testClass.member)).toEqual([]);
});

it('ignores a lesson that has ended', async () => {
  const testClass = await createTestClass(server);
  server.setTime('2027-01-08T18:00:00+01:00');

  await changeLesson(testClass, { date: '2027-01-08' });

  expect(await deliverTexts(testClass.member)).toEqual([]);
});

it('never notifies the admin who entered it', async () => {
  const testClass = await createTestClass(server);

  await changeLesson(testClass);

  expect(await deliverTexts(testClass.admin)).toEqual([]);
});

it('leaves out a subject that the user does not take', async () => {
  const testClass = await createTestClass(server);
  const { id, member, subjectId } = testClass;
  await member.api
    .put(`/classes/${id}/subject-selection`)
    .send({ hiddenSubjectIds: [subjectId] })
    .expect(200);

  await changeLesson(testClass);

  expect(await deliverTexts(member)).toEqual([]);
});

it('does not repeat a change whose note the plan rewords', async () => {
  const testClass = await createTestClass(server);
  await importCancellation(testClass);

  await importCancellation(testClass, 'Aufgaben liegen aus');

  expect(await deliverTexts(testClass.member)).toHaveLength(1);
});

it('does not repeat a manual change that the plan confirms', async () => {
  const testClass = await createTestClass(server);
  await changeLesson(testClass);

  await importCancellation(testClass);

  expect(await deliverTexts(testClass.member)).toHaveLength(1);
});

it('announces that a change was withdrawn', async () => {
  const testClass = await createTestClass(server);
  const { id } = await changeLesson(testClass);

  await testClass.admin.api.delete(`/substitutions/${id}`).expect(200);

  expect((await deliverTexts(testClass.member))[1]).toBe(
    '7b · Timetable for Mon 11 Jan: change to Maths withdrawn (period 3)',
  );
});

it('stays silent about a change that was entered and withdrawn overnight', async () => {
  const testClass = await createTestClass(server);
  server.setTime(NIGHT);
  const { id } = await changeLesson(testClass);
  await testClass.admin.api.delete(`/substitutions/${id}`).expect(200);

  server.setTime(NEXT_MORNING);

  expect(await deliverTexts(testClass.member)).toEqual([]);
});
