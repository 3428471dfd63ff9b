import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { z } from 'zod';
import { reminderSchema, type Reminder } from '../src/reminders/schemas.ts';
import type { Task } from '../src/tasks/schemas.ts';
import { createTestClass, type TestClass } from './testClasses.ts';
import { createTestEvent } from './testEvents.ts';
import type { TestServer } from './testServer.ts';
import { pullUserChanges } from './testSync.ts';
import { createTestTask } from './testTasks.ts';
import { createTestUser, type TestUser } from './testUsers.ts';

/** 18:00 in Berlin on the Sunday before the test task is due. */
export const FIRE_AT = '2027-01-10T17:00:00.000Z';

interface OwnedReminder {
  user: TestUser;
  reminder: Reminder;
}

export function postReminder(user: TestUser, overrides: object = {}): Test {
  const input = { id: randomUUID(), targetType: 'free', text: 'Gym bag', fireAt: FIRE_AT, repeat: 'none' };
  return user.api.post('/reminders').send({ ...input, ...overrides });
}

async function createReminder(user: TestUser, overrides?: object): Promise<OwnedReminder> {
  const response = await postReminder(user, overrides).expect(201);
  return { user, reminder: reminderSchema.parse(response.body) };
}

export async function createFreeReminder(server: TestServer, overrides?: object): Promise<OwnedReminder> {
  return createReminder(await createTestUser(server), overrides);
}

/** A member's reminder for the admin's task. */
export async function createTaskReminder(
  server: TestServer,
  overrides?: object,
  taskOverrides?: object,
): Promise<OwnedReminder & { testClass: TestClass; admin: TestUser; task: Task }> {
  const testClass = await createTestClass(server);
  const task = await createTestTask(testClass.admin, testClass, taskOverrides);
  const ownedReminder = await createReminder(testClass.member, { targetType: 'task', targetId: task.id, ...overrides });
  return { ...ownedReminder, testClass, admin: testClass.admin, task };
}

/** A parent's reminder for an event that starts on 21 January at 19:00 in Berlin. */
export async function createEventReminder(
  server: TestServer,
  fireAt: string,
): Promise<OwnedReminder & { admin: TestUser; eventId: string }> {
  const { id: classId, admin, parent } = await createTestClass(server);
  const { id: eventId } = await createTestEvent(admin, classId, { title: 'Concert' });
  return { ...(await createReminder(parent, { targetType: 'event', targetId: eventId, fireAt })), admin, eventId };
}

export async function pullReminder(user: TestUser): Promise<Reminder | undefined> {
  const { reminders } = z.object({ reminders: z.array(reminderSchema) }).parse(await pullUserChanges(user));
  return reminders[0];
}

export async function fireRemindersAt(server: TestServer, instant: string): Promise<void> {
  server.setTime(instant);
  await server.runPeriodicWork('fire-reminders');
}
