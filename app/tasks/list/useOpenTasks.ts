import { useMemo } from 'react';
import { formatPlainDate } from '@/domain/plainDate';
import { createOpenTaskFilter, getEarliestOverdueDate } from '@/domain/tasks';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from '@/stores/classes';
import { useDoneTaskIds, useTasks } from '@/stores/tasks';
import { useToday } from '@/stores/time';

/** The order is undefined. */
export function useOpenTasks(type: Schemas['Task']['type']): Schemas['Task'][] {
  const today = useToday();
  const { role, joinedAt } = useActiveClass().membership;
  const recentTasks = useTasks({ type, startDate: getEarliestOverdueDate(today) });
  const doneIds = useDoneTaskIds(recentTasks.map(({ id }) => id));
  return useMemo(() => {
    const joinedDate = formatPlainDate(new Date(joinedAt));
    return recentTasks.filter(createOpenTaskFilter({ today, role, joinedDate, isDone: (id) => doneIds.has(id) }));
  }, [doneIds, joinedAt, recentTasks, role, today]);
}
