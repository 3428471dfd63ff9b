import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { openTestSocket, pullClassChanges } from '../../test/testSync.ts';
import { runWrite } from '../sync/runWrite.ts';
import { replaceClassSlots, selectClassSlots } from './slots.ts';

const server = await startTestServer();

const PERIODS = [{ startTime: '08:00', endTime: '08:45' }];

const buildEdit = ({ subjectId }, overrides = {}) => ({
  id: randomUUID(),
  weekday: 1,
  period: 1,
  subjectId,
  ...overrides,
});
const sendEdits = ({ id, admin }, edits, user = admin) =>
  user.api.patch(`/classes/${id}/timetable-slots`).send({ edits });
const sendPeriods = ({ id, admin }, periods, user = admin) =>
  user.api.put(`/classes/${id}/period-schedule`).send({ periods });
const listSlots = ({ id }) => selectClassSlots(server.dependencies.db, id);

async function createClassWithSlot() {
  const testClass = await createTestClass(server);
  const slot = buildEdit(testClass);
  await sendEdits(testClass, [slot]).expect(200);
  return { testClass, slot };
}

describe('slots', () => {
  it('stores every field for the whole class', async () => {
    const testClass = await createTestClass(server);
    const details = { weekType: 'B', room: 'B 12', teacher: 'Roth', startTime: '17:00', endTime: '17:45' };
    const edit = buildEdit(testClass, { weekday: 5, period: 12, ...details });

    await sendEdits(testClass, [edit]);

    expect((await pullClassChanges(testClass.parent, testClass.id)).timetableSlots).toMatchObject([edit]);
  });

  it("sends a new slot to a member's socket", async () => {
    const testClass = await createTestClass(server);
    const socket = await openTestSocket(server, testClass.member, testClass.id);

    await sendEdits(testClass, [buildEdit(testClass, { period: 3 })]);

    expect((await socket.waitForMessage('timetableSlot.changed')).record).toMatchObject({ period: 3 });
  });

  it('deletes a slot', async () => {
    const { testClass, slot } = await createClassWithSlot();

    await sendEdits(testClass, [{ ...slot, version: 1, deleted: true }]).expect(200);

    expect(await listSlots(testClass)).toEqual([]);
  });

  it("erases a deleted slot's teacher", async () => {
    const { testClass, slot } = await createClassWithSlot();
    await sendEdits(testClass, [{ ...slot, version: 1, teacher: 'Falk' }]).expect(200);

    await sendEdits(testClass, [{ ...slot, version: 2, deleted: true }]).expect(200);

    expect((await pullClassChanges(testClass.member, testClass.id)).timetableSlots).toMatchObject([{ teacher: '' }]);
  });

  it('writes nothing twice when a request is repeated', async () => {
    const { testClass, slot } = await createClassWithSlot();
    const edits = [{ ...slot, version: 1, room: 'B 12' }, buildEdit(testClass, { period: 2 })];
    await sendEdits(testClass, edits);

    await sendEdits(testClass, edits).expect(200);

    expect(await listSlots(testClass)).toMatchObject([{ version: 2 }, { version: 1 }]);
  });

  it('answers a stale version with the current slot', async () => {
    const { testClass, slot } = await createClassWithSlot();
    await sendEdits(testClass, [{ ...slot, version: 1, room: 'B 12' }]);

    const { body } = await sendEdits(testClass, [{ ...slot, version: 1, room: 'C 3' }]).expect(409);

    expect(body).toMatchObject({ code: 'version_conflict', currentRecord: { room: 'B 12' } });
  });

  it('saves none of the edits when one is rejected', async () => {
    const { testClass, slot } = await createClassWithSlot();
    const invalidEdit = buildEdit(testClass, { startTime: '09:00', endTime: '08:00' });

    await sendEdits(testClass, [{ ...slot, version: 1, room: 'B 12' }, invalidEdit]).expect(400);

    expect(await listSlots(testClass)).toMatchObject([{ room: '' }]);
  });

  it('rejects an edit of a slot that an import has replaced', async () => {
    const { testClass, slot } = await createClassWithSlot();
    await runWrite(server.dependencies, [testClass.id], (write) => replaceClassSlots(write, testClass.id, []));

    const { body } = await sendEdits(testClass, [{ ...slot, version: 1, room: 'B 12' }]);

    expect(body.code).toBe('version_conflict');
  });

  it('rejects the 1,001st slot', async () => {
    const { testClass } = await createClassWithSlot();
    const edits = Array.from({ length: 1000 }, () => buildEdit(testClass));

    expect((await sendEdits(testClass, edits)).body.code).toBe('slot_limit_reached');
  });
});

describe('period times', () => {
  it('stores the times for the whole class', async () => {
    const testClass = await createTestClass(server);

    await sendPeriods(testClass, PERIODS);

    const { periodSchedules } = await pullClassChanges(testClass.member, testClass.id);
    expect(periodSchedules).toMatchObject([{ periods: PERIODS }]);
  });
});

// A rejected request changes nothing, so these tests can share their classes.
describe('rejected requests', async () => {
  const testClass = await createTestClass(server);
  const { testClass: otherClass, slot: otherSlot } = await createClassWithSlot();
  const usersWithoutRight = [
    ['a member', testClass.member, 403],
    ['a parent', testClass.parent, 403],
    ["another class's admin", otherClass.admin, 404],
  ];

  it.each(usersWithoutRight)('does not let %s edit slots', async (_description, user, expectedStatus) => {
    expect((await sendEdits(testClass, [buildEdit(testClass)], user)).status).toBe(expectedStatus);
  });

  it.each(usersWithoutRight)('does not let %s set period times', async (_description, user, expectedStatus) => {
    expect((await sendPeriods(testClass, PERIODS, user)).status).toBe(expectedStatus);
  });

  it("rejects another class's subject", async () => {
    expect((await sendEdits(testClass, [buildEdit(otherClass)])).body.code).toBe('unknown_subject');
  });

  it.each([
    [1, 404],
    [undefined, 409],
  ])("rejects the id of another class's slot with version %s", async (version, expectedStatus) => {
    const edit = buildEdit(testClass, { id: otherSlot.id, version });

    expect((await sendEdits(testClass, [edit])).status).toBe(expectedStatus);
  });

  it.each([
    { weekday: 6 },
    { period: 0 },
    { period: 13 },
    { weekType: 'C' },
    { room: 'a\0b' },
    { startTime: '08:00' },
    { startTime: '8:00', endTime: '24:00' },
  ])('rejects the slot fields %j', async (fields) => {
    expect((await sendEdits(testClass, [buildEdit(testClass, fields)])).status).toBe(400);
  });

  it.each([
    ['no period', []],
    ['an end before the start', [{ startTime: '09:00', endTime: '08:00' }]],
    ['overlapping periods', [...PERIODS, { startTime: '08:44', endTime: '09:30' }]],
  ])('rejects period times with %s', async (_description, periods) => {
    expect((await sendPeriods(testClass, periods)).status).toBe(400);
  });
});
