import { and, eq, inArray, isNull, not } from 'drizzle-orm';
import { findUserByEmail } from '../../src/auth/accounts.ts';
import type { Dependencies, UserContext } from '../../src/dependencies.ts';
import { editEvent } from '../../src/events/service.ts';
import { events } from '../../src/events/tables.ts';
import { refreshSchoolFeed } from '../../src/substitutions/feed/refreshFeed.ts';
import { loadAccess, type ClassAccess } from '../../src/sync/access.ts';
import { editTask } from '../../src/tasks/service.ts';
import { tasks } from '../../src/tasks/tables.ts';
import { getSchoolDate } from '../../src/time/plainDate.ts';
import { buildDemoCalendar, type DemoCalendar } from './demoCalendar.ts';
import { deletePendingNotifications, DEMO_LOGINS } from './demoClass.ts';
import { buildEventPeriod, DEMO_EVENTS } from './demoEvents.ts';
import { DEMO_TASKS, getDueDate } from './demoTasks.ts';

type TaskRow = typeof tasks.$inferSelect;

function selectDemoTasks({ db }: Dependencies, { classId, userId }: ClassAccess): Promise<TaskRow[]> {
  const titles = DEMO_TASKS.map(({ title }) => title);
  const isEditable = and(eq(tasks.classId, classId), inArray(tasks.scopeId, [classId, userId]), not(tasks.deleted));
  return db
    .select()
    .from(tasks)
    .where(and(isEditable, inArray(tasks.title, titles)));
}

async function rescheduleTasks(admin: UserContext, taskRows: TaskRow[], calendar: DemoCalendar): Promise<void> {
  for (const { title, subject, due } of DEMO_TASKS) {
    const task = taskRows.find((row) => row.title === title);
    if (task) {
      await editTask(admin, task.id, { version: task.version, dueDate: getDueDate(calendar, subject, due) });
    }
  }
}

async function rescheduleEvents(admin: UserContext, access: ClassAccess, calendar: DemoCalendar): Promise<void> {
  const { classId, schoolId, userId } = access;
  const eventRows = await admin.db
    .select()
    .from(events)
    .where(
      and(
        eq(events.classId, classId),
        inArray(events.scopeId, [classId, schoolId, userId]),
        not(events.deleted),
        isNull(events.importId),
      ),
    );
  for (const demoEvent of DEMO_EVENTS) {
    const event = eventRows.find((row) => row.title === demoEvent.title);
    if (event) {
      await editEvent(admin, event.id, { version: event.version, ...buildEventPeriod(calendar, demoEvent) });
    }
  }
}

/**
 * Once no seeded homework is upcoming, moves the seeded tasks and events to the dates that a new seed would give them.
 * It identifies them by title, and leaves every other record as it is.
 */
export async function rescheduleDemoClass(dependencies: Dependencies): Promise<void> {
  const { db, clock } = dependencies;
  const user = await findUserByEmail(db, DEMO_LOGINS.admin.email);
  if (!user) {
    return;
  }
  const admin = { ...dependencies, userId: user.id };
  const calendar = buildDemoCalendar(getSchoolDate(clock.now()));
  for (const access of (await loadAccess(db, user.id)).classes.filter(({ role }) => role === 'admin')) {
    const taskRows = await selectDemoTasks(dependencies, access);
    const homework = taskRows.filter(({ type }) => type === 'homework');
    if (homework.length > 0 && homework.every(({ dueDate }) => dueDate <= calendar.today)) {
      await rescheduleTasks(admin, taskRows, calendar);
      await rescheduleEvents(admin, access, calendar);
      await refreshSchoolFeed(dependencies, access.schoolId);
      await deletePendingNotifications(dependencies, access.classId);
    }
  }
}
