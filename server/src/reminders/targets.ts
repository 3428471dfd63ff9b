import { and, eq } from 'drizzle-orm';
import type { Locale } from '../auth/tables.ts';
import type { Queryable } from '../database/database.ts';
import { events } from '../events/tables.ts';
import { describeEvent, describeTask } from '../notifications/itemTexts.ts';
import { subjects } from '../subjects/tables.ts';
import { findViewer, type Access } from '../sync/access.ts';
import { tasks, taskStatuses } from '../tasks/tables.ts';
import type { ReminderRow } from './tables.ts';

/** The task or event that a reminder is about. */
export interface Target {
  /** The user's classes in which the target is visible. */
  classIds: string[];
  /** A plain date, or the instant at which a timed event starts. */
  start: string;
  isDeleted: boolean;
  isDone: boolean;
  describe(locale: Locale, shownAt: Date): string;
}

function listVisibleClassIds(access: Access, item: { scopeId: string; classId: string }): string[] {
  if (!findViewer(access, item.scopeId)) {
    return [];
  }
  return access.classes
    .filter(({ classId, schoolId }) => classId === item.classId || schoolId === item.scopeId)
    .map(({ classId }) => classId);
}

async function findTaskTarget(db: Queryable, access: Access, taskId: string): Promise<Target | undefined> {
  const [row] = await db
    .select({ task: tasks, subjectName: subjects.name, isDone: taskStatuses.done })
    .from(tasks)
    .innerJoin(subjects, eq(subjects.id, tasks.subjectId))
    .leftJoin(taskStatuses, and(eq(taskStatuses.id, tasks.id), eq(taskStatuses.scopeId, access.userId)))
    .where(eq(tasks.id, taskId));
  return (
    row && {
      classIds: listVisibleClassIds(access, row.task),
      start: row.task.dueDate,
      isDeleted: row.task.deleted,
      isDone: row.isDone ?? false,
      describe: (locale, shownAt) => describeTask(locale, row.task, row.subjectName, shownAt),
    }
  );
}

async function findEventTarget(db: Queryable, access: Access, eventId: string): Promise<Target | undefined> {
  const [event] = await db.select().from(events).where(eq(events.id, eventId));
  return (
    event && {
      classIds: listVisibleClassIds(access, event),
      start: event.start,
      isDeleted: event.deleted,
      isDone: false,
      describe: (locale, shownAt) => describeEvent(locale, event, shownAt),
    }
  );
}

/** Returns undefined for free text, and for a target that does not exist or that the user may not see. */
export async function findTarget(
  db: Queryable,
  access: Access,
  { targetType, targetId }: Pick<ReminderRow, 'targetType' | 'targetId'>,
): Promise<Target | undefined> {
  if (targetId === null) {
    return undefined;
  }
  const findTargetOfType = targetType === 'task' ? findTaskTarget : findEventTarget;
  const target = await findTargetOfType(db, access, targetId);
  return target && target.classIds.length > 0 ? target : undefined;
}
