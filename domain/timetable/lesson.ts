import type { Schemas } from '@/services/api/types';
import type { PeriodTime } from './periodTimes';

/** Everything that decides one user's lessons on any school day. */
export interface Timetable {
  slots: Schemas['TimetableSlot'][];
  /** Starts with period 1. */
  periodTimes: PeriodTime[];
  substitutions: Schemas['Substitution'][];
  subjectsById: Readonly<Record<string, Schemas['Subject']>>;
  hiddenSubjectIds: ReadonlySet<string>;
}

export interface LessonChange extends Pick<Schemas['Substitution'], 'note' | 'linkedDate' | 'linkedPeriod'> {
  kind: Schemas['Substitution']['kind'] | 'extra';
}

/** One subject in one or more consecutive periods of a date, with substitutions applied. */
export interface Lesson {
  /** The id of the first slot, or of the first substitution if the lesson has no slot. */
  id: string;
  date: string;
  firstPeriod: number;
  lastPeriod: number;
  /** Undefined while the class has no times for these periods. */
  time: PeriodTime | undefined;
  /** The subject taught. Null if the substitution plan names one that the class does not have. */
  subjectId: string | null;
  /** The plan's name for the subject if `subjectId` is null, otherwise empty. */
  unknownSubjectName: string;
  room: string;
  teacher: string;
  /** What the timetable says without substitutions. Undefined for a substitution that matches no slot. */
  planned: { subjectId: string; room: string; teacher: string } | undefined;
  change: LessonChange | undefined;
}

export type PeriodRange = Pick<Lesson, 'firstPeriod' | 'lastPeriod'>;

export function isLessonCancelled(lesson: Lesson): boolean {
  return lesson.change?.kind === 'cancelled';
}

export function countPeriods({ firstPeriod, lastPeriod }: PeriodRange): number {
  return lastPeriod - firstPeriod + 1;
}

export function countChanges(lessons: Lesson[]): number {
  return lessons.filter(({ change }) => change).length;
}

export function sharesPeriod(lesson: Lesson, otherLesson: Lesson): boolean {
  return lesson.firstPeriod <= otherLesson.lastPeriod && otherLesson.firstPeriod <= lesson.lastPeriod;
}
