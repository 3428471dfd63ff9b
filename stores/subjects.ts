import { useMemo } from 'react';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from './classes';
import { useRecord, useRecords, useRecordsById } from './records';
import { useSession } from './session';
import type { RecordsById } from './sync/types';

type Subject = Schemas['Subject'];

/** Every subject of the active class, including archived ones. */
export function useSubjectsById(): RecordsById<Subject> {
  return useRecordsById('subjects', useActiveClass().classId);
}

/** The active class's subjects in display order, without archived ones. */
export function useClassSubjects(): Subject[] {
  const subjects = useRecords('subjects', useActiveClass().classId);
  return useMemo(
    () => subjects.filter(({ archived }) => !archived).sort((first, second) => first.sortIndex - second.sortIndex),
    [subjects],
  );
}

/** The subjects that the user does not take. Every list and count leaves them out. */
export function useHiddenSubjectIds(): ReadonlySet<string> {
  const selection = useRecord('subjectSelections', useSession().userId, useActiveClass().classId);
  return useMemo(() => new Set(selection?.hiddenSubjectIds), [selection]);
}

/** The subjects that the user takes, in display order. */
export function useOwnSubjects(): Subject[] {
  const subjects = useClassSubjects();
  const hiddenSubjectIds = useHiddenSubjectIds();
  return useMemo(() => subjects.filter(({ id }) => !hiddenSubjectIds.has(id)), [hiddenSubjectIds, subjects]);
}
