import { GERMAN_ID } from '@/test/builders';
import { buildTimetable, MONDAY } from '@/test/timetableBuilders';
import { listLessons } from './dayLessons';
import { findCurrentOrNextLesson, summarizeDay } from './daySummary';

const SLOTS = [{ period: 2 }, { period: 3, subjectId: GERMAN_ID }, { period: 4 }];

const listMondayLessons = (substitutions = [], slots = SLOTS) =>
  listLessons(buildTimetable(slots, substitutions), { date: MONDAY, weekType: null });

it.each([
  ['no change', [], '08:50', '11:25', []],
  ['a cancelled first lesson', [SLOTS[0]], '09:50', '11:25', ['startsLater']],
  ['a cancelled last lesson', [SLOTS[2]], '08:50', '10:35', ['endsEarly']],
  ['a cancelled lesson in between', [SLOTS[1]], '08:50', '11:25', []],
  ['an extra lesson before school', [{ period: 1, kind: 'moved' }], '08:00', '11:25', ['startsEarlier']],
  ['an extra lesson after school', [{ period: 6, kind: 'moved' }], '08:50', '13:20', ['endsLater']],
])('summarizes a day with %s', (_description, substitutions, startTime, endTime, deviations) => {
  expect(summarizeDay(listMondayLessons(substitutions))).toEqual({ time: { startTime, endTime }, deviations });
});

it('reports a day on which every lesson is cancelled', () => {
  expect(summarizeDay(listMondayLessons(SLOTS)).deviations).toEqual(['allCancelled']);
});

it('does not start later while a parallel first lesson takes place', () => {
  const lessons = listMondayLessons([SLOTS[0]], [...SLOTS, { period: 2, subjectId: GERMAN_ID }]);

  expect(summarizeDay(lessons).deviations).toEqual([]);
});

it.each([
  ['07:00', 2],
  ['09:34', 2],
  ['09:35', 3],
  ['11:24', 4],
  ['11:25', undefined],
])('at %s the current or next lesson is in period %s', (time, expectedPeriod) => {
  expect(findCurrentOrNextLesson(listMondayLessons(), new Date(`${MONDAY}T${time}`))?.firstPeriod).toBe(expectedPeriod);
});

it('skips a cancelled lesson when it looks for the next one', () => {
  expect(findCurrentOrNextLesson(listMondayLessons([SLOTS[0]]), new Date(`${MONDAY}T07:00`)).firstPeriod).toBe(3);
});
