import type { Schemas } from '@/services/api/types';
import type { Lesson, Timetable } from './lesson';

type Substitution = Schemas['Substitution'];

/** Later kinds override earlier ones, so an entry by which the lesson takes place overrides a cancellation. */
const KINDS_IN_ORDER: Substitution['kind'][] = ['cancelled', 'room', 'teacher', 'moved'];

function isVisible({ subjectId, replacementSubjectId }: Substitution, { hiddenSubjectIds }: Timetable): boolean {
  return !hiddenSubjectIds.has(subjectId ?? replacementSubjectId ?? '');
}

/** Manual entries come last, so that an admin can correct the feed. */
function getApplicationOrder({ kind, source }: Substitution): number {
  return KINDS_IN_ORDER.indexOf(kind) + (source === 'manual' ? KINDS_IN_ORDER.length : 0);
}

function findAffectedLessons(lessons: Lesson[], substitution: Substitution): Lesson[] {
  const { period, subjectId, originalTeacher } = substitution;
  const candidates = lessons.filter(
    ({ firstPeriod, planned }) => firstPeriod === period && planned?.subjectId === subjectId,
  );
  // Parallel groups of one subject differ only by their teacher.
  const teacherMatches = candidates.filter(({ planned }) => originalTeacher && planned?.teacher === originalTeacher);
  return teacherMatches.length > 0 ? teacherMatches : candidates;
}

function getTaughtSubject(
  { subjectId, unknownSubjectName }: Lesson,
  { replacementSubjectId, subject, originalSubject, kind }: Substitution,
): Pick<Lesson, 'subjectId' | 'unknownSubjectName'> {
  if (replacementSubjectId !== null) {
    return { subjectId: replacementSubjectId, unknownSubjectName: '' };
  }
  const replacesSubject = kind !== 'cancelled' && subject !== '' && ![subject, ''].includes(originalSubject);
  return replacesSubject ? { subjectId: null, unknownSubjectName: subject } : { subjectId, unknownSubjectName };
}

/** The room and teacher that apply where the entry names none. */
function getUnnamedValues(
  lesson: Lesson,
  kind: Substitution['kind'],
  taughtSubject: Schemas['Subject'] | undefined,
): Pick<Lesson, 'room' | 'teacher'> {
  if (kind === 'moved') {
    return { room: taughtSubject?.room ?? '', teacher: taughtSubject?.teacher ?? '' };
  }
  return { room: lesson.room, teacher: kind === 'teacher' ? '' : lesson.teacher };
}

function applySubstitution(lesson: Lesson, substitution: Substitution, { slots, subjectsById }: Timetable): Lesson {
  const { kind, linkedDate, linkedPeriod } = substitution;
  const taughtSubject = getTaughtSubject(lesson, substitution);
  const unnamedValues = getUnnamedValues(lesson, kind, subjectsById[taughtSubject.subjectId ?? '']);
  const notes = new Set([lesson.change?.note, substitution.note].filter(Boolean));
  // In a class without a timetable no entry matches a slot, yet none is an addition.
  const isExtra = kind === 'teacher' && !lesson.planned && slots.length > 0;
  return {
    ...lesson,
    ...taughtSubject,
    room: substitution.room || unnamedValues.room,
    teacher: substitution.teacher || unnamedValues.teacher,
    change: { kind: isExtra ? 'extra' : kind, note: [...notes].join('\n'), linkedDate, linkedPeriod },
  };
}

function buildUnplannedLesson(substitution: Substitution, { periodTimes }: Timetable): Lesson {
  const { id, date, period, subjectId } = substitution;
  return {
    id,
    date,
    firstPeriod: period,
    lastPeriod: period,
    time: periodTimes[period - 1],
    subjectId,
    unknownSubjectName: subjectId === null ? substitution.subject || substitution.course : '',
    room: '',
    teacher: '',
    planned: undefined,
    change: undefined,
  };
}

/** Lays the substitutions of `date` over single-period lessons. One that matches no lesson becomes its own. */
export function overlaySubstitutions(plannedLessons: Lesson[], date: string, timetable: Timetable): Lesson[] {
  const substitutions = timetable.substitutions
    .filter((substitution) => substitution.date === date && isVisible(substitution, timetable))
    .sort((first, second) => getApplicationOrder(first) - getApplicationOrder(second));

  let lessons = plannedLessons;
  for (const substitution of substitutions) {
    const affectedLessons = findAffectedLessons(lessons, substitution);
    lessons = lessons.map((lesson) =>
      affectedLessons.includes(lesson) ? applySubstitution(lesson, substitution, timetable) : lesson,
    );
    if (affectedLessons.length === 0) {
      lessons.push(applySubstitution(buildUnplannedLesson(substitution, timetable), substitution, timetable));
    }
  }
  return lessons;
}
