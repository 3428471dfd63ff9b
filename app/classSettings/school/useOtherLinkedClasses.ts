import type { Schemas } from '@/services/api/types';
import { useActiveClass } from '@/stores/classes';
import { useRecords } from '@/stores/records';

/** The other classes of the active class's school, with 5a before 10a. */
export function useOtherLinkedClasses(): Schemas['LinkedClass'][] {
  const { classId, schoolClass } = useActiveClass();
  return useRecords('linkedClasses', schoolClass.schoolId)
    .filter(({ id }) => id !== classId)
    .sort((first, second) => first.name.localeCompare(second.name, 'de', { numeric: true }));
}
