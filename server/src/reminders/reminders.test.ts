import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createRecordingPushGateway } from '../../dev/recordingPushGateway.ts';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullUserChanges } from '../../test/testSync.ts';
import { createTestTask } from '../../test/testTasks.ts';
import { createTestUser } from '../../test/testUsers.ts';
import { createLogger } from '../logging/logger.ts';
import { syncPushGateway } from '../notifications/pushGateway.ts';
import { fireRemindersSweep } from './firing.ts';

const pushGateway = createRecordingPushGateway(syncPushGateway);
const server = await startTestServer({ pushGateway });

/** 18:00 in Berlin on the Sunday before the test task is due. */
const FIRE_AT = '2027-01-10T17:00:00.000Z';

function postReminder(user, overrides = {}) {
  const input = { id: randomUUID(), targetType: 'free', text: 'Gym bag', fireAt: FIRE_AT, repeat: 'none' };
  return user.api.post('/reminders').send({ ...input, ...overrides });
}

async function createFreeReminder(overrides = {}) {
  const user = await createTestUser(server);
  const { body: reminder } = await postReminder(user, overrides).expect(201);
  return { user, reminder };
}

async function createTaskReminder(overrides = {}, taskOverrides = {}) {
  const testClass = await createTestClass(server);
  const task = await createTestTask(testClass.admin, testClass, taskOverrides);
  const { body: reminder } = await postReminder(testClass.member, {
    targetType: 'task',
    targetId: task.id,
    ...overrides,
  }).expect(201);
  return { testClass, admin: testClass.admin, user: testClass.member, task, reminder };
}

async function createEventReminder(fireAt) {
  const { id: classId, admin, parent } = await createTestClass(server);
  const period = { allDay: false, start: '2027-01-21T18:00:00Z', end: '2027-01-21T21:00:00Z' };
  const { body: event } = await admin.api
    .post('/events')
    .send({ id: randomUUID(), classId, title: 'Concert', ...period })
    .expect(201);
  await postReminder(parent, { targetType: 'event', targetId: event.id, fireAt }).expect(201);
  return { admin, user: parent, event };
}

async function sweepAt(instant) {
  server.setTime(instant);
  await server.runPeriodicWork('fire-reminders');
}

async function pullReminder(user) {
  return (await pullUserChanges(user)).reminders[0];
}

async function patchTask(admin, task, changes) {
  await admin.api
    .patch(`/tasks/${task.id}`)
    .send({ version: 1, ...changes })
    .expect(200);
  await server.runEnqueuedJobs();
}

describe('firing', () => {
  it('names the class and the item', async () => {
    const { user } = await createTaskReminder();

    await sweepAt(FIRE_AT);

    expect(pushGateway.listTexts(user.id)).toEqual(['7b · Homework: Maths p. 42 due tomorrow']);
  });

  it('marks the reminder as sent', async () => {
    const { user } = await createFreeReminder();

    await sweepAt(FIRE_AT);

    expect(await pullReminder(user)).toMatchObject({ state: 'sent', lastSentAt: FIRE_AT });
  });

  it('does not fire early', async () => {
    const { user } = await createFreeReminder();

    await sweepAt('2027-01-10T16:59:59.999Z');

    expect(pushGateway.listTexts(user.id)).toEqual([]);
  });

  it('fires during quiet hours', async () => {
    const { user } = await createFreeReminder({ fireAt: '2027-01-08T22:00:00Z' });

    await sweepAt('2027-01-08T22:00:00Z');

    expect(pushGateway.listTexts(user.id)).toEqual(['Ranzen · Reminder: Gym bag']);
  });

  it('gives the time of an event in Berlin', async () => {
    const { user } = await createEventReminder('2027-01-20T17:00:00Z');

    await sweepAt('2027-01-20T17:00:00Z');

    expect(pushGateway.listTexts(user.id)).toEqual(['7b · Event: Concert tomorrow at 19:00']);
  });

  it('does not fire a deleted reminder', async () => {
    const { user, reminder } = await createFreeReminder();
    await user.api.delete(`/reminders/${reminder.id}?version=1`).expect(200);

    await sweepAt(FIRE_AT);

    expect(pushGateway.listTexts(user.id)).toEqual([]);
  });

  it('sends nothing while reminders are switched off', async () => {
    const { user } = await createFreeReminder();
    await user.api.put('/me/notification-settings').send({ reminder: false }).expect(200);

    await sweepAt(FIRE_AT);

    expect(pushGateway.listTexts(user.id)).toEqual([]);
  });

  it('sends each of 300 reminders exactly once with two server instances', async () => {
    const users = await Promise.all(Array.from({ length: 30 }, () => createTestUser(server)));
    for (let index = 0; index < 10; index++) {
      await Promise.all(users.map((user) => postReminder(user, { text: randomUUID() }).expect(201)));
    }
    const secondInstance = await server.startSecondInstance();

    server.setTime(FIRE_AT);
    await Promise.all([server, secondInstance].map(({ dependencies }) => fireRemindersSweep.run(dependencies)));

    const texts = users.flatMap(({ id }) => pushGateway.listTexts(id));
    expect({ sendCount: texts.length, distinctCount: new Set(texts).size }).toEqual({
      sendCount: 300,
      distinctCount: 300,
    });
  });

  it('retries a minute after a failed send', async () => {
    const { user } = await createFreeReminder();
    const failingGateway = { send: () => Promise.reject(new Error('Gateway failure')) };
    server.setTime(FIRE_AT);
    await fireRemindersSweep.run({
      ...server.dependencies,
      pushGateway: failingGateway,
      logger: createLogger('silent'),
    });

    await sweepAt('2027-01-10T17:01:00Z');

    expect(pushGateway.listTexts(user.id)).toHaveLength(1);
  });
});

describe('repeats', () => {
  it('keeps a daily reminder at 18:00 across the change to summer time', async () => {
    const { user } = await createFreeReminder({ fireAt: '2027-03-27T18:00:00+01:00', repeat: 'daily' });

    await sweepAt('2027-03-27T18:00:00+01:00');

    expect(await pullReminder(user)).toMatchObject({ state: 'scheduled', fireAt: '2027-03-28T16:00:00.000Z' });
  });

  it('returns to 02:30 after the day that has no 02:30', async () => {
    const { user } = await createFreeReminder({ fireAt: '2027-03-27T02:30:00+01:00', repeat: 'daily' });

    await sweepAt('2027-03-27T02:30:00+01:00');
    await sweepAt('2027-03-28T03:30:00+02:00');

    expect((await pullReminder(user)).fireAt).toBe('2027-03-29T00:30:00.000Z');
  });

  it('moves a weekly reminder on by seven days', async () => {
    const { user } = await createFreeReminder({ repeat: 'weekly' });

    await sweepAt(FIRE_AT);

    expect((await pullReminder(user)).fireAt).toBe('2027-01-17T17:00:00.000Z');
  });

  it('sends one notification after three days of downtime', async () => {
    const { user } = await createFreeReminder({ repeat: 'daily' });

    await sweepAt('2027-01-13T09:00:00Z');
    await sweepAt('2027-01-13T09:05:00Z');

    expect(pushGateway.listTexts(user.id)).toHaveLength(1);
  });

  it('uses the key of the latest missed occurrence, which a phone has already shown', async () => {
    const { user, reminder } = await createFreeReminder({ repeat: 'daily' });
    const { cursor } = await pullUserChanges(user);

    await sweepAt('2027-01-13T09:00:00Z');

    const { notifications } = await pullUserChanges(user, cursor);
    expect(notifications).toMatchObject([{ deduplicationKey: `${reminder.id}@2027-01-12T17:00:00.000Z` }]);
  });

  it('lists the occurrences up to the day of the item, each with its own text', async () => {
    const { reminder } = await createTaskReminder(
      { fireAt: '2027-01-09T06:00:00Z', repeat: 'daily' },
      { type: 'exam' },
    );

    expect(reminder).toMatchObject({
      notificationText: '7b · Exam: Maths p. 42 on Mon 11 Jan',
      laterOccurrences: [
        { fireAt: '2027-01-10T06:00:00.000Z', notificationText: '7b · Exam: Maths p. 42 tomorrow' },
        { fireAt: '2027-01-11T06:00:00.000Z', notificationText: '7b · Exam: Maths p. 42 today' },
      ],
    });
  });

  it('keeps repeating when it was set for overdue homework', async () => {
    const { user } = await createTaskReminder({ repeat: 'daily' }, { dueDate: '2027-01-07' });

    await sweepAt(FIRE_AT);

    expect((await pullReminder(user)).state).toBe('scheduled');
  });
});

describe('following the item', () => {
  it('moves with the due date, keeping its time of day', async () => {
    const { admin, user, task } = await createTaskReminder();

    await patchTask(admin, task, { dueDate: '2027-04-06' });

    expect((await pullReminder(user)).fireAt).toBe('2027-04-05T16:00:00.000Z');
  });

  it('fires at once when the item moves so close that its time has passed', async () => {
    const { admin, user, task } = await createTaskReminder();
    await patchTask(admin, task, { dueDate: '2027-01-08' });

    await server.runPeriodicWork('fire-reminders');

    expect(pushGateway.listTexts(user.id)).toEqual(['7b · Homework: Maths p. 42 due today']);
  });

  it('is scheduled again when the item is postponed after it fired', async () => {
    const { admin, user, task } = await createTaskReminder();
    await sweepAt(FIRE_AT);

    await patchTask(admin, task, { dueDate: '2027-01-13' });

    expect(await pullReminder(user)).toMatchObject({ state: 'scheduled', fireAt: '2027-01-12T17:00:00.000Z' });
  });

  it.each([
    ['its distance on the day of the event', '2027-01-21T17:00:00Z', '2027-01-22T18:30:00.000Z'],
    ['its time on the evening before the event', '2027-01-20T17:00:00Z', '2027-01-21T17:00:00.000Z'],
  ])('keeps %s', async (_, fireAt, expectedFireAt) => {
    const { admin, user, event } = await createEventReminder(fireAt);

    const period = { allDay: false, start: '2027-01-22T19:30:00Z', end: '2027-01-22T21:00:00Z' };
    await admin.api
      .patch(`/events/${event.id}`)
      .send({ version: 1, ...period })
      .expect(200);
    await server.runEnqueuedJobs();

    expect((await pullReminder(user)).fireAt).toBe(expectedFireAt);
  });

  it("follows the user's language", async () => {
    const { user } = await createTaskReminder();

    await user.api.patch('/me').send({ locale: 'de' }).expect(200);

    expect((await pullReminder(user)).notificationText).toBe('7b · Hausaufgabe: Maths p. 42, morgen fällig');
  });

  it('is cancelled when the user marks the task done', async () => {
    const { user, task } = await createTaskReminder();

    await user.api.put(`/tasks/${task.id}/status`).send({ done: true }).expect(200);

    expect(await pullReminder(user)).toMatchObject({ state: 'cancelled', cancelReason: 'targetDone' });
  });

  it('stays scheduled when a classmate marks the task done', async () => {
    const { admin, user, task } = await createTaskReminder();

    await admin.api.put(`/tasks/${task.id}/status`).send({ done: true }).expect(200);
    await server.runEnqueuedJobs();

    expect((await pullReminder(user)).state).toBe('scheduled');
  });

  it('resumes when the task is open again', async () => {
    const { user, task } = await createTaskReminder();
    await user.api.put(`/tasks/${task.id}/status`).send({ done: true }).expect(200);

    await user.api.put(`/tasks/${task.id}/status`).send({ done: false }).expect(200);

    expect(await pullReminder(user)).toMatchObject({ state: 'scheduled', cancelReason: null });
  });

  it('is cancelled when the task is deleted', async () => {
    const { admin, user, task } = await createTaskReminder();

    await admin.api.delete(`/tasks/${task.id}?version=1`).expect(200);
    await server.runEnqueuedJobs();

    expect(await pullReminder(user)).toMatchObject({ state: 'cancelled', cancelReason: 'targetDeleted' });
  });

  it('does not fire for a deleted task whose refresh job has not run', async () => {
    const { admin, user, task } = await createTaskReminder();
    await admin.api.delete(`/tasks/${task.id}?version=1`).expect(200);

    await sweepAt(FIRE_AT);

    expect(pushGateway.listTexts(user.id)).toEqual([]);
  });

  it('is cancelled when the user leaves the class', async () => {
    const { testClass, user } = await createTaskReminder();

    await user.api.delete(`/classes/${testClass.id}/members/${user.id}`).expect(204);

    expect(await pullReminder(user)).toMatchObject({ state: 'cancelled', cancelReason: 'leftClass' });
  });

  it('reveals no later edit of the task to a removed user', async () => {
    const { testClass, admin, user, task } = await createTaskReminder();
    await admin.api.delete(`/classes/${testClass.id}/members/${user.id}`).expect(204);
    const { cursor } = await pullUserChanges(user);

    await patchTask(admin, task, { title: 'Secret', dueDate: '2027-02-01' });

    expect((await pullUserChanges(user, cursor)).reminders).toEqual([]);
  });
});

describe('routes', () => {
  it('schedules a sent reminder again for a new time, under the version from before it fired', async () => {
    const { user, reminder } = await createFreeReminder();
    await sweepAt(FIRE_AT);

    const response = await user.api
      .patch(`/reminders/${reminder.id}`)
      .send({ version: 1, fireAt: '2027-01-12T17:00:00Z' });

    expect(response.body).toMatchObject({ state: 'scheduled', fireAt: '2027-01-12T17:00:00.000Z', version: 2 });
  });

  it('rejects a stale version', async () => {
    const { user, reminder } = await createFreeReminder();
    await user.api.patch(`/reminders/${reminder.id}`).send({ version: 1, text: 'Swimsuit' }).expect(200);

    const response = await user.api.patch(`/reminders/${reminder.id}`).send({ version: 1, text: 'Flute' });

    expect(response.body).toMatchObject({ code: 'version_conflict', currentRecord: { text: 'Swimsuit' } });
  });

  it("hides another user's reminder", async () => {
    const { reminder } = await createFreeReminder();
    const stranger = await createTestUser(server);

    const response = await stranger.api.patch(`/reminders/${reminder.id}`).send({ version: 9, text: '' });

    expect(response.status).toBe(404);
  });

  it('rejects a task of another class', async () => {
    const { task } = await createTaskReminder();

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

it('erases a reminder 30 days after it was sent', async () => {
  const { user } = await createFreeReminder();
  await sweepAt(FIRE_AT);

  server.setTime('2027-02-10T03:00:00Z');
  await server.runPeriodicWork('purge-finished-reminders');

  expect(await pullReminder(user)).toMatchObject({ deleted: true, text: '', notificationText: '' });
});
