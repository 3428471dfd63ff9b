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

export function sortByDueDate(tasks: readonly Task[]): Task[] {
  return [...tasks].sort(
    (first, second) =>
      compareText(first.dueDate, second.dueDate) ||
      compareText(first.createdAt, second.createdAt) ||
      compareText(first.id, second.id),
  );
}

/**
 * Returns the test for the open list; every other task is under Done, or Past for a parent.
 * Homework that is past its due date stays open, as overdue, for OVERDUE_DAYS if it was due after the user joined.
 */
export function createOpenTaskFilter({ today, role, joinedDate, isDone }: TaskViewer): (task: Task) => boolean {
  const earliestOverdueDate = addPlainDays(today, -OVERDUE_DAYS);
  return ({ id, type, dueDate }) => {
    if (role === 'parent') {
      return dueDate >= today;
    }
    const canBeOverdue = type === 'homework' && dueDate >= earliestOverdueDate && dueDate > joinedDate;
    return (dueDate >= today || canBeOverdue) && !isDone(id);
  };
}

export function listHomeworkDue(tasks: readonly Task[], date: string): Task[] {
  return sortByDueDate(tasks.filter(({ type, dueDate }) => type === 'homework' && dueDate === date));
}

/** The last day of the Overview's exam section: EXAM_PREVIEW_DAYS from today, and at least the shown school day. */
export function getExamPreviewEndDate(today: string, shownDate: string): string {
  const endDate = addPlainDays(today, EXAM_PREVIEW_DAYS);
  return shownDate > endDate ? shownDate : endDate;
}

export function listExamsBetween(tasks: readonly Task[], startDate: string, endDate: string): Task[] {
  return sortByDueDate(
    tasks.filter(({ type, dueDate }) => type === 'exam' && dueDate >= startDate && dueDate <= endDate),
  );
}
