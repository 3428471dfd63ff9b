import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createTestClass } from '../../test/testClasses.ts';
import { startNotificationTestServer } from '../../test/testNotifications.ts';
import { openTestSocket, pullUserChanges } from '../../test/testSync.ts';
import { createTestTask } from '../../test/testTasks.ts';
import { pushDeviceData } from './pushDevices.ts';
import { findQuietHoursEnd } from './quietHours.ts';
import { pendingNotifications } from './tables.ts';

const { server, pushGateway, deliverTexts } = await startNotificationTestServer();

const EXAM = { type: 'exam', title: 'Fractions' };
const SUNDAY_NIGHT = '2027-01-10T21:00:00+01:00';
const MONDAY_MORNING = '2027-01-11T06:00:00+01:00';

function updateSettings(user, patch) {
  return user.api.put('/me/notification-settings').send(patch).expect(200);
}

/** Returns after the first sweep that follows the exam's creation. */
async function createExam(instant = '2027-01-08T10:00:00Z') {
  const testClass = await createTestClass(server);
  const { cursor } = await pullUserChanges(testClass.member);
  server.setTime(instant);
  const exam = await createTestTask(testClass.admin, testClass, EXAM);
  await server.runPeriodicWork('deliver-notifications');
  const pullNotifications = async () => (await pullUserChanges(testClass.member, cursor)).notifications;
  return { ...testClass, exam, pullNotifications };
}

describe('tasks', () => {
  it('announces a new exam', async () => {
    const { member } = await createExam();

    expect(await deliverTexts(member)).toEqual(['7b · Exam: Maths Fractions on Mon 11 Jan']);
  });

  it('never notifies the author', async () => {
    const { admin } = await createExam();

    expect(await deliverTexts(admin)).toEqual([]);
  });

  it('does not announce an edit', async () => {
    const { admin, member, exam } = await createExam();

    await admin.api.patch(`/tasks/${exam.id}`).send({ version: 1, title: 'Decimals' }).expect(200);

    expect(await deliverTexts(member)).toHaveLength(1);
  });

  it.each([
    ['a private exam', { visibility: 'private' }],
    ['a past exam', { dueDate: '2027-01-07' }],
  ])('does not announce %s', async (_, overrides) => {
    const testClass = await createTestClass(server);

    await createTestTask(testClass.admin, testClass, { ...EXAM, ...overrides });

    expect(await deliverTexts(testClass.member)).toEqual([]);
  });

  it('leaves out a subject that the user does not take', async () => {
    const testClass = await createTestClass(server);
    const { id, admin, member, subjectId } = testClass;
    await member.api
      .put(`/classes/${id}/subject-selection`)
      .send({ hiddenSubjectIds: [subjectId] })
      .expect(200);

    await createTestTask(admin, testClass, EXAM);

    expect(await deliverTexts(member)).toEqual([]);
  });

  it('announces homework to a user who switched it on', async () => {
    const testClass = await createTestClass(server);
    await updateSettings(testClass.member, { homework: true });

    await createTestTask(testClass.admin, testClass, { dueDate: '2027-01-09' });

    expect(await deliverTexts(testClass.member)).toEqual(['7b · Homework: Maths p. 42 due tomorrow']);
  });

  it('enqueues nothing for homework while nobody has switched it on', async () => {
    const testClass = await createTestClass(server);

    await createTestTask(testClass.admin, testClass);

    expect(
      await server.dependencies.db.$count(pendingNotifications, eq(pendingNotifications.classId, testClass.id)),
    ).toBe(0);
  });
});

describe('quiet hours', () => {
  it.each([
    ['2027-01-10T20:59:59+01:00', undefined],
    ['2027-01-10T21:00:00+01:00', '2027-01-11T05:00:00.000Z'],
    ['2027-01-11T05:59:59+01:00', '2027-01-11T05:00:00.000Z'],
    ['2027-01-11T06:00:00+01:00', undefined],
    ['2027-03-27T23:00:00+01:00', '2027-03-28T04:00:00.000Z'],
  ])('at %s end at %s', (instant, expectedEnd) => {
    expect(findQuietHoursEnd(new Date(instant))?.toISOString()).toBe(expectedEnd);
  });

  it('hold a notification back', async () => {
    const { member } = await createExam(SUNDAY_NIGHT);

    server.setTime('2027-01-11T05:59:00+01:00');

    expect(await deliverTexts(member)).toEqual([]);
  });

  it('release it at 06:00, worded for that day', async () => {
    const { member } = await createExam(SUNDAY_NIGHT);

    server.setTime(MONDAY_MORNING);

    expect(await deliverTexts(member)).toEqual(['7b · Exam: Maths Fractions today']);
  });

  it('release it when the user switches them off', async () => {
    const { member } = await createExam(SUNDAY_NIGHT);

    await updateSettings(member, { quietHours: false });

    expect(await deliverTexts(member)).toEqual(['7b · Exam: Maths Fractions tomorrow']);
  });

  it('drop it when the item was deleted overnight', async () => {
    const { admin, member, exam } = await createExam(SUNDAY_NIGHT);
    await admin.api.delete(`/tasks/${exam.id}?version=1`).expect(200);

    server.setTime(MONDAY_MORNING);

    expect(await deliverTexts(member)).toEqual([]);
  });

  it('drop it when the user was removed overnight', async () => {
    const { id, admin, member } = await createExam(SUNDAY_NIGHT);
    await admin.api.delete(`/classes/${id}/members/${member.id}`).expect(204);

    server.setTime(MONDAY_MORNING);

    expect(await deliverTexts(member)).toEqual([]);
  });

  it('do not hold back a test notification', async () => {
    const { id, member } = await createTestClass(server);
    server.setTime(SUNDAY_NIGHT);

    await member.api.post('/me/test-notifications').send({ classId: id }).expect(204);

    expect(pushGateway.listTexts(member.id)).toEqual(['7b · Test: notifications are working']);
  });
});

describe('the gateway', () => {
  it('delivers over the socket', async () => {
    const testClass = await createTestClass(server);
    const socket = await openTestSocket(server, testClass.member, testClass.id);
    const exam = await createTestTask(testClass.admin, testClass, EXAM);

    await server.runPeriodicWork('deliver-notifications');

    expect(await socket.waitForMessage('notification.changed')).toMatchObject({
      record: { kind: 'exam', classId: testClass.id, targetType: 'task', targetId: exam.id },
    });
  });

  it('lets a notification expire when its text stops being true', async () => {
    const { pullNotifications } = await createExam('2027-01-10T12:00:00Z');

    expect(await pullNotifications()).toMatchObject([
      { text: '7b · Exam: Maths Fractions tomorrow', expiresAt: '2027-01-10T23:00:00.000Z' },
    ]);
  });

  it('gives a newly signed-in device no earlier notification', async () => {
    const { member } = await createExam();

    expect((await pullUserChanges(member)).notifications).toEqual([]);
  });

  it('retracts the notification of a deleted item', async () => {
    const { admin, exam, pullNotifications } = await createExam();

    await admin.api.delete(`/tasks/${exam.id}?version=1`).expect(200);
    await server.runEnqueuedJobs();

    expect(await pullNotifications()).toMatchObject([{ deleted: true, text: '' }]);
  });

  it('retracts the notifications of a removed user', async () => {
    const { id, admin, member, pullNotifications } = await createExam();

    await admin.api.delete(`/classes/${id}/members/${member.id}`).expect(204);

    expect(await pullNotifications()).toMatchObject([{ deleted: true, text: '' }]);
  });

  it('erases the text of an expired notification', async () => {
    const { pullNotifications } = await createExam();

    server.setTime('2027-01-11T02:40:00Z');
    await server.runPeriodicWork('purge-notifications');

    expect(await pullNotifications()).toMatchObject([{ deleted: true, text: '' }]);
  });
});

describe('routes', () => {
  it('keeps the settings that a change omits', async () => {
    const { member } = await createTestClass(server);
    await updateSettings(member, { chat: true });

    const response = await updateSettings(member, { exam: false });

    expect(response.body).toMatchObject({ chat: true, exam: false, homework: false, quietHours: true });
  });

  it('rejects a test notification for another class', async () => {
    const [{ member }, { id }] = [await createTestClass(server), await createTestClass(server)];

    expect((await member.api.post('/me/test-notifications').send({ classId: id })).status).toBe(404);
  });

  it('exports a registered phone', async () => {
    const { id, member } = await createTestClass(server);
    const installationId = randomUUID();

    await member.api.put(`/me/push-devices/${installationId}`).send({ platform: 'ios' }).expect(204);

    expect(await pushDeviceData.exportRecords(server.dependencies.db, member.id)).toEqual({
      pushDevices: [{ installationId, platform: 'ios', tags: [id] }],
    });
  });

  it('deletes the registration on sign-out', async () => {
    const { member } = await createTestClass(server);
    await member.api.put(`/me/push-devices/${randomUUID()}`).send({ platform: 'android' }).expect(204);

    await member.api.post('/auth/sign-out').expect(204);

    expect(await pushDeviceData.exportRecords(server.dependencies.db, member.id)).toEqual({ pushDevices: [] });
  });
});
