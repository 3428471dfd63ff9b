import type { Schemas } from '@/services/api/types';
import { formatPlainDate } from '../plainDate';
import { listLessons } from './dayLessons';
import { getLessonPhase } from './daySummary';
import { countPeriods, isLessonCancelled, type Lesson, type Timetable } from './lesson';

type SchoolDay = Schemas['SchoolDay'];
type Task = Schemas['Task'];

// Eight school weeks hold two lessons of a fortnightly subject even if two others are lost.
const LOOKAHEAD_SCHOOL_DAYS = 40;
const LOOKBACK_SCHOOL_DAYS = 2;

/** The next dates after `today` on which a lesson of the subject takes place. */
export function listNextLessonDates(
  timetable: Timetable,
  schoolDays: SchoolDay[],
  { subjectId, today, count }: { subjectId: string; today: string; count: number },
): string[] {
  const dates: string[] = [];
  for (const schoolDay of schoolDays.filter(({ date }) => date > today).slice(0, LOOKAHEAD_SCHOOL_DAYS)) {
    if (
      listLessons(timetable, schoolDay).some((lesson) => lesson.subjectId === subjectId && !isLessonCancelled(lesson))
    ) {
      dates.push(schoolDay.date);
    }
    if (dates.length === count) {
      break;
    }
  }
  return dates;
}

/** The lesson of a known subject that started most recently. */
export function findCurrentOrLastLesson(timetable: Timetable, schoolDays: SchoolDay[], now: Date): Lesson | undefined {
  const today = formatPlainDate(now);
  return schoolDays
    .filter(({ date }) => date <= today)
    .slice(-LOOKBACK_SCHOOL_DAYS)
    .flatMap((schoolDay) => listLessons(timetable, schoolDay))
    .filter((lesson) => lesson.subjectId !== null && !isLessonCancelled(lesson))
    .filter((lesson) => lesson.time && getLessonPhase(lesson, now) !== 'upcoming')
    .at(-1);
}

/** Homework belongs to its subject's first lesson of the day, and an exam to the longest. */
export function findTaskLesson(dayLessons: Lesson[], task: Pick<Task, 'type' | 'subjectId'>): Lesson | undefined {
  const subjectLessons = dayLessons.filter(({ subjectId }) => subjectId === task.subjectId);
  const activeLessons = subjectLessons.filter((lesson) => !isLessonCancelled(lesson));
  const candidates = activeLessons.length > 0 ? activeLessons : subjectLessons;
  if (task.type === 'exam') {
    candidates.sort((first, second) => countPeriods(second) - countPeriods(first));
  }
  return candidates[0];
}
