import { useMemo } from 'react';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from './classes';
import { useRecords } from './records';

type Member = Schemas['Member'];

/** The current and former members of the active class whom the user may see. */
function useMembers(): Member[] {
  return useRecords('members', useActiveClass().classId);
}

function sortByName(members: Member[]): Member[] {
  return [...members].sort((first, second) => first.displayName.localeCompare(second.displayName));
}

export function useSortedMembers(): Member[] {
  const members = useMembers();
  return useMemo(() => sortByName(members), [members]);
}

export function useRoleCount(role: Schemas['Role']): number {
  return useMembers().filter((member) => member.status === 'active' && member.role === role).length;
}

export function useActiveMembers(): Member[] {
  return useSortedMembers().filter(({ status }) => status === 'active');
}

/** The names of those who have `responsibility`, separated by commas. Empty if there are none. */
export function useResponsibleNames(responsibility: Schemas['Responsibility']): string {
  const members = useMembers().filter(
    ({ status, responsibilities }) => status === 'active' && responsibilities.includes(responsibility),
  );
  return sortByName(members)
    .map(({ displayName }) => displayName)
    .join(', ');
}
