import { getISODay } from 'date-fns/getISODay';
import type { Schemas } from '@/services/api/types';
import { parsePlainDate } from '../plainDate';
import type { Lesson, Timetable } from './lesson';
import { overlaySubstitutions } from './substitutionOverlay';

type Slot = Schemas['TimetableSlot'];

function buildPlannedLesson(slot: Slot, date: string, { subjectsById, periodTimes }: Timetable): Lesson {
  const { id, period, subjectId, startTime, endTime } = slot;
  const subject = subjectsById[subjectId];
  const planned = {
    subjectId,
    room: slot.room || (subject?.room ?? ''),
    teacher: slot.teacher || (subject?.teacher ?? ''),
  };
  return {
    ...planned,
    id,
    date,
    firstPeriod: period,
    lastPeriod: period,
    time: startTime && endTime ? { startTime, endTime } : periodTimes[period - 1],
    unknownSubjectName: '',
    planned,
    change: undefined,
  };
}

function getMergeKey({ subjectId, unknownSubjectName, room, teacher, planned, change }: Lesson): string {
  const changeFields = [change?.kind, change?.note, change?.linkedDate];
  return JSON.stringify([subjectId, unknownSubjectName, room, teacher, planned, changeFields]);
}

/** `lessons` must be single periods in period order. */
function mergeEqualNeighbors(lessons: Lesson[]): Lesson[] {
  const mergedLessons: Lesson[] = [];
  const latestByKey = new Map<string, Lesson>();
  for (const lesson of lessons) {
    const key = getMergeKey(lesson);
    const previous = latestByKey.get(key);
    if (previous?.lastPeriod === lesson.firstPeriod - 1) {
      previous.lastPeriod = lesson.lastPeriod;
      previous.time = previous.time && lesson.time && { ...previous.time, endTime: lesson.time.endTime };
    } else {
      const copy = { ...lesson };
      mergedLessons.push(copy);
      latestByKey.set(key, copy);
    }
  }
  return mergedLessons;
}

/** The user's lessons on a school day, in period order. Without a week letter, A and B slots both apply. */
export function listLessons(timetable: Timetable, { date, weekType }: Schemas['SchoolDay']): Lesson[] {
  const weekday = getISODay(parsePlainDate(date));
  const plannedLessons = timetable.slots
    .filter((slot) => slot.weekday === weekday && !timetable.hiddenSubjectIds.has(slot.subjectId))
    .filter((slot) => slot.weekType === 'all' || weekType === null || slot.weekType === weekType)
    .map((slot) => buildPlannedLesson(slot, date, timetable));

  const getSortIndex = ({ planned }: Lesson): number =>
    timetable.subjectsById[planned?.subjectId ?? '']?.sortIndex ?? Number.MAX_SAFE_INTEGER;
  const lessons = overlaySubstitutions(plannedLessons, date, timetable).sort(
    (first, second) => first.firstPeriod - second.firstPeriod || getSortIndex(first) - getSortIndex(second),
  );
  return mergeEqualNeighbors(lessons);
}

/** The user's lessons that a substitution changes or adds, from `startDate` on. */
export function listChangedLessons(
  timetable: Timetable,
  schoolDays: Schemas['SchoolDay'][],
  startDate: string,
): Lesson[] {
  const changedDates = new Set(timetable.substitutions.map(({ date }) => date));
  return schoolDays
    .filter(({ date }) => date >= startDate && changedDates.has(date))
    .flatMap((schoolDay) => listLessons(timetable, schoolDay))
    .filter(({ change }) => change);
}
