import type { Schemas } from '@/services/api/types';
import { compareText } from './compareText';
import { groupItems } from './grouping';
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

/** Tasks by the month of their due date, so that a query skips the years of history. */
export type TaskIndex = ReadonlyMap<string, Task[]>;

function getYearAndMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function indexTasks(tasks: readonly Task[]): TaskIndex {
  return groupItems(tasks, ({ dueDate }) => getYearAndMonth(dueDate));
}

export function queryTaskIndex(index: TaskIndex, query: TaskQuery): Task[] {
  const { type, startDate = '0000-01-01', endDate = '9999-12-31', deleted = false } = query;
  return [...index]
    .filter(([month]) => month >= getYearAndMonth(startDate) && month <= getYearAndMonth(endDate))
    .flatMap(([, tasks]) => tasks)
    .filter((task) => task.dueDate >= startDate && task.dueDate <= endDate)
    .filter((task) => task.deleted === deleted && (type === undefined || task.type === type));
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
