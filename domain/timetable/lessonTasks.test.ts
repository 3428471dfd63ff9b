import { buildSchoolCalendar, GERMAN_ID, MATHS_ID } from '@/test/builders';
import { buildTimetable, MONDAY } from '@/test/timetableBuilders';
import { listLessons } from './dayLessons';
import { findCurrentOrLastLesson, findTaskLesson, listNextLessonDates } from './lessonTasks';

const { schoolDays } = buildSchoolCalendar();

it.each([
  ['the next two lessons', '2027-01-08', [], ['2027-01-11', '2027-01-18']],
  ['only days after today', MONDAY, [], ['2027-01-18', '2027-01-25']],
  ['no cancelled lesson', '2027-01-08', [{}], ['2027-01-18', '2027-01-25']],
  ['a moved lesson', MONDAY, [{ kind: 'moved', date: '2027-01-13' }], ['2027-01-13', '2027-01-18']],
  ['no lesson in the holidays', '2027-03-15', [], ['2027-04-05', '2027-04-12']],
])('suggests %s', (_description, today, substitutions, expectedDates) => {
  const timetable = buildTimetable([{}], substitutions);

  expect(listNextLessonDates(timetable, schoolDays, { subjectId: MATHS_ID, today, count: 2 })).toEqual(expectedDates);
});

it.each([
  ['the running lesson', '2027-01-11T08:10', MATHS_ID],
  ['the lesson before the break', '2027-01-11T08:47', MATHS_ID],
  ['the last lesson in the afternoon', '2027-01-11T16:00', GERMAN_ID],
  ["yesterday's last lesson before school", '2027-01-12T07:00', GERMAN_ID],
])('preselects %s', (_description, now, expectedSubjectId) => {
  const timetable = buildTimetable([{}, { period: 2, subjectId: GERMAN_ID }, { weekday: 2 }]);

  expect(findCurrentOrLastLesson(timetable, schoolDays, new Date(now)).subjectId).toBe(expectedSubjectId);
});

it.each([
  ['homework', 1],
  ['exam', 3],
])('puts %s on the lesson that starts in period %i', (type, expectedPeriod) => {
  const lessons = listLessons(buildTimetable([{}, { period: 3 }, { period: 4 }]), { date: MONDAY, weekType: null });

  expect(findTaskLesson(lessons, { type, subjectId: MATHS_ID }).firstPeriod).toBe(expectedPeriod);
});
