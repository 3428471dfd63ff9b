import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from './classes';
import { useSyncState } from './records';
import { useResource, type Resource } from './resources';
import { useSession } from './session';
import { selectRecordsById } from './sync/selectors';
import type { ScopesById } from './sync/types';
import { useToday } from './time';

/** Changes whenever one of the inputs of the server's school calendar does. */
function selectCalendarValidator(scopes: ScopesById, { id: classId, schoolId }: Schemas['SchoolClass']): string {
  const federalState = selectRecordsById(scopes, 'schools', schoolId)[schoolId]?.federalState;
  const settings = [
    ...Object.values(selectRecordsById(scopes, 'schoolFreeDays', classId)),
    ...Object.values(selectRecordsById(scopes, 'weekRotations', classId)),
  ];
  return `${federalState}/${Math.max(0, ...settings.map(({ revision }) => revision))}`;
}

/** The active class's school days and holidays. Refetched daily, so that corrected holiday data reaches the device. */
export function useSchoolCalendar(): Resource<Schemas['SchoolCalendar']> {
  const { api } = useSession();
  const { classId, schoolClass } = useActiveClass();
  const today = useToday();
  const validator = useSyncState((state) => selectCalendarValidator(state.scopes, schoolClass));
  return useResource(`${classId}/schoolCalendar`, `${validator}/${today}`, () =>
    unwrapData(api.GET('/classes/{classId}/school-days', { params: { path: { classId } } })),
  );
}
