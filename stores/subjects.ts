import { useMemo } from 'react';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { useOptionalClassId } from './optionalClass';
import { useActiveClass } from './classes';
import { useRecord, useRecords, useRecordsById } from './records';
import { useSession } from './session';
import type { RecordsById } from './sync/types';

type Subject = Schemas['Subject'];
type SubjectPatch = Partial<Subject> & Pick<Subject, 'version'>;

/** Every subject of the active class, including archived ones. */
export function useSubjectsById(): RecordsById<Subject> {
  return useRecordsById('subjects', useOptionalClassId() ?? '');
}

/** The active class's subjects in display order, without archived ones. */
export function useClassSubjects(): Subject[] {
  const subjects = useRecords('subjects', useOptionalClassId() ?? '');
  return useMemo(
    () => subjects.filter(({ archived }) => !archived).sort((first, second) => first.sortIndex - second.sortIndex),
    [subjects],
  );
}

/** Undefined until the user has chosen their subjects in the active class, and again in a new school year. */
export function useSubjectSelection(): Schemas['SubjectSelection'] | undefined {
  const selection = useRecord('subjectSelections', useSession().userId, useOptionalClassId() ?? '');
  return selection?.deleted ? undefined : selection;
}

/** The subjects that the user does not take. Every list and count leaves them out. */
export function useHiddenSubjectIds(): ReadonlySet<string> {
  const selection = useSubjectSelection();
  return useMemo(() => new Set(selection?.hiddenSubjectIds), [selection]);
}

/** The subjects that the user takes. Those with lessons come first, so that courses precede unused default subjects. */
export function useOwnSubjects(): Subject[] {
  const subjects = useClassSubjects();
  const hiddenSubjectIds = useHiddenSubjectIds();
  const slots = useRecords('timetableSlots', useOptionalClassId() ?? '');
  return useMemo(() => {
    const scheduledIds = new Set(slots.map(({ subjectId }) => subjectId));
    const ownSubjects = subjects.filter(({ id }) => !hiddenSubjectIds.has(id));
    return [
      ...ownSubjects.filter(({ id }) => scheduledIds.has(id)),
      ...ownSubjects.filter(({ id }) => !scheduledIds.has(id)),
    ];
  }, [hiddenSubjectIds, slots, subjects]);
}

export function useSaveHiddenSubjects(): (hiddenSubjectIds: string[]) => Promise<unknown> {
  const { api, sync } = useSession();
  const params = { path: { classId: useActiveClass().classId } };
  return (hiddenSubjectIds) =>
    sync.cacheResponse(
      'subjectSelections',
      unwrapData(api.PUT('/classes/{classId}/subject-selection', { params, body: { hiddenSubjectIds } })),
    );
}

/** Needs a connection and the admin role. */
export function useUpdateSubject(): (id: string, patch: SubjectPatch) => Promise<Subject> {
  const { api, sync } = useSession();
  return (id, body) =>
    sync.cacheResponse('subjects', unwrapData(api.PATCH('/subjects/{id}', { params: { path: { id } }, body })));
}
