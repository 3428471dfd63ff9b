import type { Locale } from '../auth/tables.ts';
import type { SubjectRow } from '../subjects/tables.ts';
import { findCommonSubject, findSubjectsByPlanName, isSameTeacher } from '../substitutions/matching/subjectNames.ts';
import { truncateName } from '../substitutions/notation/cellText.ts';
import type { ImportedCourse, ParsedLesson } from './schemas.ts';

function groupLessons(lessons: ParsedLesson[], fields: (keyof ParsedLesson)[]): [ParsedLesson, ...ParsedLesson[]][] {
  const groups = new Map<string, [ParsedLesson, ...ParsedLesson[]]>();
  for (const lesson of lessons) {
    const key = JSON.stringify(fields.map((field) => lesson[field])).toLowerCase();
    const group = groups.get(key);
    groups.set(key, group ? [...group, lesson] : [lesson]);
  }
  return [...groups.values()];
}

/** Untis lists a lesson once for each of its teachers. */
function mergeTeamTeaching(lessons: ParsedLesson[]): ParsedLesson[] {
  return groupLessons(lessons, ['weekday', 'period', 'weekType', 'subject', 'room']).map((group) => {
    const teachers = new Set(group.map(({ teacher }) => teacher).filter(Boolean));
    return { ...group[0], teacher: [...teachers].join(', ') };
  });
}

/**
 * Groups lessons by subject and proposes one of `classSubjects` for each. Where teachers teach one subject at the
 * same time, each teacher's lessons are a course of their own, so that students can pick theirs.
 */
export function buildCourses(lessons: ParsedLesson[], classSubjects: SubjectRow[], locale: Locale): ImportedCourse[] {
  const activeSubjects = classSubjects.filter(({ archived }) => !archived);
  return groupLessons(mergeTeamTeaching(lessons), ['subject']).flatMap((subjectLessons) => {
    const planName = truncateName(subjectLessons[0].subject);
    const subjectName = findCommonSubject(planName)?.[locale] ?? planName;
    const matchingSubjects = findSubjectsByPlanName(activeSubjects, planName);
    const isParallel = groupLessons(subjectLessons, ['weekday', 'period', 'weekType']).some(
      (group) => groupLessons(group, ['teacher']).length > 1,
    );
    return groupLessons(subjectLessons, isParallel ? ['teacher'] : []).map((courseLessons) => {
      const [{ teacher }] = courseLessons;
      const subject = matchingSubjects.find((match) => !isParallel || isSameTeacher(match.teacher, teacher));
      return {
        planName,
        subjectId: subject?.id ?? null,
        name: truncateName(isParallel ? `${subjectName} ${teacher}` : subjectName),
        slots: courseLessons.map(({ subject: _subject, ...slot }) => ({
          ...slot,
          room: truncateName(slot.room),
          teacher: truncateName(slot.teacher),
        })),
      };
    });
  });
}
