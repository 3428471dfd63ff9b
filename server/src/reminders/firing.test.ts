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
import { createTestUser } from '../../test/testUsers.ts';
import { createLogger } from '../logging/logger.ts';
import { syncPushGateway } from '../notifications/pushGateway.ts';
import { fireRemindersSweep } from './firing.ts';

const pushGateway = createRecordingPushGateway(syncPushGateway);
const server = await startTestServer({ pushGateway });

describe('firing', () => {
  it('names the class and the item', async () => {
    const { user } = await createTaskReminder(server);

    await fireRemindersAt(server, FIRE_AT);

    expect(pushGateway.listTexts(user.id)).toEqual(['7b · Homework: Maths p. 42 due tomorrow']);
  });

  it('marks the reminder as sent', async () => {
    const { user } = await createFreeReminder(server);

    await fireRemindersAt(server, FIRE_AT);

    expect(await pullReminder(user)).toMatchObject({ state: 'sent', lastSentAt: FIRE_AT });
  });

  it('does not fire early', async () => {
    const { user } = await createFreeReminder(server);

    await fireRemindersAt(server, '2027-01-10T16:59:59.999Z');

    expect(pushGateway.listTexts(user.id)).toEqual([]);
  });

  it('fires during quiet hours', async () => {
    const { user } = await createFreeReminder(server, { fireAt: '2027-01-08T22:00:00Z' });

    await fireRemindersAt(server, '2027-01-08T22:00:00Z');

    expect(pushGateway.listTexts(user.id)).toEqual(['Ranzen · Reminder: Gym bag']);
  });

  it('gives the time of an event in Berlin', async () => {
    const { user } = await createEventReminder(server, '2027-01-20T17:00:00Z');

    await fireRemindersAt(server, '2027-01-20T17:00:00Z');

    expect(pushGateway.listTexts(user.id)).toEqual(['7b · Event: Concert tomorrow at 19:00']);
  });

  it('fires free text after the user has left its class', async () => {
    const { id: classId, member } = await createTestClass(server);
    await postReminder(member, { classId }).expect(201);
    await member.api.delete(`/classes/${classId}/members/${member.id}`).expect(204);

    await fireRemindersAt(server, FIRE_AT);

    expect(pushGateway.listTexts(member.id)).toEqual(['Ranzen · Reminder: Gym bag']);
  });

  it('does not fire a deleted reminder', async () => {
    const { user, reminder } = await createFreeReminder(server);
    await user.api.delete(`/reminders/${reminder.id}?version=1`).expect(200);

    await fireRemindersAt(server, FIRE_AT);

    expect(pushGateway.listTexts(user.id)).toEqual([]);
  });

  it('sends nothing while reminders are switched off', async () => {
    const { user } = await createFreeReminder(server);
    await user.api.put('/me/notification-settings').send({ reminder: false }).expect(200);

    await fireRemindersAt(server, FIRE_AT);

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
    const { user } = await createFreeReminder(server);
    const failingGateway = { send: () => Promise.reject(new Error('Gateway failure')) };
    server.setTime(FIRE_AT);
    await fireRemindersSweep.run({
      ...server.dependencies,
      pushGateway: failingGateway,
      logger: createLogger('silent'),
    });

    await fireRemindersAt(server, '2027-01-10T17:01:00Z');

    expect(pushGateway.listTexts(user.id)).toHaveLength(1);
  });
});

describe('repeats', () => {
  it('keeps a daily reminder at 18:00 across the change to summer time', async () => {
    const { user } = await createFreeReminder(server, { fireAt: '2027-03-27T18:00:00+01:00', repeat: 'daily' });

    await fireRemindersAt(server, '2027-03-27T18:00:00+01:00');

    expect(await pullReminder(user)).toMatchObject({ state: 'scheduled', fireAt: '2027-03-28T16:00:00.000Z' });
  });

  it('returns to 02:30 after the day that has no 02:30', async () => {
    const { user } = await createFreeReminder(server, { fireAt: '2027-03-27T02:30:00+01:00', repeat: 'daily' });

    await fireRemindersAt(server, '2027-03-27T02:30:00+01:00');
    await fireRemindersAt(server, '2027-03-28T03:30:00+02:00');

    expect((await pullReminder(user)).fireAt).toBe('2027-03-29T00:30:00.000Z');
  });

  it('moves a weekly reminder on by seven days', async () => {
    const { user } = await createFreeReminder(server, { repeat: 'weekly' });

    await fireRemindersAt(server, FIRE_AT);

    expect((await pullReminder(user)).fireAt).toBe('2027-01-17T17:00:00.000Z');
  });

  it('sends one notification after three days of downtime', async () => {
    const { user } = await createFreeReminder(server, { repeat: 'daily' });

    await fireRemindersAt(server, '2027-01-13T09:00:00Z');
    await fireRemindersAt(server, '2027-01-13T09:05:00Z');

    expect(pushGateway.listTexts(user.id)).toHaveLength(1);
  });

  it('uses the key of the latest missed occurrence, which a phone has already shown', async () => {
    const { user, reminder } = await createFreeReminder(server, { repeat: 'daily' });
    const { cursor } = await pullUserChanges(user);

    await fireRemindersAt(server, '2027-01-13T09:00:00Z');

    const { notifications } = await pullUserChanges(user, cursor);
    expect(notifications).toMatchObject([{ deduplicationKey: `${reminder.id}@2027-01-12T17:00:00.000Z` }]);
  });

  it('lists the occurrences up to the day of the item, each with its own text', async () => {
    const { reminder } = await createTaskReminder(
      server,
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
    const { user } = await createTaskReminder(server, { repeat: 'daily' }, { dueDate: '2027-01-07' });

    await fireRemindersAt(server, FIRE_AT);

    expect((await pullReminder(user)).state).toBe('scheduled');
  });
});

it('erases a reminder 30 days after it was sent', async () => {
  const { user } = await createFreeReminder(server);
  await fireRemindersAt(server, FIRE_AT);

  server.setTime('2027-02-10T03:00:00Z');
  await server.runPeriodicWork('purge-finished-reminders');

  expect(await pullReminder(user)).toMatchObject({ deleted: true, text: '', notificationText: '' });
});
