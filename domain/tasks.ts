import type { Schemas } from '@/services/api/types';
import { compareText } from './compareText';
import { addPlainDays } from './plainDate';

const OVERDUE_DAYS = 14;
const EXAM_PREVIEW_DAYS = 7;

type Task = Schemas['Task'];

export interface TaskViewer {
  today: string;
  role: Schemas['Role'];
  joinedDate: string;
  isDone: (taskId: string) => boolean;
}

export interface TaskQuery {
  type?: Task['type'];
  /** The first and last due date. */
  startDate?: string;
  endDate?: string;
  /** True selects the tombstones instead. */
  deleted?: boolean;
}

export function filterTasks(tasks: readonly Task[], { type, startDate, endDate, deleted = false }: TaskQuery): Task[] {
  return tasks.filter(
    (task) =>
      task.deleted === deleted &&
      (type === undefined || task.type === type) &&
      (startDate === undefined || task.dueDate >= startDate) &&
      (endDate === undefined || task.dueDate <= endDate),
  );
}

export function sortByDueDate(tasks: readonly Task[]): Task[] {
  return [...tasks].sort(
    (first, second) =>
      compareText(first.dueDate, second.dueDate) ||
      compareText(first.createdAt, second.createdAt) ||
      compareText(first.id, second.id),
  );
}

export function getEarliestOverdueDate(today: string): string {
  return addPlainDays(today, -OVERDUE_DAYS);
}

/**
 * Returns the test for the open list; every other task is under Done, or Past for a parent.
 * Homework that is past its due date stays open, as overdue, for OVERDUE_DAYS if it was due after the user joined.
 */
export function createOpenTaskFilter({ today, role, joinedDate, isDone }: TaskViewer): (task: Task) => boolean {
  const earliestOverdueDate = getEarliestOverdueDate(today);
  return ({ id, type, dueDate }) => {
    if (role === 'parent') {
      return dueDate >= today;
    }
    const canBeOverdue = type === 'homework' && dueDate >= earliestOverdueDate && dueDate > joinedDate;
    return (dueDate >= today || canBeOverdue) && !isDone(id);
  };
}

/** The last day of the Overview's exam section: EXAM_PREVIEW_DAYS from today, and at least the shown school day. */
export function getExamPreviewEndDate(today: string, shownDate: string): string {
  const endDate = addPlainDays(today, EXAM_PREVIEW_DAYS);
  return shownDate > endDate ? shownDate : endDate;
}
