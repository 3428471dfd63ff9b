import { useMemo } from 'react';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from './classes';
import { useRecords } from './records';

/** The current and former members of the active class whom the user may see, by name. */
export function useSortedMembers(): Schemas['Member'][] {
  const members = useRecords('members', useActiveClass().classId);
  return useMemo(
    () => [...members].sort((first, second) => first.displayName.localeCompare(second.displayName)),
    [members],
  );
}

export function useActiveMembers(): Schemas['Member'][] {
  return useSortedMembers().filter(({ status }) => status === 'active');
}

/** The names of those who have `responsibility`, separated by commas. Empty if there are none. */
export function useResponsibleNames(responsibility: Schemas['Responsibility']): string {
  return useActiveMembers()
    .filter(({ responsibilities }) => responsibilities.includes(responsibility))
    .map(({ displayName }) => displayName)
    .join(', ');
}
