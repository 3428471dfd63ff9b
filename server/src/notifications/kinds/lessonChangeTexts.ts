import type { Locale } from '../../auth/tables.ts';
import type { SubjectRow } from '../../subjects/tables.ts';
import type { SubstitutionRow } from '../../substitutions/tables.ts';
import { formatDate } from '../itemTexts.ts';
import { PHRASES } from '../phrases.ts';

const MAX_LISTED_CHANGES = 3;

export function describeSubstitution(locale: Locale, entry: SubstitutionRow, subjects: SubjectRow[]): string {
  const phrases = PHRASES[locale];
  const findName = (subjectId: string | null): string | undefined => subjects.find(({ id }) => id === subjectId)?.name;
  const subject = findName(entry.subjectId) ?? (entry.originalSubject || entry.subject || phrases.lesson);
  // With `originalSubject` set, the text `subject` names what is taught instead.
  const taughtSubject = findName(entry.replacementSubjectId) ?? ((entry.originalSubject && entry.subject) || subject);

  if (entry.deleted) {
    return phrases.withdrawnChange(subject);
  }
  if (entry.kind === 'cancelled') {
    return phrases.cancelledLesson(subject);
  }
  if (taughtSubject !== subject && entry.subjectId !== null) {
    return phrases.replacedLesson(subject, taughtSubject);
  }
  switch (entry.kind) {
    case 'moved':
      return phrases.movedLesson(taughtSubject);
    case 'room':
      return phrases.roomChange(taughtSubject, entry.room);
    case 'teacher':
      return phrases.teacherChange(taughtSubject, entry.teacher);
  }
}

/** Merges equal changes of several periods. `changes` must be ordered by period. */
export function describeLessonChanges(
  locale: Locale,
  date: string,
  changes: { period: number; text: string }[],
): string {
  const phrases = PHRASES[locale];
  const descriptions = [...new Set(changes.map(({ text }) => text))].map((text) => {
    const periods = new Set(changes.filter((change) => change.text === text).map(({ period }) => period));
    return `${text} (${phrases.periods([...periods])})`;
  });
  const text = phrases.lessonChanges(formatDate(locale, date), descriptions.slice(0, MAX_LISTED_CHANGES).join(', '));
  const omittedCount = descriptions.length - MAX_LISTED_CHANGES;
  return omittedCount > 0 ? phrases.furtherItems(text, omittedCount) : text;
}
