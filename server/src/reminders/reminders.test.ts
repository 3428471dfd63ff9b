import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createRecordingPushGateway } from '../../dev/recordingPushGateway.ts';
import { createTestClass } from '../../test/testClasses.ts';
import {
  createEventReminder,
  createFreeReminder,
  createTaskReminder,
  FIRE_AT,
  fireRemindersAt,
  postReminder,
  pullReminder,
} from '../../test/testReminders.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullUserChanges } from '../../test/testSync.ts';
import { createTestTask } from '../../test/testTasks.ts';
import { createTestUser } from '../../test/testUsers.ts';
import { syncPushGateway } from '../notifications/pushGateway.ts';

const pushGateway = createRecordingPushGateway(syncPushGateway);
const server = await startTestServer({ pushGateway });

async function patchTask(admin, task, changes) {
  await admin.api
    .patch(`/tasks/${task.id}`)
    .send({ version: 1, ...changes })
    .expect(200);
  await server.runEnqueuedJobs();
}

describe('following the item', () => {
  it('moves with the due date, keeping its time of day', async () => {
    const { admin, user, task } = await createTaskReminder(server);

    await patchTask(admin, task, { dueDate: '2027-04-06' });

    expect((await pullReminder(user)).fireAt).toBe('2027-04-05T16:00:00.000Z');
  });

  it('fires at once when the item moves so close that its time has passed', async () => {
    const { admin, user, task } = await createTaskReminder(server);
    await patchTask(admin, task, { dueDate: '2027-01-08' });

    await server.runPeriodicWork('fire-reminders');

    expect(pushGateway.listTexts(user.id)).toEqual(['7b · Homework: Maths p. 42 due today']);
  });

  it('is scheduled again when the item is postponed after it fired', async () => {
    const { admin, user, task } = await createTaskReminder(server);
    await fireRemindersAt(server, FIRE_AT);

    await patchTask(admin, task, { dueDate: '2027-01-13' });

    expect(await pullReminder(user)).toMatchObject({ state: 'scheduled', fireAt: '2027-01-12T17:00:00.000Z' });
  });

  it.each([
    ['its distance on the day of the event', '2027-01-21T17:00:00Z', '2027-01-22T18:30:00.000Z'],
    ['its time on the evening before the event', '2027-01-20T17:00:00Z', '2027-01-21T17:00:00.000Z'],
  ])('keeps %s', async (_, fireAt, expectedFireAt) => {
    const { admin, user, eventId } = await createEventReminder(server, fireAt);

    const period = { allDay: false, start: '2027-01-22T19:30:00Z', end: '2027-01-22T21:00:00Z' };
    await admin.api
      .patch(`/events/${eventId}`)
      .send({ version: 1, ...period })
      .expect(200);
    await server.runEnqueuedJobs();

    expect((await pullReminder(user)).fireAt).toBe(expectedFireAt);
  });

  it("follows the user's language", async () => {
    const { user } = await createTaskReminder(server);

    await user.api.patch('/me').send({ locale: 'de' }).expect(200);

    expect((await pullReminder(user)).notificationText).toBe('7b · Hausaufgabe: Maths p. 42, morgen fällig');
  });

  it('is cancelled when the user marks the task done', async () => {
    const { user, task } = await createTaskReminder(server);

    await user.api.put(`/tasks/${task.id}/status`).send({ done: true }).expect(200);

    expect(await pullReminder(user)).toMatchObject({ state: 'cancelled', cancelReason: 'targetDone' });
  });

  it('stays scheduled when a classmate marks the task done', async () => {
    const { admin, user, task } = await createTaskReminder(server);

    await admin.api.put(`/tasks/${task.id}/status`).send({ done: true }).expect(200);
    await server.runEnqueuedJobs();

    expect((await pullReminder(user)).state).toBe('scheduled');
  });

  it('resumes when the task is open again', async () => {
    const { user, task } = await createTaskReminder(server);
    await user.api.put(`/tasks/${task.id}/status`).send({ done: true }).expect(200);

    await user.api.put(`/tasks/${task.id}/status`).send({ done: false }).expect(200);

    expect(await pullReminder(user)).toMatchObject({ state: 'scheduled', cancelReason: null });
  });

  it('is cancelled when the task is deleted', async () => {
    const { admin, user, task } = await createTaskReminder(server);

    await admin.api.delete(`/tasks/${task.id}?version=1`).expect(200);
    await server.runEnqueuedJobs();

    expect(await pullReminder(user)).toMatchObject({ state: 'cancelled', cancelReason: 'targetDeleted' });
  });

  it('does not fire for a deleted task whose refresh job has not run', async () => {
    const { admin, user, task } = await createTaskReminder(server);
    await admin.api.delete(`/tasks/${task.id}?version=1`).expect(200);

    await fireRemindersAt(server, FIRE_AT);

    expect(pushGateway.listTexts(user.id)).toEqual([]);
  });

  it('is cancelled when the user leaves the class', async () => {
    const { testClass, user } = await createTaskReminder(server);

    await user.api.delete(`/classes/${testClass.id}/members/${user.id}`).expect(204);

    expect(await pullReminder(user)).toMatchObject({ state: 'cancelled', cancelReason: 'leftClass' });
  });

  it('reveals no later edit of the task to a removed user', async () => {
    const { testClass, admin, user, task } = await createTaskReminder(server);
    await admin.api.delete(`/classes/${testClass.id}/members/${user.id}`).expect(204);
    const { cursor } = await pullUserChanges(user);

    await patchTask(admin, task, { title: 'Secret', dueDate: '2027-02-01' });

    expect((await pullUserChanges(user, cursor)).reminders).toEqual([]);
  });
});

describe('routes', () => {
  it('schedules a sent reminder again for a new time, under the version from before it fired', async () => {
    const { user, reminder } = await createFreeReminder(server);
    await fireRemindersAt(server, FIRE_AT);

    const response = await user.api
      .patch(`/reminders/${reminder.id}`)
      .send({ version: 1, fireAt: '2027-01-12T17:00:00Z' });

    expect(response.body).toMatchObject({ state: 'scheduled', fireAt: '2027-01-12T17:00:00.000Z', version: 2 });
  });

  it('rejects a stale version', async () => {
    const { user, reminder } = await createFreeReminder(server);
    await user.api.patch(`/reminders/${reminder.id}`).send({ version: 1, text: 'Swimsuit' }).expect(200);

    const response = await user.api.patch(`/reminders/${reminder.id}`).send({ version: 1, text: 'Flute' });

    expect(response.body).toMatchObject({ code: 'version_conflict', currentRecord: { text: 'Swimsuit' } });
  });

  it("hides another user's reminder", async () => {
    const { reminder } = await createFreeReminder(server);
    const otherUser = await createTestUser(server);

    const response = await otherUser.api.patch(`/reminders/${reminder.id}`).send({ version: 9, text: '' });

    expect(response.status).toBe(404);
  });

  it('rejects a task of another class', async () => {
    const { task } = await createTaskReminder(server);

    const response = await postReminder(await createTestUser(server), { targetType: 'task', targetId: task.id });

    expect(response.status).toBe(404);
  });

  it("rejects a classmate's private task", async () => {
    const testClass = await createTestClass(server);
    const task = await createTestTask(testClass.admin, testClass, { visibility: 'private' });

    const response = await postReminder(testClass.member, { targetType: 'task', targetId: task.id });

    expect(response.status).toBe(404);
  });

  it('rejects a class that the user is not in', async () => {
    const { id: classId } = await createTestClass(server);

    expect((await postReminder(await createTestUser(server), { classId })).status).toBe(404);
  });

  it.each([
    { text: ' ' },
    { text: 'x'.repeat(201) },
    { targetType: 'task' },
    { targetId: randomUUID() },
    { fireAt: '2027-01-10' },
    { fireAt: '9999-01-01T00:00:00Z' },
    { repeat: 'hourly' },
  ])('rejects invalid input %#', async (overrides) => {
    expect((await postReminder(await createTestUser(server), overrides)).status).toBe(400);
  });
});
