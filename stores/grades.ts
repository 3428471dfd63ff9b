import { useMemo } from 'react';
import { buildGradeReport, selectGrades, type GradeFilter, type GradeReport } from '@/domain/grades/report';
import type { GradeScale } from '@/domain/grades/scales';
import type { Schemas } from '@/services/api/types';
import { useOptionalClassId } from './optionalClass';
import { useMemberships } from './classes';
import { useQueuedWrites, type QueuedWrites } from './queuedWrites';
import { useRecord, useRecords } from './records';
import { useSession } from './session';
import { useOwnSubjects } from './subjects';
import { useToday } from './time';

/** The grades of the active class and of classes in which the user is no longer a student. Without a class, all. */
export function useGrades(): Schemas['Grade'][] {
  const activeClassId = useOptionalClassId();
  const grades = useRecords('grades', useSession().userId);
  const memberships = useMemberships();
  return useMemo(() => {
    if (activeClassId === null) {
      return grades;
    }
    const otherClasses = memberships.filter(({ classId, role }) => classId !== activeClassId && role !== 'parent');
    return grades.filter((grade) => !otherClasses.some(({ classId }) => classId === grade.classId));
  }, [activeClassId, grades, memberships]);
}

/** The scale of new grades. */
export function useGradeScale(): GradeScale {
  const { userId } = useSession();
  return useRecord('gradeSettings', userId, userId)?.scale ?? '1-6';
}

export function useSetGradeScale(): (scale: GradeScale) => Promise<void> {
  const { sync, userId } = useSession();
  return (scale) =>
    sync.enqueueMutation({
      kind: 'put',
      collection: 'gradeSettings',
      scopeId: userId,
      recordId: userId,
      path: '/me/grade-settings',
      body: { scale },
    });
}

/** The figure that the Grades screen opens with, without the cost of its subject list. */
export function useOverallAverage(): number | undefined {
  const grades = useGrades();
  const userScale = useGradeScale();
  const today = useToday();
  return useMemo(() => selectGrades({ grades, userScale, today }).overallAverage, [grades, today, userScale]);
}

export function useGradeReport({ period, scale }: GradeFilter): GradeReport {
  const grades = useGrades();
  const subjects = useOwnSubjects();
  const userScale = useGradeScale();
  const today = useToday();
  return useMemo(() => {
    const subjectNames = subjects.map(({ name }) => name);
    return buildGradeReport({ grades, subjectNames, userScale, today }, { period, scale });
  }, [grades, period, scale, subjects, today, userScale]);
}

export function useGradeWrites(): QueuedWrites<Required<Schemas['NewGrade']>, Omit<Schemas['GradePatch'], 'version'>> {
  return useQueuedWrites('grades');
}
