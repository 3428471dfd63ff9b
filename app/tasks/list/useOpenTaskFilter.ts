import { useMemo } from 'react';
import { formatPlainDate } from '@/domain/plainDate';
import { createOpenTaskFilter } from '@/domain/tasks';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from '@/stores/classes';
import { useDoneLookup } from '@/stores/tasks';
import { useToday } from '@/stores/time';

export function useOpenTaskFilter(): (task: Schemas['Task']) => boolean {
  const today = useToday();
  const isDone = useDoneLookup();
  const { role, joinedAt } = useActiveClass().membership;
  return useMemo(
    () => createOpenTaskFilter({ today, role, joinedDate: formatPlainDate(new Date(joinedAt)), isDone }),
    [isDone, joinedAt, role, today],
  );
}
