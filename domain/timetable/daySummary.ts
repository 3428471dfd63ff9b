import { lightFormat } from 'date-fns/lightFormat';
import { isLessonCancelled, type Lesson } from './lesson';
import type { PeriodTime } from './periodTimes';

export type DayDeviation = 'allCancelled' | 'startsLater' | 'startsEarlier' | 'endsEarly' | 'endsLater';

export interface DaySummary {
  /** From the first to the last lesson that takes place. */
  time: PeriodTime | undefined;
  deviations: DayDeviation[];
}

export type LessonPhase = 'upcoming' | 'running' | 'finished';

const DEFAULT_END_HOUR = 16;

function findLastLesson(lessons: Lesson[]): Lesson | undefined {
  return [...lessons].sort((first, second) => first.lastPeriod - second.lastPeriod).at(-1);
}

/** Compares a day's lessons, in period order, with its timetable. Undefined if the timetable has none that day. */
export function summarizeDay(lessons: Lesson[]): DaySummary | undefined {
  const plannedLessons = lessons.filter(({ planned }) => planned);
  const firstPlanned = plannedLessons[0];
  const lastPlanned = findLastLesson(plannedLessons);
  if (!firstPlanned || !lastPlanned) {
    return undefined;
  }
  const actualLessons = lessons.filter((lesson) => !isLessonCancelled(lesson));
  const firstActual = actualLessons[0];
  const lastActual = findLastLesson(actualLessons);
  if (!firstActual || !lastActual) {
    return { time: undefined, deviations: ['allCancelled'] };
  }

  const deviations: DayDeviation[] = [];
  if (firstActual.firstPeriod !== firstPlanned.firstPeriod) {
    deviations.push(firstActual.firstPeriod > firstPlanned.firstPeriod ? 'startsLater' : 'startsEarlier');
  }
  if (lastActual.lastPeriod !== lastPlanned.lastPeriod) {
    deviations.push(lastActual.lastPeriod < lastPlanned.lastPeriod ? 'endsEarly' : 'endsLater');
  }
  const time = firstActual.time && lastActual.time && { ...firstActual.time, endTime: lastActual.time.endTime };
  return { time, deviations };
}

/** Undefined for a lesson without times. */
export function getLessonPhase({ date, time }: Lesson, now: Date): LessonPhase | undefined {
  if (!time) {
    return undefined;
  }
  const localDateTime = lightFormat(now, 'yyyy-MM-dd HH:mm');
  if (localDateTime < `${date} ${time.startTime}`) {
    return 'upcoming';
  }
  return localDateTime < `${date} ${time.endTime}` ? 'running' : 'finished';
}

/** Skips cancelled lessons, unless the whole day is cancelled. */
export function findCurrentOrNextLesson(lessons: Lesson[], now: Date): Lesson | undefined {
  const isDayCancelled = summarizeDay(lessons)?.deviations.includes('allCancelled');
  const candidates = isDayCancelled ? lessons : lessons.filter((lesson) => !isLessonCancelled(lesson));
  return candidates.find((lesson) => lesson.time && getLessonPhase(lesson, now) !== 'finished');
}

/** True for today's `lessons` until the usual end of school if none has a time. */
export function isUntimedDayRunning(lessons: Lesson[], now: Date): boolean {
  return lessons.length > 0 && lessons.every(({ time }) => !time) && now.getHours() < DEFAULT_END_HOUR;
}
