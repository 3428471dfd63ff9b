import { parseISO } from 'date-fns/parseISO';
import { expect, it } from 'vitest';
import { listWeekTypes } from './weekTypes.ts';

const parseDates = (dates) => dates.map((date) => parseISO(date));

it.each([
  ['everyWeek', ['A', 'B', 'A']],
  ['skipHolidayWeeks', ['A', 'B', 'A']],
  ['calendarWeekParity', ['A', 'B', 'B']],
])('%s gives school days on 2026-12-21, 2026-12-28 and 2027-01-04 the letters %j', (mode, expectedWeekTypes) => {
  const schoolDates = parseDates(['2026-12-21', '2026-12-28', '2027-01-04']);

  expect(listWeekTypes(schoolDates, { mode, anchorDate: '2026-12-21', anchorWeekType: 'A' })).toEqual(
    expectedWeekTypes,
  );
});

it('gives the letter of a skipped holiday week to the next school week', () => {
  const schoolDates = parseDates(['2026-12-21', '2027-01-07']);

  expect(
    listWeekTypes(schoolDates, { mode: 'skipHolidayWeeks', anchorDate: '2026-12-28', anchorWeekType: 'A' }),
  ).toEqual(['B', 'A']);
});
