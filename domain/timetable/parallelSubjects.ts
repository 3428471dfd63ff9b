import type { Schemas } from '@/services/api/types';
import { groupItems } from '../grouping';

type Slot = Schemas['TimetableSlot'];

/** Subjects that are taught at the same time, with the first period of the week in which that happens. */
export interface ParallelGroup {
  weekday: number;
  period: number;
  subjectIds: string[];
}

function listParallelCells(slots: Slot[], weekType: 'A' | 'B'): ParallelGroup[] {
  const weekSlots = slots.filter((slot) => slot.weekType === 'all' || slot.weekType === weekType);
  const cells: ParallelGroup[] = [];
  for (const [weekday, daySlots] of groupItems(weekSlots, (slot) => slot.weekday)) {
    for (const [period, cellSlots] of groupItems(daySlots, (slot) => slot.period)) {
      cells.push({ weekday, period, subjectIds: [...new Set(cellSlots.map(({ subjectId }) => subjectId))] });
    }
  }
  return cells.filter(({ subjectIds }) => subjectIds.length > 1);
}

function compareByTime(first: ParallelGroup, second: ParallelGroup): number {
  return first.weekday - second.weekday || first.period - second.period;
}

/** Returns the groups in weekly order, leaving out any whose subjects all belong to another one. */
export function listParallelGroups(slots: Slot[]): ParallelGroup[] {
  const cells = [...listParallelCells(slots, 'A'), ...listParallelCells(slots, 'B')].sort(
    (first, second) => second.subjectIds.length - first.subjectIds.length || compareByTime(first, second),
  );
  const groups: ParallelGroup[] = [];
  for (const cell of cells) {
    const isCovered = groups.some((group) => cell.subjectIds.every((id) => group.subjectIds.includes(id)));
    if (!isCovered) {
      groups.push(cell);
    }
  }
  return groups.sort(compareByTime);
}
