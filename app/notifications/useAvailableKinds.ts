import { useMemberships } from '@/stores/classes';

const KINDS = ['reminder', 'letter', 'lessonChange', 'exam', 'homework', 'chat'] as const;

/** The kinds of notification that the user can receive in any of their classes. */
export function useAvailableKinds(): (typeof KINDS)[number][] {
  const memberships = useMemberships();
  if (memberships.length === 0) {
    return ['reminder'];
  }
  const isParent = memberships.some(({ role }) => role === 'parent');
  const isStudent = memberships.some(({ role }) => role !== 'parent');
  return KINDS.filter((kind) => (kind !== 'letter' || isParent) && (kind !== 'chat' || isStudent));
}
