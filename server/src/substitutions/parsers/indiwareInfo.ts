import type { PlanRow } from './types.ts';

const REPLACED_LESSON_PATTERNS = [
  /(?:^|; )für (?<subject>[^\s;,]+)(?: (?<teacher>[^;,]+))?/,
  /(?:^|; )(?<subject>[^\s;,]+)(?: (?<teacher>[^;]+?))? (?:fällt aus|verlegt nach|gehalten am)/,
];
const LEADING_SUBJECT = /^(?!fällt aus)(?<subject>[^\s;,]+)/;

/** Indiware names the replaced lesson only in its info text: "für MA Fal", or "MA Fal fällt aus". */
export function addOriginalsFromInfo(row: PlanRow): PlanRow {
  const { subject, teacher, note, course } = row;
  const patterns = subject.isRemoved ? [...REPLACED_LESSON_PATTERNS, LEADING_SUBJECT] : REPLACED_LESSON_PATTERNS;
  const lesson = patterns.map((pattern) => pattern.exec(note)?.groups).find(Boolean);
  // The info text of the course fr1 says "für FR", which is no change of subject.
  const keepsCourse = Boolean(course) && subject.value === course;
  return {
    ...row,
    subject: { ...subject, original: keepsCourse ? '' : (lesson?.subject ?? subject.original) },
    teacher: { ...teacher, original: teacher.original || (lesson?.teacher ?? '') },
  };
}
