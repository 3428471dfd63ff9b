import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestClass } from '../../test/testClasses.ts';
import { buildPlanCsv, pullSubstitutions } from '../../test/testFeeds.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullClassChanges } from '../../test/testSync.ts';
import { createTestUser } from '../../test/testUsers.ts';

const CANCELLED_MATHS = '11.01.2027;7b;1;M;;;Entfall';
const MOVE_TO_TUESDAY = { kind: 'moved', target: { date: '2027-01-12', period: 3 } };

const server = await startTestServer();

function uploadPlan({ id, admin }, body, { user = admin, ...query } = {}) {
  return user.api
    .post(`/classes/${id}/substitution-imports`)
    .query(query)
    .type('application/octet-stream')
    .send(Buffer.from(body));
}

function changeLesson({ id, admin, subjectId }, { user = admin, ...overrides } = {}) {
  return user.api
    .put(`/classes/${id}/lesson-changes`)
    .send({ date: '2027-01-11', periods: [1], subjectId, kind: 'cancelled', ...overrides });
}

describe('uploading a plan', () => {
  it('stores its entries with their subjects', async () => {
    const testClass = await createTestClass(server);

    await uploadPlan(testClass, buildPlanCsv(CANCELLED_MATHS)).expect(200);

    expect(await pullSubstitutions(testClass)).toMatchObject([
      { date: '2027-01-11', period: 1, kind: 'cancelled', subjectId: testClass.subjectId },
    ]);
  });

  it('stores nothing in a dry run', async () => {
    const testClass = await createTestClass(server);

    await uploadPlan(testClass, buildPlanCsv(CANCELLED_MATHS), { dryRun: true }).expect(200);

    expect(await pullSubstitutions(testClass)).toEqual([]);
  });

  it('removes identical entries', async () => {
    const response = await uploadPlan(await createTestClass(server), buildPlanCsv(CANCELLED_MATHS, CANCELLED_MATHS));

    expect(response.body.substitutions).toHaveLength(1);
  });

  it('replaces only the days of the file', async () => {
    const testClass = await createTestClass(server);
    await uploadPlan(testClass, buildPlanCsv(CANCELLED_MATHS, '12.01.2027;7b;1;D;;;Entfall'));

    await uploadPlan(testClass, buildPlanCsv('11.01.2027;7b;4;E;;;Entfall'));

    expect(await pullSubstitutions(testClass)).toMatchObject([{ subject: 'E' }, { subject: 'D' }]);
  });

  it('adds up the pages of one day', async () => {
    const testClass = await createTestClass(server);
    const renderPage = (number) => `<div class="mon_title">11.1.2027 (Seite ${number} / 2)</div>
      <table class="mon_list"><tr><th>Klasse<th>Stunde<tr><td>7b<td>${number}</table>`;

    await uploadPlan(testClass, renderPage(1));
    await uploadPlan(testClass, renderPage(2));

    expect(await pullSubstitutions(testClass)).toMatchObject([{ period: 1 }, { period: 2 }]);
  });

  it.each([
    ['an empty file', 422, ''],
    ['a binary file', 422, Array.from({ length: 4096 }, (_, index) => (index * 131) % 256)],
    ['very deep nesting', 422, `<div class="mon_title">${'<span>'.repeat(50_000)}`],
    ['a file above 5 MB', 413, ' '.repeat(5 * 1024 * 1024 + 1)],
    ['more than 3,000 entries', 422, buildPlanCsv(...Array(251).fill('11.01.2027;7b;1-12;M;;;Entfall'))],
  ])('answers %s with %i', async (_file, expectedStatus, body) => {
    expect((await uploadPlan(await createTestClass(server), body)).status).toBe(expectedStatus);
  });

  it('answers a member with 403', async () => {
    const testClass = await createTestClass(server);

    expect((await uploadPlan(testClass, buildPlanCsv(), { user: testClass.member })).status).toBe(403);
  });

  it('answers a non-member with 404', async () => {
    const testClass = await createTestClass(server);

    expect((await uploadPlan(testClass, buildPlanCsv(), { user: await createTestUser(server) })).status).toBe(404);
  });
});

it('matches stored entries to the subject that their abbreviation is assigned to', async () => {
  const testClass = await createTestClass(server);
  await uploadPlan(testClass, buildPlanCsv('11.01.2027;7b;1;M-LK1;;;Entfall'));

  await testClass.admin.api
    .patch(`/subjects/${testClass.subjectId}`)
    .send({ version: 1, feedNames: ['M-LK1'] })
    .expect(200);
  await server.runEnqueuedJobs();

  expect(await pullSubstitutions(testClass)).toMatchObject([{ subjectId: testClass.subjectId }]);
});

it('erases an entry 90 days after its date', async () => {
  const testClass = await createTestClass(server);
  await uploadPlan(testClass, buildPlanCsv('12.10.2026;7b;1;M;Olt;;Vertretung'));

  server.setTime('2027-01-11T02:40:00Z');
  await server.runPeriodicWork('purge-substitutions');

  expect((await pullClassChanges(testClass.member, testClass.id)).substitutions).toMatchObject([
    { deleted: true, teacher: '' },
  ]);
});

describe('a manual change', () => {
  it('stores one entry per period', async () => {
    const testClass = await createTestClass(server);

    await changeLesson(testClass, { periods: [1, 2] }).expect(200);

    expect(await pullSubstitutions(testClass)).toMatchObject([
      { period: 1, source: 'manual' },
      { period: 2, source: 'manual' },
    ]);
  });

  it("replaces the lesson's earlier change", async () => {
    const testClass = await createTestClass(server);
    await changeLesson(testClass, MOVE_TO_TUESDAY).expect(200);

    await changeLesson(testClass, { kind: 'room', room: 'B 12' });

    expect(await pullSubstitutions(testClass)).toMatchObject([{ kind: 'room', room: 'B 12', linkedDate: null }]);
  });

  it("leaves a parallel lesson's change alone", async () => {
    const testClass = await createTestClass(server);
    await changeLesson(testClass);

    await changeLesson(testClass, { subjectId: testClass.subjects[1].id });

    expect(await pullSubstitutions(testClass)).toHaveLength(2);
  });

  it('moves a double lesson period by period', async () => {
    const testClass = await createTestClass(server);

    await changeLesson(testClass, { ...MOVE_TO_TUESDAY, periods: [1, 2] });

    expect(await pullSubstitutions(testClass)).toMatchObject([
      { date: '2027-01-11', period: 1, kind: 'cancelled', linkedPeriod: 3 },
      { date: '2027-01-11', period: 2, kind: 'cancelled', linkedPeriod: 4 },
      { date: '2027-01-12', period: 3, kind: 'moved', linkedPeriod: 1 },
      { date: '2027-01-12', period: 4, kind: 'moved', linkedPeriod: 2 },
    ]);
  });

  it('replaces the lesson at the target of a move', async () => {
    const testClass = await createTestClass(server);
    const germanId = testClass.subjects[1].id;
    const slot = { id: randomUUID(), weekday: 2, period: 3, subjectId: germanId };
    await testClass.admin.api
      .patch(`/classes/${testClass.id}/timetable-slots`)
      .send({ edits: [slot] })
      .expect(200);

    await changeLesson(testClass, MOVE_TO_TUESDAY);

    expect((await pullSubstitutions(testClass))[1]).toMatchObject({
      subjectId: germanId,
      replacementSubjectId: testClass.subjectId,
    });
  });

  it('rejects a second move to the same lesson', async () => {
    const testClass = await createTestClass(server);
    await changeLesson(testClass, MOVE_TO_TUESDAY);

    expect((await changeLesson(testClass, { ...MOVE_TO_TUESDAY, periods: [5] })).body.code).toBe(
      'move_to_changed_lesson',
    );
  });

  it.each([0, 1])('withdraws both ends of a move through end %i', async (index) => {
    const testClass = await createTestClass(server);
    const { body } = await changeLesson(testClass, MOVE_TO_TUESDAY);

    await testClass.admin.api.delete(`/substitutions/${body.substitutions[index].id}`).expect(200);

    expect(await pullSubstitutions(testClass)).toEqual([]);
  });

  it("cannot withdraw an entry of the school's plan", async () => {
    const testClass = await createTestClass(server);
    await uploadPlan(testClass, buildPlanCsv(CANCELLED_MATHS));
    const [{ id }] = await pullSubstitutions(testClass);

    expect((await testClass.admin.api.delete(`/substitutions/${id}`)).body.code).toBe('substitution_not_manual');
  });

  it.each([
    ['move_to_free_day', { kind: 'moved', target: { date: '2027-01-09', period: 1 } }],
    ['move_to_invalid_period', { kind: 'moved', target: { date: '2027-01-11', period: 1 } }],
    ['move_to_invalid_period', { kind: 'moved', periods: [1, 2], target: { date: '2027-01-12', period: 12 } }],
    ['invalid_request', { kind: 'moved' }],
    ['invalid_request', { kind: 'room' }],
    ['invalid_request', { periods: [13] }],
  ])('fails with %s for %j', async (expectedCode, overrides) => {
    expect((await changeLesson(await createTestClass(server), overrides)).body.code).toBe(expectedCode);
  });

  it("rejects another class's subject", async () => {
    const { subjectId } = await createTestClass(server);

    expect((await changeLesson(await createTestClass(server), { subjectId })).body.code).toBe('unknown_subject');
  });

  it.each(['member', 'parent'])('cannot be entered by a %s', async (role) => {
    const testClass = await createTestClass(server);

    expect((await changeLesson(testClass, { user: testClass[role] })).status).toBe(403);
  });

  it('cannot be withdrawn by a member', async () => {
    const testClass = await createTestClass(server);
    const { body } = await changeLesson(testClass);

    expect((await testClass.member.api.delete(`/substitutions/${body.substitutions[0].id}`)).status).toBe(403);
  });
});
