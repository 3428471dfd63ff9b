import { randomUUID } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import { getFirstRow } from '../../src/database/database.ts';
import type { UserContext } from '../../src/dependencies.ts';
import { events } from '../../src/events/tables.ts';
import { fireRemindersSweep } from '../../src/reminders/firing.ts';
import type { NewReminder } from '../../src/reminders/schemas.ts';
import { createReminder } from '../../src/reminders/service.ts';
import { tasks } from '../../src/tasks/tables.ts';
import { addPlainDays, getSchoolDate } from '../../src/time/plainDate.ts';
import { getSchoolInstant } from '../../src/time/schoolTime.ts';
import { getMatchingSchoolDay, getSchoolDay } from './demoCalendar.ts';
import type { DemoClass } from './demoClass.ts';
import { hasWeeklyLesson } from './demoLessons.ts';

type DemoReminder = Pick<NewReminder, 'text'> & Partial<NewReminder>;

async function addReminder(user: UserContext, date: string, time: string, reminder: DemoReminder): Promise<void> {
  const fireAt = getSchoolInstant(date, time);
  await createReminder(user, {
    id: randomUUID(),
    targetType: 'free',
    repeat: 'none',
    ...reminder,
    fireAt: fireAt.toISOString(),
  });
  if (fireAt < user.clock.now()) {
    await fireRemindersSweep.run({ ...user, clock: { now: () => fireAt } });
  }
}

async function addTaskReminder(user: UserContext, classId: string, title: string, daysBefore = 1): Promise<void> {
  const task = getFirstRow(
    await user.db
      .select()
      .from(tasks)
      .where(and(eq(tasks.classId, classId), eq(tasks.title, title))),
  );
  const repeat = daysBefore > 1 ? 'daily' : 'none';
  await addReminder(user, addPlainDays(task.dueDate, -daysBefore), '18:00', {
    targetType: 'task',
    targetId: task.id,
    text: title,
    repeat,
  });
}

async function addEventReminder(user: UserContext, { classId, calendar }: DemoClass): Promise<void> {
  const upcomingEvents = await user.db
    .select()
    .from(events)
    .where(
      and(eq(events.scopeId, classId), eq(events.deleted, false), gt(events.start, addPlainDays(calendar.today, 7))),
    )
    .orderBy(events.start)
    .limit(1);
  for (const { id, title, start } of upcomingEvents) {
    const date = addPlainDays(getSchoolDate(new Date(start)), -1);
    await addReminder(user, date, '19:00', { targetType: 'event', targetId: id, text: title });
  }
}

export async function seedReminders(demoClass: DemoClass): Promise<void> {
  const { classId, calendar, admin, member, parent } = demoClass;
  const sportsDate = getMatchingSchoolDay(calendar, 2, (date) => hasWeeklyLesson('Sp', date));
  for (const student of [admin, member]) {
    await addReminder(student, addPlainDays(calendar.today, -2), '16:30', {
      classId,
      text: 'Bücher zur Stadtbibliothek bringen',
    });
    await addReminder(student, sportsDate, '07:00', {
      classId,
      text: 'Sportzeug einpacken',
      repeat: 'weekly',
    });
    await addTaskReminder(student, classId, 'S. 42, Nr. 3 bis 5');
    await addTaskReminder(student, classId, 'Die ersten drei Strophen lernen');
    await addTaskReminder(student, classId, 'Klimadiagramm von Kairo zeichnen');
    await addTaskReminder(student, classId, 'Klassenarbeit: Brüche', 5);
    await addEventReminder(student, demoClass);
  }
  await addEventReminder(parent, demoClass);
  await addReminder(parent, getSchoolDay(calendar, 2), '07:15', { classId, text: 'Kopiergeld mitgeben' });
}
