import { expect, it } from 'vitest';
import { createLessonMatcher } from './lessonMatcher.ts';

function buildSubject(name, feedNames = []) {
  return { id: name, name, shortName: name, feedNames, archived: false };
}

const SUBJECTS = [
  buildSubject('Mathe'),
  buildSubject('ma2'),
  buildSubject('Physik'),
  buildSubject('Spanisch', ['SP']),
  buildSubject('Sport'),
  buildSubject('Evangelisch', ['REL']),
  buildSubject('Katholisch', ['REL']),
];
const MATHS_LESSON = { subjectId: 'Mathe', teacher: 'Falk' };
const RELIGION_LESSONS = [
  { subjectId: 'Evangelisch', teacher: 'Frau Wemmer' },
  { subjectId: 'Katholisch', teacher: 'Herr Tischbrink' },
];

function matchEntry(overrides, lessons = []) {
  const entry = { kind: 'teacher', subject: '', originalSubject: '', originalTeacher: '', course: '', teacher: '' };
  return createLessonMatcher(SUBJECTS, { listLessons: () => lessons })({ ...entry, ...overrides });
}

it.each(['M', 'MA', 'Mathematik', 'mathe'])('matches %s to Mathe', (subject) => {
  expect(matchEntry({ subject }).subjectId).toBe('Mathe');
});

it("prefers an admin's assignment to a common abbreviation", () => {
  expect(matchEntry({ subject: 'SP' }).subjectId).toBe('Spanisch');
});

it('prefers the course to the subject', () => {
  expect(matchEntry({ subject: 'MA', course: 'ma2' }, [MATHS_LESSON]).subjectId).toBe('ma2');
});

it("does not apply an unknown course's entry to the lesson in its period", () => {
  expect(matchEntry({ subject: 'M-LK1' }, [MATHS_LESSON]).subjectId).toBeNull();
});

it('applies an entry without a subject to the only lesson in its period', () => {
  expect(matchEntry({}, [MATHS_LESSON]).subjectId).toBe('Mathe');
});

it('names both subjects of a replaced lesson', () => {
  expect(matchEntry({ subject: 'PH', originalSubject: 'M' })).toMatchObject({
    subjectId: 'Mathe',
    replacementSubjectId: 'Physik',
  });
});

it('tells parallel courses with one abbreviation apart by teacher', () => {
  expect(matchEntry({ subject: 'REL', originalTeacher: 'Tis' }, RELIGION_LESSONS).subjectId).toBe('Katholisch');
});

it('does not guess between parallel courses', () => {
  expect(matchEntry({ subject: 'REL' }, RELIGION_LESSONS).subjectId).toBeNull();
});
