import { useMemo } from 'react';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from './classes';
import { useRecord, useRecords } from './records';
import { useSession } from './session';
import { useToday } from './time';

type Substitution = Schemas['Substitution'];

/** One subject's lesson on one date. A double lesson has two periods. */
export interface LessonReference {
  date: string;
  periods: number[];
  subjectId: string | null;
}

interface LessonChangeWrites {
  /** Resolves to the records written. */
  saveChange: (change: Schemas['LessonChange']) => Promise<Substitution[]>;
  withdrawChanges: (substitutions: Substitution[]) => Promise<void>;
}

/** The feed of the active class's school, if it has one. */
export function useSubstitutionFeed(): Schemas['SubstitutionFeed'] | undefined {
  const { schoolId } = useActiveClass().schoolClass;
  const feed = useRecord('substitutionFeeds', schoolId, schoolId);
  return feed?.deleted ? undefined : feed;
}

export function usePlanSettings(): Pick<Schemas['PlanSettings'], 'className' | 'uploadedAt' | 'skippedValues'> {
  const { classId, schoolClass } = useActiveClass();
  const settings = useRecord('planSettings', classId, classId);
  return settings ?? { className: schoolClass.name, uploadedAt: null, skippedValues: [] };
}

/** From today on, including those of hidden subjects. */
export function useUpcomingSubstitutions(): Substitution[] {
  const substitutions = useRecords('substitutions', useActiveClass().classId);
  const today = useToday();
  return useMemo(() => substitutions.filter(({ date }) => date >= today), [substitutions, today]);
}

export function useLessonSubstitutions({ date, periods, subjectId }: LessonReference): Substitution[] {
  return useRecords('substitutions', useActiveClass().classId).filter(
    (substitution) =>
      substitution.date === date &&
      periods.includes(substitution.period) &&
      (substitution.subjectId === subjectId || substitution.replacementSubjectId === subjectId),
  );
}

/** Manual changes need a connection. */
export function useLessonChangeWrites(): LessonChangeWrites {
  const { api, sync } = useSession();
  const { classId } = useActiveClass();

  function cacheWrittenRecords(response: Promise<{ substitutions: Substitution[] }>): Promise<Substitution[]> {
    const records = response.then(({ substitutions }) => substitutions);
    return sync.cacheRecords('substitutions', records);
  }

  return {
    saveChange: (body) =>
      cacheWrittenRecords(
        unwrapData(api.PUT('/classes/{classId}/lesson-changes', { params: { path: { classId } }, body })),
      ),
    async withdrawChanges(substitutions) {
      for (const { id } of substitutions) {
        await cacheWrittenRecords(unwrapData(api.DELETE('/substitutions/{id}', { params: { path: { id } } })));
      }
    },
  };
}
