import type { SubjectRow } from '../../subjects/tables.ts';
import type { PreviewEntry } from '../schemas.ts';
import type { ClassTimetable, ScheduledLesson } from './classTimetable.ts';
import { findSubjectsByPlanName, isSameTeacher } from './subjectNames.ts';

export type UnmatchedEntry = Omit<PreviewEntry, 'subjectId' | 'replacementSubjectId'>;

function findOnlyId(ids: string[]): string | undefined {
  return new Set(ids).size === 1 ? ids[0] : undefined;
}

/** Returns the subject of `lessons` if they have one, using the teacher to tell parallel courses apart. */
function findLessonSubjectId(lessons: ScheduledLesson[], entry: UnmatchedEntry): string | undefined {
  const teacher = entry.originalTeacher || (entry.kind === 'room' ? entry.teacher : '');
  const lessonsOfTeacher = lessons.filter((lesson) => isSameTeacher(lesson.teacher, teacher));
  return (
    findOnlyId(lessons.map(({ subjectId }) => subjectId)) ??
    findOnlyId(lessonsOfTeacher.map(({ subjectId }) => subjectId))
  );
}

/** Returns a function that adds the subject ids to an entry. An entry never applies to another subject's lesson. */
export function createLessonMatcher(
  subjects: SubjectRow[],
  timetable: Pick<ClassTimetable, 'listLessons'>,
): (entry: UnmatchedEntry) => PreviewEntry {
  const activeSubjects = subjects.filter(({ archived }) => !archived);
  const subjectIdsByPlanName = new Map<string, string[]>([['', []]]);

  function listSubjectIds(planName: string): string[] {
    const subjectIds =
      subjectIdsByPlanName.get(planName) ?? findSubjectsByPlanName(activeSubjects, planName).map(({ id }) => id);
    subjectIdsByPlanName.set(planName, subjectIds);
    return subjectIds;
  }

  function findAffectedSubjectId(entry: UnmatchedEntry): string | undefined {
    const lessons = timetable.listLessons(entry.date, entry.period);
    const planNames = [entry.course, entry.originalSubject || entry.subject].filter(Boolean);
    if (planNames.length === 0) {
      return findLessonSubjectId(lessons, entry);
    }
    const subjectIds = planNames.map(listSubjectIds).find((ids) => ids.length > 0) ?? [];
    const subjectLessons = lessons.filter(({ subjectId }) => subjectIds.includes(subjectId));
    return findLessonSubjectId(subjectLessons, entry) ?? findOnlyId(subjectIds);
  }

  return function matchEntry(entry) {
    const subjectId = findAffectedSubjectId(entry) ?? null;
    const taughtSubjectId = entry.originalSubject ? findOnlyId(listSubjectIds(entry.subject)) : undefined;
    if (taughtSubjectId === subjectId) {
      return { ...entry, subjectId, replacementSubjectId: null, originalSubject: '' };
    }
    return { ...entry, subjectId, replacementSubjectId: taughtSubjectId ?? null };
  };
}
