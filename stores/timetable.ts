import { useMemo } from 'react';
import { listLessons } from '@/domain/timetable/dayLessons';
import { summarizeDay, type DaySummary } from '@/domain/timetable/daySummary';
import type { Lesson, Timetable } from '@/domain/timetable/lesson';
import { findCurrentOrLastLesson } from '@/domain/timetable/lessonTasks';
import { listParallelGroups, type ParallelGroup } from '@/domain/timetable/parallelSubjects';
import type { PeriodTime } from '@/domain/timetable/periodTimes';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from './classes';
import { useRecord, useRecords } from './records';
import { useSchoolCalendar } from './schoolCalendar';
import { useSession } from './session';
import { useHiddenSubjectIds, useSubjectsById, useSubjectSelection } from './subjects';
import { useNow } from './time';

const NO_PERIOD_TIMES: PeriodTime[] = [];
const NO_SUBJECT_IDS: ReadonlySet<string> = new Set();

/** All slots of the active class, including those of subjects that the user does not take. */
export function useSlots(): Schemas['TimetableSlot'][] {
  return useRecords('timetableSlots', useActiveClass().classId);
}

/** True if a slot is limited to A or B weeks. */
export function useHasFortnightlySlots(): boolean {
  return useSlots().some(({ weekType }) => weekType !== 'all');
}

/** Starts with period 1, and is empty until an admin has entered the times. */
export function usePeriodTimes(): PeriodTime[] {
  const { classId } = useActiveClass();
  return useRecord('periodSchedules', classId, classId)?.periods ?? NO_PERIOD_TIMES;
}

export function useSavePeriodTimes(): (periods: PeriodTime[]) => Promise<unknown> {
  const { api, sync } = useSession();
  const { classId } = useActiveClass();
  return (periods) =>
    sync.cacheResponse(
      'periodSchedules',
      unwrapData(api.PUT('/classes/{classId}/period-schedule', { params: { path: { classId } }, body: { periods } })),
    );
}

/** Undefined in a class without A/B weeks. */
export function useWeekRotation(): Schemas['WeekRotation'] | undefined {
  return useRecords('weekRotations', useActiveClass().classId)[0];
}

export function useTimetable(): Timetable {
  const slots = useSlots();
  const periodTimes = usePeriodTimes();
  const substitutions = useRecords('substitutions', useActiveClass().classId);
  const subjectsById = useSubjectsById();
  const hiddenSubjectIds = useHiddenSubjectIds();
  return useMemo(
    () => ({ slots, periodTimes, substitutions, subjectsById, hiddenSubjectIds }),
    [hiddenSubjectIds, periodTimes, slots, subjectsById, substitutions],
  );
}

/** The user's lessons in period order, or those of the whole class. Empty on a day without school. */
export function useLessons(date: string, { includesHiddenSubjects = false } = {}): Lesson[] {
  const timetable = useTimetable();
  const hiddenSubjectIds = includesHiddenSubjects ? NO_SUBJECT_IDS : timetable.hiddenSubjectIds;
  const schoolDay = useSchoolCalendar().data?.schoolDays.find((candidate) => candidate.date === date);
  return useMemo(
    () => (schoolDay ? listLessons({ ...timetable, hiddenSubjectIds }, schoolDay) : []),
    [hiddenSubjectIds, schoolDay, timetable],
  );
}

export function useDaySummary(date: string): DaySummary | undefined {
  const lessons = useLessons(date);
  return useMemo(() => summarizeDay(lessons), [lessons]);
}

export function useCurrentOrLastLesson(): Lesson | undefined {
  const timetable = useTimetable();
  const { data: calendar } = useSchoolCalendar();
  const now = useNow();
  return useMemo(
    () => calendar && findCurrentOrLastLesson(timetable, calendar.schoolDays, now),
    [calendar, now, timetable],
  );
}

export function useParallelGroups(): ParallelGroup[] {
  const slots = useSlots();
  return useMemo(() => listParallelGroups(slots), [slots]);
}

/** True while the class has parallel lessons and the user has never chosen their subjects. */
export function useNeedsSubjectChoice(): boolean {
  const hasParallelLessons = useParallelGroups().length > 0;
  return useSubjectSelection() === undefined && hasParallelLessons;
}
